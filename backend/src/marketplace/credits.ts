import type { Credit, Listing } from '@crewfolk/contract/marketplace';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { executeSql, queryRows, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { buildPersonJsonSql, PERSON_SUMMARY_COLUMNS } from '../people/columns';
import { assertUserVisible } from './queries';

const SHOWN_PARTNER_ID = `CASE WHEN (
  SELECT is_hidden FROM credits WHERE listing_id = c.listing_id AND user_id = c.partner_id) IS NOT TRUE THEN c.partner_id END`;

/** The listing as it stood when `enquirerId` enquired. */
export interface EnquiredListing extends Pick<Listing, 'id' | 'title' | 'kind' | 'posterId'> {
  enquirerId: string;
}

export async function insertCredits(tx: Transaction, listing: EnquiredListing): Promise<void> {
  const { id, title, kind, posterId, enquirerId } = listing;
  const [hirerId, freelancerId] = kind === 'gig' ? [posterId, enquirerId] : [enquirerId, posterId];
  await executeSql(
    tx,
    `INSERT INTO credits (user_id, partner_id, role, listing_id, title, kind)
     VALUES ($1, $2, 'hirer', $3, $4, $5), ($2, $1, 'freelancer', $3, $4, $5)`,
    [hirerId, freelancerId, id, title, kind],
  );
}

export async function listCredits(
  { db, viewerId }: UserContext,
  { id, cursor }: IdInput & PageInput,
): Promise<Page<Credit>> {
  await assertUserVisible(db, viewerId, id);
  const rows = await queryRows<CursorRow<Credit>>(
    db,
    `SELECT c.id, c.title, c.kind, c.role, c.is_hidden AS "isHidden", c.created_at AS "createdAt",
       ${buildPersonJsonSql(PERSON_SUMMARY_COLUMNS, SHOWN_PARTNER_ID)} AS partner,
       concat(c.created_at, '|', c.id) AS cursor
     FROM credits c WHERE c.user_id = $2 AND (NOT c.is_hidden OR c.user_id = $1) AND (c.created_at, c.id) < ($3, $4)
     ORDER BY c.created_at DESC, c.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [viewerId, id, ...decodeCursor(cursor)],
  );
  return buildPage(rows);
}

export async function updateCredit(
  { db, viewerId }: UserContext,
  { id, isHidden }: Pick<Credit, 'id' | 'isHidden'>,
): Promise<void> {
  const sql = 'UPDATE credits SET is_hidden = $3 WHERE id = $2 AND user_id = $1';
  if ((await executeSql(db, sql, [viewerId, id, isHidden])) === 0) throw createNotFoundError('credit');
}
