import type { SignInResult } from '@crewfolk/contract/auth';
import { ApiError } from '@crewfolk/contract/errors';
import { queryRow, type Queryable } from '../core/database';
import { createSession } from '../core/sessions';
import { loadUser } from '../profiles/users';

/** Starts a session for a verified address, and creates its account on first use. */
export async function signIn(db: Queryable, address: string): Promise<SignInResult> {
  const account = await queryRow<{ id: string; userId: string | null; isSuspended: boolean }>(
    db,
    `WITH account AS (
       INSERT INTO accounts (address) VALUES ($1)
       ON CONFLICT (address) DO UPDATE SET address = excluded.address RETURNING id
     )
     SELECT a.id, u.id AS "userId", u.suspended_at IS NOT NULL AS "isSuspended"
     FROM account a LEFT JOIN users u ON u.auth_id = a.id`,
    [address],
  );
  if (account.isSuspended) {
    throw new ApiError(403, 'account_suspended', 'This account has been suspended by Crewfolk support.');
  }
  return {
    token: await createSession(db, account.id),
    user: account.userId ? await loadUser(db, account.userId) : null,
  };
}
