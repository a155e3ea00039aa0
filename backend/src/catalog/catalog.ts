import type { Timestamp } from '@crewfolk/contract/dates';

/** Listings or events: rows that are browsed and searched in time order through a banded search table. */
export interface Catalog {
  searchTable: 'listing_search' | 'event_search';
  order: CatalogOrder;
  /** A subquery for the item with id `hit.id`. It is empty if the viewer `$1` must not find the item. */
  itemQuery: string;
}

interface CatalogOrder {
  direction: 'ASC' | 'DESC';
  /** Compares a later sort key with an earlier one. */
  comparison: '>' | '<';
  /** Sorts before every row. */
  startTimestamp: Timestamp;
  /** SQL expression: the band of a row whose `sort_at` is the SQL expression `sortAt`. */
  buildBandSql: (sortAt: string) => string;
}

/** The number of values that `get_catalog_band` returns. */
export const BAND_COUNT = 8;

export const REFERENCE_TIME = '(SELECT reference_at FROM catalog_clock)';

export const NEWEST_FIRST: CatalogOrder = {
  direction: 'DESC',
  comparison: '<',
  startTimestamp: '9999-01-01T00:00:00Z',
  buildBandSql: (sortAt) => `get_catalog_band(${REFERENCE_TIME} - ${sortAt})`,
};

export const SOONEST_FIRST: CatalogOrder = {
  direction: 'ASC',
  comparison: '>',
  startTimestamp: '1970-01-01T00:00:00Z',
  buildBandSql: (sortAt) => `get_catalog_band(${sortAt} - ${REFERENCE_TIME})`,
};
