import { once } from 'node:events';

import { WebSocketServer } from 'ws';

/** Speaks the socket protocol without a database, so that a test controls every frame. */
export class FakeSocketServer {
  readonly receivedFrames = [];
  validAccessToken = 'valid-token';
  isAnswering = true;
  private readonly server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  private readonly listening = once(this.server, 'listening');

  constructor() {
    this.server.on('connection', socket =>
      socket.on('message', data => this.answerFrame(socket, JSON.parse(String(data)))),
    );
  }

  async getUrl() {
    await this.listening;
    return `http://127.0.0.1:${this.server.address().port}`;
  }

  get connectionCount() {
    return this.server.clients.size;
  }

  listPayloads(type: string) {
    return this.receivedFrames.filter(frame => frame.type === type).map(frame => frame.payload);
  }

  dropConnections() {
    this.server.clients.forEach(socket => socket.terminate());
  }

  stopServer() {
    this.dropConnections();
    return new Promise(resolve => this.server.close(resolve));
  }

  private answerFrame(socket, frame) {
    this.receivedFrames.push(frame);
    const sendFrame = (type: string, payload: object, requestId?: string) =>
      socket.send(JSON.stringify({ type, payload, requestId }));
    if (!this.isAnswering) {
      return;
    }
    if (frame.type === 'session.authenticate') {
      if (frame.payload.accessToken !== this.validAccessToken) {
        sendFrame('request.error', { error: { code: 'unauthorized' } }, frame.requestId);
        socket.close(4401);
        return;
      }
      sendFrame('session.ready', {});
    }
    sendFrame('request.ok', {}, frame.requestId);
  }
}
