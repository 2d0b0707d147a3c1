import type { TokenPair } from '@sidefoot/api-contract';
import { v4 as generateUuid } from 'uuid';

import { hasErrorCode, NetworkError } from './errors';
import { sendHttpRequest } from './sendHttpRequest';
import type { Session, SessionStore } from './SessionStore';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type QueryParameters = Record<string, string | number | boolean | undefined>;

interface RequestOptions {
  /** Parameters whose value is undefined are omitted. */
  query?: QueryParameters;
  body?: object;
  /** A form passes its own key, so that submitting it again creates nothing twice. */
  idempotencyKey?: string;
}

function formatQueryString(query: QueryParameters = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]): [string, string][] =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return pairs.length === 0 ? '' : `?${new URLSearchParams(pairs).toString()}`;
}

export class ApiClient {
  private pendingRefresh?: Promise<void>;

  constructor(
    readonly apiUrl: string,
    private readonly sessionStore: SessionStore,
    private readonly onServerUnreachable: () => void,
  ) {}

  request<Result = void>(
    method: HttpMethod,
    path: string,
    options: RequestOptions = {},
  ): Promise<Result> {
    const idempotencyKey =
      method === 'POST' ? (options.idempotencyKey ?? generateUuid()) : undefined;
    return this.runWithAccessToken(accessToken =>
      this.sendWithRetry<Result>(method, path, { ...options, idempotencyKey }, accessToken),
    );
  }

  /** Runs the operation. If it throws `unauthorized`, refreshes the tokens and runs it once more. */
  async runWithAccessToken<Result>(
    operation: (accessToken: string | undefined) => Promise<Result>,
  ): Promise<Result> {
    const session = this.sessionStore.getSession();
    try {
      return await operation(session?.accessToken);
    } catch (error) {
      if (!session || !hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      // When the session has changed, a parallel request has already refreshed it.
      if (this.sessionStore.getSession() === session) {
        this.pendingRefresh ??= this.refreshSession(session).finally(
          () => (this.pendingRefresh = undefined),
        );
        await this.pendingRefresh;
      }
      const refreshedSession = this.sessionStore.getSession();
      if (refreshedSession?.userId !== session.userId) {
        throw error;
      }
      return operation(refreshedSession.accessToken);
    }
  }

  private async refreshSession(session: Session): Promise<void> {
    const tokens = await this.sendWithRetry<TokenPair>('POST', '/auth/refresh', {
      body: { refreshToken: session.refreshToken },
    }).catch((error: unknown) => {
      // Only a 401 signs the user out, never a network error.
      if (hasErrorCode(error, 'unauthorized')) {
        return null;
      }
      throw error;
    });
    // The user may have signed out while the request was running.
    if (this.sessionStore.getSession() === session) {
      await (tokens
        ? this.sessionStore.saveSession({ ...session, ...tokens })
        : this.sessionStore.clearSession());
    }
  }

  private async sendWithRetry<Result>(
    method: HttpMethod,
    path: string,
    { query, body, idempotencyKey }: RequestOptions,
    accessToken?: string,
  ): Promise<Result> {
    const sendAttempt = (): Promise<Result> =>
      sendHttpRequest(this.apiUrl + path + formatQueryString(query), {
        method,
        headers: {
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
          ...(body && { 'Content-Type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
      });

    try {
      return await sendAttempt().catch((error: Error) =>
        error instanceof NetworkError ? sendAttempt() : Promise.reject(error),
      );
    } catch (error) {
      if (error instanceof NetworkError) {
        this.onServerUnreachable();
      }
      throw error;
    }
  }
}
