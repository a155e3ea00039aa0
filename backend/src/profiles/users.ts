import { ApiError, createValidationError } from '@crewfolk/contract/errors';
import type { NewUser, ProfileChanges, User } from '@crewfolk/contract/profiles';
import { scheduleHeldRequestRelease } from '../connections/heldRequests';
import type { AppContext, UserContext } from '../core/context';
import { executeSql, queryRow, runTransaction, type Queryable } from '../core/database';
import { claimInstagramHandle, INSTAGRAM_IS_DISPUTED } from '../instagram/handleClaims';
import { resolveOwnImageId } from '../media/records';
import { PUBLIC_PROFILE_COLUMNS } from '../people/columns';
import { changeOwnProfile } from '../people/ownProfile';
import { deleteAgeRefusal, enforceMinimumAge } from './ageRefusals';
import { assertHandleIsUnreserved, reserveHandle, rethrowHandleConflict } from './handles';
import { findAddressOwnerId, lockMailbox } from './mailboxes';
import { generalizeMinorCity } from './minorCity';

export function loadUser(db: Queryable, userId: string): Promise<User> {
  return queryRow<User>(
    db,
    `SELECT ${PUBLIC_PROFILE_COLUMNS}, u.auth_id AS "authId", coalesce(u.dob, u.claimed_dob) AS dob,
       u.created_at AS "createdAt", u.deletion_requested_at AS "deletionRequestedAt", NOT is_minor(u.dob) AS "canBePublic",
       u.is_public AND NOT is_minor(u.dob) AS "isPublic", ${INSTAGRAM_IS_DISPUTED} AS "isInstagramDisputed",
       u.request_audience AS "requestAudience"
     FROM users u WHERE u.id = $1`,
    [userId],
  );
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
      `INSERT INTO users (auth_id, handle, display_name, dob, claimed_dob, disciplines, city, hashtags)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
      [
        accountId,
        input.handle,
        input.displayName,
        wasRefused ? null : input.dob,
        wasRefused ? input.dob : null,
        input.disciplines,
        input.city,
        input.hashtags ?? [],
      ],
    );
    await generalizeMinorCity(tx, user.id);
    await assertHandleIsUnreserved(tx, input.handle, accountId);
    await claimInstagramHandle(tx, user.id, input.instagramHandle ?? null);
    await runHook('profileChanged', tx, { userId: user.id });
    return loadUser(tx, user.id);
  }).catch(rethrowHandleConflict);
}

export function updateUser(context: UserContext, changes: ProfileChanges): Promise<User> {
  const { viewerId } = context;
  return changeOwnProfile(context, async (tx) => {
    const storedUser = await loadUser(tx, viewerId);
    const user = { ...storedUser, ...changes };
    if (user.isPublic && !user.canBePublic)
      throw createValidationError({ isPublic: 'Your profile can be on the web once you are 18.' });
    const avatarMediaId = await resolveOwnImageId(tx, viewerId, user.avatarUrl, 'avatarUrl');
    await executeSql(
      tx,
      `UPDATE users SET request_audience = $2, display_name = $3, bio = $4, city = $5, disciplines = $6, hashtags = $7,
         is_public = $8, avatar_media_id = $9
       WHERE id = $1`,
      [
        viewerId,
        user.requestAudience,
        user.displayName,
        user.bio,
        user.city,
        user.disciplines,
        user.hashtags,
        user.isPublic,
        avatarMediaId,
      ],
    );
    await generalizeMinorCity(tx, viewerId);
    if (user.handle !== storedUser.handle) {
      // Naming a unique column takes a stronger row lock, which waits for every open insert that references the user.
      await executeSql(tx, 'UPDATE users SET handle = $2 WHERE id = $1', [viewerId, user.handle]);
      await assertHandleIsUnreserved(tx, user.handle, user.authId);
      await reserveHandle(context, tx, storedUser.handle);
    }
    if (user.instagramHandle !== storedUser.instagramHandle)
      await claimInstagramHandle(tx, viewerId, user.instagramHandle);
    if (user.requestAudience !== storedUser.requestAudience) await scheduleHeldRequestRelease(tx, viewerId);
    return loadUser(tx, viewerId);
  }).catch(rethrowHandleConflict);
}
