import type { ConnectionRequest, PeopleListInput } from '@crewfolk/contract/connections';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { MAX_BADGE_COUNT, type BadgeCount, type Page, type PageInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { queryRow, queryRows } from '../core/database';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { RELATED_PERSON_COLUMNS } from '../people/columns';
import { RELATIONSHIP_JSON } from '../people/relationship';
import { buildCards, CARD_COLUMNS, listThumbnails, type CardRow } from '../search/cards/personCards';
import { buildNameMatchSql, buildNamePatterns } from '../search/nameFilter';
import { buildStrangerNoteSql } from './strangerNotes';

export type PendingRequest = Omit<ConnectionRequest, 'enquiries'>;
type RequestRow = CardRow & Omit<PendingRequest, 'craft' | 'samples' | 'thumbnail' | 'thumbnails'>;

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
  columns: `${CARD_COLUMNS}, ${RELATIONSHIP_JSON} AS relationship, link.found_under AS "foundUnder",
    link.created_at AS "requestedAt", u.created_at > now() - interval '7 days' AS "hasJoinedThisWeek",
    ${buildStrangerNoteSql('link.note', 'link.requester_id')} AS note`,
};

const RECEIVED_QUERY = buildListQuery({
  ...PENDING_REQUESTS,
  condition: `link.status = 'pending' AND NOT link.is_held`,
  viewerColumn: 'addressee_id',
  otherColumn: 'requester_id',
});
const SENT_QUERY = buildListQuery({
  ...PENDING_REQUESTS,
  condition: `link.status = 'pending'`,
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

async function queryRequests(
  context: UserContext,
  sql: string,
  cursor: string | undefined,
): Promise<Page<PendingRequest>> {
  const { items, next } = await queryList<RequestRow>(context, sql, cursor);
  const cards = await buildCards(context, items);
  return { items: cards.map((card) => ({ ...card, thumbnails: listThumbnails(card.samples) })), next };
}

export function listReceivedRequests(
  context: UserContext,
  { cursor }: PageInput,
): Promise<Page<PendingRequest>> {
  return queryRequests(context, RECEIVED_QUERY, cursor);
}

export function listSentRequests(context: UserContext, { cursor }: PageInput): Promise<Page<PendingRequest>> {
  return queryRequests(context, SENT_QUERY, cursor);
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
       WHERE c.addressee_id = $1 AND c.status = 'pending' AND NOT c.is_held LIMIT ${MAX_BADGE_COUNT}) pending`,
    [viewerId],
  );
}
