import type { ErrorBody, ErrorCode } from '@sidefoot/api-contract';

/** The server answered in its error format. */
export class ApiError extends Error {
  constructor(
    /** Null for an error that arrived over the socket. */
    readonly status: number | null,
    readonly body: ErrorBody,
  ) {
    super(`Request failed (status=${status}, code=${body.code})`);
  }
}

/** No answer came from the server: the connection failed or timed out, or a proxy answered instead. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}
