import type { MediaPicker, PickedFile, PickResult } from '@domain/MediaPicker';

export class FakeMediaPicker implements MediaPicker {
  /** What the user picks next. Empty means that they cancel. */
  nextFiles: PickedFile[] = [];

  pickFiles(): Promise<PickResult> {
    return Promise.resolve({ files: this.nextFiles, unreadableCount: 0 });
  }
}
