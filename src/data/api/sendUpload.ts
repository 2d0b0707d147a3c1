import { NetworkError } from './errors';
import { parseResponse } from './sendHttpRequest';

const UPLOAD_TIMEOUT_MS = 180_000;

export interface UploadOptions {
  /** A retry passes the same key, so that the file is stored once. */
  idempotencyKey: string;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export async function sendUpload<Result>(
  url: string,
  accessToken: string | undefined,
  formData: FormData,
  { idempotencyKey, onProgress, signal }: UploadOptions,
): Promise<Result> {
  const request = new XMLHttpRequest();
  await new Promise<void>((resolve, reject) => {
    const rejectUpload = (): void =>
      reject(new NetworkError('Upload failed, timed out or was cancelled'));
    if (signal?.aborted) {
      rejectUpload();
      return;
    }
    request.open('POST', url);
    request.setRequestHeader('Authorization', `Bearer ${accessToken}`);
    request.setRequestHeader('Idempotency-Key', idempotencyKey);
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.upload.onprogress = event => onProgress?.(event.loaded / event.total);
    request.onload = () => resolve();
    request.onerror = rejectUpload;
    request.ontimeout = rejectUpload;
    request.onabort = rejectUpload;
    signal?.addEventListener('abort', () => request.abort());
    request.send(formData);
  });
  return parseResponse(request.status, request.responseText);
}
