import { executeSql, type Transaction } from '../core/database';
import { ANALYSER_VERSION } from '../search/indexing/reindex';
import type { Catalog } from './catalog';

interface CatalogEntry {
  id: string;
  /** A PostgreSQL `timestamptz` literal. */
  sortAt: string;
  terms: string[];
}

/** The caller must hold the lock of the listing or event. */
export async function writeCatalogEntry(
  tx: Transaction,
  { searchTable, order }: Catalog,
  { id, sortAt, terms }: CatalogEntry,
): Promise<void> {
  await executeSql(
    tx,
    `INSERT INTO ${searchTable} (id, sort_at, band, terms, analyser_version)
     VALUES ($1, $2, ${order.buildBandSql('$2::timestamptz')}, array_to_tsvector($3), $4)
     ON CONFLICT (id) DO UPDATE
     SET sort_at = excluded.sort_at, band = excluded.band, terms = excluded.terms, analyser_version = $4`,
    [id, sortAt, terms, ANALYSER_VERSION],
  );
}
