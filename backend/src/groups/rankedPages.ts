import type { Page } from '@crewfolk/contract/route';
import { queryRows, type Queryable } from '../core/database';
import {
  buildPage,
  decodeCursorFields,
  NIL_UUID,
  PAGE_QUERY_LIMIT,
  type CursorRow,
} from '../core/pagination';

interface RankedQuery {
  table: 'ideas' | 'tasks';
  /** Integer columns, each below `MAX_RANK`. */
  rankColumns: string[];
  columns: string;
  condition: string;
  /** The parameters of `columns` and `condition`, from `$1`. */
  values: unknown[];
}

export const MAX_RANK = 9_999_999;

/** Pages through a table by `rankColumns`, highest first, and newest first among equal ranks. */
export async function queryRankedPage<Item>(
  db: Queryable,
  { table, rankColumns, columns, condition, values }: RankedQuery,
  cursor: string | undefined,
): Promise<Page<Item>> {
  const sortColumns = [...rankColumns, 'created_at', 'id'];
  const keyset = cursor
    ? decodeCursorFields(cursor, [...rankColumns.map(() => 'index' as const), 'timestamp', 'id'])
    : [...rankColumns.map(() => MAX_RANK), 'infinity', NIL_UUID];
  const keysetParameters = keyset.map((_value, index) => `$${values.length + index + 1}`).join(', ');
  const rows = await queryRows<CursorRow<Item>>(
    db,
    `SELECT ${columns}, concat_ws('|', ${sortColumns.join(', ')}) AS cursor FROM ${table}
     WHERE ${condition} AND (${sortColumns.join(', ')}) < (${keysetParameters})
     ORDER BY ${sortColumns.map((column) => `${column} DESC`).join(', ')} LIMIT ${PAGE_QUERY_LIMIT}`,
    [...values, ...keyset],
  );
  return buildPage(rows);
}
