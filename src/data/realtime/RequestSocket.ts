import type {
  ClientFrameType,
  ClientPayloads,
  RequestId,
  ServerFrame,
} from '@sidefoot/api-contract';

import { ApiError, NetworkError } from '../api/errors';

const REQUEST_TIMEOUT_MS = 10_000;

interface PendingRequest {
  resolve: (payload: unknown) => void;
  reject: (error: Error) => void;
}

/** One WebSocket connection that matches responses to requests. It cannot be reopened. */
export class RequestSocket {
  /** Resolves when the connection has ended, for any reason. */
  readonly closed: Promise<void>;
  private resolveClosed = (): void => {};
  private isClosed = false;
  private requestCount = 0;
  private readonly socket: WebSocket;
  private readonly opened: Promise<void>;
  private readonly pendingRequests = new Map<RequestId, PendingRequest>();

  constructor(
    url: string,
    private readonly onEvent: (frame: ServerFrame) => void,
  ) {
    this.socket = new WebSocket(url);
    this.opened = new Promise(resolve => (this.socket.onopen = () => resolve()));
    this.closed = new Promise(resolve => (this.resolveClosed = resolve));
    this.socket.onmessage = event =>
      this.handleFrame(JSON.parse(event.data as string) as ServerFrame);
    this.socket.onclose = () => this.close();
    this.socket.onerror = () => this.close();
  }

  /** A timeout closes the socket, because a connection that does not answer is usually dead. */
  async sendRequest<Type extends ClientFrameType>(
    type: Type,
    payload: ClientPayloads[Type],
  ): Promise<unknown> {
    if (this.isClosed) {
      throw new NetworkError(`Socket is closed (type=${type})`);
    }
    const requestId = String(++this.requestCount);
    const timer = setTimeout(() => this.close(), REQUEST_TIMEOUT_MS);
    try {
      return await new Promise((resolve, reject) => {
        this.pendingRequests.set(requestId, { resolve, reject });
        this.opened
          .then(() => this.socket.send(JSON.stringify({ type, payload, requestId })))
          .catch(reject);
      });
    } finally {
      clearTimeout(timer);
      this.pendingRequests.delete(requestId);
    }
  }

  close(): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.socket.onmessage = null;
    this.socket.close();
    this.pendingRequests.forEach(request =>
      request.reject(new NetworkError('Socket closed before the response arrived')),
    );
    this.resolveClosed();
  }

  private handleFrame(frame: ServerFrame): void {
    const request = this.pendingRequests.get(frame.requestId);
    if (frame.type === 'request.ok') {
      request?.resolve(frame.payload);
    } else if (frame.type === 'request.error') {
      request?.reject(new ApiError(null, frame.payload.error));
    } else {
      this.onEvent(frame);
    }
  }
}
