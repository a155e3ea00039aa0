import type { Page } from '@crewfolk/contract/route';
import { queryRows, type Queryable } from '../core/database';
import { buildPage, decodeSectionCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';

interface SectionedQuery {
  table: 'ideas' | 'tasks';
  columns: string;
  condition: string;
  /** The parameters of `columns` and `condition`, from `$1`. */
  values: unknown[];
}

export const MAX_SECTION = 9;

/** Pages through a table by its `section` column, highest first, and newest first within a section. */
export async function querySectionedPage<Item>(
  db: Queryable,
  { table, columns, condition, values }: SectionedQuery,
  cursor: string | undefined,
): Promise<Page<Item>> {
  const keyset = decodeSectionCursor(cursor, MAX_SECTION);
  const keysetParameters = keyset.map((_value, index) => `$${values.length + index + 1}`).join(', ');
  const rows = await queryRows<CursorRow<Item>>(
    db,
    `SELECT ${columns}, concat(section, '|', created_at, '|', id) AS cursor FROM ${table}
     WHERE ${condition} AND (section, created_at, id) < (${keysetParameters})
     ORDER BY section DESC, created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [...values, ...keyset],
  );
  return buildPage(rows);
}
