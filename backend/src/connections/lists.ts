import type { ConnectionRequest, PeopleListInput } from '@crewfolk/contract/connections';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { MAX_BADGE_COUNT, type BadgeCount, type Page, type PageInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { queryRow, queryRows } from '../core/database';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { RELATED_PERSON_COLUMNS, THUMBNAILS_QUERY } from '../people/columns';
import { buildNameMatchSql, buildNamePatterns } from '../search/nameFilter';
import { buildStrangerNoteSql } from './strangerNotes';

export type PendingRequest = Omit<ConnectionRequest, 'enquiries'>;

/** A table that links the viewer to other users; it is aliased as `link`. */
interface LinkTable {
  table: string;
  viewerColumn: string;
  otherColumn: string;
  columns?: string;
  condition?: string;
}

// A block deletes follows and connections, so these lists only have to leave out inactive users.
function buildListQuery({
  table,
  viewerColumn,
  otherColumn,
  columns = RELATED_PERSON_COLUMNS,
  condition = 'true',
}: LinkTable): string {
  return `SELECT ${columns}, concat(link.created_at, '|', u.id) AS cursor
    FROM ${table} link JOIN users u ON u.id = link.${otherColumn} AND u.is_active
    WHERE link.${viewerColumn} = $1 AND (link.created_at, link.${otherColumn}) < ($2, $3) AND ${condition}
    ORDER BY link.created_at DESC, link.${otherColumn} DESC LIMIT ${PAGE_QUERY_LIMIT}`;
}

const PENDING_REQUESTS = {
  table: 'connections',
  condition: `link.status = 'pending'`,
  columns: `${RELATED_PERSON_COLUMNS}, link.found_under AS "foundUnder", link.created_at AS "requestedAt",
    ARRAY(${THUMBNAILS_QUERY} LIMIT 4) AS thumbnails,
    ${buildStrangerNoteSql('link.note', 'link.requester_id')} AS note`,
};

const RECEIVED_QUERY = buildListQuery({
  ...PENDING_REQUESTS,
  viewerColumn: 'addressee_id',
  otherColumn: 'requester_id',
});
const SENT_QUERY = buildListQuery({
  ...PENDING_REQUESTS,
  viewerColumn: 'requester_id',
  otherColumn: 'addressee_id',
});
const FOLLOWERS_QUERY = buildListQuery({
  table: 'follows',
  viewerColumn: 'followee_id',
  otherColumn: 'follower_id',
});
const FOLLOWING_QUERY = buildListQuery({
  table: 'follows',
  viewerColumn: 'follower_id',
  otherColumn: 'followee_id',
});
const CONNECTED_QUERY = buildListQuery({
  table: 'connection_edges',
  viewerColumn: 'user_id',
  otherColumn: 'peer_id',
  condition: buildNameMatchSql('$4'),
});

async function queryList<Item>(
  { db, viewerId }: UserContext,
  sql: string,
  cursor: string | undefined,
  ...values: unknown[]
): Promise<Page<Item>> {
  return buildPage(await queryRows<CursorRow<Item>>(db, sql, [viewerId, ...decodeCursor(cursor), ...values]));
}

export function listReceivedRequests(
  context: UserContext,
  { cursor }: PageInput,
): Promise<Page<PendingRequest>> {
  return queryList(context, RECEIVED_QUERY, cursor);
}

export function listSentRequests(context: UserContext, { cursor }: PageInput): Promise<Page<PendingRequest>> {
  return queryList(context, SENT_QUERY, cursor);
}

export function listConnections(
  context: UserContext,
  { cursor, q = '' }: PeopleListInput,
): Promise<Page<RelatedPerson>> {
  return queryList(context, CONNECTED_QUERY, cursor, buildNamePatterns(q));
}

export function listFollowers(context: UserContext, { cursor }: PageInput): Promise<Page<RelatedPerson>> {
  return queryList(context, FOLLOWERS_QUERY, cursor);
}

export function listFollowing(context: UserContext, { cursor }: PageInput): Promise<Page<RelatedPerson>> {
  return queryList(context, FOLLOWING_QUERY, cursor);
}

export function countReceivedRequests({ db, viewerId }: UserContext): Promise<BadgeCount> {
  return queryRow(
    db,
    `SELECT count(*) FROM (
       SELECT FROM connections c JOIN users u ON u.id = c.requester_id AND u.is_active
       WHERE c.addressee_id = $1 AND c.status = 'pending' LIMIT ${MAX_BADGE_COUNT}) pending`,
    [viewerId],
  );
}
