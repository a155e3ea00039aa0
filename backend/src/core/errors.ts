import { ApiError, UNEXPECTED_ERROR_MESSAGE, type ErrorBody } from '@crewfolk/contract/errors';
import { formatDistanceStrict } from 'date-fns';
import type { Logger } from 'pino';

/** Also used for a resource that exists but is hidden from the viewer, so the two cannot be told apart. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(404, 'not_found', `This ${resourceName} isn't available.`);
}

/** Formats a delay for users, for example "12 minutes". A duration needs no time zone. */
export function formatDelay(delayMs: number): string {
  return formatDistanceStrict(0, Math.max(delayMs, 1000), { roundingMethod: 'ceil' });
}

/** A 429 that says when to retry: in words for users, and as `retryAfterSeconds` for programs. */
export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(reason: string, delayMs: number) {
    super(429, 'rate_limited', `${reason} Try again in ${formatDelay(delayMs)}.`);
    this.retryAfterSeconds = Math.max(Math.ceil(delayMs / 1000), 1);
  }

  override toJSON(): ErrorBody {
    return { ...super.toJSON(), retryAfterSeconds: this.retryAfterSeconds };
  }
}

/** Returns an `ApiError` unchanged. Logs any other error and hides its details from the client. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  logger.error({ err: error }, 'unhandled error');
  return new ApiError(500, 'internal_error', UNEXPECTED_ERROR_MESSAGE);
}
