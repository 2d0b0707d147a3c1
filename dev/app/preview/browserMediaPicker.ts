import type { MediaPicker, PickedFile } from '@domain/MediaPicker';

/** Stands in for the camera and both pickers with the browser's file dialog. */
export const browserMediaPicker: MediaPicker = {
  async pickFiles(source, maxFileCount) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: source === 'pdf' ? '.pdf' : 'image/*,.heic',
      multiple: source === 'library' && maxFileCount > 1,
    });
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const files = [...(input.files ?? [])].map((file): PickedFile => ({
      kind: source === 'pdf' ? 'pdf' : 'photo',
      name: file.name,
      sizeBytes: file.size,
      uri: URL.createObjectURL(file),
      formDataPart: file,
    }));
    return { files, unreadableCount: 0 };
  },
};
