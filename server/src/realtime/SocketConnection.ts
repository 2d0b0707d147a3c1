import type { WebSocket } from '@fastify/websocket';
import type { RequestId } from '@sidefoot/api-contract';

import { ApiError } from '../http/ApiError';
import { authenticateAccessToken } from '../modules/auth/sessions';
import { CLOSE_CODES } from './closeCodes';
import { parseClientFrame, parseEnvelope, type ClientFrame } from './frameParser';
import { handleFrame, type RealtimeContext } from './handleFrame';
import { sendFrame, type SocketSession } from './SocketRegistry';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const RATE_WINDOW_MS = 60_000;

/** Handles the frames of one socket, one at a time and in order. */
export class SocketConnection {
  private session?: SocketSession;
  private queue = Promise.resolve();
  private queuedFrameCount = 0;
  private rateWindow = { endMs: 0, frameCount: 0 };

  constructor(
    private readonly context: RealtimeContext,
    private readonly socket: WebSocket,
  ) {}

  acceptFrames(): void {
    const { socket, context } = this;
    const authenticationTimer = setTimeout(
      () => this.closeUnlessAuthenticated(),
      AUTHENTICATION_TIMEOUT_MS,
    );
    socket.on('message', (data: Buffer) => this.enqueueFrame(data.toString()));
    socket.on('close', () => {
      clearTimeout(authenticationTimer);
      // A queued frame can still register the session or a topic.
      void this.queue.then(() => this.session && context.registry.removeSession(this.session));
    });
  }

  /** Pausing the socket bounds the queue: a fast sender is slowed down by TCP. */
  private enqueueFrame(text: string): void {
    this.queuedFrameCount += 1;
    this.socket.pause();
    this.queue = this.queue.then(async () => {
      await this.answerFrame(text);
      this.closeUnlessAuthenticated();
      this.queuedFrameCount -= 1;
      if (this.queuedFrameCount === 0) {
        this.socket.resume();
      }
    });
  }

  private async answerFrame(text: string): Promise<void> {
    const maxFramesPerMinute = this.context.config.RATE_LIMIT_PER_MINUTE;
    const frameCount = this.countFrame();
    let requestId: RequestId;
    try {
      const envelope = parseEnvelope(text);
      requestId = envelope.requestId;
      if (frameCount > maxFramesPerMinute) {
        throw new ApiError('rate_limited', { maxFramesPerMinute });
      }
      const frame = parseClientFrame(envelope);
      const result = this.session
        ? await handleFrame(this.context, this.session, frame)
        : await this.authenticateSocket(frame);
      if (requestId !== undefined) {
        sendFrame([this.socket], { type: 'request.ok', payload: result ?? {}, requestId });
      }
    } catch (error) {
      sendFrame([this.socket], {
        type: 'request.error',
        payload: { error: this.toApiError(error).body },
        requestId,
      });
    }
  }

  private async authenticateSocket(frame: ClientFrame): Promise<void> {
    const storedSession =
      frame.type === 'session.authenticate' &&
      (await authenticateAccessToken(this.context, frame.payload.accessToken));
    if (!storedSession) {
      throw new ApiError('unauthorized');
    }
    const { id: sessionId, userId } = storedSession;
    const session = { socket: this.socket, userId, sessionId, topicIds: new Set<string>() };
    this.context.registry.addSession(session);
    this.session = session;
    sendFrame([this.socket], { type: 'session.ready', payload: { userId } });
  }

  private closeUnlessAuthenticated(): void {
    if (!this.session) {
      this.socket.close(CLOSE_CODES.unauthorized);
    }
  }

  /** Returns the number of frames in the current rate window, this one included. */
  private countFrame(): number {
    const nowMs = this.context.clock.now().getTime();
    if (nowMs >= this.rateWindow.endMs) {
      this.rateWindow = { endMs: nowMs + RATE_WINDOW_MS, frameCount: 0 };
    }
    return ++this.rateWindow.frameCount;
  }

  private toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) {
      return error;
    }
    this.context.logger.error({ err: error }, 'Handling a frame failed');
    return new ApiError('internal_error');
  }
}
