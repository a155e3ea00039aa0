import { randomUUID } from 'node:crypto';
import { buildBatchDeleteSql } from './batchDelete';
import { executeInBatches, queryRow, type Database, type Transaction } from './database';

interface IdempotencyKey {
  userId: string;
  /** The kind of record, with its parent's id if it has one. */
  scope: string;
  clientId: string | undefined;
}

/** Stores `newId` under the key, or returns the id stored earlier. Waits for a concurrent claim to end. */
async function claimRecordId(tx: Transaction, key: IdempotencyKey, newId: string): Promise<string> {
  const { recordId } = await queryRow<{ recordId: string }>(
    tx,
    `INSERT INTO idempotency_keys AS k (user_id, scope, client_id, record_id) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, scope, client_id) DO UPDATE SET record_id = k.record_id
     RETURNING record_id AS "recordId"`,
    [key.userId, key.scope, key.clientId, newId],
  );
  return recordId;
}

/**
 * Calls `insertRecord` with a new id, unless the key already has a record, and returns the record's id.
 * Limits and side effects belong inside `insertRecord`, so that a retry repeats neither.
 */
export async function insertRecordOnce(
  tx: Transaction,
  key: IdempotencyKey,
  insertRecord: (id: string) => Promise<void>,
): Promise<string> {
  const newId = randomUUID();
  const id = key.clientId ? await claimRecordId(tx, key, newId) : newId;
  if (id === newId) await insertRecord(id);
  return id;
}

export function deleteExpiredIdempotencyKeys(db: Database): Promise<void> {
  return executeInBatches(
    db,
    buildBatchDeleteSql('idempotency_keys', `created_at < now() - interval '30 days'`),
  );
}
