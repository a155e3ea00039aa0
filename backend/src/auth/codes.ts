import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@crewfolk/contract/auth';
import { ApiError, createValidationError } from '@crewfolk/contract/errors';
import type { AppContext } from '../core/context';
import { executeSql } from '../core/database';
import { consumeRateLimit } from '../core/rateLimits';
import type { Recipient } from './addresses';

const LOCKOUT_SECONDS = 15 * 60;

function computeKeyedHash({ config }: AppContext, ...parts: string[]): string {
  return createHmac('sha256', config.secretKey).update(JSON.stringify(parts)).digest('base64url');
}

async function deliverCode(
  context: AppContext,
  { channel, address }: Recipient,
  code: string,
): Promise<void> {
  const text = `${code} is your Crewfolk sign-in code. It works for ${CODE_LIFETIME_MINUTES} minutes. Never share it.`;
  if (channel === 'phone') await context.smsSender?.sendSms({ to: address, text });
  else await context.mailSender.sendMail({ to: address, subject: 'Your Crewfolk sign-in code', text });
}

export async function sendCode(context: AppContext, recipient: Recipient, clientIp: string): Promise<void> {
  const { db, logger, rateLimiters } = context;
  const addressHash = computeKeyedHash(context, recipient.address);

  const ipHash = computeKeyedHash(context, clientIp);
  await consumeRateLimit(rateLimiters.codesPerIp, ipHash, 'Too many codes were requested from this network.');
  await consumeRateLimit(rateLimiters.codesPerAddress, addressHash, 'You have asked for too many codes.');
  if (recipient.channel === 'phone') {
    await consumeRateLimit(
      rateLimiters.sms,
      'total',
      "We can't send more text messages today, but e-mail works.",
    );
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await executeSql(
    db,
    `INSERT INTO sign_in_codes (address_hash, code_hash, expires_at) VALUES ($1, $2, now() + $3 * interval '1 minute')`,
    [addressHash, computeKeyedHash(context, recipient.address, code), CODE_LIFETIME_MINUTES],
  );

  try {
    await deliverCode(context, recipient, code);
  } catch (error) {
    logger.error({ err: error, channel: recipient.channel }, 'sign-in code delivery failed');
    await rateLimiters.codesPerAddress.reward(addressHash);
    throw new ApiError(
      503,
      'delivery_failed',
      "We couldn't send your code. Check the address and try again.",
    );
  }
}

/** Spends all of the address's codes if `code` matches one. Otherwise counts a failed attempt and throws. */
export async function redeemCode(context: AppContext, address: string, code: string): Promise<void> {
  const { codeAttempts } = context.rateLimiters;
  const addressHash = computeKeyedHash(context, address);

  // Counted before the comparison, so concurrent guesses cannot exceed the limit.
  const { remainingPoints } = await consumeRateLimit(codeAttempts, addressHash, 'Too many wrong codes.');
  const deletedCount = await executeSql(
    context.db,
    `DELETE FROM sign_in_codes WHERE address_hash = $1 AND EXISTS (
       SELECT FROM sign_in_codes WHERE address_hash = $1 AND code_hash = $2 AND expires_at > now())`,
    [addressHash, computeKeyedHash(context, address, code)],
  );

  if (deletedCount === 0) {
    if (remainingPoints === 0) await codeAttempts.block(addressHash, LOCKOUT_SECONDS);
    throw createValidationError({ code: 'That code is wrong or has expired.' });
  }
  await codeAttempts.delete(addressHash);
}
