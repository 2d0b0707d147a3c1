import type { MediaSource, PickedFile } from '@domain/MediaPicker';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES } from '@sidefoot/api-contract/constants';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../components/ActionSheet';
import { useShowToast } from '../components/ToastProvider';
import { useServices } from '../context/ServicesContext';
import { usePermission } from '../hooks/usePermission';
import { useShowError } from '../hooks/useShowError';

/** Returns one action for each source. An action asks for its permission, if it needs one, when it is pressed. */
export function useFilePicker(
  maxFileCount: number,
  onPick: (file: PickedFile) => void,
): Record<MediaSource, SheetAction> {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const cameraPermission = usePermission('camera');
  const isCameraDisabled =
    cameraPermission.status === 'blocked' || cameraPermission.status === 'unavailable';

  async function pickFiles(source: MediaSource): Promise<void> {
    if (source === 'camera' && (await cameraPermission.requestPermission()) !== 'granted') {
      showToast(t('media.cameraDenied'));
      return;
    }
    const { files, unreadableCount } = await mediaPicker.pickFiles(source, maxFileCount);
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

  function createAction(source: MediaSource, icon: SheetAction['icon']): SheetAction {
    return {
      icon,
      title: t(`media.sources.${source}`),
      onPress: () => void pickFiles(source).catch(showError),
    };
  }

  return {
    camera: {
      ...createAction('camera', 'camera-outline'),
      isDisabled: isCameraDisabled,
      subtitle: isCameraDisabled ? t('media.cameraBlocked') : undefined,
    },
    library: createAction('library', 'image-outline'),
    pdf: createAction('pdf', 'file-pdf-box'),
  };
}
