import type { Listing, ListingDetail } from '@crewfolk/contract/marketplace';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import { LISTING_SUMMARY_COLUMNS } from '../catalog/listingSummary';
import { buildPersonJoinSql } from '../catalog/users';
import type { UserContext } from '../core/context';
import { executeSql, queryOptionalRow, queryRows, type Queryable, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { PERSON_SUMMARY_COLUMNS, RELATED_PERSON_COLUMNS } from '../people/columns';
import { USER_IS_VISIBLE } from '../people/visibility';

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

export async function assertUserVisible(db: Queryable, viewerId: string, userId: string): Promise<void> {
  const sql = `SELECT FROM users u WHERE u.id = $2 AND ${USER_IS_VISIBLE}`;
  if ((await executeSql(db, sql, [viewerId, userId])) === 0) throw createNotFoundError('profile');
}

function buildListQuery(condition: string): string {
  return `SELECT ${LISTING_COLUMNS}, concat(l.created_at, '|', l.id) AS cursor
    FROM ${VISIBLE_LISTINGS} WHERE ${condition} AND (l.created_at, l.id) < ($2, $3)
    ORDER BY l.created_at DESC, l.id DESC LIMIT ${PAGE_QUERY_LIMIT}`;
}

const OWN_QUERY = buildListQuery('l.poster_id = $1');
// The subquery keeps the planner on the index of open listings, however many the poster has closed.
const POSTER_QUERY = buildListQuery(
  `l.id = ANY(ARRAY(SELECT id FROM listings WHERE poster_id = $4 AND status = 'open'))`,
);

export async function listOwnListings(
  { db, viewerId }: UserContext,
  { cursor }: PageInput,
): Promise<Page<Listing>> {
  return buildPage(await queryRows<CursorRow<Listing>>(db, OWN_QUERY, [viewerId, ...decodeCursor(cursor)]));
}

/** The open listings of the user `id`, newest first. */
export async function listPosterListings(
  { db, viewerId }: UserContext,
  { id, cursor }: IdInput & PageInput,
): Promise<Page<Listing>> {
  await assertUserVisible(db, viewerId, id);
  const values = [viewerId, ...decodeCursor(cursor), id];
  return buildPage(await queryRows<CursorRow<Listing>>(db, POSTER_QUERY, values));
}
