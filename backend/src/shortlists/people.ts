import { ApiError } from '@crewfolk/contract/errors';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import {
  MAX_SHORTLIST_SIZE,
  type Shortlist,
  type ShortlistedPerson,
  type ShortlistEntry,
} from '@crewfolk/contract/shortlists';
import { relationshipTopic } from '../connections/changes';
import type { UserContext } from '../core/context';
import { executeSql, queryRows, runTransaction, type Transaction } from '../core/database';
import type { UserPair } from '../core/hooks';
import { buildPage, decodeSectionCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { publishEvent } from '../core/topics';
import { INVITE_STATE } from '../groups/columns';
import { RELATIONSHIP_JSON } from '../people/relationship';
import { lockVisiblePair } from '../people/visibility';
import { buildCards, CARD_COLUMNS, type CardRow } from '../search/cards/personCards';
import { CRAFT_IDS } from '../search/lexicon/crafts';
import { ensureLatestShortlist, loadShortlist } from './shortlists';

type PersonRow = CardRow & Pick<ShortlistedPerson, 'relationship' | 'note' | 'inviteState'>;

// A section is a craft's position in the craft table, which keeps related crafts together.
const PEOPLE_QUERY = `
  SELECT ${CARD_COLUMNS}, ${RELATIONSHIP_JSON} AS relationship, entry.note,
    (SELECT ${INVITE_STATE} FROM groups g WHERE g.id = $3) AS "inviteState",
    concat_ws('|', entry.section, entry.created_at, u.id) AS cursor
  FROM (
    SELECT user_id, note, created_at, section FROM shortlist_people CROSS JOIN LATERAL (
      SELECT coalesce(array_position($4, craft_ids[1]), ${CRAFT_IDS.length + 1}) AS section
      FROM users WHERE id = user_id AND is_active OFFSET 0) person
    WHERE shortlist_id = $2 AND (section, created_at, user_id) > ($5, $6, $7)
    ORDER BY section, created_at, user_id LIMIT ${PAGE_QUERY_LIMIT}) entry
  CROSS JOIN LATERAL (SELECT * FROM users WHERE id = entry.user_id OFFSET 0) u`;

export async function listShortlistedPeople(
  context: UserContext,
  { id, cursor }: IdInput & PageInput,
): Promise<Page<ShortlistedPerson>> {
  const { db, viewerId } = context;
  const { groupId } = await loadShortlist(db, viewerId, id);
  const keyset = decodeSectionCursor(cursor, 0, '-infinity');
  const { items, next } = buildPage(
    await queryRows<CursorRow<PersonRow>>(db, PEOPLE_QUERY, [viewerId, id, groupId, CRAFT_IDS, ...keyset]),
  );
  return { items: await buildCards(context, items), next };
}

/** Without `id`, adds to the shortlist used last. The person is never told. */
export function addPerson(
  { db, viewerId }: UserContext,
  { id, userId, note }: { id?: string; userId: string; note?: string | null },
): Promise<Shortlist> {
  return runTransaction(db, async (tx) => {
    await lockVisiblePair(tx, viewerId, userId);
    const shortlistId = id
      ? (await loadShortlist(tx, viewerId, id)).id
      : await ensureLatestShortlist(tx, viewerId);
    await executeSql(
      tx,
      `WITH used AS (UPDATE shortlists SET used_at = clock_timestamp() WHERE id = $1)
       INSERT INTO shortlist_people (shortlist_id, user_id, owner_id, note) VALUES ($1, $2, $3, $4)
       ON CONFLICT (shortlist_id, user_id) DO UPDATE SET note = $4 WHERE $5`,
      [shortlistId, userId, viewerId, note, note !== undefined],
    );
    const shortlist = await loadShortlist(tx, viewerId, shortlistId);
    if (shortlist.personCount > MAX_SHORTLIST_SIZE)
      throw new ApiError(
        409,
        'shortlist_full',
        `${shortlist.name} has ${MAX_SHORTLIST_SIZE} people. Start another shortlist.`,
      );
    await publishEvent(tx, relationshipTopic, { userId: viewerId, otherId: userId });
    return shortlist;
  });
}

export function removePerson({ db, viewerId }: UserContext, { id, userId }: ShortlistEntry): Promise<void> {
  return runTransaction(db, async (tx) => {
    await loadShortlist(tx, viewerId, id);
    await executeSql(tx, 'DELETE FROM shortlist_people WHERE shortlist_id = $1 AND user_id = $2', [
      id,
      userId,
    ]);
    await publishEvent(tx, relationshipTopic, { userId: viewerId, otherId: userId });
  });
}

export async function removeBlockedPair(tx: Transaction, { userId, otherId }: UserPair): Promise<void> {
  await executeSql(tx, 'DELETE FROM shortlist_people WHERE (owner_id, user_id) IN (($1, $2), ($2, $1))', [
    userId,
    otherId,
  ]);
}
