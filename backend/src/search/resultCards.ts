import type { PersonCard } from '@crewfolk/contract/people';
import type { UserContext } from '../core/context';
import { queryRows } from '../core/database';
import { PERSON_CARD_COLUMNS } from '../people/columns';
import { USER_IS_VISIBLE } from '../people/visibility';

// OFFSET 0 makes the join a nested loop, so cards are read in the order of `$2` and only up to the LIMIT.
const CARDS_QUERY = `
  SELECT hit AS "profileNumber", card.* FROM unnest($2::integer[]) AS hit
  CROSS JOIN LATERAL (
    SELECT ${PERSON_CARD_COLUMNS} FROM users u
    WHERE u.profile_number = hit AND u.id <> $1 AND ${USER_IS_VISIBLE} OFFSET 0
  ) card
  LIMIT $3`;

/** Returns the cards of the first `limit` of `profileNumbers` that the viewer may find, by profile number. */
export async function loadResultCards(
  { db, viewerId }: UserContext,
  profileNumbers: number[],
  limit: number,
): Promise<Map<number, PersonCard>> {
  if (profileNumbers.length === 0) return new Map();
  const rows = await queryRows<PersonCard & { profileNumber: number }>(db, CARDS_QUERY, [
    viewerId,
    profileNumbers,
    limit,
  ]);
  return new Map(rows.map(({ profileNumber, ...card }) => [profileNumber, card]));
}
