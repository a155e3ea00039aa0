// Admission control: every request and socket command runs in a queue of its client, so that a client
// that sends too much delays only itself.
import { hash } from 'node:crypto';
import { ApiError } from '@crewfolk/contract/errors';
import { UPLOAD_TIMEOUT_MS } from '@crewfolk/contract/route';
import { LRUCache } from 'lru-cache';
import type { Config } from './config';
import type { Database } from './database';
import { RateLimitError } from './errors';
import { createKeyedQueue, type QueueLimits, type RunQueued } from './queues';
import { loadSession, type Session } from './sessions';

export interface Admission {
  /** Keyed by client address, like `runSocketUpgrade`. */
  runPublicRequest: RunQueued;
  runSocketUpgrade: RunQueued;
  /** Keyed by account, like `runUpload` and `runCommand`. */
  runRequest: RunQueued;
  runUpload: RunQueued;
  runCommand: RunQueued;
  /** Shared by all accounts. Only writes wait for row locks, so they never get the whole pool. */
  runWrite: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** Returns the key of the token's queues. It may be cached, so it does not authenticate. */
  resolveAccountId: (token: string, clientAddress: string) => Promise<string>;
  authenticateToken: (token: string) => Promise<Session>;
}

// The app's request timeout.
const MAX_WAIT_MS = 15_000;
const RETRY_DELAY_MS = 1000;
const WRITE_SHARE_OF_POOL = 0.6;
const MAX_CACHED_TOKEN_COUNT = 50_000;

// One address can be a whole college.
const ADDRESS_LIMITS: QueueLimits = { concurrency: 4, maxWaitingCount: 2000, maxWaitMs: MAX_WAIT_MS };
const REQUEST_LIMITS: QueueLimits = { concurrency: 2, maxWaitingCount: 256, maxWaitMs: MAX_WAIT_MS };
const UPLOAD_LIMITS: QueueLimits = { concurrency: 6, maxWaitingCount: 64, maxWaitMs: UPLOAD_TIMEOUT_MS };
// One at a time, which also stores a burst of messages in the order in which it was sent.
const COMMAND_LIMITS: QueueLimits = { ...REQUEST_LIMITS, concurrency: 1 };

function createClientQueue(limits: QueueLimits): RunQueued {
  return createKeyedQueue(limits, () => new RateLimitError('That is too much at once.', RETRY_DELAY_MS));
}

export function createAdmission(db: Database, { databasePoolSize }: Config): Admission {
  const accountIdsByTokenHash = new LRUCache<string, string>({ max: MAX_CACHED_TOKEN_COUNT });
  const runTokenLookup = createClientQueue(ADDRESS_LIMITS);
  const runQueuedWrite = createKeyedQueue({
    concurrency: Math.max(Math.floor(databasePoolSize * WRITE_SHARE_OF_POOL), 1),
    maxWaitMs: MAX_WAIT_MS,
  });

  async function authenticateToken(token: string): Promise<Session> {
    const tokenHash = hash('sha256', token);
    try {
      const session = await loadSession(db, token);
      accountIdsByTokenHash.set(tokenHash, session.accountId);
      return session;
    } catch (error) {
      // A revoked token must not keep filling the queues of its former account.
      if (error instanceof ApiError) accountIdsByTokenHash.delete(tokenHash);
      throw error;
    }
  }

  async function resolveAccountId(token: string, clientAddress: string): Promise<string> {
    const findCachedId = (): string | undefined => accountIdsByTokenHash.get(hash('sha256', token));
    // In a burst with a new token, the first lookup fills the cache for those queued behind it.
    const lookUpId = async (): Promise<string> =>
      findCachedId() ?? (await authenticateToken(token)).accountId;
    return findCachedId() ?? runTokenLookup(clientAddress, lookUpId);
  }

  return {
    runPublicRequest: createClientQueue(ADDRESS_LIMITS),
    runSocketUpgrade: createClientQueue({ ...ADDRESS_LIMITS, concurrency: 1 }),
    runRequest: createClientQueue(REQUEST_LIMITS),
    runUpload: createClientQueue(UPLOAD_LIMITS),
    runCommand: createClientQueue(COMMAND_LIMITS),
    runWrite: (work) => runQueuedWrite('all', work),
    resolveAccountId,
    authenticateToken,
  };
}
