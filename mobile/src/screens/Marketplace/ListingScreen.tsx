import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HashtagLinks } from '@/components/HashtagLinks';
import { HeroCard } from '@/components/HeroCard';
import { IconText } from '@/components/IconText';
import { formatListingLabel } from '@/components/ListingSummaryCard';
import { PersonRow } from '@/components/people/PersonRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { formatShortDate } from '@/lib/format';
import type { ScreenProps } from '@/navigation/types';
import { useListing } from '@/queries/marketplace';
import { useCurrentUser } from '@/queries/session/currentUser';
import { formatRateRange } from '@crewfolk/contract/rates';
import type { ReactNode } from 'react';
import { describeListing } from './labels';
import { EnquirerActions, ListingMenuButton, PosterActions } from './ListingActions';

export function ListingScreen({ route }: ScreenProps<'Listing'>): ReactNode {
  const query = useListing({ id: route.params.listingId });
  const isOwn = useCurrentUser().id === query.data?.posterId;
  const menuButton = query.data && <ListingMenuButton listing={query.data} isOwn={isOwn} />;

  return (
    <Screen header={<ScreenHeader title="Listing" trailing={menuButton} />}>
      <QueryView query={query}>
        {(listing) => (
          <ScrollContent
            footer={isOwn ? <PosterActions listing={listing} /> : <EnquirerActions listing={listing} />}
          >
            <HeroCard
              label={formatListingLabel(listing)}
              title={listing.title}
              message={formatRateRange(listing)}
            />
            {listing.hiredUserId && (
              <IconText icon="ribbon-outline" color="success">
                Agreed. The credit is on your profile.
              </IconText>
            )}
            <IconText icon="briefcase-outline">{describeListing(listing)}</IconText>
            {listing.description !== '' && <AppText selectable>{listing.description}</AppText>}
            <HashtagLinks hashtags={listing.hashtags} />
            <Card>
              <AppText variant="label" color="secondary">
                Posted on {formatShortDate(listing.createdAt)} by
              </AppText>
              <PersonRow person={listing.poster} />
            </Card>
            <IconText icon="information-circle-outline" color="secondary">
              You agree the work and payment between you. Crewfolk takes no fee.
            </IconText>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
