import type { MediaSource, PickedFile } from '@domain/MediaPicker';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES } from '@sidefoot/api-contract/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../components/ActionSheet';
import { useShowToast } from '../components/ToastProvider';
import { useServices } from '../context/ServicesContext';
import { usePermission } from '../hooks/usePermission';
import { useShowError } from '../hooks/useShowError';

export interface FilePicker {
  /** An action asks for its permission, if it needs one, when it is pressed. */
  actions: Record<MediaSource, SheetAction>;
  /** Stays true after the system's picker closes, while the files are downloaded and compressed. */
  isPreparing: boolean;
  cancelPick: () => void;
}

export function useFilePicker(
  maxFileCount: number,
  onPick: (file: PickedFile) => void,
): FilePicker {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const cameraPermission = usePermission('camera');
  const [pendingPick, setPendingPick] = useState<AbortController>();
  const isCameraDisabled =
    cameraPermission.status === 'blocked' || cameraPermission.status === 'unavailable';

  async function pickFiles(source: MediaSource, signal: AbortSignal): Promise<void> {
    if (source === 'camera' && (await cameraPermission.requestPermission()) !== 'granted') {
      showToast(t('media.cameraDenied'));
      return;
    }
    const { files, unreadableCount } = await mediaPicker.pickFiles(source, maxFileCount);
    if (signal.aborted) {
      return;
    }
    if (unreadableCount > 0) {
      showToast(t('media.unreadable', { count: unreadableCount }));
    }
    // Older Android pickers ignore the limit.
    for (const file of files.slice(0, maxFileCount)) {
      if ((file.sizeBytes ?? 0) > MAX_UPLOAD_BYTES) {
        showToast(t('media.fileTooLarge', { name: file.name, max: MAX_UPLOAD_MEGABYTES }));
      } else {
        onPick(file);
      }
    }
  }

  function startPick(source: MediaSource): void {
    const controller = new AbortController();
    setPendingPick(controller);
    pickFiles(source, controller.signal)
      .catch(showError)
      .finally(() => setPendingPick(current => (current === controller ? undefined : current)));
  }

  function cancelPick(): void {
    pendingPick?.abort();
    setPendingPick(undefined);
  }

  function createAction(source: MediaSource, icon: SheetAction['icon']): SheetAction {
    return {
      icon,
      title: t(`media.sources.${source}`),
      onPress: () => startPick(source),
    };
  }

  return {
    actions: {
      camera: {
        ...createAction('camera', 'camera-outline'),
        isDisabled: isCameraDisabled,
        subtitle: isCameraDisabled ? t('media.cameraBlocked') : undefined,
      },
      library: createAction('library', 'image-outline'),
      pdf: createAction('pdf', 'file-pdf-box'),
    },
    isPreparing: pendingPick !== undefined,
    cancelPick,
  };
}
