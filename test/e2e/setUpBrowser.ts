import type { Browser, BrowserContextOptions } from 'playwright-core';
import { afterAll, beforeAll, inject, onTestFinished } from 'vitest';

import { launchBrowser, openDevice } from './browser';

/** Call once at the top of a test file. Returns a function that opens the app for the current test. */
export function setUpBrowser() {
  let browser: Browser;
  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterAll(() => browser.close());

  return async function openApp(options?: BrowserContextOptions) {
    const page = await openDevice(browser, inject('previewUrl'), options);
    onTestFinished(() => page.close());
    return page;
  };
}
