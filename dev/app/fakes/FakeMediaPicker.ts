import type { MediaPicker, PickedFile } from '@domain/MediaPicker';

export class FakeMediaPicker implements MediaPicker {
  /** What the user picks next. Empty means that they cancel. */
  nextFiles: PickedFile[] = [];

  pickFiles(): Promise<PickedFile[]> {
    return Promise.resolve(this.nextFiles);
  }
}
