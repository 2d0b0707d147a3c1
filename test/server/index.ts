import { afterAll, beforeAll, beforeEach } from 'vitest';

import { context, startTestServer, stopTestServer, type TestServerOptions } from './testServer';

export { CITY_IDS } from '../cityIds';
export * from './fixtures';
export { context } from './testServer';

/** Call once at the top of a test file. The file's tests share the database; the clock is reset for each. */
export function setUpTestServer(options?: TestServerOptions) {
  beforeAll(async () => {
    await startTestServer(options);
  });
  beforeEach(() => context.clock.resetTime());
  afterAll(stopTestServer);
}
