// `npm run screenshots -- [pattern] [--width 390] [--scheme dark]` captures the scenes whose name
// matches the pattern. Each file in scenes/ exports scenes: functions that lead a new device to a screen.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchBrowser, openDevice } from '../e2e/browser';
import { startPreviewStack } from '../e2e/previewStack';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_TIMEOUT_MS = 700;
const DEVICES = {
  320: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  390: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
};

const {
  values: options,
  positionals: [pattern = ''],
} = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true, default: Object.keys(DEVICES) },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
  },
});

async function loadScenes() {
  const directory = path.join(import.meta.dirname, 'scenes');
  const scenes = [];
  for (const fileName of await readdir(directory)) {
    const sceneModule = await import(path.join(directory, fileName));
    for (const [sceneName, openScreen] of Object.entries(sceneModule.scenes)) {
      scenes.push({ name: `${path.parse(fileName).name}-${sceneName}`, openScreen });
    }
  }
  return scenes.filter(scene => new RegExp(pattern).test(scene.name));
}

const scenes = await loadScenes();
const { previewUrl, stopStack } = await startPreviewStack();
const browser = await launchBrowser();

async function captureScene({ name, openScreen }, width: string) {
  const { viewport, insets } = DEVICES[width];
  const page = await openDevice(browser, previewUrl, { viewport, deviceScaleFactor: 2 });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  try {
    await openScreen(page);
  } catch (error) {
    console.error(`Scene ${name} failed at width ${width}:`, error);
    process.exitCode = 1;
  }
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  for (const colorScheme of options.scheme) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${width}.${colorScheme}.png`),
    });
  }
  await page.close();
}

try {
  for (const scene of scenes) {
    for (const width of options.width) {
      await captureScene(scene, width);
    }
  }
  console.log(`Captured ${scenes.length} scenes in ${OUTPUT_DIRECTORY}`);
} finally {
  await browser.close();
  await stopStack();
}
