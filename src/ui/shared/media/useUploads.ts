import { uploadFile } from '@data/endpoints/media';
import type { PickedFile } from '@domain/MediaPicker';
import type { Attachment } from '@sidefoot/api-contract';
import { MAX_ATTACHMENTS } from '@sidefoot/api-contract/constants';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { NetworkError } from '@data/api/errors';
import { useServices } from '../context/ServicesContext';
import { useShowError } from '../hooks/useShowError';

export interface Upload {
  id: string;
  file: PickedFile;
  controller: AbortController;
  progress: number;
  hasFailed: boolean;
  /** Set when the upload is complete. */
  attachment?: Attachment;
}

export interface Uploads {
  items: Upload[];
  attachments: Attachment[];
  /** False while an upload is running or has failed. */
  isComplete: boolean;
  remainingCount: number;
  addFile: (file: PickedFile) => void;
  retryUpload: (upload: Upload) => Promise<void>;
  removeUpload: (upload: Upload) => void;
  clearUploads: () => void;
}

/** The attachments of a message or a post that is being written. Each uploads as soon as it is picked. */
export function useUploads(): Uploads {
  const { api } = useServices();
  const showError = useShowError();
  const [items, setItems] = useState<Upload[]>([]);
  const attachments = items.flatMap(item => item.attachment ?? []);

  function removeUpload({ id, controller }: Upload): void {
    controller.abort();
    setItems(current => current.filter(item => item.id !== id));
  }

  async function runUpload(upload: Upload): Promise<void> {
    const { signal } = upload.controller;
    const updateUpload = (changes: Partial<Upload>): void =>
      setItems(current =>
        current.map(item => (item.id === upload.id ? { ...item, ...changes } : item)),
      );
    updateUpload({ progress: 0, hasFailed: false });
    try {
      updateUpload({
        attachment: await uploadFile(api, upload.file, {
          idempotencyKey: upload.id,
          signal,
          onProgress: progress => updateUpload({ progress }),
        }),
      });
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      showError(error);
      if (error instanceof NetworkError) {
        updateUpload({ hasFailed: true });
      } else {
        removeUpload(upload);
      }
    }
  }

  function addFile(file: PickedFile): void {
    const upload = {
      id: generateUuid(),
      file,
      controller: new AbortController(),
      progress: 0,
      hasFailed: false,
    };
    setItems(current => [...current, upload]);
    void runUpload(upload);
  }

  return {
    items,
    attachments,
    isComplete: attachments.length === items.length,
    remainingCount: MAX_ATTACHMENTS - items.length,
    addFile,
    retryUpload: runUpload,
    removeUpload,
    clearUploads: () => setItems([]),
  };
}
