import { ApiError } from '@crewfolk/contract/errors';
import type { ListingDetail } from '@crewfolk/contract/marketplace';
import type { IdInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { executeSql, queryRow, runTransaction, type Transaction } from '../core/database';
import { lockVisiblePair } from '../people/visibility';
import { insertCredits, type EnquiredListing } from './credits';
import { lockOwnListing } from './listings';
import { loadListing } from './queries';

async function assertConnectedEnquirer(tx: Transaction, userId: string, listingId: string): Promise<void> {
  const { ownEnquiry, poster } = await loadListing(tx, userId, listingId);
  if (!ownEnquiry || poster.relationship.connection !== 'connected') {
    throw new ApiError(409, 'not_enquirer', 'Pick someone who enquired and is connected with you.');
  }
}

function loadEnquiredListing(
  tx: Transaction,
  enquirerId: string,
  listingId: string,
): Promise<EnquiredListing> {
  return queryRow(
    tx,
    `SELECT listing_id AS id, listing_title AS title, listing_kind AS kind, poster_id AS "posterId",
       enquirer_id AS "enquirerId"
     FROM enquiries WHERE enquirer_id = $1 AND listing_id = $2`,
    [enquirerId, listingId],
  );
}

/** Each notification has the title that its recipient enquired about. */
async function notifyEnquirers(tx: Transaction, hiredUserId: string, listingId: string): Promise<void> {
  await executeSql(
    tx,
    `SELECT create_notification(enquirer_id, CASE enquirer_id WHEN $1 THEN 'hire' ELSE 'listing_filled' END,
       listing_id, poster_id, listing_title, '7 days')
     FROM enquiries WHERE listing_id = $2`,
    [hiredUserId, listingId],
  );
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
    await insertCredits(tx, await loadEnquiredListing(tx, userId, id));
    await notifyEnquirers(tx, userId, id);
    return loadListing(tx, viewerId, id);
  });
}
