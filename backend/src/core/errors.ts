import { ApiError, UNEXPECTED_ERROR_MESSAGE, type ErrorBody } from '@crewfolk/contract/errors';
import { formatDistanceStrict } from 'date-fns';
import type { Logger } from 'pino';
import { isLockTimeout } from './database';

const BUSY_RETRY_DELAY_MS = 5000;

/** Also used for a resource that exists but is hidden from the viewer, so the two cannot be told apart. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(404, 'not_found', `This ${resourceName} isn't available.`);
}

/** Formats a delay for users, for example "12 minutes". A duration needs no time zone. */
export function formatDelay(delayMs: number): string {
  return formatDistanceStrict(0, Math.max(delayMs, 1000), { roundingMethod: 'ceil' });
}

/** A refusal that says when to retry: in words for users, and as `retryAfterSeconds` for programs. */
export class RetryableError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(status: number, code: string, reason: string, delayMs: number) {
    super(status, code, `${reason} Try again in ${formatDelay(delayMs)}.`);
    this.retryAfterSeconds = Math.max(Math.ceil(delayMs / 1000), 1);
  }

  override toJSON(): ErrorBody {
    return { ...super.toJSON(), retryAfterSeconds: this.retryAfterSeconds };
  }
}

export class RateLimitError extends RetryableError {
  constructor(reason: string, delayMs: number) {
    super(429, 'rate_limited', reason, delayMs);
  }
}

/** For a request that could not run in time through no fault of its client. */
export function createBusyError(): ApiError {
  return new RetryableError(503, 'busy', 'Crewfolk is busy.', BUSY_RETRY_DELAY_MS);
}

/** Returns an `ApiError` unchanged. Logs any other error and hides its details from the client. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (isLockTimeout(error)) {
    logger.warn({ err: error }, 'lock wait timed out');
    return createBusyError();
  }
  logger.error({ err: error }, 'unhandled error');
  return new ApiError(500, 'internal_error', UNEXPECTED_ERROR_MESSAGE);
}
