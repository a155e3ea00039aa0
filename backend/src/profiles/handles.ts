import { randomInt } from 'node:crypto';
import { ApiError } from '@crewfolk/contract/errors';
import { HANDLE_TAKEN_MESSAGE, profileRoutes } from '@crewfolk/contract/profiles';
import type { IdInput } from '@crewfolk/contract/route';
import { validateInput } from '@crewfolk/contract/validation';
import transliterateText from 'any-ascii';
import { secondsInDay } from 'date-fns/constants';
import { buildBatchDeleteSql } from '../core/batchDelete';
import type { UserContext } from '../core/context';
import {
  executeInBatches,
  executeSql,
  isUniqueViolation,
  queryOptionalRow,
  type Queryable,
  type Transaction,
} from '../core/database';
import { createNotFoundError } from '../core/errors';
import type { Job } from '../core/jobs';
import { enforceRateLimitInTransaction, type RateLimit } from '../core/rateLimits';
import { USER_IS_VISIBLE } from '../people/visibility';

const MAX_STEM_LENGTH = 25;

// Each change reserves the old handle, so one member could otherwise hold any number of them.
const HANDLE_CHANGE_LIMIT = {
  name: 'handleChanges',
  points: 10,
  durationSeconds: 7 * secondsInDay,
  store: 'database',
  reason: 'You have changed your handle a lot.',
} satisfies RateLimit;

/** SQL condition: the handle `$1` belongs to another account than `$2`. */
const HANDLE_IS_TAKEN = `EXISTS (SELECT FROM users WHERE handle = $1 AND auth_id <> $2) OR EXISTS (
  SELECT FROM reserved_handles r JOIN users u ON u.id = r.user_id WHERE r.handle = $1 AND r.expires_at > now() AND u.auth_id <> $2)`;

function createHandleTakenError(): ApiError {
  return new ApiError(409, 'handle_taken', HANDLE_TAKEN_MESSAGE, { handle: HANDLE_TAKEN_MESSAGE });
}

export function rethrowHandleConflict(error: unknown): never {
  throw isUniqueViolation(error, 'users_handle_key') ? createHandleTakenError() : error;
}

export async function isHandleAvailable(db: Queryable, handle: string, accountId: string): Promise<boolean> {
  return (await executeSql(db, `SELECT WHERE ${HANDLE_IS_TAKEN}`, [handle, accountId])) === 0;
}

/** Call it after writing the handle: the unique index waits for a concurrent release, whose reservation then shows. */
export async function assertHandleIsUnreserved(
  tx: Transaction,
  handle: string,
  accountId: string,
): Promise<void> {
  if (!(await isHandleAvailable(tx, handle, accountId))) throw createHandleTakenError();
}

export async function reserveHandle(
  { config, viewerId }: UserContext,
  tx: Transaction,
  handle: string,
): Promise<void> {
  await enforceRateLimitInTransaction({ tx, config }, HANDLE_CHANGE_LIMIT, viewerId);
  await executeSql(
    tx,
    `INSERT INTO reserved_handles (handle, user_id) VALUES ($1, $2)
     ON CONFLICT (handle) DO UPDATE SET user_id = $2, expires_at = DEFAULT`,
    [handle, viewerId],
  );
}

export async function resolveHandle({ db, viewerId }: UserContext, handle: string): Promise<IdInput> {
  const user = await queryOptionalRow<IdInput>(
    db,
    `SELECT id FROM users u WHERE handle = $2 AND ${USER_IS_VISIBLE}`,
    [viewerId, handle],
  );
  if (!user) throw createNotFoundError('profile');
  return user;
}

export const releaseHandlesJob: Job<unknown> = {
  name: 'release_handles',
  schedule: '41 3 * * *',
  run: ({ db }) => executeInBatches(db, buildBatchDeleteSql('reserved_handles', 'expires_at < now()')),
};

/** Returns a free handle that reads like `name`. */
export async function suggestHandle(db: Queryable, name: string, accountId: string): Promise<string> {
  const stem = (
    transliterateText(name.replace(/[^\p{L}\p{M}\d ]/gu, ''))
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? []
  )
    .join('.')
    .slice(0, MAX_STEM_LENGTH);
  const validStem =
    validateInput(profileRoutes.checkHandle.schema, { handle: stem }).value?.handle ?? 'creator';
  let handle = validStem;
  while (!(await isHandleAvailable(db, handle, accountId)))
    handle = validStem + String(randomInt(10, 100_000));
  return handle;
}
