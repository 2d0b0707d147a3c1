import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import type * as fixtures from '../server/fixtures';

type Fixtures = typeof fixtures;
type RemoteFixtures = {
  [Name in keyof Fixtures]: (
    ...args: Parameters<Fixtures[Name]>
  ) => Promise<Awaited<ReturnType<Fixtures[Name]>>>;
};

export let serverUrl: string;
let child: ChildProcess;
const pendingCalls = [];

function callFixture(name: string | symbol, args: unknown[]) {
  return new Promise((resolve, reject) => {
    child.send({ callId: pendingCalls.length, name, args });
    pendingCalls.push({ resolve, reject });
  });
}

/** The functions of test/server/fixtures, run in the server's process. */
export const server = new Proxy({} as RemoteFixtures, {
  get:
    (_target, name) =>
    (...args) =>
      callFixture(name, args),
});

export async function startServerProcess() {
  child = fork('test/app/serverProcess.ts', { execArgv: ['--import', 'tsx'] });
  [{ url: serverUrl }] = await once(child, 'message');
  child.on('message', ({ callId, result, failure }) => {
    const { resolve, reject } = pendingCalls[callId];
    return failure ? reject(new Error(failure)) : resolve(result);
  });
}

export async function stopServerProcess() {
  child.disconnect();
  await once(child, 'exit');
}
