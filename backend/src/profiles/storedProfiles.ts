// Applies the rules for display names and minors' cities to profiles that reached the database without passing them.
import { displayNameSchema } from '@crewfolk/contract/profiles';
import type { AppContext } from '../core/context';
import { executeSql, queryOptionalRow, queryRows, type Transaction } from '../core/database';
import type { Job } from '../core/jobs';
import { NIL_UUID } from '../core/pagination';
import { changeOwnProfile } from '../people/ownProfile';
import { removeNeighbourhoods } from '../search/lexicon/cityField';
import { generalizeMinorCity } from './minorCity';

const BATCH_SIZE = 200;
const DEFAULT_NAME = 'Member';

function parseDisplayName(text: string): string | null {
  const result = displayNameSchema.validate(text);
  return result.error ? null : result.value;
}

/**
 * Removes a name's invisible characters, or replaces an invalid name with the handle and returns the old name.
 * The caller must hold the user's lock.
 */
export async function repairDisplayName(tx: Transaction, userId: string): Promise<string | null> {
  const user = await queryOptionalRow<{ name: string; handle: string }>(
    tx,
    'SELECT display_name AS name, handle FROM users WHERE id = $1',
    [userId],
  );
  if (!user) return null;
  const cleanName = parseDisplayName(user.name);
  await executeSql(tx, 'UPDATE users SET display_name = $2 WHERE id = $1 AND display_name <> $2', [
    userId,
    cleanName ?? parseDisplayName(user.handle) ?? DEFAULT_NAME,
  ]);
  return cleanName === null ? user.name : null;
}

function repairProfile(context: AppContext, userId: string): Promise<void> {
  return changeOwnProfile({ ...context, viewerId: userId }, async (tx) => {
    await generalizeMinorCity(tx, userId);
    const oldName = await repairDisplayName(tx, userId);
    if (oldName === null) return;
    await executeSql(tx, 'SELECT send_support_message($1, $2)', [
      userId,
      "We've reset your name, because names must be readable and can't include a phone number, an e-mail " +
        `address or a link. You can choose a new one in Edit profile. It was:\n${oldName}`,
    ]);
  });
}

/** A migration enqueues this when the rules become stricter. */
export const repairProfilesJob: Job<unknown> = {
  name: 'repair_profiles',
  async run(context, _payload, signal) {
    let lastId: string | undefined = NIL_UUID;
    while (lastId) {
      signal.throwIfAborted();
      const users: { id: string; name: string; minorCity: string | null }[] = await queryRows(
        context.db,
        `SELECT id, display_name AS name, CASE WHEN is_minor(dob) THEN city END AS "minorCity"
         FROM users WHERE id > $1 ORDER BY id LIMIT ${BATCH_SIZE}`,
        [lastId],
      );
      for (const { id, name, minorCity } of users) {
        const hasNeighbourhood = minorCity !== null && removeNeighbourhoods(minorCity) !== minorCity;
        if (hasNeighbourhood || parseDisplayName(name) !== name) await repairProfile(context, id);
      }
      lastId = users.at(-1)?.id;
    }
  },
};
