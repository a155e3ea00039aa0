import type { Transaction } from '../core/database';
import type { Hooks } from '../core/hooks';
import { hideNotifications } from '../notifications/notifications';
import { cancelUserBookings } from './bookings';
import { cancelHostedEvents } from './events';

/** These notices have no actor, so hiding the notifications between two users misses them. */
function hideCancellationNotices(tx: Transaction, userId: string, hostId: string): Promise<void> {
  const condition = `n.user_id = $1 AND n.type = 'event_cancelled' AND (SELECT host_id FROM events WHERE id = n.ref_id) = $2`;
  return hideNotifications(tx, condition, [userId, hostId]);
}

export const eventHooks: Hooks = {
  async userBlocked(tx, { userId, otherId }) {
    // The blocked user keeps their earlier notices, which they may not have read yet.
    await hideCancellationNotices(tx, userId, otherId);
    await cancelUserBookings(tx, userId, otherId);
    await cancelUserBookings(tx, otherId, userId);
  },
  async deletionRequested(tx, { userId }) {
    await cancelHostedEvents(tx, userId);
    await cancelUserBookings(tx, userId, null);
  },
};
