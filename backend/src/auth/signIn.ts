import type { SignInResult } from '@crewfolk/contract/auth';
import { queryRow, type Queryable } from '../core/database';
import { createSession } from '../core/sessions';
import { findAddressOwnerId } from '../profiles/mailboxes';
import { loadUser } from '../profiles/users';

/** Starts a session for a verified address, and creates its account on first use. */
export async function signIn(db: Queryable, address: string): Promise<SignInResult> {
  const userId = await findAddressOwnerId(db, address);
  const account = await queryRow<{ id: string }>(
    db,
    `INSERT INTO accounts (address) VALUES ($1)
     ON CONFLICT (address) DO UPDATE SET address = excluded.address RETURNING id`,
    [address],
  );
  return { token: await createSession(db, account.id), user: userId ? await loadUser(db, userId) : null };
}
