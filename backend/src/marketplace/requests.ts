// An enquiry travels on a connection request, so the routes that send and list requests pass through here.
import type { ConnectionRequest, NewConnectionRequest, RequestResult } from '@crewfolk/contract/connections';
import type { Page, PageInput } from '@crewfolk/contract/route';
import { listReceivedRequests, listSentRequests, type PendingRequest } from '../connections/lists';
import { requestConnection } from '../connections/requests';
import type { UserContext } from '../core/context';
import { queryRows } from '../core/database';
import { createEnquiry } from './enquiries';
import { ENQUIRY_CONTENT_COLUMNS } from './enquiryLists';

type WaitingEnquiries = Pick<ConnectionRequest, 'id' | 'enquiries'>;

/** Selects `WaitingEnquiries` between the viewer `$1` and each `other_id` of the array `$2`. */
function buildWaitingQuery(enquirerId: string, posterId: string): string {
  return `SELECT other_id AS id, ARRAY(SELECT to_json(enquiry) FROM (
      SELECT ${ENQUIRY_CONTENT_COLUMNS} FROM enquiries q
      WHERE q.enquirer_id = ${enquirerId} AND q.poster_id = ${posterId} AND q.is_waiting
      ORDER BY q.created_at DESC LIMIT 5) enquiry) AS enquiries
    FROM unnest($2::uuid[]) other_id`;
}

const RECEIVED_QUERY = buildWaitingQuery('other_id', '$1');
const SENT_QUERY = buildWaitingQuery('$1', 'other_id');

async function attachEnquiries(
  { db, viewerId }: UserContext,
  sql: string,
  { items, next }: Page<PendingRequest>,
): Promise<Page<ConnectionRequest>> {
  const rows = await queryRows<WaitingEnquiries>(db, sql, [viewerId, items.map(({ id }) => id)]);
  const enquiriesByUserId = new Map(rows.map(({ id, enquiries }) => [id, enquiries]));
  return { items: items.map((item) => ({ ...item, enquiries: enquiriesByUserId.get(item.id) ?? [] })), next };
}

export async function listReceivedRequestsWithEnquiries(
  context: UserContext,
  input: PageInput,
): Promise<Page<ConnectionRequest>> {
  return attachEnquiries(context, RECEIVED_QUERY, await listReceivedRequests(context, input));
}

export async function listSentRequestsWithEnquiries(
  context: UserContext,
  input: PageInput,
): Promise<Page<ConnectionRequest>> {
  return attachEnquiries(context, SENT_QUERY, await listSentRequests(context, input));
}

export function sendRequestOrEnquiry(
  context: UserContext,
  { listingId, listingTitle, ...request }: NewConnectionRequest,
): Promise<RequestResult> {
  if (!listingId) return requestConnection(context, request);
  // The note belongs to the enquiry, so it reaches the chat once, with the listing.
  const enquiry = { posterId: request.id, listingId, listingTitle, note: request.note ?? null };
  return requestConnection(context, { id: request.id }, (tx) => createEnquiry(context, tx, enquiry));
}
