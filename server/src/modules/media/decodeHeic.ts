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

type WorkerResult = DecodedImage | { decodeError: string };

export class HeicTimeoutError extends Error {}

/** A fault of the server, not of the file. */
export class HeicWorkerError extends Error {}

async function runWorker(content: Buffer, maxPixelCount: number): Promise<WorkerResult> {
  const signal = AbortSignal.timeout(DECODE_TIMEOUT_MS);
  let worker: Worker | undefined;
  try {
    // stdout is captured because the decoder prints its parse errors there, between the JSON logs.
    worker = new Worker(path.join(import.meta.dirname, 'heicWorker.mjs'), {
      workerData: { content, maxPixelCount },
      stdout: true,
    });
    const [result] = (await once(worker, 'message', { signal })) as [WorkerResult];
    return result;
  } catch (error) {
    throw signal.aborted
      ? new HeicTimeoutError(`HEIC decoding exceeded ${DECODE_TIMEOUT_MS} ms`)
      : new HeicWorkerError(`HEIC worker failed: ${String(error)}`);
  } finally {
    await worker?.terminate();
  }
}

/** Prebuilt sharp has no HEVC decoder, and this one is synchronous WebAssembly, so it gets a thread. */
export async function decodeHeic(content: Buffer, maxPixelCount: number): Promise<DecodedImage> {
  const result = await runWorker(content, maxPixelCount);
  if ('decodeError' in result) {
    throw new Error(result.decodeError);
  }
  return result;
}
