// Runs the built server (`npm run build`) as a child process, for tests and benchmarks.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';
import waitUntil from 'p-wait-for';

import { getDevEnvironment } from './environment';

const READY_TIMEOUT_MS = 30_000;

interface RequestOptions {
  accessToken?: string;
  body?: object;
  headers?: Record<string, string>;
}

export interface ProductionServer {
  url: string;
  /** `route` is a method and a path, such as "GET /me". */
  sendRequest: <Body>(
    route: string,
    options?: RequestOptions,
  ) => Promise<{ status: number; body: Body }>;
  waitUntilReady: () => Promise<void>;
  getResidentMemoryMb: () => number;
  /** Returns the exit code. */
  stopProcess: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export async function startProductionServer(
  environment: NodeJS.ProcessEnv & { DATABASE_URL: string; SMTP_URL: string },
): Promise<ProductionServer> {
  const port = await getPort();
  const child = spawn(process.execPath, ['server/dist/index.js'], {
    env: { ...getDevEnvironment(), HOST: '127.0.0.1', PORT: String(port), ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exit = once(child, 'exit');

  const server: ProductionServer = {
    url: `http://127.0.0.1:${port}`,
    async sendRequest<Body>(route: string, { accessToken, body, headers }: RequestOptions = {}) {
      const [method, path] = route.split(' ');
      const response = await fetch(`${server.url}${path}`, {
        method,
        headers: {
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
          ...(body && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: body && JSON.stringify(body),
      });
      return {
        status: response.status,
        body: (response.status === 204 ? undefined : await response.json()) as Body,
      };
    },
    async waitUntilReady() {
      const isReady = (): Promise<boolean> =>
        server.sendRequest('GET /health/ready').then(
          ({ status }) => status === 200,
          () => false,
        );
      await waitUntil(isReady, { interval: 50, timeout: READY_TIMEOUT_MS });
    },
    getResidentMemoryMb: () =>
      Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) / 1024,
    async stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };

  await server.waitUntilReady();
  return server;
}
