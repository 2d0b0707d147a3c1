import { unescape as decodePercentEscapes } from 'node:querystring';

import multipart from '@fastify/multipart';
import {
  attachmentSchema,
  MAX_UPLOAD_BYTES,
  profilePhotoBodySchema,
  userSchema,
} from '@sidefoot/api-contract';
import type { FastifyRequest } from 'fastify';

import type { ServiceContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { ApiServer } from '../../http/ApiServer';
import { getIdempotencyKey } from '../../http/idempotency';
import { setProfilePhoto } from './setProfilePhoto';
import { storeUpload, type Upload } from './storeUpload';

async function readUpload(request: FastifyRequest): Promise<Upload> {
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') {
      throw new Error('multipart field "file" is missing');
    }
    // React Native percent-encodes the file name.
    return { fileName: decodePercentEscapes(part.filename ?? ''), content: await part.toBuffer() };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('file_too_large', { maxBytes: MAX_UPLOAD_BYTES });
    }
    throw new ApiError('invalid_request', { reason: (error as Error).message });
  }
}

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
    async request =>
      storeUpload(context, request.userId, await readUpload(request), getIdempotencyKey(request)),
  );

  server.put(
    '/me/photo',
    { schema: { body: profilePhotoBodySchema, response: { 200: userSchema } } },
    request => setProfilePhoto(context, request.userId, request.body.attachmentId),
  );
}
