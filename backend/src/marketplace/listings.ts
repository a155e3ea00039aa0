import { ApiError } from '@crewfolk/contract/errors';
import type { ListingDetail, ListingInput, ListingSummary } from '@crewfolk/contract/marketplace';
import type { IdInput } from '@crewfolk/contract/route';
import { lockActiveUser } from '../catalog/users';
import { consumeWriteLimit } from '../catalog/writeLimit';
import type { UserContext } from '../core/context';
import { executeSql, queryRow, runTransaction, type Transaction } from '../core/database';
import { indexListing } from './listingIndex';
import { loadListing, lockListing } from './queries';

const INPUT_COLUMNS =
  'kind, title, description, disciplines, hashtags, city, is_remote, rate_min, rate_max, currency';
const INPUT_PARAMETERS = '$2, $3, $4, $5, $6, $7, $8, $9, $10, $11';

function listInputValues(input: ListingInput): unknown[] {
  const { kind, title, description, disciplines, hashtags, city, remote, rateMin, rateMax, currency } = input;
  return [kind, title, description, disciplines, hashtags, city, remote, rateMin, rateMax, currency];
}

export function assertListingOpen({ status }: ListingSummary): void {
  if (status !== 'open') throw new ApiError(409, 'listing_closed', 'This listing is closed.');
}

export async function lockOwnListing(
  tx: Transaction,
  viewerId: string,
  listingId: string,
): Promise<ListingDetail> {
  const listing = await lockListing(tx, viewerId, listingId);
  if (listing.posterId !== viewerId) {
    throw new ApiError(403, 'not_poster', 'Only the person who posted this listing can do that.');
  }
  return listing;
}

export async function createListing(context: UserContext, input: ListingInput): Promise<ListingDetail> {
  const { db, viewerId } = context;
  await consumeWriteLimit(context);
  return runTransaction(db, async (tx) => {
    await lockActiveUser(tx, viewerId);
    const { id } = await queryRow<IdInput>(
      tx,
      `INSERT INTO listings (poster_id, ${INPUT_COLUMNS}) VALUES ($1, ${INPUT_PARAMETERS}) RETURNING id`,
      [viewerId, ...listInputValues(input)],
    );
    await indexListing(tx, id);
    return loadListing(tx, viewerId, id);
  });
}

export async function updateListing(
  context: UserContext,
  { id, ...input }: IdInput & ListingInput,
): Promise<ListingDetail> {
  const { db, viewerId } = context;
  await consumeWriteLimit(context);
  return runTransaction(db, async (tx) => {
    assertListingOpen(await lockOwnListing(tx, viewerId, id));
    await executeSql(tx, `UPDATE listings SET (${INPUT_COLUMNS}) = (${INPUT_PARAMETERS}) WHERE id = $1`, [
      id,
      ...listInputValues(input),
    ]);
    await indexListing(tx, id);
    return loadListing(tx, viewerId, id);
  });
}

export function closeListing({ db, viewerId }: UserContext, { id }: IdInput): Promise<ListingDetail> {
  return runTransaction(db, async (tx) => {
    await lockOwnListing(tx, viewerId, id);
    await executeSql(tx, `UPDATE listings SET status = 'closed' WHERE id = $1 AND status = 'open'`, [id]);
    return loadListing(tx, viewerId, id);
  });
}

export function closeUserListings(tx: Transaction, { userId }: { userId: string }): Promise<number> {
  return executeSql(tx, `UPDATE listings SET status = 'closed' WHERE poster_id = $1 AND status = 'open'`, [
    userId,
  ]);
}
