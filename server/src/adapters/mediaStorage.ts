import { copyFile, mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import type { Config } from '../config';

const MEDIA_VARIANTS = ['full', 'thumbnail'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

/** The id's first two characters name a subdirectory, which keeps each directory small. */
function getMediaPath(config: Config, attachmentId: string, variant: MediaVariant): string {
  return path.join(config.MEDIA_DIR, attachmentId.slice(0, 2), `${attachmentId}.${variant}`);
}

export async function writeMediaFile(
  config: Config,
  attachmentId: string,
  variant: MediaVariant,
  content: Buffer,
): Promise<void> {
  const filePath = getMediaPath(config, attachmentId, variant);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content, { flush: true });
}

export async function copyMediaFile(
  config: Config,
  sourceId: string,
  copyId: string,
  variant: MediaVariant,
): Promise<void> {
  const copyPath = getMediaPath(config, copyId, variant);
  await mkdir(path.dirname(copyPath), { recursive: true });
  await copyFile(getMediaPath(config, sourceId, variant), copyPath);
}

export async function openMediaFile(
  config: Config,
  attachmentId: string,
  variant: MediaVariant,
): Promise<Readable> {
  return (await open(getMediaPath(config, attachmentId, variant))).createReadStream();
}

export async function removeMediaFiles(config: Config, attachmentId: string): Promise<void> {
  await Promise.all(
    MEDIA_VARIANTS.map(variant => rm(getMediaPath(config, attachmentId, variant), { force: true })),
  );
}
