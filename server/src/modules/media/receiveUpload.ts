import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { unescape as decodePercentEscapes } from 'node:querystring';
import { pipeline } from 'node:stream/promises';

import { MAX_UPLOAD_BYTES, type Attachment } from '@sidefoot/api-contract';
import type { FastifyRequest } from 'fastify';

import type { ServiceContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getIdempotencyKey } from '../../http/idempotency';
import { storeUpload } from './storeUpload';

/** A phone that loses its network never closes the connection. */
const RECEIVE_TIMEOUT_MS = 300_000;

/** Writes the multipart field "file" to filePath, and returns its file name. */
async function saveFileField(request: FastifyRequest, filePath: string): Promise<string> {
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') {
      throw new ApiError('invalid_request', { reason: 'multipart field "file" is missing' });
    }
    await pipeline(part.file, createWriteStream(filePath, { mode: 0o600 }), {
      signal: AbortSignal.timeout(RECEIVE_TIMEOUT_MS),
    });
    if (part.file.truncated) {
      throw new ApiError('file_too_large', { maxBytes: MAX_UPLOAD_BYTES });
    }
    // React Native percent-encodes the file name.
    return decodePercentEscapes(part.filename ?? '');
  } catch (err) {
    if (err instanceof ApiError) {
      throw err;
    }
    const { syscall, message } = err as NodeJS.ErrnoException;
    if (syscall) {
      request.log.error({ err }, 'Writing to TMPDIR failed');
      throw new ApiError('service_unavailable', { dependency: 'TMPDIR' });
    }
    throw new ApiError('invalid_request', { reason: message });
  }
}

/**
 * Keeps the upload in a temporary file while it arrives and while it waits to be processed.
 * request.saveRequestFiles would log every cancelled or oversized upload as an error.
 */
export async function receiveUpload(
  context: ServiceContext,
  request: FastifyRequest,
): Promise<Attachment> {
  const temporaryPath = path.join(tmpdir(), `sidefoot-upload-${randomUUID()}`);

  function readContent(): Promise<Buffer> {
    if (request.socket.destroyed) {
      throw new ApiError('invalid_request', { reason: 'the client closed the connection' });
    }
    return readFile(temporaryPath);
  }

  try {
    const upload = { fileName: await saveFileField(request, temporaryPath), readContent };
    return await storeUpload(context, request.userId, upload, getIdempotencyKey(request));
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
