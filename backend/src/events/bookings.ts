// Triggers on `bookings` maintain `events.booked_count` and retract the notifications of a cancelled booking.
import { ApiError } from '@crewfolk/contract/errors';
import { FULLY_BOOKED_MESSAGE, type HostedEvent } from '@crewfolk/contract/events';
import type { IdInput } from '@crewfolk/contract/route';
import { lockActiveUser } from '../catalog/users';
import type { UserContext } from '../core/context';
import { executeSql, runTransaction, type Transaction } from '../core/database';
import { createNotification, hideNotifications } from '../notifications/notifications';
import { assertNotEnded, assertUpcoming, loadEvent, lockEvent } from './queries';

export function bookEvent({ db, viewerId }: UserContext, { id }: IdInput): Promise<HostedEvent> {
  return runTransaction(db, async (tx) => {
    await lockActiveUser(tx, viewerId);
    const event = await lockEvent(tx, viewerId, id);
    if (event.isBooked) return event;
    if (event.hostId === viewerId)
      throw new ApiError(409, 'own_event', "As the host, you don't need a seat.");
    assertUpcoming(event);
    if (event.bookedCount >= event.capacity) throw new ApiError(409, 'fully_booked', FULLY_BOOKED_MESSAGE);

    await executeSql(
      tx,
      `INSERT INTO bookings (user_id, event_id, event_ends_at) VALUES ($1, $2, $3)
       ON CONFLICT (event_id, user_id) DO UPDATE SET status = 'booked', created_at = now()`,
      [viewerId, id, event.endsAt],
    );
    await hideNotifications(tx, `user_id = $1 AND type = 'event_cancelled' AND ref_id = $2`, [viewerId, id]);
    await createNotification(tx, {
      userId: event.hostId,
      type: 'booking',
      refId: id,
      actorId: viewerId,
      subject: event.title,
    });
    return loadEvent(tx, viewerId, id);
  });
}

export function cancelBooking({ db, viewerId }: UserContext, { id }: IdInput): Promise<HostedEvent> {
  return runTransaction(db, async (tx) => {
    const event = await lockEvent(tx, viewerId, id);
    if (!event.isBooked) return event;
    assertNotEnded(event);
    await executeSql(tx, `UPDATE bookings SET status = 'cancelled' WHERE user_id = $1 AND event_id = $2`, [
      viewerId,
      id,
    ]);
    return loadEvent(tx, viewerId, id);
  });
}

/** Frees the user's seats, with notice, at the unfinished events of `hostId`, or of any host if it is `null`. */
export async function cancelUserBookings(
  tx: Transaction,
  userId: string,
  hostId: string | null,
): Promise<void> {
  await executeSql(tx, 'SELECT cancel_user_bookings($1, $2)', [userId, hostId]);
}
