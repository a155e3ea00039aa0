import type { ListingInput } from '@crewfolk/contract/marketplace';
import { writeCatalogEntry } from '../catalog/entries';
import { listCatalogTerms } from '../catalog/terms';
import { queryOptionalRow, type Transaction } from '../core/database';
import type { SearchIndex } from '../search/indexing/reindex';
import { buildTerm } from '../search/terms';
import { listFilterTerms } from './filterTerms';
import { LISTING_INPUT_COLUMNS } from './queries';
import { LISTING_CATALOG } from './search';

export function listListingTerms(listing: ListingInput): string[] {
  const labels = listing.remote ? [listing.kind, 'remote'] : [listing.kind];
  return [
    ...listCatalogTerms(listing),
    ...labels.map((label) => buildTerm('word', label)),
    ...listFilterTerms(listing),
  ];
}

/** Rewrites the search terms of an open listing. A trigger removes them when it closes. */
export async function indexListing(tx: Transaction, id: string): Promise<void> {
  // As text, created_at keeps its microseconds.
  const listing = await queryOptionalRow<ListingInput & { sortAt: string }>(
    tx,
    `SELECT ${LISTING_INPUT_COLUMNS}, l.created_at::text AS "sortAt"
     FROM listings l WHERE l.id = $1 AND l.status = 'open' FOR NO KEY UPDATE`,
    [id],
  );
  if (!listing) return;
  await writeCatalogEntry(tx, LISTING_CATALOG, {
    id,
    sortAt: listing.sortAt,
    terms: listListingTerms(listing),
  });
}

export const LISTING_INDEX: SearchIndex = {
  termsTable: 'listing_search',
  sourceTable: 'listings',
  keyColumn: 'id',
  indexRow: indexListing,
};
