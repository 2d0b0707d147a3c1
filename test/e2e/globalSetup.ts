import type { TestProject } from 'vitest/node';

import { startPreviewStack } from './previewStack';

export default async function setUpPreview(project: TestProject) {
  const { previewUrl, stopStack } = await startPreviewStack();
  project.provide('previewUrl', previewUrl);
  return stopStack;
}
