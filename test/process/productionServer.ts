// Runs the built server (`npm run build`) as a child process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';
import { expect, vi } from 'vitest';

import { getDevEnvironment } from '../../dev/server/environment';

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

export async function startProductionServer(environment: NodeJS.ProcessEnv) {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['server/dist/index.js'], {
    env: { ...getDevEnvironment(), HOST: '127.0.0.1', PORT: String(port), ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  /** `route` is a method and a path, such as "GET /me". */
  async function sendRequest(
    route: string,
    { accessToken, body }: { accessToken?: string; body?: object } = {},
  ) {
    const [method, path] = route.split(' ');
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    return {
      status: response.status,
      body: response.status === 204 ? undefined : await response.json(),
    };
  }

  async function waitUntilReady() {
    await vi.waitFor(
      async () => expect((await sendRequest('GET /health/ready')).status).toBe(200),
      { timeout: 25_000 },
    );
  }

  /** Returns the exit code. */
  async function stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  await waitUntilReady();
  return { url, sendRequest, waitUntilReady, stopProcess };
}
