import { buildBatchDeleteSql } from '../core/batchDelete';
import type { AppContext } from '../core/context';
import { executeInBatches, executeSql, queryRows, runTransaction } from '../core/database';
import { lockUsers } from '../people/visibility';

const MESSAGE_BATCH_SIZE = 500;

const IS_DUE = 'deletion_requested_at IS NOT NULL AND get_purge_time(deletion_requested_at) <= now()';

/** Tables in which one user can have too many rows for a single cascade, with the columns that reference them. */
const LARGE_TABLES = {
  notifications: ['user_id', 'actor_id'],
  follows: ['followee_id', 'follower_id'],
  connection_edges: ['user_id', 'peer_id'],
  connections: ['addressee_id', 'requester_id'],
  blocks: ['blocked_id', 'blocker_id'],
  reports: ['reported_user_id', 'reporter_id'],
  ideas: ['author_id'],
  enquiries: ['poster_id', 'enquirer_id'],
  listings: ['poster_id'],
  bookings: ['user_id'],
  events: ['host_id'],
};

/** Each handles one batch of the rows of the user `$1`. */
const BATCH_STATEMENTS = [
  `SELECT erase_messages($1, ${MESSAGE_BATCH_SIZE})`,
  buildBatchDeleteSql('bookings', 'event_id IN (SELECT id FROM events WHERE host_id = $1)'),
  ...Object.entries(LARGE_TABLES).flatMap(([table, columns]) =>
    columns.map((column) => buildBatchDeleteSql(table, `${column} = $1`)),
  ),
];

/** Foreign keys remove the remaining rows, and their triggers remove files, previews and search terms. */
function deleteAccount({ db, runHook }: AppContext, userId: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockUsers(tx, [userId]);
    // Covers a write that was in flight during the request, and makes open apps reload the user's chats and groups.
    await runHook('deletionRequested', tx, { userId });
    // Nobody can open a direct thread once both of its users are purged.
    await executeSql(
      tx,
      `DELETE FROM threads
       WHERE $1 IN (first_user_id, second_user_id) AND num_nonnulls(first_user_id, second_user_id) = 1`,
      [userId],
    );
    await executeSql(tx, 'DELETE FROM accounts WHERE id = (SELECT auth_id FROM users WHERE id = $1)', [
      userId,
    ]);
  });
}

/** Every step can be repeated and the `users` row goes last, so the next run finishes an interrupted purge. */
async function purgeUser(context: AppContext, userId: string, signal: AbortSignal): Promise<void> {
  const claimedCount = await executeSql(
    context.db,
    `UPDATE users SET purge_started_at = coalesce(purge_started_at, now()) WHERE id = $1 AND ${IS_DUE}`,
    [userId],
  );
  if (claimedCount === 0) return;

  for (const sql of BATCH_STATEMENTS) {
    await executeInBatches(context.db, sql, [userId]);
    if (signal.aborted) return;
  }
  await deleteAccount(context, userId);
}

/** A failure is logged and left for the next run, so that one account cannot delay the others. */
export async function purgeDueAccounts(context: AppContext, signal: AbortSignal): Promise<void> {
  const users = await queryRows<{ id: string }>(
    context.db,
    `SELECT id FROM users WHERE ${IS_DUE} ORDER BY deletion_requested_at`,
  );
  for (const { id } of users) {
    if (signal.aborted) return;
    await purgeUser(context, id, signal).catch((error: unknown) =>
      context.logger.error({ err: error, userId: id }, 'account purge failed'),
    );
  }
}
