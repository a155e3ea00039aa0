import type { Transaction } from '../core/database';
import type { Hooks } from '../core/hooks';
import { updateNotifications } from '../notifications/notifications';
import { cancelUserBookings } from './bookings';
import { cancelHostedEvents } from './events';

/** These notices have no actor, so hiding the notifications between two users misses them. */
function hideCancellationNotices(tx: Transaction, userId: string, hostId: string): Promise<void> {
  const sql = `UPDATE notifications n SET is_hidden = true
    WHERE n.user_id = $1 AND n.type = 'event_cancelled' AND NOT n.is_hidden
      AND (SELECT host_id FROM events WHERE id = n.ref_id) = $2`;
  return updateNotifications(tx, userId, sql, [userId, hostId]);
}

async function applyBlock(tx: Transaction, attendeeId: string, hostId: string): Promise<void> {
  await cancelUserBookings(tx, attendeeId, hostId);
  await hideCancellationNotices(tx, attendeeId, hostId);
}

export const eventHooks: Hooks = {
  async userBlocked(tx, { userId, otherId }) {
    await applyBlock(tx, userId, otherId);
    await applyBlock(tx, otherId, userId);
  },
  async deletionRequested(tx, { userId }) {
    await cancelHostedEvents(tx, userId);
    await cancelUserBookings(tx, userId, null);
  },
};
