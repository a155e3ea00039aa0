import { ApiError, UNEXPECTED_ERROR_MESSAGE } from '@crewfolk/contract/errors';

/** Whether the server rejected the request, so that repeating it cannot help. */
export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

/** Whether the record is deleted or the user has lost access to it. */
export function isAccessError(error: unknown): error is ApiError {
  return isClientError(error) && [403, 404].includes(error.status);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
