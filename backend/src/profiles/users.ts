import { ApiError } from '@crewfolk/contract/errors';
import {
  HANDLE_TAKEN_MESSAGE,
  type NewUser,
  type ProfileChanges,
  type User,
} from '@crewfolk/contract/profiles';
import type { AppContext, UserContext } from '../core/context';
import { executeSql, isUniqueViolation, queryRow, runTransaction, type Queryable } from '../core/database';
import { resolveOwnImageId } from '../media/records';
import { PUBLIC_PROFILE_COLUMNS } from '../people/columns';
import { changeOwnProfile } from '../people/ownProfile';
import { deleteAgeRefusal, enforceMinimumAge } from './ageRefusals';
import { findAddressOwnerId, lockMailbox } from './mailboxes';
import { generalizeMinorCity } from './minorCity';

export function loadUser(db: Queryable, userId: string): Promise<User> {
  return queryRow<User>(
    db,
    `SELECT ${PUBLIC_PROFILE_COLUMNS}, u.auth_id AS "authId", coalesce(u.dob, u.claimed_dob) AS dob,
       u.created_at AS "createdAt", u.deletion_requested_at AS "deletionRequestedAt"
     FROM users u WHERE u.id = $1`,
    [userId],
  );
}

export async function isHandleAvailable(db: Queryable, handle: string, accountId: string): Promise<boolean> {
  return (
    (await executeSql(db, 'SELECT FROM users WHERE handle = $1 AND auth_id <> $2', [handle, accountId])) === 0
  );
}

function rethrowHandleConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'users_handle_key')) throw error;
  throw new ApiError(409, 'handle_taken', HANDLE_TAKEN_MESSAGE, { handle: HANDLE_TAKEN_MESSAGE });
}

export async function loadAddress(db: Queryable, accountId: string): Promise<string> {
  const account = await queryRow<{ address: string }>(db, 'SELECT address FROM accounts WHERE id = $1', [
    accountId,
  ]);
  return account.address;
}

export async function createUser(context: AppContext, accountId: string, input: NewUser): Promise<User> {
  const { db, config, runHook } = context;
  await enforceMinimumAge(context, accountId, input.dob);
  return runTransaction(db, async (tx) => {
    const address = await loadAddress(tx, accountId);
    const mailbox = await lockMailbox(tx, address);
    if (await findAddressOwnerId(tx, address)) {
      throw new ApiError(409, 'profile_exists', 'You already have a profile.');
    }

    const wasRefused = await deleteAgeRefusal(tx, config, mailbox);
    const user = await queryRow<{ id: string }>(
      tx,
      `INSERT INTO users (auth_id, handle, display_name, dob, claimed_dob, disciplines, city, instagram_handle)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
      [
        accountId,
        input.handle,
        input.displayName,
        wasRefused ? null : input.dob,
        wasRefused ? input.dob : null,
        input.disciplines,
        input.city,
        input.instagramHandle,
      ],
    );
    await generalizeMinorCity(tx, user.id);
    await runHook('profileChanged', tx, { userId: user.id });
    return loadUser(tx, user.id);
  }).catch(rethrowHandleConflict);
}

export function updateUser(context: UserContext, changes: ProfileChanges): Promise<User> {
  const { viewerId } = context;
  return changeOwnProfile(context, async (tx) => {
    const user = { ...(await loadUser(tx, viewerId)), ...changes };
    const avatarMediaId = await resolveOwnImageId(tx, viewerId, user.avatarUrl, 'avatarUrl');
    await executeSql(
      tx,
      `UPDATE users SET handle = $2, display_name = $3, bio = $4, city = $5, disciplines = $6, hashtags = $7,
         instagram_handle = $8, avatar_media_id = $9
       WHERE id = $1`,
      [
        viewerId,
        user.handle,
        user.displayName,
        user.bio,
        user.city,
        user.disciplines,
        user.hashtags,
        user.instagramHandle,
        avatarMediaId,
      ],
    );
    await generalizeMinorCity(tx, viewerId);
    return loadUser(tx, viewerId);
  }).catch(rethrowHandleConflict);
}
