import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListingSummaryCard } from '@/components/ListingSummaryCard';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { PersonMenuButton } from '@/components/people/PersonMenuButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { getFirstName } from '@/lib/format';
import type { ScreenProps } from '@/navigation/types';
import { updateConnection } from '@/queries/connections/actions';
import { useListing } from '@/queries/marketplace';
import { useColors } from '@/theme/colors';
import type { ListingDetail } from '@crewfolk/contract/marketplace';
import type { RelatedPerson } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { bubbleStyles } from '../Chat/bubbleStyles';
import { ThreadView } from '../Chat/ThreadView';
import { EnquiryForm } from './EnquiryForm';
import { FILLED_LISTING_LABEL } from './labels';
import { useEnquiryState } from './useEnquiryState';

interface Props {
  listing: ListingDetail;
}

function confirmWithdrawal(poster: RelatedPerson): void {
  showConfirmation({
    title: 'Withdraw your request?',
    message: `This also withdraws every enquiry that is waiting for ${getFirstName(poster)}.`,
    confirmLabel: 'Withdraw',
    isDestructive: true,
    saveChange: () => updateConnection(poster, 'withdraw'),
  });
}

function WaitingEnquiry({ listing }: Props): ReactNode {
  const colors = useColors();
  const { poster, ownEnquiry } = listing;
  return (
    <ScrollContent
      footer={<Button variant="outline" label="Withdraw request" onPress={() => confirmWithdrawal(poster)} />}
    >
      <View
        style={[
          bubbleStyles.bubble,
          bubbleStyles.own,
          { backgroundColor: colors.primary, borderColor: colors.border },
        ]}
      >
        <ListingSummaryCard listing={listing} />
        {ownEnquiry?.note && (
          <AppText color="onPrimary" style={bubbleStyles.text}>
            {ownEnquiry.note}
          </AppText>
        )}
      </View>
      {listing.status === 'hired' && !listing.hiredUserId ? (
        <EmptyState
          icon="close-circle-outline"
          title={FILLED_LISTING_LABEL}
          message={`Your request to connect with ${getFirstName(poster)} stays open.`}
        />
      ) : (
        <EmptyState
          icon="time-outline"
          title={`Waiting for ${getFirstName(poster)}`}
          message="This chat opens when they accept your request."
        />
      )}
    </ScrollContent>
  );
}

function EnquiryChat({ listing }: Props): ReactNode {
  const { isWaiting, threadId } = useEnquiryState(listing);
  if (threadId) return <ThreadView threadId={threadId} />;
  return isWaiting ? <WaitingEnquiry listing={listing} /> : <EnquiryForm listing={listing} />;
}

/** The chat with a listing's poster, which starts before the two have a thread. */
export function EnquiryChatScreen({ route }: ScreenProps<'EnquiryChat'>): ReactNode {
  const query = useListing({ id: route.params.listingId });
  const poster = query.data?.poster;
  const menuButton = poster && <PersonMenuButton person={poster} />;
  return (
    <Screen header={<ScreenHeader title={poster?.displayName ?? 'Chat'} trailing={menuButton} />}>
      <QueryView query={query}>{(listing) => <EnquiryChat listing={listing} />}</QueryView>
    </Screen>
  );
}
