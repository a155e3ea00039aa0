import { createHash, randomBytes } from 'node:crypto';
import { ApiError } from '@crewfolk/contract/errors';
import { executeSql, queryOptionalRow, type Queryable } from './database';

export interface Session {
  id: string;
  accountId: string;
  /** `null` until onboarding is finished. */
  userId: string | null;
  isDeletionPending: boolean;
  /** The city field of the user's profile, around which search ranks. */
  city: string | null;
  /** The latest change to the search index when the session was loaded. Reading it here saves a search a round trip. */
  postingChangeId: string;
}

const SESSION_LIFETIME = '180 days';

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(db: Queryable, accountId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executeSql(
    db,
    'INSERT INTO sessions (account_id, token_hash, expires_at) VALUES ($1, $2, now() + $3::interval)',
    [accountId, hashToken(token), SESSION_LIFETIME],
  );
  return token;
}

export function parseBearerToken(authorizationHeader = ''): string {
  return /^Bearer +(\S+)$/i.exec(authorizationHeader)?.[1] ?? '';
}

export async function loadSession(db: Queryable, token: string): Promise<Session> {
  const session = await queryOptionalRow<Session>(
    db,
    `SELECT s.id, s.account_id AS "accountId", u.id AS "userId", u.city,
       u.deletion_requested_at IS NOT NULL AS "isDeletionPending",
       (SELECT id FROM posting_changes ORDER BY sequence_number DESC LIMIT 1) AS "postingChangeId"
     FROM sessions s LEFT JOIN users u ON u.auth_id = s.account_id
     WHERE s.token_hash = $1 AND s.expires_at > now() AND u.suspended_at IS NULL`,
    [hashToken(token)],
  );
  if (!session) throw new ApiError(401, 'unauthenticated', 'Please sign in again.');
  return session;
}

export function requireUserId(session: Session): string {
  if (!session.userId)
    throw new ApiError(403, 'onboarding_required', 'Finish setting up your profile first.');
  return session.userId;
}

export function requireActiveUserId(session: Session): string {
  if (session.isDeletionPending) {
    throw new ApiError(403, 'deletion_pending', 'This account is scheduled for deletion.');
  }
  return requireUserId(session);
}
