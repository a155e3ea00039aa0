import { queryRows, runTransaction, type Database, type Transaction } from '../../core/database';
import type { Job } from '../../core/jobs';
import { NIL_UUID } from '../../core/pagination';

/** Raise it with any change to the terms that a document gets, in code or in `data/`. */
export const ANALYSER_VERSION = 2;

export interface SearchIndex {
  /** Has the columns `terms` and `analyser_version`. */
  termsTable: string;
  sourceTable: string;
  /** The column that the two tables share. */
  keyColumn: string;
  /** Writes the terms of the locked source row with this id, or removes them. */
  indexRow: (tx: Transaction, id: string) => Promise<void>;
}

// Small, because other changes to posting lists wait while a batch commits.
const BATCH_SIZE = 10;

/** Rewrites the terms that an earlier analyser wrote. Concurrent callers take different rows. */
async function reindexOutdatedRows(db: Database, index: SearchIndex, signal: AbortSignal): Promise<void> {
  const { termsTable, sourceTable, keyColumn, indexRow } = index;
  const sql = `
    SELECT source.id FROM ${termsTable} entry JOIN ${sourceTable} source USING (${keyColumn})
    WHERE entry.analyser_version < $1 ORDER BY entry.analyser_version
    LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED`;

  async function reindexBatch(tx: Transaction): Promise<number> {
    const rows = await queryRows<{ id: string }>(tx, sql, [ANALYSER_VERSION]);
    for (const { id } of rows) await indexRow(tx, id);
    return rows.length;
  }
  let rowCount: number;
  do rowCount = await runTransaction(db, reindexBatch);
  while (rowCount > 0 && !signal.aborted);
}

export async function reindexAllRows(db: Database, { sourceTable, indexRow }: SearchIndex): Promise<void> {
  const sql = `SELECT id FROM ${sourceTable} WHERE id > $1 ORDER BY id LIMIT 1 FOR NO KEY UPDATE`;

  async function reindexNextRow(tx: Transaction, previousId: string): Promise<string | undefined> {
    const [row] = await queryRows<{ id: string }>(tx, sql, [previousId]);
    if (row) await indexRow(tx, row.id);
    return row?.id;
  }
  let lastId: string | undefined = NIL_UUID;
  while (lastId) {
    const previousId: string = lastId;
    lastId = await runTransaction(db, (tx) => reindexNextRow(tx, previousId));
  }
}

/** The schedule picks up rows that were locked, and resumes after a server that stopped halfway. */
export function createReindexJob(index: SearchIndex): Job<unknown> {
  return {
    name: `reindex_${index.sourceTable}`,
    runsAtStart: true,
    schedule: '*/10 * * * *',
    run: ({ db }, _payload, signal) => reindexOutdatedRows(db, index, signal),
  };
}
