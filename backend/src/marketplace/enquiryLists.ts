import type { Enquiry, EnquiryListInput } from '@crewfolk/contract/marketplace';
import type { Page, PageInput } from '@crewfolk/contract/route';
import { LISTING_SUMMARY_COLUMNS } from '../catalog/listingSummary';
import { buildPersonJoinSql } from '../catalog/users';
import { buildIsHeldSql } from '../connections/heldRequests';
import { buildStrangerNoteSql } from '../connections/strangerNotes';
import type { UserContext } from '../core/context';
import { queryRows } from '../core/database';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { RELATED_PERSON_COLUMNS } from '../people/columns';

/** Selects `listing` and `note` from the `enquiries` row `q`, for the viewer `$1`. */
export const ENQUIRY_CONTENT_COLUMNS = `${buildStrangerNoteSql('q.note', 'q.enquirer_id')} AS note,
  (SELECT to_json(listing) FROM (
    SELECT ${LISTING_SUMMARY_COLUMNS} FROM listings l WHERE l.id = q.listing_id) listing) AS listing`;

function buildListQuery(otherUserId: string, condition: string): string {
  return `SELECT q.id, ${ENQUIRY_CONTENT_COLUMNS}, q.is_waiting AS "isWaiting", q.created_at AS "createdAt",
      q.listing_title AS "creditTitle",
      (SELECT hired_user_id IS NOT DISTINCT FROM q.enquirer_id FROM listings WHERE id = q.listing_id) AS "isAgreed",
      to_json(person) AS person, concat(q.created_at, '|', q.id) AS cursor
    FROM enquiries q ${buildPersonJoinSql(RELATED_PERSON_COLUMNS, otherUserId)}
    WHERE ${condition} AND (q.created_at, q.id) < ($2, $3)
    ORDER BY q.created_at DESC, q.id DESC LIMIT ${PAGE_QUERY_LIMIT}`;
}

const IS_RECEIVED = `q.poster_id = $1 AND NOT (q.is_waiting AND ${buildIsHeldSql('q.enquirer_id', '$1')})`;
const SENT_QUERY = buildListQuery('q.poster_id', 'q.enquirer_id = $1');
const RECEIVED_QUERY = buildListQuery('q.enquirer_id', IS_RECEIVED);
const RECEIVED_FOR_LISTING_QUERY = buildListQuery('q.enquirer_id', `${IS_RECEIVED} AND q.listing_id = $4`);

export async function listSentEnquiries(
  { db, viewerId }: UserContext,
  { cursor }: PageInput,
): Promise<Page<Enquiry>> {
  return buildPage(await queryRows<CursorRow<Enquiry>>(db, SENT_QUERY, [viewerId, ...decodeCursor(cursor)]));
}

export async function listReceivedEnquiries(
  { db, viewerId }: UserContext,
  { cursor, listingId }: EnquiryListInput,
): Promise<Page<Enquiry>> {
  const values = [viewerId, ...decodeCursor(cursor)];
  const rows: CursorRow<Enquiry>[] = listingId
    ? await queryRows(db, RECEIVED_FOR_LISTING_QUERY, [...values, listingId])
    : await queryRows(db, RECEIVED_QUERY, values);
  return buildPage(rows);
}
