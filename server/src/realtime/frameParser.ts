import {
  CLIENT_PAYLOAD_SCHEMAS,
  frameSchema,
  type ClientFrameType,
  type ClientPayloads,
} from '@sidefoot/api-contract';
import { z } from 'zod';

import { ApiError } from '../http/ApiError';

type Envelope = z.infer<typeof frameSchema>;

export type ClientFrame = {
  [Type in ClientFrameType]: { type: Type; payload: ClientPayloads[Type] };
}[ClientFrameType];

export function parseEnvelope(text: string): Envelope {
  try {
    return frameSchema.parse(JSON.parse(text));
  } catch {
    throw new ApiError('invalid_request', {
      reason: 'frame is not JSON of the form { type, payload, requestId? }',
    });
  }
}

export function parseClientFrame({ type, payload }: Envelope): ClientFrame {
  if (!Object.hasOwn(CLIENT_PAYLOAD_SCHEMAS, type)) {
    throw new ApiError('invalid_request', { reason: 'unknown frame type', type });
  }
  const result = CLIENT_PAYLOAD_SCHEMAS[type as ClientFrameType].safeParse(payload);
  if (!result.success) {
    const fieldErrors = Object.fromEntries(
      result.error.issues.map(issue => [String(issue.path[0] ?? 'payload'), issue.message]),
    );
    throw new ApiError(
      'invalid_request',
      { type, reason: z.prettifyError(result.error) },
      { fieldErrors },
    );
  }
  return { type, payload: result.data } as ClientFrame;
}
