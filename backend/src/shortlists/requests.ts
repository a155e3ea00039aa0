import { ApiError } from '@crewfolk/contract/errors';
import type { IdInput } from '@crewfolk/contract/route';
import type { NewRequests, RequestOutcome } from '@crewfolk/contract/shortlists';
import { requestConnection } from '../connections/requests';
import type { UserContext } from '../core/context';
import { queryRows } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { loadRelationship } from '../people/relationship';
import { loadShortlist } from './shortlists';

/** Sends each an ordinary request, so one refusal stops no other. */
export async function sendShortlistRequests(
  context: UserContext,
  { id, userIds, note }: NewRequests,
): Promise<RequestOutcome[]> {
  const { db, viewerId } = context;
  await loadShortlist(db, viewerId, id);
  const people = await queryRows<IdInput>(
    db,
    'SELECT user_id AS id FROM shortlist_people WHERE shortlist_id = $1',
    [id],
  );

  const outcomes: RequestOutcome[] = [];
  for (const userId of new Set(userIds)) {
    try {
      if (!people.some((person) => person.id === userId)) throw createNotFoundError('profile');
      // A request to someone who has asked would accept theirs.
      if ((await loadRelationship(db, viewerId, userId)).connection === 'received')
        throw new ApiError(409, 'request_received', 'They have asked you. Accept or decline their request.');
      outcomes.push({ userId, relationship: await requestConnection(context, { id: userId, note }) });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      outcomes.push({ userId, refused: error.code, message: error.message });
    }
  }
  return outcomes;
}
