import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import type { ScreenProps } from '@/navigation/types';
import { createListing, updateListing, useListing } from '@/queries/marketplace';
import { useCurrentUser } from '@/queries/session/currentUser';
import { DEFAULT_CURRENCY } from '@crewfolk/contract/currencies';
import type { ListingInput } from '@crewfolk/contract/marketplace';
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
  const { replaceScreen } = useOwnScreen();
  return (
    <ListingForm
      listing={listing}
      submitLabel="Post listing"
      onSubmit={createListing}
      onSuccess={({ id }) => replaceScreen('Listing', { listingId: id })}
    />
  );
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
      <QueryView query={useListing({ id: route.params.listingId })}>
        {(listing) => <NewListingForm listing={listing} />}
      </QueryView>
    </Screen>
  );
}

export function EditListingScreen({ route }: ScreenProps<'EditListing'>): ReactNode {
  const { listingId } = route.params;
  const { closeScreen } = useOwnScreen();

  return (
    <Screen header={<ScreenHeader title="Edit listing" />}>
      <QueryView query={useListing({ id: listingId })}>
        {(listing) => (
          <ListingForm
            listing={listing}
            submitLabel="Save"
            onSubmit={(input) => updateListing({ ...input, id: listingId })}
            onSuccess={closeScreen}
          />
        )}
      </QueryView>
    </Screen>
  );
}
