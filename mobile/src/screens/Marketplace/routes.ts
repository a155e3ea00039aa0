import type { ScreenDefinitions } from '@/navigation/types';
import type { ListingKind } from '@crewfolk/contract/marketplace';
import { EnquiriesScreen, ListingEnquiriesScreen } from './EnquiriesScreen';
import { EnquiryChatScreen } from './EnquiryChatScreen';
import { EditListingScreen, NewListingScreen, RepostListingScreen } from './ListingFormScreens';
import { ListingScreen } from './ListingScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Listing: { listingId: string };
    NewListing: { kind: ListingKind };
    EditListing: { listingId: string };
    RepostListing: { listingId: string };
    EnquiryChat: { listingId: string };
    ListingEnquiries: { listingId: string };
    Enquiries: undefined;
  }
}

export const MARKETPLACE_SCREENS = {
  Listing: { path: 'listings/:listingId', component: ListingScreen },
  NewListing: { path: 'market/new/:kind', component: NewListingScreen },
  EditListing: { path: 'listings/:listingId/edit', component: EditListingScreen },
  RepostListing: { path: 'listings/:listingId/repost', component: RepostListingScreen },
  EnquiryChat: { path: 'listings/:listingId/chat', component: EnquiryChatScreen },
  ListingEnquiries: { path: 'listings/:listingId/enquiries', component: ListingEnquiriesScreen },
  Enquiries: { path: 'enquiries', component: EnquiriesScreen },
} satisfies ScreenDefinitions;
