// An enquiry's life cycle follows its connection request. Every function here runs under the pair's lock.
import { randomUUID } from 'node:crypto';
import { ApiError } from '@crewfolk/contract/errors';
import { secondsInDay, secondsInWeek } from 'date-fns/constants';
import { insertMessage } from '../chat/messages';
import { getRequestNotificationKey, isRequestHeld } from '../connections/heldRequests';
import type { UserContext } from '../core/context';
import { executeSql, queryRows, type Transaction } from '../core/database';
import { createNotFoundError } from '../core/errors';
import type { RequestParties, UserPair } from '../core/hooks';
import { enforceRateLimitInTransaction, type RateLimit } from '../core/rateLimits';
import {
  createNotification,
  hideNotification,
  markNotificationRead,
  type NotificationKey,
} from '../notifications/notifications';
import { assertListingOpen } from './listings';
import { lockListing } from './queries';

interface Delivery extends RequestParties {
  threadId: string;
}

interface EnquiryContent {
  listingId: string;
  note: string | null;
}

const IS_WAITING = 'enquirer_id = $1 AND poster_id = $2 AND is_waiting';

// Both limits count one enquirer's enquiries to one poster. Withdrawing a request refunds none.
export const STRANGER_ENQUIRY_LIMIT = {
  name: 'strangerEnquiries',
  points: 5,
  durationSeconds: secondsInWeek,
  store: 'database',
  reason: 'Until you are connected, you can send this person five enquiries a week.',
} satisfies RateLimit;

export const CONNECTION_ENQUIRY_LIMIT = {
  name: 'connectionEnquiries',
  points: 15,
  durationSeconds: secondsInDay,
  store: 'database',
  reason: 'You have sent this person a lot of enquiries today.',
} satisfies RateLimit;

function getNotificationKey(
  { requesterId, addresseeId }: RequestParties,
  listingId: string,
): NotificationKey {
  return { userId: addresseeId, type: 'enquiry', refId: listingId, actorId: requesterId };
}

/** Moves the requester's waiting enquiries to the chat, oldest first. */
export async function deliverEnquiries(tx: Transaction, { threadId, ...parties }: Delivery): Promise<void> {
  const userIds = [parties.requesterId, parties.addresseeId];
  const enquiries = await queryRows<EnquiryContent>(
    tx,
    `SELECT listing_id AS "listingId", note FROM enquiries WHERE ${IS_WAITING} ORDER BY created_at FOR UPDATE`,
    userIds,
  );
  for (const { listingId, note } of enquiries) {
    await insertMessage(tx, parties.requesterId, {
      threadId,
      listingId,
      body: note ?? '',
      clientId: randomUUID(),
    });
    await markNotificationRead(tx, getNotificationKey(parties, listingId));
  }
  await executeSql(tx, `UPDATE enquiries SET is_waiting = false, note = NULL WHERE ${IS_WAITING}`, userIds);
}

/** Leaves the alert to the enquiry's notification. The thread's stays only if earlier messages left it unread. */
async function deliverWithoutMessageAlert(tx: Transaction, delivery: Delivery): Promise<void> {
  const values = [delivery.threadId, delivery.addresseeId];
  const unreadCount = await executeSql(
    tx,
    `SELECT FROM notifications
     WHERE ref_id = $1 AND user_id = $2 AND type = 'message' AND NOT is_read AND NOT is_hidden`,
    values,
  );
  await deliverEnquiries(tx, delivery);
  if (unreadCount === 0) await executeSql(tx, 'SELECT hide_thread_notification($1, $2)', values);
}

export async function createEnquiry(
  { config, viewerId }: UserContext,
  tx: Transaction,
  { posterId, listingId, listingTitle, note }: EnquiryContent & { posterId: string; listingTitle?: string },
): Promise<void> {
  const listing = await lockListing(tx, viewerId, listingId);
  if (listing.posterId !== posterId) throw createNotFoundError('listing');
  const { threadId } = listing.poster.relationship;
  // A repeat changes nothing, unless the connection that carried the first enquiry has ended.
  if (listing.ownEnquiry && (listing.ownEnquiry.isWaiting || threadId)) return;
  assertListingOpen(listing);
  if (listingTitle && listingTitle !== listing.title)
    throw new ApiError(
      409,
      'listing_changed',
      'This listing has just changed. Read it again before you send.',
    );
  const limit = threadId ? CONNECTION_ENQUIRY_LIMIT : STRANGER_ENQUIRY_LIMIT;
  await enforceRateLimitInTransaction({ tx, config }, limit, `${viewerId}:${posterId}`);

  await executeSql(
    tx,
    `INSERT INTO enquiries (enquirer_id, poster_id, listing_id, note, listing_title, listing_kind)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (listing_id, enquirer_id)
     DO UPDATE SET is_waiting = true, note = $4, listing_title = $5, listing_kind = $6, created_at = now()`,
    [viewerId, posterId, listingId, note, listing.title, listing.kind],
  );
  const parties = { requesterId: viewerId, addresseeId: posterId };
  if (await isRequestHeld(tx, parties)) return;
  if (threadId) {
    await deliverWithoutMessageAlert(tx, { ...parties, threadId });
  } else {
    // The enquiry's notification offers Accept too, so the poster is alerted once.
    await hideNotification(tx, getRequestNotificationKey(parties));
  }
  await createNotification(tx, { ...getNotificationKey(parties, listingId), subject: listing.title });
}

export function deleteWaitingEnquiries(
  tx: Transaction,
  { requesterId, addresseeId }: RequestParties,
): Promise<number> {
  return executeSql(tx, `DELETE FROM enquiries WHERE ${IS_WAITING}`, [requesterId, addresseeId]);
}

export function deleteEnquiriesBetween(tx: Transaction, { userId, otherId }: UserPair): Promise<number> {
  return executeSql(tx, 'DELETE FROM enquiries WHERE (enquirer_id, poster_id) IN (($1, $2), ($2, $1))', [
    userId,
    otherId,
  ]);
}
