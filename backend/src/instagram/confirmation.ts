// A member proves that an Instagram handle is theirs with a post whose caption holds a line that we gave them.
import { randomInt } from 'node:crypto';
import { ApiError, createValidationError } from '@crewfolk/contract/errors';
import type { HandleChallenge } from '@crewfolk/contract/instagram';
import { secondsInHour } from 'date-fns/constants';
import { buildBatchDeleteSql } from '../core/batchDelete';
import type { UserContext } from '../core/context';
import {
  executeInBatches,
  executeSql,
  queryOptionalRow,
  queryRow,
  runTransaction,
  type Queryable,
} from '../core/database';
import { enqueueJob } from '../core/jobs';
import { enforceRateLimit, type RateLimit } from '../core/rateLimits';
import { parsePostLink } from './linkedPosts';
import { getViewerQueue } from './previewQueue';
import { checkProofJob, PROOF_FAILURE_MESSAGES, type ProofFailure, type ProofPayload } from './proofJob';

// Without the characters that look alike.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;

const PROOF_LIMIT: RateLimit = {
  name: 'instagramProofs',
  points: 20,
  durationSeconds: secondsInHour,
  store: 'memory',
  reason: 'You have tried a lot of posts.',
};

export async function findChallenge(db: Queryable, userId: string): Promise<HandleChallenge | null> {
  const row = await queryOptionalRow<
    Omit<HandleChallenge, 'failureMessage'> & { failure: ProofFailure | null }
  >(
    db,
    `SELECT instagram_handle AS "instagramHandle", line, expires_at AS "expiresAt", post_url IS NOT NULL AS "isChecking", failure
     FROM instagram_challenges WHERE user_id = $1 AND expires_at > now()`,
    [userId],
  );
  if (!row) return null;
  const { failure, ...challenge } = row;
  return { ...challenge, failureMessage: failure && PROOF_FAILURE_MESSAGES[failure] };
}

async function loadChallenge(db: Queryable, userId: string): Promise<HandleChallenge> {
  const challenge = await findChallenge(db, userId);
  if (!challenge)
    throw new ApiError(409, 'line_expired', 'That line has expired. Get a new one and try again.');
  return challenge;
}

export async function startConfirmation(
  { db, viewerId }: UserContext,
  requestedHandle?: string | null,
): Promise<HandleChallenge> {
  const user = await queryRow<{ handle: string; instagramHandle: string | null }>(
    db,
    'SELECT handle, instagram_handle AS "instagramHandle" FROM users WHERE id = $1',
    [viewerId],
  );
  const instagramHandle = requestedHandle ?? user.instagramHandle;
  if (!instagramHandle)
    throw createValidationError({ instagramHandle: 'Enter the Instagram handle that you want to confirm.' });

  const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );
  await executeSql(
    db,
    `INSERT INTO instagram_challenges AS c (user_id, instagram_handle, line) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET instagram_handle = $2, line = $3, expires_at = DEFAULT, post_url = NULL, failure = NULL,
       earlier_lines = CASE WHEN c.instagram_handle = $2 THEN (c.line || c.earlier_lines)[:7] ELSE '{}' END
     WHERE c.instagram_handle <> $2 OR c.expires_at <= now()`,
    [viewerId, instagramHandle, `Crewfolk: ${user.handle} ${code}`],
  );
  return loadChallenge(db, viewerId);
}

export async function submitProof(context: UserContext, text: string): Promise<HandleChallenge> {
  const { db, viewerId: userId } = context;
  const { url } = parsePostLink(text, 'text');
  await enforceRateLimit(context, PROOF_LIMIT, userId);
  const { queueName } = await getViewerQueue(context);
  return runTransaction(db, async (tx) => {
    await executeSql(tx, 'UPDATE instagram_challenges SET post_url = $2, failure = NULL WHERE user_id = $1', [
      userId,
      url,
    ]);
    const challenge = await loadChallenge(tx, userId);
    const payload: ProofPayload = { userId, queueName };
    await enqueueJob(tx, checkProofJob.name, payload, { key: `${checkProofJob.name}:${userId}`, queueName });
    return challenge;
  });
}

/** A line stays for a week after it expires, because Support may need that long to look at a bio. */
export function deleteOldChallenges(db: Queryable): Promise<void> {
  return executeInBatches(
    db,
    buildBatchDeleteSql('instagram_challenges', `expires_at < now() - interval '7 days'`),
  );
}
