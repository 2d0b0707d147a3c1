import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

const DECODE_TIMEOUT_MS = 30_000;

interface DecodedImage {
  width: number;
  height: number;
  /** Upright RGBA pixels, or null when the image exceeds maxPixelCount. */
  pixels: Uint8ClampedArray | null;
}

/** Prebuilt sharp has no HEVC decoder, and this one is synchronous WebAssembly, so it gets a thread. */
export async function decodeHeic(content: Buffer, maxPixelCount: number): Promise<DecodedImage> {
  // stdout is captured because the decoder prints its parse errors there, between the JSON logs.
  const worker = new Worker(path.join(import.meta.dirname, 'heicWorker.mjs'), {
    workerData: { content, maxPixelCount },
    stdout: true,
  });
  try {
    const [image] = (await once(worker, 'message', {
      signal: AbortSignal.timeout(DECODE_TIMEOUT_MS),
    })) as [DecodedImage];
    return image;
  } finally {
    await worker.terminate();
  }
}
