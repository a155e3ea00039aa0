import { ApiError } from '@crewfolk/contract/errors';
import { getServices } from './services';

/** An `ApiError` is an expected outcome; anything else is a bug and goes to crash reporting. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError)) getServices().reportError(error);
}
