// Applies the rules for display names and cities to profiles that reached the database without passing them.
import { findContactDetails } from '@crewfolk/contract/contactDetails';
import { displayNameSchema } from '@crewfolk/contract/profiles';
import type { AppContext } from '../core/context';
import { executeSql, queryOptionalRow, queryRows, type Transaction } from '../core/database';
import type { Job } from '../core/jobs';
import { NIL_UUID } from '../core/pagination';
import { changeOwnProfile } from '../people/ownProfile';
import { removeNeighbourhoods } from '../search/lexicon/cityField';
import { generalizeMinorCity } from './minorCity';

interface StoredProfile {
  id: string;
  name: string;
  city: string | null;
  isMinor: boolean;
}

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

/** Clears a city that holds contact details, and returns it. The caller must hold the user's lock. */
async function clearInvalidCity(tx: Transaction, userId: string): Promise<string | null> {
  const user = await queryOptionalRow<{ city: string | null }>(tx, 'SELECT city FROM users WHERE id = $1', [
    userId,
  ]);
  if (!user?.city || !findContactDetails(user.city)) return null;
  await executeSql(tx, 'UPDATE users SET city = NULL WHERE id = $1', [userId]);
  return user.city;
}

async function sendSupportMessage(tx: Transaction, userId: string, body: string): Promise<void> {
  await executeSql(tx, 'SELECT send_support_message($1, $2)', [userId, body]);
}

function repairProfile(context: AppContext, userId: string): Promise<void> {
  return changeOwnProfile({ ...context, viewerId: userId }, async (tx) => {
    const oldCity = await clearInvalidCity(tx, userId);
    await generalizeMinorCity(tx, userId);
    const oldName = await repairDisplayName(tx, userId);
    if (oldName !== null) {
      await sendSupportMessage(
        tx,
        userId,
        "We've reset your name, because names must be readable and can't include a phone number, an e-mail " +
          `address or a link. You can choose a new one in Edit profile. It was:\n${oldName}`,
      );
    }
    if (oldCity !== null) {
      await sendSupportMessage(
        tx,
        userId,
        "We've cleared your city, because it can't include a phone number, an e-mail address or a link. " +
          `You can enter it again in Edit profile. It was:\n${oldCity}`,
      );
    }
  });
}

function needsRepair({ name, city, isMinor }: StoredProfile): boolean {
  if (parseDisplayName(name) !== name) return true;
  if (city === null) return false;
  return findContactDetails(city) !== undefined || (isMinor && removeNeighbourhoods(city) !== city);
}

/** A migration enqueues this when the rules become stricter. */
export const repairProfilesJob: Job<unknown> = {
  name: 'repair_profiles',
  async run(context, _payload, signal) {
    let lastId: string | undefined = NIL_UUID;
    while (lastId) {
      signal.throwIfAborted();
      const users: StoredProfile[] = await queryRows(
        context.db,
        `SELECT id, display_name AS name, city, is_minor(dob) AS "isMinor"
         FROM users WHERE id > $1 ORDER BY id LIMIT ${BATCH_SIZE}`,
        [lastId],
      );
      for (const { id } of users.filter(needsRepair)) await repairProfile(context, id);
      lastId = users.at(-1)?.id;
    }
  },
};
