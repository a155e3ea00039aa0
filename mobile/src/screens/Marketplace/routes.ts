import { Stack } from '@/navigation/stack';
import type { ListingKind } from '@crewfolk/contract/marketplace';
import { EnquiriesScreen, ListingEnquiriesScreen } from './EnquiriesScreen';
import { EnquiryChatScreen } from './EnquiryChatScreen';
import { EditListingScreen, NewListingScreen, RepostListingScreen } from './ListingFormScreens';
import { ListingScreen } from './ListingScreen';

type ListingParams = { listingId: string };

export type MarketplaceParams = {
  Listing: ListingParams;
  NewListing: { kind: ListingKind };
  EditListing: ListingParams;
  RepostListing: ListingParams;
  EnquiryChat: ListingParams;
  ListingEnquiries: ListingParams;
  Enquiries: undefined;
};

export const MARKETPLACE_PATHS: Record<keyof MarketplaceParams, string> = {
  Listing: 'listings/:listingId',
  NewListing: 'market/new/:kind',
  EditListing: 'listings/:listingId/edit',
  RepostListing: 'listings/:listingId/repost',
  EnquiryChat: 'listings/:listingId/chat',
  ListingEnquiries: 'listings/:listingId/enquiries',
  Enquiries: 'enquiries',
};

export const marketplaceScreens = (
  <>
    <Stack.Screen name="Listing" component={ListingScreen} />
    <Stack.Screen name="NewListing" component={NewListingScreen} />
    <Stack.Screen name="EditListing" component={EditListingScreen} />
    <Stack.Screen name="RepostListing" component={RepostListingScreen} />
    <Stack.Screen name="EnquiryChat" component={EnquiryChatScreen} />
    <Stack.Screen name="ListingEnquiries" component={ListingEnquiriesScreen} />
    <Stack.Screen name="Enquiries" component={EnquiriesScreen} />
  </>
);
