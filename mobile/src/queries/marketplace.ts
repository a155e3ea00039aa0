import { callApi } from '@/api/client';
import { useApiQuery, usePagedQuery, type PagedQuery } from '@/api/queries';
import { getQueryKey, invalidateRoutes, queryClient } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { connectionRoutes } from '@crewfolk/contract/connections';
import {
  creditRoutes,
  enquiryRoutes,
  listingRoutes,
  type Enquiry,
  type EnquiryListInput,
  type ListingDetail,
} from '@crewfolk/contract/marketplace';
import type { Page, Route } from '@crewfolk/contract/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { changeRelationship, getRelationship, storeRelationships } from './relationships/cache';

/** Routes whose data another user's enquiry, acceptance or hire can change. */
const ENQUIRY_DEPENDENT_ROUTES = [
  listingRoutes.get,
  enquiryRoutes.listReceived,
  enquiryRoutes.listSent,
  creditRoutes.list,
];

function refetchEnquiryData(): void {
  invalidateRoutes(ENQUIRY_DEPENDENT_ROUTES);
}

/** Shows the response to a write at once, and refetches what depends on it. */
export function storeListing(listing: ListingDetail): void {
  queryClient.setQueryData(getQueryKey(listingRoutes.get, { id: listing.id }), listing);
  invalidateRoutes([listingRoutes.list, listingRoutes.listOwn, listingRoutes.search]);
  refetchEnquiryData();
}

export function useListing(listingId: string): UseQueryResult<ListingDetail> {
  return useApiQuery(
    listingRoutes.get,
    { id: listingId },
    { onResponse: ({ poster }, requestedAt) => storeRelationships([poster], requestedAt) },
  );
}

export function useEnquiries(
  route: Route<EnquiryListInput, Page<Enquiry>>,
  input: EnquiryListInput,
): PagedQuery<Enquiry> {
  return usePagedQuery(route, input, {
    onResponse({ items }, requestedAt) {
      const people = items.map(({ person }) => person);
      storeRelationships(people, requestedAt);
    },
  });
}

export async function sendEnquiry(listing: ListingDetail, note: string | null): Promise<void> {
  await changeRelationship(listing.poster, {}, () =>
    callApi(connectionRoutes.request, { id: listing.posterId, listingId: listing.id, note }),
  );
  const isWaiting = getRelationship(listing.poster).connection !== 'connected';
  storeListing({ ...listing, ownEnquiry: { isWaiting, note } });
}

export function useMarketplaceUpdates(): void {
  useSocketEvent('relationship:changed', refetchEnquiryData);
  useSocketEvent('notification:new', refetchEnquiryData);
  useSocketEvent('notifications:changed', refetchEnquiryData);
}
