import type { ClientIdInput } from '@crewfolk/contract/clientId';
import { ApiError } from '@crewfolk/contract/errors';
import type { ListingDetail, ListingInput, ListingSummary } from '@crewfolk/contract/marketplace';
import type { IdInput } from '@crewfolk/contract/route';
import { secondsInDay } from 'date-fns/constants';
import { lockActiveUser } from '../catalog/users';
import {
  enforceEditLimit,
  enforcePostingLimits,
  MAX_OPEN_ITEM_COUNT,
  type PostingLimits,
} from '../catalog/writeLimit';
import type { UserContext } from '../core/context';
import { executeSql, runTransaction, type Transaction } from '../core/database';
import { insertRecordOnce } from '../core/idempotency';
import { indexListing } from './listingIndex';
import { loadListing, lockListing } from './queries';

const INPUT_COLUMNS =
  'kind, title, description, disciplines, hashtags, city, is_remote, rate_min, rate_max, currency';
const INPUT_PARAMETERS = '$2, $3, $4, $5, $6, $7, $8, $9, $10, $11';

export const LISTING_LIMITS: PostingLimits = {
  daily: {
    name: 'listings',
    points: 20,
    durationSeconds: secondsInDay,
    store: 'database',
    reason: 'You have posted a lot of listings today.',
  },
  openItemsQuery: `SELECT FROM listings WHERE poster_id = $1 AND status = 'open'`,
  openLimitMessage: `You can have ${MAX_OPEN_ITEM_COUNT} open listings. Close one, then try again.`,
};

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

export function createListing(
  context: UserContext,
  { clientId, ...input }: ListingInput & ClientIdInput,
): Promise<ListingDetail> {
  const { db, viewerId } = context;
  const key = { userId: viewerId, scope: 'listing', clientId };
  const values = listInputValues(input);
  return runTransaction(db, async (tx) => {
    await lockActiveUser(tx, viewerId);
    const listingId = await insertRecordOnce(tx, key, async (id) => {
      await enforcePostingLimits(context, tx, LISTING_LIMITS, values);
      const sql = `INSERT INTO listings (id, ${INPUT_COLUMNS}, poster_id) VALUES ($1, ${INPUT_PARAMETERS}, $12)`;
      await executeSql(tx, sql, [id, ...values, viewerId]);
      await indexListing(tx, id);
    });
    return loadListing(tx, viewerId, listingId);
  });
}

export async function updateListing(
  context: UserContext,
  { id, ...input }: IdInput & ListingInput,
): Promise<ListingDetail> {
  const { db, viewerId } = context;
  await enforceEditLimit(context);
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
