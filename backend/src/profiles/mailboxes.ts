// A mailbox is an address without the parts that make an alias, as the SQL function get_mailbox defines it.
import { ApiError } from '@crewfolk/contract/errors';
import { queryOptionalRow, queryRow, type Queryable, type Transaction } from '../core/database';

/** Serializes the changes that concern any alias of `address`, and returns its mailbox. */
export async function lockMailbox(tx: Transaction, address: string): Promise<string> {
  return (await queryRow<{ mailbox: string }>(tx, 'SELECT lock_mailbox($1) AS mailbox', [address])).mailbox;
}

/**
 * Returns the id of the user who signs in with the verified `address`, or `null` if it may join.
 * Throws if that user is suspended, or if another alias of its mailbox has joined.
 */
export async function findAddressOwnerId(db: Queryable, address: string): Promise<string | null> {
  const owner = await queryOptionalRow<{ id: string; address: string; isSuspended: boolean }>(
    db,
    `SELECT u.id, a.address, u.suspended_at IS NOT NULL AS "isSuspended"
     FROM accounts a JOIN users u ON u.auth_id = a.id WHERE get_mailbox(a.address) = get_mailbox($1)
     ORDER BY a.address = $1 DESC, "isSuspended" DESC, a.created_at LIMIT 1`,
    [address],
  );
  if (owner?.isSuspended) {
    throw new ApiError(403, 'account_suspended', 'This account has been suspended by Crewfolk support.');
  }
  // An alias never opens the account, because a few mail hosts give `a+b@` and `a@` to different people.
  if (owner && owner.address !== address) {
    throw new ApiError(
      409,
      'mailbox_taken',
      `This inbox already has an account. Sign in with ${owner.address}.`,
    );
  }
  return owner?.id ?? null;
}
