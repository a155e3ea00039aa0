import { callApi } from '@/api/client';
import { useCurrentUser } from '@/auth/currentUser';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { storeListing, useListing } from '@/hooks/marketplace';
import type { ScreenProps } from '@/navigation/types';
import { DEFAULT_CURRENCY } from '@crewfolk/contract/currencies';
import { listingRoutes, type ListingInput } from '@crewfolk/contract/marketplace';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListingForm } from './ListingForm';

const BLANK_LISTING: Omit<ListingInput, 'kind' | 'city'> = {
  title: '',
  description: '',
  disciplines: [],
  hashtags: [],
  remote: false,
  rateMin: null,
  rateMax: null,
  currency: DEFAULT_CURRENCY,
};

function NewListingForm({ listing }: { listing: ListingInput }): ReactNode {
  const navigation = useNavigation();
  async function postListing(input: ListingInput): Promise<void> {
    const postedListing = await callApi(listingRoutes.create, input);
    storeListing(postedListing);
    // The user can leave the screen while the request runs.
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace('Listing', { listingId: postedListing.id }));
  }
  return <ListingForm listing={listing} submitLabel="Post listing" onSubmit={postListing} />;
}

export function NewListingScreen({ route }: ScreenProps<'NewListing'>): ReactNode {
  const { city } = useCurrentUser();
  return (
    <Screen header={<ScreenHeader title="New listing" />}>
      <NewListingForm listing={{ ...BLANK_LISTING, kind: route.params.kind, city }} />
    </Screen>
  );
}

export function RepostListingScreen({ route }: ScreenProps<'RepostListing'>): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Post again" />}>
      <QueryView query={useListing(route.params.listingId)}>
        {(listing) => <NewListingForm listing={listing} />}
      </QueryView>
    </Screen>
  );
}

export function EditListingScreen({ route, navigation }: ScreenProps<'EditListing'>): ReactNode {
  const { listingId } = route.params;
  async function saveListing(input: ListingInput): Promise<void> {
    storeListing(await callApi(listingRoutes.update, { ...input, id: listingId }));
    if (navigation.isFocused()) navigation.goBack();
  }
  return (
    <Screen header={<ScreenHeader title="Edit listing" />}>
      <QueryView query={useListing(listingId)}>
        {(listing) => <ListingForm listing={listing} submitLabel="Save" onSubmit={saveListing} />}
      </QueryView>
    </Screen>
  );
}
