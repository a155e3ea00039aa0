import { ApiError } from '@crewfolk/contract/errors';
import type { ListingDetail } from '@crewfolk/contract/marketplace';
import type { IdInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { executeSql, runTransaction, type Transaction } from '../core/database';
import { createNotification } from '../notifications/notifications';
import { lockVisiblePair } from '../people/visibility';
import { insertCredits } from './credits';
import { lockOwnListing } from './listings';
import { loadListing } from './queries';

async function assertConnectedEnquirer(tx: Transaction, userId: string, listingId: string): Promise<void> {
  const { ownEnquiry, poster } = await loadListing(tx, userId, listingId);
  if (!ownEnquiry || poster.relationship.connection !== 'connected') {
    throw new ApiError(409, 'not_enquirer', 'Pick someone who enquired and is connected with you.');
  }
}

/** A closed listing can still be agreed, so a poster can stop new enquiries before choosing. */
export function agreeHire(
  { db, viewerId }: UserContext,
  { id, userId }: IdInput & { userId: string },
): Promise<ListingDetail> {
  return runTransaction(db, async (tx) => {
    await lockVisiblePair(tx, viewerId, userId);
    const listing = await lockOwnListing(tx, viewerId, id);
    if (listing.hiredUserId === userId) return listing;
    if (listing.status === 'hired') {
      throw new ApiError(409, 'already_hired', 'This listing is already agreed with someone else.');
    }
    await assertConnectedEnquirer(tx, userId, id);

    await executeSql(tx, `UPDATE listings SET status = 'hired', hired_user_id = $2 WHERE id = $1`, [
      id,
      userId,
    ]);
    await insertCredits(tx, listing, userId);
    await createNotification(tx, {
      userId,
      type: 'hire',
      refId: id,
      actorId: viewerId,
      subject: listing.title,
    });
    return loadListing(tx, viewerId, id);
  });
}
