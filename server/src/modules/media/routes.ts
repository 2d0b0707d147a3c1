import multipart from '@fastify/multipart';
import {
  attachmentSchema,
  MAX_UPLOAD_BYTES,
  profilePhotoBodySchema,
  userSchema,
} from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { ApiServer } from '../../http/ApiServer';
import { receiveUpload } from './receiveUpload';
import { setProfilePhoto } from './setProfilePhoto';

export async function registerMediaRoutes(
  server: ApiServer,
  context: ServiceContext,
): Promise<void> {
  await server.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5, fieldSize: 1024 },
  });

  server.post(
    '/media',
    { schema: { consumes: ['multipart/form-data'], response: { 200: attachmentSchema } } },
    request => receiveUpload(context, request),
  );

  server.put(
    '/me/photo',
    { schema: { body: profilePhotoBodySchema, response: { 200: userSchema } } },
    request => setProfilePhoto(context, request.userId, request.body.attachmentId),
  );
}
