import { ApiError, createValidationError } from '@crewfolk/contract/errors';
import { queryRow, type Queryable } from '../core/database';
import { createNotFoundError } from '../core/errors';

export function createNotConnectedError(): ApiError {
  return new ApiError(403, 'not_connected', 'You can only message people you are connected with.');
}

/** Maps each error code of the SQL functions `find_posting_error` and `send_message` to its error. */
const POSTING_ERRORS = {
  not_participant: () => createNotFoundError('chat'),
  not_connected: createNotConnectedError,
  uploads_disabled: () =>
    new ApiError(403, 'uploads_disabled', 'Only the owner can upload files in this group.'),
  invalid_attachment: () =>
    createValidationError({ attachment: "That file isn't available. Attach it again." }),
  invalid_listing: () => createNotFoundError('listing'),
} satisfies Record<string, () => Error>;

export interface PostingResult {
  errorCode: keyof typeof POSTING_ERRORS | null;
}

export function assertNoPostingError(errorCode: PostingResult['errorCode']): void {
  if (errorCode) throw POSTING_ERRORS[errorCode]();
}

/** Throws unless the viewer may upload a file for the thread. */
export async function assertCanAttach(db: Queryable, viewerId: string, threadId: string): Promise<void> {
  const { errorCode } = await queryRow<PostingResult>(
    db,
    'SELECT find_posting_error((SELECT t FROM threads t WHERE t.id = $2), $1, true) AS "errorCode"',
    [viewerId, threadId],
  );
  assertNoPostingError(errorCode);
}
