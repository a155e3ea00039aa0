import { cacheResponse } from '@/api/queryClient';
import { Resource } from '@/api/resource';
import { sendWrite } from '@/api/writes';
import { connectionRoutes } from '@crewfolk/contract/connections';
import {
  creditRoutes,
  enquiryRoutes,
  listingRoutes,
  type Enquiry,
  type ListingDetail,
} from '@crewfolk/contract/marketplace';
import type { Page } from '@crewfolk/contract/route';
import { changeRelationship, getRelationship, storeRelationships } from './connections/relationships';
import { connections } from './connections/resource';
import { notifications } from './notifications';

const listings = new Resource();

export const useOpenListings = listings.definePagedQuery(listingRoutes.list);
export const useOwnListings = listings.definePagedQuery(listingRoutes.listOwn);
export const usePosterListings = listings.definePagedQuery(listingRoutes.listByPoster);
export const useListingSearch = listings.definePagedQuery(listingRoutes.search, {
  keepsPreviousData: true,
  discardsUnusedData: true,
});

// Another user's enquiry, acceptance or hire comes with a changed relationship or a notification.
const enquiries = new Resource({ dependsOn: [listings, connections, notifications] });

function storeEnquiryRelationships({ items }: Page<Enquiry>, requestedAt: number): void {
  storeRelationships(
    items.map(({ person }) => person),
    requestedAt,
  );
}

export const useListing = enquiries.defineQuery(listingRoutes.get, {
  onResponse: ({ poster }, requestedAt) => storeRelationships([poster], requestedAt),
});
export const useReceivedEnquiries = enquiries.definePagedQuery(enquiryRoutes.listReceived, {
  onResponse: storeEnquiryRelationships,
});
export const useSentEnquiries = enquiries.definePagedQuery(enquiryRoutes.listSent, {
  onResponse: storeEnquiryRelationships,
});
export const useCredits = enquiries.definePagedQuery(creditRoutes.list);

function cacheListing(listing: ListingDetail): void {
  cacheResponse(listingRoutes.get, { id: listing.id }, listing);
}

export const updateListing = listings.defineMutation(listingRoutes.update, { onSuccess: cacheListing });
export const createListing = listings.defineCreation(listingRoutes.create, {
  onSuccess: cacheListing,
  updateRecord: ({ id }, input) => updateListing({ ...input, id }),
});
export const closeListing = listings.defineMutation(listingRoutes.close, { onSuccess: cacheListing });
export const agreeHire = listings.defineMutation(listingRoutes.hire, { onSuccess: cacheListing });
export const updateCredit = enquiries.defineMutation(creditRoutes.update);

export async function sendEnquiry(listing: ListingDetail, note: string | null): Promise<void> {
  await changeRelationship(listing.poster, {}, () =>
    sendWrite(connectionRoutes.request, {
      id: listing.posterId,
      listingId: listing.id,
      listingTitle: listing.title,
      note,
    }),
  );
  const isWaiting = getRelationship(listing.poster).connection !== 'connected';
  cacheListing({ ...listing, ownEnquiry: { isWaiting, note } });
  enquiries.invalidateQueries();
}
