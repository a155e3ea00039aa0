import { executeSql } from '@crewfolk/backend/core/database';
import { agreeHire } from '@crewfolk/backend/marketplace/hires';
import { LISTING_INDEX } from '@crewfolk/backend/marketplace/listingIndex';
import { createListing } from '@crewfolk/backend/marketplace/listings';
import { sendRequestOrEnquiry } from '@crewfolk/backend/marketplace/requests';
import { reindexAllRows } from '@crewfolk/backend/search/indexing/reindex';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { parseInput } from '@crewfolk/contract/validation';
import type { GetActor } from './accounts';
import listingTable from './listings.json';

/** The other fields of an entry are those of `POST /listings`. */
interface DemoListing {
  poster: string;
  ageHours: number;
  enquiries?: { handle: string; note: string; isHired?: boolean }[];
}

const DEMO_LISTINGS: DemoListing[] = listingTable;
const BACKDATE_LISTING = `UPDATE listings SET created_at = now() - $2 * interval '1 hour' WHERE id = $1`;

export async function seedMarketplace(getActor: GetActor): Promise<void> {
  for (const entry of DEMO_LISTINGS) {
    const poster = getActor(entry.poster);
    const { id } = await createListing(poster, parseInput(listingRoutes.create.schema, entry));
    await executeSql(poster.db, BACKDATE_LISTING, [id, entry.ageHours]);

    for (const { handle, note, isHired } of entry.enquiries ?? []) {
      const enquirer = getActor(handle);
      await sendRequestOrEnquiry(enquirer, { id: poster.viewerId, listingId: id, note });
      if (isHired) await agreeHire(poster, { id, userId: enquirer.viewerId });
    }
  }
  // The search entries copy the backdated times.
  await reindexAllRows(getActor('rhea').db, LISTING_INDEX);
}
