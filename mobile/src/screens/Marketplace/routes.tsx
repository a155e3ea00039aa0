import { Stack } from '@/navigation/stack';
import { MarketplaceScreen } from './MarketplaceScreen';

export type MarketplaceParams = {
  Listing: { listingId: string };
};

export const MARKETPLACE_PATHS: Record<keyof MarketplaceParams, string> = {
  Listing: 'listings/:listingId',
};

export const marketplaceScreens = (
  <>
    <Stack.Screen name="Listing" component={MarketplaceScreen} />
  </>
);
