import type { ErrorResponse, FieldErrors } from '@sidefoot/api-contract';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './ApiError';

function getFieldErrors(issues: NonNullable<FastifyError['validation']>): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const { instancePath, message } of issues) {
    const field = instancePath.split('/')[1];
    if (field && message) {
      fieldErrors[field] ??= message;
    }
  }
  return fieldErrors;
}

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return new ApiError(
      'invalid_request',
      { reason: error.message },
      { fieldErrors: getFieldErrors(error.validation) },
    );
  }
  if (error.statusCode === 413) {
    return new ApiError('request_too_large', { maxBytes: request.routeOptions.bodyLimit });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', { reason: error.message });
  }
  request.log.error({ err: error }, 'Request failed');
  return new ApiError('internal_error', { requestId: request.id });
}

export function sendErrorResponse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = toApiError(error, request);
  void reply.status(status).send({ error: body } satisfies ErrorResponse);
}

export function registerErrorHandlers(server: FastifyInstance): void {
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler(request => {
    throw new ApiError('not_found', { method: request.method, url: request.url });
  });
}
