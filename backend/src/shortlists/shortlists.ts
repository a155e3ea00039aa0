import { randomUUID } from 'node:crypto';
import type { ClientIdInput } from '@crewfolk/contract/clientId';
import { ApiError } from '@crewfolk/contract/errors';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import type { Shortlist, ShortlistChoice } from '@crewfolk/contract/shortlists';
import { relationshipTopic } from '../connections/changes';
import type { UserContext } from '../core/context';
import {
  executeSql,
  queryOptionalRow,
  queryRows,
  runTransaction,
  type Queryable,
  type Transaction,
} from '../core/database';
import { createNotFoundError } from '../core/errors';
import { insertRecordOnce } from '../core/idempotency';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { publishEvent } from '../core/topics';
import { lockUsers } from '../people/visibility';
import { buildCardSamplesQuery, convertToCardSample, type CardSampleRow } from '../samples/cardSamples';

type ShortlistRow<Item> = Omit<Item, 'samples'> & { samples: CardSampleRow[] };

const MAX_SHORTLIST_COUNT = 100;
const FIRST_SHORTLIST_NAME = 'My crew';

const FIRST_SAMPLES_QUERY = `
  SELECT sample.* FROM (SELECT user_id FROM shortlist_people WHERE shortlist_id = l.id ORDER BY created_at) entry
  CROSS JOIN LATERAL (
    SELECT * FROM work_samples WHERE user_id = entry.user_id AND (SELECT is_active FROM users WHERE id = entry.user_id)
    ORDER BY position LIMIT 1) sample
  LIMIT 3`;

// A block deletes the entry, so only inactive users have to be left out.
const SHORTLIST_COLUMNS = `l.id, l.name, counts.*, ARRAY(${buildCardSamplesQuery(FIRST_SAMPLES_QUERY)}) AS samples,
  (SELECT g.id FROM groups g JOIN group_members m ON m.group_id = g.id AND m.user_id = $1 AND m.status = 'active'
   WHERE g.id = l.group_id AND g.deleted_at IS NULL) AS "groupId"`;

const OWN_SHORTLISTS = `shortlists l CROSS JOIN LATERAL (
  SELECT count(*) AS "personCount", count(*) FILTER (WHERE status = 'accepted') AS "acceptedCount",
    count(*) FILTER (WHERE status = 'pending' AND requester_id = $1) AS "askedCount",
    count(*) FILTER (WHERE (status IS NULL OR is_held AND requester_id <> $1) AND NOT EXISTS (
      SELECT FROM connections WHERE addressee_id = entry.user_id AND requester_id = $1 AND can_request_at > now() OFFSET 0
    )) AS "askableCount"
  FROM shortlist_people entry LEFT JOIN LATERAL (
    SELECT status, requester_id, is_held FROM connections WHERE status IN ('pending', 'accepted')
      AND least(requester_id, addressee_id) = least($1, entry.user_id)
      AND greatest(requester_id, addressee_id) = greatest($1, entry.user_id) OFFSET 0) connection ON true
  WHERE entry.shortlist_id = l.id AND (SELECT is_active FROM users WHERE id = entry.user_id)) counts
  WHERE l.owner_id = $1`;

export async function loadShortlist(db: Queryable, viewerId: string, id: string): Promise<Shortlist> {
  const row = await queryOptionalRow<ShortlistRow<Shortlist>>(
    db,
    `SELECT ${SHORTLIST_COLUMNS} FROM ${OWN_SHORTLISTS} AND l.id = $2`,
    [viewerId, id],
  );
  if (!row) throw createNotFoundError('shortlist');
  return { ...row, samples: row.samples.map(convertToCardSample) };
}

export async function listShortlists(
  { db, viewerId }: UserContext,
  { cursor, userId }: PageInput & { userId?: string },
): Promise<Page<ShortlistChoice>> {
  const rows = await queryRows<CursorRow<ShortlistRow<ShortlistChoice>>>(
    db,
    `SELECT ${SHORTLIST_COLUMNS}, concat(l.used_at, '|', l.id) AS cursor,
       EXISTS (SELECT FROM shortlist_people WHERE shortlist_id = l.id AND user_id = $4 OFFSET 0) AS "hasPerson"
     FROM ${OWN_SHORTLISTS} AND (l.used_at, l.id) < ($2, $3) ORDER BY l.used_at DESC, l.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [viewerId, ...decodeCursor(cursor), userId],
  );
  return buildPage(rows.map((row) => ({ ...row, samples: row.samples.map(convertToCardSample) })));
}

/** The caller holds the owner's row lock. */
async function insertShortlist(tx: Transaction, ownerId: string, id: string, name: string): Promise<void> {
  if ((await executeSql(tx, 'SELECT FROM shortlists WHERE owner_id = $1', [ownerId])) >= MAX_SHORTLIST_COUNT)
    throw new ApiError(
      409,
      'shortlist_limit',
      `You can have ${MAX_SHORTLIST_COUNT} shortlists. Delete one to add another.`,
    );
  await executeSql(tx, 'INSERT INTO shortlists (id, owner_id, name) VALUES ($1, $2, $3)', [
    id,
    ownerId,
    name,
  ]);
}

/** Returns the id of the shortlist used last, or of a new one. The caller holds the owner's row lock. */
export async function ensureLatestShortlist(tx: Transaction, ownerId: string): Promise<string> {
  const latest = await queryOptionalRow<IdInput>(
    tx,
    'SELECT id FROM shortlists WHERE owner_id = $1 ORDER BY used_at DESC LIMIT 1',
    [ownerId],
  );
  const id = latest?.id ?? randomUUID();
  if (!latest) await insertShortlist(tx, ownerId, id, FIRST_SHORTLIST_NAME);
  return id;
}

export function createShortlist(
  { db, viewerId }: UserContext,
  { name, clientId }: { name: string } & ClientIdInput,
): Promise<Shortlist> {
  return runTransaction(db, async (tx) => {
    await lockUsers(tx, [viewerId]);
    const id = await insertRecordOnce(tx, { userId: viewerId, scope: 'shortlist', clientId }, (newId) =>
      insertShortlist(tx, viewerId, newId, name),
    );
    return loadShortlist(tx, viewerId, id);
  });
}

export async function renameShortlist(
  { db, viewerId }: UserContext,
  { id, name }: IdInput & { name: string },
): Promise<Shortlist> {
  await executeSql(db, 'UPDATE shortlists SET name = $3 WHERE owner_id = $1 AND id = $2', [
    viewerId,
    id,
    name,
  ]);
  return loadShortlist(db, viewerId, id);
}

export function deleteShortlist({ db, viewerId }: UserContext, { id }: IdInput): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockUsers(tx, [viewerId]);
    await loadShortlist(tx, viewerId, id);
    const people = await queryRows<IdInput>(
      tx,
      'SELECT user_id AS id FROM shortlist_people WHERE shortlist_id = $1',
      [id],
    );
    await executeSql(tx, 'DELETE FROM shortlists WHERE id = $1', [id]);
    for (const person of people)
      await publishEvent(tx, relationshipTopic, { userId: viewerId, otherId: person.id });
  });
}
