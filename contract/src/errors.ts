/** Maps an input field's name to the message shown beside it. */
export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  code: string;
  /** Worded for users; the app shows it unchanged. */
  message: string;
  fields?: FieldErrors;
  /** Set when the same call can succeed later: `code` is `rate_limited` or `busy`. */
  retryAfterSeconds?: number;
}

/** Thrown by the server to reject a request, and rebuilt by the app from the response. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

export function createValidationError(fields: FieldErrors): ApiError {
  return new ApiError(422, 'invalid_input', Object.values(fields).join(' '), fields);
}
