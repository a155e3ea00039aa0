import { addHours } from 'date-fns/addHours';
import type { Timestamp } from './dates';
import type { User } from './profiles';
import { defineRoute, defineSessionRoute, type NoInput } from './route';

/** Data must be gone within 30 days of a deletion request; the last two are left for retries. */
export const PURGE_DELAY_DAYS = 28;

export function getPurgeTime(deletionRequestedAt: Timestamp): Timestamp {
  // Hours, because a calendar day's length depends on the device's time zone.
  return addHours(deletionRequestedAt, PURGE_DELAY_DAYS * 24).toISOString();
}

export const accountRoutes = {
  /** Ends every session of the account, including the calling one. */
  requestDeletion: defineRoute<NoInput, User>('delete', '/me', {}),
  cancelDeletion: defineSessionRoute<NoInput, User>('post', '/me/deletion/cancel', {}),
};
