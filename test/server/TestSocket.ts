import { once } from 'node:events';

import waitUntil from 'p-wait-for';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

import { createTestSession } from './fixtures';
import { server } from './testServer';

/** A client of the real server's /ws that records every frame. */
class TestSocket {
  readonly frames = [];
  readonly socket: WebSocket;
  readonly closeCode: Promise<number>;
  private requestCount = 0;

  constructor(serverUrl: string, options?: WebSocket.ClientOptions) {
    this.socket = new WebSocket(`${serverUrl}/ws`, options);
    this.socket.on('message', data => this.frames.push(JSON.parse(String(data))));
    this.closeCode = new Promise(resolve => this.socket.on('close', resolve));
  }

  listPayloads(type: string) {
    return this.frames.filter(frame => frame.type === type).map(frame => frame.payload);
  }

  async waitForFrame(isExpected: (frame) => boolean) {
    await waitUntil(() => this.frames.some(isExpected), { interval: 5, timeout: 15_000 });
    return this.frames.find(isExpected);
  }

  async waitForPayload(type: string) {
    return (await this.waitForFrame(frame => frame.type === type)).payload;
  }

  /** Returns the request.ok or request.error frame. */
  sendRequest(type: string, payload?: unknown) {
    const requestId = String(++this.requestCount);
    this.socket.send(JSON.stringify({ type, payload, requestId }));
    return this.waitForFrame(frame => frame.requestId === requestId);
  }
}

/** Opens an unauthenticated socket for the current test. */
export async function openSocket(
  serverUrl = server.listeningOrigin,
  options?: WebSocket.ClientOptions,
) {
  const client = new TestSocket(serverUrl, options);
  onTestFinished(() => client.socket.terminate());
  await once(client.socket, 'open');
  return client;
}

export async function connectUser(user: { id: string }) {
  const client = await openSocket();
  await client.sendRequest('session.authenticate', await createTestSession(user.id));
  return client;
}
