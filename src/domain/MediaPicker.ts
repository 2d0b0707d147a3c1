export interface PickedFile {
  kind: 'photo' | 'pdf';
  name: string;
  /** Null when the picker does not report it. */
  sizeBytes: number | null;
  /** A local address that an Image can show. */
  uri: string;
  /** The value to append to a FormData. On a phone it is { uri, name, type }, not a Blob. */
  formDataPart: Blob | { uri: string; name: string; type: string };
}

export interface PickResult {
  files: PickedFile[];
  /** Chosen files that are damaged or could not be downloaded from their provider. */
  unreadableCount: number;
}

export type MediaSource = 'camera' | 'library' | 'pdf';

export interface MediaPicker {
  /** Returns no files when the user cancels. Photos are compressed. The camera needs its permission first. */
  pickFiles(source: MediaSource, maxFileCount: number): Promise<PickResult>;
}
