import type { Listing, ListingDetail } from '@crewfolk/contract/marketplace';
import type { Page, PageInput } from '@crewfolk/contract/route';
import { LISTING_SUMMARY_COLUMNS } from '../catalog/listingSummary';
import { buildPersonJoinSql } from '../catalog/users';
import type { UserContext } from '../core/context';
import { executeSql, queryOptionalRow, queryRows, type Queryable, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { PERSON_SUMMARY_COLUMNS, RELATED_PERSON_COLUMNS } from '../people/columns';

/** The listings `l` that the viewer `$1` can see. */
export const VISIBLE_LISTINGS = `listings l ${buildPersonJoinSql(PERSON_SUMMARY_COLUMNS, 'l.poster_id')}`;

/** Selects a `ListingInput`, with its id and status, from the `listings` row `l`. */
export const LISTING_INPUT_COLUMNS = `${LISTING_SUMMARY_COLUMNS}, l.description, l.disciplines, l.hashtags, l.city,
  l.is_remote AS remote`;

/** Selects a `Listing` from `VISIBLE_LISTINGS`. */
export const LISTING_COLUMNS = `${LISTING_INPUT_COLUMNS}, l.created_at AS "createdAt", l.poster_id AS "posterId",
  to_json(person) AS poster`;

const DETAIL_QUERY = `
  SELECT ${LISTING_COLUMNS},
    CASE WHEN $1::uuid IN (l.poster_id, l.hired_user_id) THEN l.hired_user_id END AS "hiredUserId",
    (SELECT json_build_object('isWaiting', is_waiting, 'note', note) FROM enquiries
     WHERE listing_id = l.id AND enquirer_id = $1) AS "ownEnquiry"
  FROM listings l ${buildPersonJoinSql(RELATED_PERSON_COLUMNS, 'l.poster_id')} WHERE l.id = $2`;

export async function loadListing(
  db: Queryable,
  viewerId: string,
  listingId: string,
): Promise<ListingDetail> {
  const listing = await queryOptionalRow<ListingDetail>(db, DETAIL_QUERY, [viewerId, listingId]);
  if (!listing) throw createNotFoundError('listing');
  return listing;
}

/** Loads the listing under its row lock. Lock any users first. */
export async function lockListing(
  tx: Transaction,
  viewerId: string,
  listingId: string,
): Promise<ListingDetail> {
  await executeSql(tx, 'SELECT FROM listings WHERE id = $1 FOR NO KEY UPDATE', [listingId]);
  return loadListing(tx, viewerId, listingId);
}

export async function listOwnListings(
  { db, viewerId }: UserContext,
  { cursor }: PageInput,
): Promise<Page<Listing>> {
  const rows = await queryRows<CursorRow<Listing>>(
    db,
    `SELECT ${LISTING_COLUMNS}, concat(l.created_at, '|', l.id) AS cursor
     FROM ${VISIBLE_LISTINGS} WHERE l.poster_id = $1 AND (l.created_at, l.id) < ($2, $3)
     ORDER BY l.created_at DESC, l.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [viewerId, ...decodeCursor(cursor)],
  );
  return buildPage(rows);
}
