import type { ListingInput } from '@crewfolk/contract/marketplace';
import { listCatalogTerms } from '../catalog/terms';
import { executeSql, queryOptionalRow, type Transaction } from '../core/database';
import { ANALYSER_VERSION, type SearchIndex } from '../search/indexing/reindex';
import { buildTerm } from '../search/terms';
import { LISTING_INPUT_COLUMNS } from './queries';

export function listListingTerms(listing: ListingInput): string[] {
  const labels = listing.remote ? [listing.kind, 'remote'] : [listing.kind];
  return [...listCatalogTerms(listing), ...labels.map((label) => buildTerm('word', label))];
}

/** Rewrites the search terms of an open listing. A trigger removes them when it closes. */
export async function indexListing(tx: Transaction, id: string): Promise<void> {
  const listing = await queryOptionalRow<ListingInput>(
    tx,
    `SELECT ${LISTING_INPUT_COLUMNS} FROM listings l WHERE l.id = $1 AND l.status = 'open' FOR NO KEY UPDATE`,
    [id],
  );
  if (!listing) return;
  await executeSql(
    tx,
    `INSERT INTO listing_search (id, sort_at, profile_number, kind, is_remote, currency, rates, terms, analyser_version)
     SELECT l.id, l.created_at, u.profile_number, l.kind, l.is_remote, l.currency,
       build_rate_range(l.rate_min, l.rate_max), array_to_tsvector($2), $3
     FROM listings l JOIN users u ON u.id = l.poster_id WHERE l.id = $1
     ON CONFLICT (id) DO UPDATE SET (sort_at, kind, is_remote, currency, rates, terms, analyser_version) =
       (excluded.sort_at, excluded.kind, excluded.is_remote, excluded.currency, excluded.rates, excluded.terms, $3)`,
    [id, listListingTerms(listing), ANALYSER_VERSION],
  );
}

export const LISTING_INDEX: SearchIndex = {
  termsTable: 'listing_search',
  sourceTable: 'listings',
  keyColumn: 'id',
  indexRow: indexListing,
};
