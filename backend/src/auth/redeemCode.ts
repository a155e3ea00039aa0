import { MAX_CODE_LENGTH, type CodeAttempt } from '@crewfolk/contract/auth';
import { createValidationError } from '@crewfolk/contract/errors';
import type { AppContext } from '../core/context';
import { executeSql, queryRows, type Database } from '../core/database';
import { computeKeyedHash } from '../core/keyedHash';
import { enforceRateLimit } from '../core/rateLimits';
import type { RequestContext } from '../core/routes';
import type { Recipient } from './addresses';
import { isCodeLengthSafe } from './codeLengths';
import {
  computeLimitKeys,
  DEVICE_ATTEMPT_LIMIT,
  DEVICE_REQUEST_LIMIT,
  NETWORK_ATTEMPT_LIMIT,
  WRONG_GUESS_COUNTER,
} from './limits';
import { refundClientSms } from './smsAllowance';

interface LiveCode {
  hash: string;
  length: number;
  /** Identifies the client that requested it. */
  clientHash: string;
  /** Identifies the device that requested it. */
  deviceKey: string;
}

function listLiveCodes(db: Database, addressHash: string): Promise<LiveCode[]> {
  return queryRows(
    db,
    `SELECT code_hash AS hash, length, client_hash AS "clientHash", device_key AS "deviceKey"
     FROM sign_in_codes WHERE address_hash = $1 AND expires_at > now()`,
    [addressHash],
  );
}

async function hasRequestedCode(
  { getRateLimiter }: AppContext,
  deviceKey: string,
  liveCodes: LiveCode[],
): Promise<boolean> {
  if (liveCodes.some((liveCode) => liveCode.deviceKey === deviceKey)) return true;
  // A request that reuses an earlier code is counted, but stores no row of its own.
  const requests = await getRateLimiter(DEVICE_REQUEST_LIMIT).get(deviceKey);
  return (requests?.consumedPoints ?? 0) > 0;
}

/** Returns false if a concurrent request spent the codes first. */
async function spendCodes(db: Database, addressHash: string, codeHash: string): Promise<boolean> {
  const matchCount = await executeSql(
    db,
    `WITH spent AS (DELETE FROM sign_in_codes WHERE address_hash = $1 RETURNING code_hash)
     SELECT FROM spent WHERE code_hash = $2`,
    [addressHash, codeHash],
  );
  return matchCount > 0;
}

/** Spends all of the address's codes if `code` matches one. Otherwise counts a failed attempt and throws. */
export async function redeemCode(
  context: RequestContext<'public'>,
  { channel, address }: Recipient,
  { code, deviceId }: CodeAttempt,
): Promise<void> {
  const { db, config, getRateLimiter } = context;
  const { addressHash, deviceKey, networkKey } = computeLimitKeys(context, address, deviceId);
  const wrongGuesses = getRateLimiter(WRONG_GUESS_COUNTER);

  // Everything is counted before the comparison, so concurrent guesses cannot exceed a limit.
  await enforceRateLimit(context, DEVICE_ATTEMPT_LIMIT, deviceKey);
  const liveCodes = await listLiveCodes(db, addressHash);
  if (!(await hasRequestedCode(context, deviceKey, liveCodes))) {
    await enforceRateLimit(context, NETWORK_ATTEMPT_LIMIT, networkKey);
  }
  // An attempt is one guess at each live code. Counting those at the longest would only overflow the counter.
  const guessCount = liveCodes.filter(({ length }) => length < MAX_CODE_LENGTH).length;
  const usage = guessCount > 0 ? await wrongGuesses.penalty(addressHash, guessCount) : null;

  const hash = computeKeyedHash(config, address, code);
  // Other devices' guesses never end a code for the device that requested it.
  const match = liveCodes.find(
    (liveCode) =>
      liveCode.hash === hash &&
      (liveCode.deviceKey === deviceKey || isCodeLengthSafe(liveCode.length, usage?.consumedPoints ?? 0)),
  );
  if (!match || !(await spendCodes(db, addressHash, hash))) {
    throw createValidationError({ code: 'That code is wrong or has expired.' });
  }

  // Earlier wrong guesses stay counted, or each sign-in by the owner would give an attacker new ones.
  if (usage?.isFirstInDuration) await wrongGuesses.delete(addressHash);
  else if (usage) await wrongGuesses.reward(addressHash, guessCount);
  await getRateLimiter(DEVICE_ATTEMPT_LIMIT).delete(deviceKey);
  await getRateLimiter(NETWORK_ATTEMPT_LIMIT).delete(networkKey);
  if (channel === 'phone') await refundClientSms(context, addressHash, match.clientHash);
}
