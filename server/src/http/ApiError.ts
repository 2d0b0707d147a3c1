import {
  ERROR_DEFINITIONS,
  type ErrorBody,
  type ErrorCode,
  type FieldErrors,
} from '@sidefoot/api-contract';

type ErrorParameters = Record<string, string | number | boolean>;

interface UserFacingDetails {
  /** Replaces the code's default userMessage. */
  userMessage?: string;
  /** The request field at which the app shows the userMessage. */
  field?: string;
  fieldErrors?: FieldErrors;
}

function formatMessage(code: ErrorCode, parameters: ErrorParameters): string {
  const { message } = ERROR_DEFINITIONS[code];
  const pairs = Object.entries(parameters).map(([name, value]) => `${name}=${value}`);
  return pairs.length === 0 ? message : `${message} (${pairs.join(', ')})`;
}

/** An expected failure, which the client receives in the error format. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    readonly code: ErrorCode,
    parameters: ErrorParameters = {},
    details: UserFacingDetails = {},
  ) {
    super(formatMessage(code, parameters));
    const definition = ERROR_DEFINITIONS[code];
    const { field, userMessage = definition.userMessage } = details;
    const fieldErrors = field ? { [field]: userMessage } : details.fieldErrors;
    this.status = definition.status;
    this.body = { code, message: this.message, userMessage, fieldErrors };
  }
}

/** For a field that passes its schema but breaks a rule that needs the database or the clock. */
export function createFieldError(field: string, reason: string, userMessage: string): ApiError {
  return new ApiError('invalid_request', { field, reason }, { field, userMessage });
}
