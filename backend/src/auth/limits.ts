// No limit that refuses a caller is keyed by the address alone, so a stranger cannot use up its owner's.
import { secondsInHour, secondsInMinute, secondsInYear } from 'date-fns/constants';
import { computeKeyedHash } from '../core/keyedHash';
import type { RateLimit } from '../core/rateLimits';
import type { RequestContext } from '../core/routes';

export const DEVICE_REQUEST_LIMIT = {
  name: 'codesPerAddressAndDevice',
  points: 5,
  durationSeconds: secondsInHour,
  store: 'database',
  reason: 'You have asked for too many codes.',
} satisfies RateLimit;

export const DEVICE_MAILBOX_LIMIT = {
  ...DEVICE_REQUEST_LIMIT,
  name: 'codesPerMailboxAndDevice',
  points: 20,
} satisfies RateLimit;

/** The owner may share the network, so exceeding this throttles delivery instead of refusing the request. */
export const NETWORK_REQUEST_LIMIT = {
  ...DEVICE_MAILBOX_LIMIT,
  name: 'codesPerMailboxAndClient',
} satisfies RateLimit;

export const CLIENT_REQUEST_LIMIT = {
  ...DEVICE_REQUEST_LIMIT,
  name: 'codesPerIp',
  points: (config) => config.codesPerIpPerHour,
  reason: 'Too many codes were requested from this network.',
} satisfies RateLimit;

export const DEVICE_ATTEMPT_LIMIT: RateLimit = {
  name: 'attemptsPerAddressAndDevice',
  points: 5,
  durationSeconds: 15 * secondsInMinute,
  store: 'database',
  reason: 'Too many wrong codes.',
};

/** Applies only to devices that have not requested a code for the address. */
export const NETWORK_ATTEMPT_LIMIT: RateLimit = {
  ...DEVICE_ATTEMPT_LIMIT,
  name: 'attemptsPerAddressAndClient',
  points: 20,
};

/** Counts the wrong guesses at an address, from all clients. It refuses nothing: see `codeLengths.ts`. */
export const WRONG_GUESS_COUNTER: RateLimit = {
  ...DEVICE_ATTEMPT_LIMIT,
  name: 'wrongGuesses',
  points: Number.MAX_SAFE_INTEGER,
  durationSeconds: secondsInYear,
};

export interface LimitKeys {
  addressHash: string;
  clientHash: string;
  /** The `deviceId` on any network, or the client if the request has no `deviceId`. */
  deviceHash: string;
  /** The address and the client. */
  networkKey: string;
  /** The address and the device, which separates people who share a network. */
  deviceKey: string;
}

export function computeLimitKeys(
  { config, clientAddress }: RequestContext<'public'>,
  address: string,
  deviceId = clientAddress,
): LimitKeys {
  return {
    addressHash: computeKeyedHash(config, address),
    clientHash: computeKeyedHash(config, clientAddress),
    deviceHash: computeKeyedHash(config, deviceId),
    networkKey: computeKeyedHash(config, address, clientAddress),
    deviceKey: computeKeyedHash(config, address, deviceId),
  };
}
