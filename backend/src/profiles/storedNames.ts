// Applies the rules for display names to those that reached the database without passing them.
import { randomUUID } from 'node:crypto';
import { displayNameSchema } from '@crewfolk/contract/profiles';
import type { AppContext } from '../core/context';
import { executeSql, queryOptionalRow, queryRows, type Transaction } from '../core/database';
import type { Job } from '../core/jobs';
import { NIL_UUID } from '../core/pagination';
import { changeOwnProfile } from '../people/ownProfile';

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

function repairNameWithNotice(context: AppContext, userId: string): Promise<void> {
  return changeOwnProfile({ ...context, viewerId: userId }, async (tx) => {
    const oldName = await repairDisplayName(tx, userId);
    if (oldName === null) return;
    await executeSql(tx, 'SELECT FROM insert_message(ensure_support_thread($1), NULL, $2, $3)', [
      userId,
      "We've reset your name, because names must be readable and can't include a phone number, an e-mail " +
        `address or a link. You can choose a new one in Edit profile. It was:\n${oldName}`,
      randomUUID(),
    ]);
  });
}

/** A migration enqueues this when the rules become stricter. */
export const repairDisplayNamesJob: Job<unknown> = {
  name: 'repair_display_names',
  async run(context, _payload, signal) {
    let lastId: string | undefined = NIL_UUID;
    while (lastId) {
      signal.throwIfAborted();
      const users: { id: string; name: string }[] = await queryRows(
        context.db,
        `SELECT id, display_name AS name FROM users WHERE id > $1 ORDER BY id LIMIT ${BATCH_SIZE}`,
        [lastId],
      );
      for (const { id, name } of users) {
        if (parseDisplayName(name) !== name) await repairNameWithNotice(context, id);
      }
      lastId = users.at(-1)?.id;
    }
  },
};
