import { calculateAge, type PlainDate } from '@crewfolk/contract/dates';
import { createValidationError } from '@crewfolk/contract/errors';
import { MIN_AGE } from '@crewfolk/contract/profiles';
import type { Config } from '../core/config';
import type { AppContext } from '../core/context';
import { executeSql, queryOptionalRow, type Transaction } from '../core/database';
import { computeKeyedHash } from '../core/keyedHash';

// A refusal outlives the unfinished account, or coming back a day later would clear it.
const REFUSAL_LIFETIME = '180 days';

/** Throws a 422 for someone under the minimum age. It records that there was a refusal, but not the date. */
export async function enforceMinimumAge(
  { db, config }: AppContext,
  accountId: string,
  dob: PlainDate,
): Promise<void> {
  if (calculateAge(dob, new Date().toISOString().slice(0, 10)) >= MIN_AGE) return;

  const account = await queryOptionalRow<{ mailbox: string }>(
    db,
    `SELECT get_mailbox(address) AS mailbox FROM accounts
     WHERE id = $1 AND NOT EXISTS (SELECT FROM users WHERE auth_id = $1)`,
    [accountId],
  );
  if (account) {
    await executeSql(
      db,
      `INSERT INTO age_refusals (mailbox_hash, expires_at) VALUES ($1, now() + $2::interval)
       ON CONFLICT (mailbox_hash) DO UPDATE SET expires_at = excluded.expires_at`,
      [computeKeyedHash(config, account.mailbox), REFUSAL_LIFETIME],
    );
  }
  throw createValidationError({ dob: `You must be at least ${MIN_AGE} years old to use Crewfolk.` });
}

/** Returns whether `mailbox` had a refusal. */
export async function deleteAgeRefusal(tx: Transaction, config: Config, mailbox: string): Promise<boolean> {
  const mailboxHash = computeKeyedHash(config, mailbox);
  return (await executeSql(tx, 'DELETE FROM age_refusals WHERE mailbox_hash = $1', [mailboxHash])) > 0;
}
