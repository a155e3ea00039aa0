import { randomInt } from 'node:crypto';
import { CODE_LIFETIME_MINUTES, type CodeDelivery, type CodeReceipt } from '@crewfolk/contract/auth';
import { ApiError } from '@crewfolk/contract/errors';
import type { Config } from '../core/config';
import type { AppContext } from '../core/context';
import { executeSql, queryOptionalRow, runTransaction, type Transaction } from '../core/database';
import { RateLimitError } from '../core/errors';
import { computeKeyedHash } from '../core/keyedHash';
import { enforceRateLimitInTransaction } from '../core/rateLimits';
import type { RequestContext } from '../core/routes';
import { lockMailbox } from '../profiles/mailboxes';
import { isUserAddress, type Recipient } from './addresses';
import { chooseCodeLength } from './codeLengths';
import { deliverCode } from './delivery';
import {
  CLIENT_REQUEST_LIMIT,
  computeLimitKeys,
  DEVICE_ATTEMPT_LIMIT,
  DEVICE_MAILBOX_LIMIT,
  DEVICE_REQUEST_LIMIT,
  NETWORK_REQUEST_LIMIT,
  WRONG_GUESS_COUNTER,
  type LimitKeys,
} from './limits';
import { claimSms } from './smsAllowance';

/** An address with this many live codes gets another only when none of them is still usable. */
const SUFFICIENT_CODE_COUNT = 10;
const MIN_USABLE_MINUTES = 5;

interface NewCode {
  hash: string;
  length: number;
}

interface IssueResult {
  delivery: CodeDelivery;
  expiresInMinutes: number;
  shouldDeliver: boolean;
}

/** A code is of no use to a caller whose attempts are refused, so none is sent. */
async function assertAttemptsRemain({ getRateLimiter }: AppContext, keys: LimitKeys): Promise<void> {
  const usage = await getRateLimiter(DEVICE_ATTEMPT_LIMIT).get(keys.deviceKey);
  if (usage?.remainingPoints === 0) throw new RateLimitError(DEVICE_ATTEMPT_LIMIT.reason, usage.msBeforeNext);
}

/** Counts a client's request for a mailbox. Returns false if it exceeds `NETWORK_REQUEST_LIMIT`. */
async function claimNetworkRequest(
  scope: { tx: Transaction; config: Config },
  key: string,
): Promise<boolean> {
  try {
    await enforceRateLimitInTransaction(scope, NETWORK_REQUEST_LIMIT, key);
    return true;
  } catch (error) {
    if (error instanceof RateLimitError) return false;
    throw error;
  }
}

/** Stops many clients from flooding one address, while its owner always holds a code that works. */
function findReusableCode(
  tx: Transaction,
  addressHash: string,
  length: number,
  minCodeCount: number,
): Promise<{ expiresInMinutes: number } | null> {
  return queryOptionalRow(
    tx,
    `SELECT floor(extract(epoch FROM max(expires_at) - now()) / 60)::integer AS "expiresInMinutes"
     FROM sign_in_codes WHERE address_hash = $1 AND expires_at > now()
     HAVING count(*) >= $3 AND bool_or(length = $2 AND expires_at > now() + $4 * interval '1 minute')`,
    [addressHash, length, minCodeCount, MIN_USABLE_MINUTES],
  );
}

/** One transaction, so that a request which one limit refuses counts against none of the others. */
function issueCode(
  { db, config }: AppContext,
  { channel, address }: Recipient,
  { addressHash, clientHash, deviceHash, deviceKey }: LimitKeys,
  code: NewCode,
): Promise<IssueResult> {
  return runTransaction(db, async (tx) => {
    const scope = { tx, config };
    const mailbox = await lockMailbox(tx, address);
    await enforceRateLimitInTransaction(scope, DEVICE_REQUEST_LIMIT, deviceKey);
    await enforceRateLimitInTransaction(
      scope,
      DEVICE_MAILBOX_LIMIT,
      computeKeyedHash(config, mailbox, deviceHash),
    );
    const isThrottled = !(await claimNetworkRequest(scope, computeKeyedHash(config, mailbox, clientHash)));
    await enforceRateLimitInTransaction(scope, CLIENT_REQUEST_LIMIT, clientHash);

    const minCodeCount = isThrottled ? 1 : SUFFICIENT_CODE_COUNT;
    const reusableCode = await findReusableCode(tx, addressHash, code.length, minCodeCount);
    // A mailbox has unlimited aliases, so throttling each address alone would not bound its mail.
    const isRestrictedAlias = isThrottled && address !== mailbox;
    if (reusableCode) {
      const delivery = isRestrictedAlias ? 'existing_users_only' : 'sent_earlier';
      return { ...reusableCode, delivery, shouldDeliver: false };
    }

    const grant =
      channel === 'phone'
        ? await claimSms(scope, address, clientHash)
        : {
            isRestricted: isRestrictedAlias,
            isAllowed: !isRestrictedAlias || (await isUserAddress(tx, address)),
          };
    await executeSql(
      tx,
      `INSERT INTO sign_in_codes (address_hash, client_hash, device_key, code_hash, length, expires_at)
       VALUES ($1, $2, $3, $4, $5, now() + $6 * interval '1 minute')`,
      [addressHash, clientHash, deviceKey, code.hash, code.length, CODE_LIFETIME_MINUTES],
    );
    return {
      delivery: grant.isRestricted ? 'existing_users_only' : 'sent',
      expiresInMinutes: CODE_LIFETIME_MINUTES,
      shouldDeliver: grant.isAllowed,
    };
  });
}

export async function sendCode(
  context: RequestContext<'public'>,
  recipient: Recipient,
  deviceId?: string,
): Promise<CodeReceipt> {
  const { db, config, getRateLimiter } = context;
  const keys = computeLimitKeys(context, recipient.address, deviceId);
  await assertAttemptsRemain(context, keys);

  const wrongGuesses = await getRateLimiter(WRONG_GUESS_COUNTER).get(keys.addressHash);
  const length = chooseCodeLength(wrongGuesses?.consumedPoints ?? 0);
  const code = Array.from({ length }, () => randomInt(10)).join('');
  const hash = computeKeyedHash(config, recipient.address, code);
  const { delivery, expiresInMinutes, shouldDeliver } = await issueCode(context, recipient, keys, {
    hash,
    length,
  });

  // A slow mail server must not hold up the other people behind this client's IP address.
  context.releaseSlot();
  if (delivery === 'existing_users_only') {
    // Not awaited, because the sender's delay or failure would reveal that the address has an account.
    if (shouldDeliver) void deliverCode(context, recipient, code);
  } else if (shouldDeliver && !(await deliverCode(context, recipient, code))) {
    await executeSql(db, 'DELETE FROM sign_in_codes WHERE address_hash = $1 AND code_hash = $2', [
      keys.addressHash,
      hash,
    ]);
    await getRateLimiter(DEVICE_REQUEST_LIMIT).reward(keys.deviceKey);
    throw new ApiError(
      503,
      'delivery_failed',
      "We couldn't send your code. Check the address and try again.",
    );
  }
  return { delivery, expiresInMinutes, codeLength: length, formattedPhone: recipient.formattedPhone };
}
