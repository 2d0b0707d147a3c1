import { MAX_IMAGE_MEGAPIXELS, MAX_PHOTO_DIMENSION, PDF_MIME_TYPE } from '@sidefoot/api-contract';
import { fileTypeFromBuffer } from 'file-type';
import type { Logger } from 'pino';
import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../../http/ApiError';
import { decodeHeic, HeicTimeoutError, HeicWorkerError } from './decodeHeic';

const MAX_PIXEL_COUNT = MAX_IMAGE_MEGAPIXELS * 1_000_000;
const THUMBNAIL_DIMENSION = 640;
const HEIC_MIME_TYPES = ['image/heic', 'image/heif'];
const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/apng', ...HEIC_MIME_TYPES];

// Each upload is processed once, so the operation cache would only hold memory.
sharp.cache(false);

export interface ProcessedUpload {
  mime: string;
  extension: string;
  content: Buffer;
  thumbnail?: Buffer;
  width?: number;
  height?: number;
}

async function openImage(content: Buffer, mime: string): Promise<Sharp> {
  if (HEIC_MIME_TYPES.includes(mime)) {
    const { width, height, pixels } = await decodeHeic(content, MAX_PIXEL_COUNT);
    if (!pixels) {
      throw new ApiError('image_too_large', { width, height });
    }
    return sharp(pixels, { raw: { width, height, channels: 4 } });
  }
  const image = sharp(content, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError('image_too_large', { width, height });
  }
  return image;
}

function fitImage(image: Sharp, dimension: number): Sharp {
  return image.resize(dimension, dimension, { fit: 'inside', withoutEnlargement: true });
}

/** sharp writes no metadata unless asked to, so the GPS position is dropped. */
async function processImage(content: Buffer, mime: string): Promise<ProcessedUpload> {
  const format = mime.endsWith('png') ? 'png' : 'jpeg';
  const { data, info } = await fitImage(await openImage(content, mime), MAX_PHOTO_DIMENSION)
    .toFormat(format)
    .toBuffer({ resolveWithObject: true });
  return {
    mime: `image/${format}`,
    extension: format === 'png' ? 'png' : 'jpg',
    content: data,
    thumbnail: await fitImage(sharp(data), THUMBNAIL_DIMENSION).toBuffer(),
    width: info.width,
    height: info.height,
  };
}

function createDecodeError(cause: unknown, mime: string): ApiError {
  // A file alone can cause the timeout, so it is not a 5xx.
  if (cause instanceof HeicTimeoutError) {
    return new ApiError(
      'image_too_large',
      { mime, reason: cause.message },
      { userMessage: 'This photo took too long to process. Try again, or choose a smaller one.' },
    );
  }
  return new ApiError(
    'unsupported_file_type',
    { mime, reason: 'image cannot be decoded' },
    { userMessage: 'This photo is damaged and can’t be opened. Choose another one.' },
  );
}

/** The type comes from the content: file names and the pickers' labels are often wrong. */
export async function processUpload(content: Buffer, logger: Logger): Promise<ProcessedUpload> {
  const mime = (await fileTypeFromBuffer(content))?.mime ?? 'unknown';
  if (mime === PDF_MIME_TYPE) {
    return { mime, extension: 'pdf', content };
  }
  if (!IMAGE_MIME_TYPES.includes(mime)) {
    throw new ApiError('unsupported_file_type', { mime, sizeBytes: content.length });
  }
  try {
    return await processImage(content, mime);
  } catch (err) {
    if (err instanceof ApiError || err instanceof HeicWorkerError) {
      throw err;
    }
    logger.warn({ err, mime, sizeBytes: content.length }, 'Image decoding failed');
    throw createDecodeError(err, mime);
  }
}
