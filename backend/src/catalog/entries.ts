import { executeSql, queryRows, runTransaction, type Database, type Transaction } from '../core/database';
import { NIL_UUID } from '../core/pagination';
import type { Catalog } from './catalog';

interface CatalogEntry {
  id: string;
  /** A PostgreSQL `timestamptz` literal. */
  sortAt: string;
  terms: string[];
}

const REINDEX_BATCH_SIZE = 100;

/** The caller must hold the lock of the listing or event. */
export async function writeCatalogEntry(
  tx: Transaction,
  { searchTable, order }: Catalog,
  { id, sortAt, terms }: CatalogEntry,
): Promise<void> {
  await executeSql(
    tx,
    `INSERT INTO ${searchTable} (id, sort_at, band, terms)
     VALUES ($1, $2, ${order.buildBandSql('$2::timestamptz')}, array_to_tsvector($3))
     ON CONFLICT (id) DO UPDATE SET sort_at = excluded.sort_at, band = excluded.band, terms = excluded.terms`,
    [id, sortAt, terms],
  );
}

/** Calls `indexRow` for every row of `table`, each in a transaction of its own. */
export async function reindexTable(
  db: Database,
  table: 'users' | 'listings' | 'events',
  indexRow: (tx: Transaction, id: string) => Promise<void>,
): Promise<void> {
  const sql = `SELECT id FROM ${table} WHERE id > $1 ORDER BY id LIMIT ${REINDEX_BATCH_SIZE}`;
  let lastId: string | undefined = NIL_UUID;
  while (lastId) {
    const rows: { id: string }[] = await queryRows(db, sql, [lastId]);
    for (const { id } of rows) await runTransaction(db, (tx) => indexRow(tx, id));
    lastId = rows.at(-1)?.id;
  }
}
