import { DELETED_USER_NAME, type PersonSummary } from '@crewfolk/contract/people';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { executeSql, queryRows, runTransaction } from '../core/database';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { publishEvent } from '../core/topics';
import { PERSON_SUMMARY_COLUMNS } from '../people/columns';
import { findRelationship } from '../people/relationship';
import { lockPair } from '../people/visibility';
import { publishRelationship, relationshipTopic } from './changes';
import { deleteFollow } from './follows';
import { closeConnection, closeRequest } from './transitions';

type Names = Pick<PersonSummary, 'handle' | 'displayName'>;

const DELETED_NAMES: Names = { handle: 'deleted', displayName: DELETED_USER_NAME };

/** Does not require visibility: someone who blocks first must not be able to prevent being blocked. */
export function blockUser(context: UserContext, { id }: IdInput): Promise<void> {
  const { db, runHook, viewerId } = context;
  const pair = { userId: viewerId, otherId: id };
  return runTransaction(db, async (tx) => {
    await lockPair(tx, viewerId, id);
    const theirRelationship = await findRelationship(tx, id, viewerId);
    const insertedCount = await executeSql(
      tx,
      `INSERT INTO blocks (blocker_id, blocked_id, blocker_name, blocker_handle)
       SELECT id, $2, display_name, handle FROM users WHERE id = $1 ON CONFLICT DO NOTHING`,
      [viewerId, id],
    );
    if (insertedCount === 0) return;

    await closeRequest(context, tx, pair, 'withdrawn');
    await closeConnection(tx, pair);
    await deleteFollow(tx, viewerId, id);
    await deleteFollow(tx, id, viewerId);
    await runHook('userBlocked', tx, pair);

    // A stranger has no state to update, so an event would only reveal the block.
    const { connection = 'none', following, followsYou } = theirRelationship ?? {};
    if (connection !== 'none' || following || followsYou) await publishRelationship(tx, pair);
    else await publishEvent(tx, relationshipTopic, pair);
  });
}

export function unblockUser({ db, runHook, viewerId }: UserContext, { id }: IdInput): Promise<void> {
  const pair = { userId: viewerId, otherId: id };
  return runTransaction(db, async (tx) => {
    await lockPair(tx, viewerId, id);
    const sql = 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2';
    if ((await executeSql(tx, sql, [viewerId, id])) > 0) await runHook('userUnblocked', tx, pair);
    await publishEvent(tx, relationshipTopic, pair);
  });
}

/** Someone who also blocks the viewer has only the names under which the viewer last saw them. */
export async function listBlockedUsers(
  { db, viewerId }: UserContext,
  { cursor }: PageInput,
): Promise<Page<PersonSummary>> {
  const rows = await queryRows<CursorRow<PersonSummary> & { isActive: boolean; lastSeenNames: Names | null }>(
    db,
    `SELECT ${PERSON_SUMMARY_COLUMNS}, u.is_active AS "isActive", concat(b.created_at, '|', u.id) AS cursor,
       (SELECT json_build_object('handle', blocker_handle, 'displayName', blocker_name)
        FROM blocks WHERE blocker_id = u.id AND blocked_id = $1) AS "lastSeenNames"
     FROM blocks b JOIN users u ON u.id = b.blocked_id
     WHERE b.blocker_id = $1 AND (b.created_at, b.blocked_id) < ($2, $3)
     ORDER BY b.created_at DESC, b.blocked_id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [viewerId, ...decodeCursor(cursor)],
  );
  return buildPage(
    rows.map(({ isActive, lastSeenNames, ...row }) => {
      const names = lastSeenNames ?? (isActive ? null : DELETED_NAMES);
      return names ? { ...row, ...names, avatarUrl: null, disciplines: [], city: null } : row;
    }),
  );
}
