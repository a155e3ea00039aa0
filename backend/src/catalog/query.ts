import type { Page } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { queryRows } from '../core/database';
import {
  buildPage,
  createInvalidCursorError,
  decodeCursor,
  PAGE_QUERY_LIMIT,
  type CursorRow,
} from '../core/pagination';
import { formatTsquery, type TermQuery } from '../search/terms';
import { BAND_COUNT, type Catalog } from './catalog';

export interface CatalogRequest {
  catalog: Catalog;
  cursor: string | undefined;
  /** The values of the item query's parameters from `$6` on. */
  itemValues?: unknown[];
}

type RankedItem<Item> = { item: Item; stepIndex: number };

const CURSOR_PATTERN = /^(\d{1,3})\.(.+)$/;

/**
 * Each probe is one step in one band. The lateral joins can only run as nested loops, so probes run in
 * order and stop at the LIMIT. A partial index needs its band as a constant, so each band has a branch
 * of its own, of which a probe runs one.
 */
function buildCatalogQuery({ searchTable, order, itemQuery }: Catalog): string {
  const stepIndex = `probe / ${BAND_COUNT}`;
  const branches = Array.from(
    { length: BAND_COUNT },
    (_value, band) => `SELECT id, sort_at FROM ${searchTable}
      WHERE probe % ${BAND_COUNT} = ${band} AND band = ${band}
        AND terms @@ $2[${stepIndex} + 1] AND NOT terms @@ ANY($2[:${stepIndex}])`,
  );
  return `
    SELECT ${stepIndex} AS "stepIndex", concat(hit.sort_at, '|', hit.id) AS cursor, item.*
    FROM generate_series(
      $3::int * ${BAND_COUNT} + ${order.buildBandSql('$4::timestamptz')},
      cardinality($2::tsquery[]) * ${BAND_COUNT} - 1) AS probe
    CROSS JOIN LATERAL (
      SELECT * FROM (${branches.join(' UNION ALL ')}) entry
      WHERE ${stepIndex} > $3 OR (sort_at, id) ${order.comparison} ($4, $5)
      ORDER BY sort_at ${order.direction}, id ${order.direction}
    ) hit
    CROSS JOIN LATERAL (${itemQuery} OFFSET 0) item
    LIMIT ${PAGE_QUERY_LIMIT}`;
}

/** A cursor is a step's index, a dot and a keyset cursor within that step. */
function decodeCatalogCursor({ catalog, cursor }: CatalogRequest): [number, string, string] {
  const [, stepIndex = '0', keysetCursor] = CURSOR_PATTERN.exec(cursor ?? '') ?? [];
  if (cursor && !keysetCursor) throw createInvalidCursorError();
  return [Number(stepIndex), ...decodeCursor(keysetCursor, catalog.order.startTimestamp)];
}

/** Orders items by the first of `steps` that they match, then by the catalog's order. */
export async function queryCatalog<Item>(
  { db, viewerId }: UserContext,
  request: CatalogRequest,
  steps: TermQuery[],
): Promise<Page<RankedItem<Item>>> {
  const rows = await queryRows<CursorRow<{ stepIndex: number }>>(db, buildCatalogQuery(request.catalog), [
    viewerId,
    steps.map(formatTsquery),
    ...decodeCatalogCursor(request),
    ...(request.itemValues ?? []),
  ]);
  const { items, next } = buildPage(rows);
  return {
    items: items.map(({ stepIndex, ...item }) => ({ stepIndex, item: item as Item })),
    next: next && `${items.at(-1)?.stepIndex}.${next}`,
  };
}
