import type { ErrorResponse } from '@sidefoot/api-contract';

import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

/** Returns the JSON of a 2xx response, and throws for any other. */
export function parseResponse<Result>(status: number, text: string): Result {
  let json: Partial<ErrorResponse> | undefined;
  try {
    json = text === '' ? undefined : (JSON.parse(text) as Partial<ErrorResponse>);
  } catch {
    throw new NetworkError(`Response with status ${status} is not JSON`);
  }
  if (status >= 200 && status < 300) {
    return json as Result;
  }
  throw json?.error?.code
    ? new ApiError(status, json.error)
    : new NetworkError(`Response with status ${status} is not in the error format`);
}

/** Makes one attempt, with a timeout that covers the response body too. */
export async function sendHttpRequest<Result>(url: string, init: RequestInit): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const { status, text } = await fetch(url, { ...init, signal: controller.signal })
    .then(async response => ({ status: response.status, text: await response.text() }))
    .catch(() => {
      throw new NetworkError(`Connection failed or timed out after ${REQUEST_TIMEOUT_MS} ms`);
    })
    .finally(() => clearTimeout(timer));
  return parseResponse(status, text);
}
