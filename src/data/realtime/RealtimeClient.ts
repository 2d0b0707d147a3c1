import type { ClientFrameType, ClientPayloads, ServerFrame, Topic } from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';
import { NetworkError } from '../api/errors';
import { RequestSocket } from './RequestSocket';

const HEARTBEAT_INTERVAL_MS = 25_000;
const RECONNECT_DELAY_MS = { initial: 500, max: 15_000 };

/** Exponential backoff with jitter, so that clients do not all return at once after a restart. */
export function getReconnectDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(
    RECONNECT_DELAY_MS.max,
    RECONNECT_DELAY_MS.initial * 2 ** failureCount,
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}

interface RealtimeListener {
  /** Called for each new connection. Any event may have been missed before it. */
  onConnected: () => void;
  onEvent: (frame: ServerFrame) => void;
}

/** Keeps an authenticated socket open. Nothing is queued while there is none. */
export class RealtimeClient {
  private socket?: RequestSocket;
  /** A topic appears once for each of its subscribers. */
  private readonly subscriptions = new Set<Topic>();

  constructor(private readonly api: ApiClient) {}

  /** Connects, and reconnects until the returned function is called. */
  connect(listener: RealtimeListener): () => void {
    const controller = new AbortController();
    void this.maintainConnection(listener, controller.signal);
    return () => controller.abort();
  }

  sendRequest<Type extends ClientFrameType>(
    type: Type,
    payload: ClientPayloads[Type],
  ): Promise<unknown> {
    return (
      this.socket?.sendRequest(type, payload) ??
      Promise.reject(new NetworkError(`Socket is not connected (type=${type})`))
    );
  }

  /** Returns a function that unsubscribes. */
  subscribeToTopic({ type, id }: Topic): () => void {
    const subscription = { type, id };
    this.subscriptions.add(subscription);
    this.sendBestEffort('topic.subscribe', subscription);
    return () => {
      this.subscriptions.delete(subscription);
      if (![...this.subscriptions].some(topic => topic.id === id)) {
        this.sendBestEffort('topic.unsubscribe', subscription);
      }
    };
  }

  /** For frames that the next connection repeats or makes unnecessary. */
  private sendBestEffort<Type extends ClientFrameType>(
    type: Type,
    payload: ClientPayloads[Type],
  ): void {
    this.sendRequest(type, payload).catch(() => undefined);
  }

  private async maintainConnection(listener: RealtimeListener, signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      try {
        const socket = await this.api.runWithAccessToken(accessToken =>
          this.openSocket(accessToken, listener, signal),
        );
        await this.serveUntilClosed(socket, listener);
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
      if (!signal.aborted) {
        await new Promise<void>(resolve => setTimeout(resolve, getReconnectDelayMs(failureCount)));
      }
    }
  }

  private async openSocket(
    accessToken: string | undefined,
    listener: RealtimeListener,
    signal: AbortSignal,
  ): Promise<RequestSocket> {
    if (signal.aborted || accessToken === undefined) {
      throw new NetworkError('Connection was cancelled');
    }
    const socket = new RequestSocket(
      `${this.api.apiUrl.replace(/^http/, 'ws')}/ws`,
      listener.onEvent,
    );
    const closeSocket = (): void => socket.close();
    signal.addEventListener('abort', closeSocket);
    void socket.closed.then(() => signal.removeEventListener('abort', closeSocket));
    // The server closes the socket when this fails.
    await socket.sendRequest('session.authenticate', { accessToken });
    return socket;
  }

  private async serveUntilClosed(socket: RequestSocket, listener: RealtimeListener): Promise<void> {
    this.socket = socket;
    await Promise.allSettled(
      [...this.subscriptions].map(topic => socket.sendRequest('topic.subscribe', topic)),
    );
    listener.onConnected();
    // React Native does not expose the server's pings, so the client sends its own.
    const heartbeatTimer = setInterval(
      () => this.sendBestEffort('session.ping', {}),
      HEARTBEAT_INTERVAL_MS,
    );
    await socket.closed;
    clearInterval(heartbeatTimer);
  }
}
