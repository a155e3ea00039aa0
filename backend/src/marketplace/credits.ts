import type { Credit, Listing } from '@crewfolk/contract/marketplace';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { executeSql, queryRows, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { buildPersonJsonSql, PERSON_SUMMARY_COLUMNS } from '../people/columns';
import { USER_IS_VISIBLE } from '../people/visibility';

export async function insertCredits(tx: Transaction, listing: Listing, enquirerId: string): Promise<void> {
  const { id, title, kind, posterId } = listing;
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
  const userIds = [viewerId, id];
  const visibleCount = await executeSql(
    db,
    `SELECT FROM users u WHERE u.id = $2 AND ${USER_IS_VISIBLE}`,
    userIds,
  );
  if (visibleCount === 0) throw createNotFoundError('profile');

  const rows = await queryRows<CursorRow<Credit>>(
    db,
    `SELECT c.id, c.title, c.kind, c.role, c.is_hidden AS "isHidden", c.created_at AS "createdAt",
       ${buildPersonJsonSql(PERSON_SUMMARY_COLUMNS, 'c.partner_id')} AS partner,
       concat(c.created_at, '|', c.id) AS cursor
     FROM credits c WHERE c.user_id = $2 AND (NOT c.is_hidden OR c.user_id = $1) AND (c.created_at, c.id) < ($3, $4)
     ORDER BY c.created_at DESC, c.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [...userIds, ...decodeCursor(cursor)],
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
