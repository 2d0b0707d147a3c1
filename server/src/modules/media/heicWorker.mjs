// Runs in a worker thread, which cannot load TypeScript. decodeHeic.ts types its input and output.
import process from 'node:process';
import { parentPort, workerData } from 'node:worker_threads';

import decoder from 'heic-decode';

// The decoder has loaded, so the content causes any error from here on. The decoder also throws
// from its own timers, which a try block would miss.
process.on('uncaughtException', error => parentPort.postMessage({ decodeError: String(error) }));

const [image] = await decoder.all({ buffer: workerData.content });
const { width, height } = image;

// The decoder allocates four bytes per pixel without a limit of its own.
if (width * height > workerData.maxPixelCount) {
  parentPort.postMessage({ width, height, pixels: null });
} else {
  const { data: pixels } = await image.decode();
  parentPort.postMessage({ width, height, pixels }, [pixels.buffer]);
}
