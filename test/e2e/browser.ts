import { chromium, type Browser, type BrowserContextOptions } from 'playwright-core';
import which from 'which';

const ACTION_TIMEOUT_MS = 20_000;

export async function launchBrowser() {
  return chromium.launch({ executablePath: await which(process.env.CHROMIUM_PATH ?? 'chromium') });
}

/** Opens the app on a new device with empty storage. */
export async function openDevice(
  browser: Browser,
  previewUrl: string,
  options: BrowserContextOptions = {},
) {
  const page = await browser.newPage({
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Los_Angeles',
    ...options,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => console.error(error));
  await page.goto('/app.html');
  return page;
}
