import type { PickedFile } from '@domain/MediaPicker';
import type { Attachment, SignedLink, User } from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';
import { sendUpload, type UploadOptions } from '../api/sendUpload';

export function uploadFile(
  api: ApiClient,
  file: PickedFile,
  options: UploadOptions,
): Promise<Attachment> {
  const formData = new FormData();
  const part = file.formDataPart as Blob;
  formData.append('file', part);
  return api.runWithAccessToken(accessToken =>
    sendUpload(`${api.apiUrl}/media`, accessToken, formData, options),
  );
}

export async function createDownloadUrl(api: ApiClient, attachmentId: string): Promise<string> {
  const link = await api.request<SignedLink>('POST', `/media/${attachmentId}/link`);
  return api.apiUrl + link.url;
}

export function setProfilePhoto(api: ApiClient, attachmentId: string | null): Promise<User> {
  return api.request('PUT', '/me/photo', { body: { attachmentId } });
}
