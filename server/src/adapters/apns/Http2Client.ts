import { once } from 'node:events';
import {
  connect,
  type ClientHttp2Session,
  type IncomingHttpStatusHeader,
  type OutgoingHttpHeaders,
} from 'node:http2';
import { text } from 'node:stream/consumers';

export interface Http2Response {
  status: number;
  body: string;
}

/** Sends every request to one origin over one connection, which it replaces after GOAWAY or a failure. */
export class Http2Client {
  private session?: ClientHttp2Session;

  constructor(
    private readonly origin: string,
    private readonly timeoutMs: number,
  ) {}

  async sendRequest(headers: OutgoingHttpHeaders, requestBody: string): Promise<Http2Response> {
    const session = this.getSession();
    const signal = AbortSignal.timeout(this.timeoutMs);
    try {
      const stream = session.request(headers, { signal }).end(requestBody);
      const [[responseHeaders], body] = await Promise.all([
        once(stream, 'response', { signal }) as Promise<[Required<IncomingHttpStatusHeader>]>,
        text(stream),
      ]);
      return { status: Number(responseHeaders[':status']), body };
    } catch (error) {
      // A connection that a firewall dropped stays open locally, and would time out every request.
      session.destroy();
      throw error;
    }
  }

  private getSession(): ClientHttp2Session {
    if (!this.session || this.session.closed || this.session.destroyed) {
      this.session = connect(this.origin);
      // Each open request receives the same error. Without a listener it would end the process.
      this.session.on('error', () => undefined);
    }
    return this.session;
  }
}
