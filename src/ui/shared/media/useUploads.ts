import { ApiError, NetworkError } from '@data/api/errors';
import { uploadFile } from '@data/endpoints/media';
import type { PickedFile } from '@domain/MediaPicker';
import type { Attachment } from '@sidefoot/api-contract';
import { MAX_ATTACHMENTS } from '@sidefoot/api-contract/constants';
import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useServices } from '../context/ServicesContext';
import { useShowError } from '../hooks/useShowError';
import { useFilePicker, type FilePicker } from './useFilePicker';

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
  picker: FilePicker;
  canAttach: boolean;
  /** True when leaving the screen would lose a picked file. */
  hasFiles: boolean;
  /** False while a file is being prepared, or an upload is running or has failed. */
  isComplete: boolean;
  retryUpload: (upload: Upload) => Promise<void>;
  removeUpload: (upload: Upload) => void;
  clearUploads: () => void;
}

function isRetryable(error: unknown): boolean {
  if (error instanceof ApiError && error.status !== null) {
    return error.status === 429 || error.status >= 500;
  }
  return error instanceof NetworkError;
}

/** The attachments of a message or a post that is being written. Each uploads as soon as it is picked. */
export function useUploads(): Uploads {
  const { api } = useServices();
  const showError = useShowError();
  const [items, setItems] = useState<Upload[]>([]);
  const attachments = items.flatMap(item => item.attachment ?? []);
  const remainingCount = MAX_ATTACHMENTS - items.length;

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
      if (isRetryable(error)) {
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

  const picker = useFilePicker(remainingCount, addFile);

  const abortPendingWork = useEffectEvent(() => {
    picker.cancelPick();
    items.forEach(item => item.controller.abort());
  });
  useEffect(() => () => abortPendingWork(), []);

  return {
    items,
    attachments,
    picker,
    canAttach: !picker.isPreparing && remainingCount > 0,
    hasFiles: picker.isPreparing || items.length > 0,
    isComplete: !picker.isPreparing && attachments.length === items.length,
    retryUpload: runUpload,
    removeUpload,
    clearUploads: () => setItems([]),
  };
}
