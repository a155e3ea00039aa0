import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import type { NotificationPresenter } from '@/lib/notificationPresenter';
import { navigationRef } from '@/navigation/actions';
import type { MarketplaceNotificationType } from '@crewfolk/contract/marketplace';

export const MARKETPLACE_PRESENTERS: Record<MarketplaceNotificationType, NotificationPresenter> = {
  enquiry: {
    getText: ({ subject }) => `enquired about “${subject}”.`,
    openTarget: ({ refId }) => navigationRef.navigate('ListingEnquiries', { listingId: refId }),
    renderActions: ({ actor }) => actor && <RelationshipButtons person={actor} />,
  },
  hire: {
    getText: ({ subject }) => `marked “${subject}” as agreed with you.`,
    openTarget: ({ refId }) => navigationRef.navigate('Listing', { listingId: refId }),
  },
  listing_filled: {
    getText: ({ subject }) => `agreed “${subject}” with someone else.`,
    openTarget: ({ refId }) => navigationRef.navigate('Listing', { listingId: refId }),
  },
};
