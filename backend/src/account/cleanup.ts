import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { subDays } from 'date-fns';
import type { Config } from '../core/config';
import type { AppContext } from '../core/context';
import { executeInBatches, executeSql, queryRows, runTransaction, type Database } from '../core/database';
import { deleteExpiredIdempotencyKeys } from '../core/idempotency';
import { ignoreMissingFile } from '../media/missingFiles';
import { getIncomingDirectory } from '../media/storage';

const UNFINISHED_ACCOUNT_DAYS = 1;
const PARTIAL_UPLOAD_DAYS = 1;
// Leaves time for an attachment whose message waits in an offline device's outbox.
const UNUSED_UPLOAD_DAYS = 7;

const HAS_NO_PROFILE = 'NOT EXISTS (SELECT FROM users WHERE auth_id = accounts.id)';

function deleteUnfinishedAccounts(db: Database, cutoffTime: Date): Promise<void> {
  return runTransaction(db, async (tx) => {
    const accounts = await queryRows<{ id: string }>(
      tx,
      `SELECT id FROM accounts WHERE created_at < $1 AND ${HAS_NO_PROFILE} LIMIT 10000 FOR UPDATE SKIP LOCKED`,
      [cutoffTime],
    );
    // Checked again under the lock, or the delete would cascade to a profile created in the meantime.
    await executeSql(tx, `DELETE FROM accounts WHERE id = ANY($1) AND ${HAS_NO_PROFILE}`, [
      accounts.map(({ id }) => id),
    ]);
  });
}

function deleteUnusedUploads(db: Database, cutoffTime: Date): Promise<void> {
  // Each call is a subtransaction, and PostgreSQL slows down beyond 64 of them in one transaction.
  return executeInBatches(
    db,
    `WITH checked AS (
       UPDATE media SET is_usage_checked = true
       WHERE id IN (SELECT id FROM media WHERE NOT is_usage_checked AND created_at < $1 LIMIT 50) RETURNING id
     )
     SELECT delete_media_if_unused(id) FROM checked`,
    [cutoffTime],
  );
}

/** Deletes the partial uploads that a server left behind when it stopped abruptly. */
async function deleteStaleIncomingFiles(config: Config, cutoffTime: Date): Promise<void> {
  const directory = getIncomingDirectory(config);
  await mkdir(directory, { recursive: true });
  for (const fileName of await readdir(directory)) {
    const filePath = join(directory, fileName);
    const stats = await stat(filePath).catch(ignoreMissingFile);
    if (stats && stats.mtime < cutoffTime) await rm(filePath, { force: true });
  }
}

export async function deleteExpiredData({ db, config }: AppContext): Promise<void> {
  const now = new Date();
  await executeSql(db, 'DELETE FROM sign_in_codes WHERE expires_at <= now()');
  await executeSql(db, 'DELETE FROM age_refusals WHERE expires_at <= now()');
  await executeInBatches(
    db,
    'DELETE FROM sessions WHERE id IN (SELECT id FROM sessions WHERE expires_at <= now() LIMIT 500)',
  );
  await deleteExpiredIdempotencyKeys(db);
  await deleteUnfinishedAccounts(db, subDays(now, UNFINISHED_ACCOUNT_DAYS));
  await deleteUnusedUploads(db, subDays(now, UNUSED_UPLOAD_DAYS));
  await deleteStaleIncomingFiles(config, subDays(now, PARTIAL_UPLOAD_DAYS));
}
