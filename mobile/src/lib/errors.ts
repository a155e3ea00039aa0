import { getServices } from '@/services/services';
import { showToast } from '@/store/toastStore';
import { ApiError, UNEXPECTED_ERROR_MESSAGE } from '@crewfolk/contract/errors';

/** An `ApiError` is an expected outcome; anything else is a bug and goes to crash reporting. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError)) getServices().reportError(error);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}

export function showError(error: unknown): void {
  reportUnexpectedError(error);
  showToast(getErrorMessage(error));
}

/** Starts an asynchronous action from an event handler, and shows its failure as a toast. */
export function runAction(action: () => Promise<unknown>): void {
  action().catch(showError);
}
