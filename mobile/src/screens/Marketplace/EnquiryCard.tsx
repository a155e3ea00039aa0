import type { ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { ListingSummaryCard } from '@/components/ListingSummaryCard';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { getFirstName } from '@/lib/format';
import { navigationRef } from '@/navigation/actions';
import { useRelationship } from '@/queries/connections/relationships';
import { agreeHire } from '@/queries/marketplace';
import { showToast } from '@/store/toastStore';
import type { Enquiry } from '@crewfolk/contract/marketplace';
import type { ReactNode } from 'react';
import { RequestHeader, RequestNote } from '../Connections/RequestCard';
import { FILLED_LISTING_LABEL } from './labels';

interface Props {
  enquiry: Enquiry;
  isReceived: boolean;
}

function confirmHire({ listing, person, creditTitle }: Enquiry): void {
  async function saveHire(): Promise<void> {
    await agreeHire({ id: listing.id, userId: person.id });
    showToast('The credit is on both your profiles');
  }
  showConfirmation({
    title: `Agreed with ${getFirstName(person)}?`,
    message: `The listing closes, and “${creditTitle}” becomes a credit on both your profiles. This can't be undone.`,
    confirmLabel: 'Agreed',
    saveChange: saveHire,
  });
}

function listPosterButtons(enquiry: Enquiry, isConnected: boolean): ButtonProps[] {
  const { listing, isAgreed } = enquiry;
  // A hire closes the listing, but a service is usually still on offer.
  if (isAgreed && listing.kind === 'service') {
    const onPress = (): void => navigationRef.navigate('RepostListing', { listingId: listing.id });
    return [{ label: 'Post again', icon: 'copy-outline', variant: 'tonal', onPress }];
  }
  if (!isConnected || listing.status === 'hired') return [];
  return [
    {
      label: 'Mark as agreed',
      icon: 'ribbon-outline',
      variant: 'tonal',
      onPress: () => confirmHire(enquiry),
    },
  ];
}

function EnquiryStatus({ enquiry, isReceived, isConnected }: Props & { isConnected: boolean }): ReactNode {
  const name = getFirstName(enquiry.person);
  if (enquiry.isAgreed) {
    return (
      <IconText icon="ribbon-outline" color="success">
        Agreed with {name}
      </IconText>
    );
  }
  if (enquiry.listing.status === 'hired') {
    return (
      <IconText icon="close-circle-outline" color="secondary">
        {FILLED_LISTING_LABEL}
      </IconText>
    );
  }
  if (!enquiry.isWaiting || isConnected) return null;
  return (
    <IconText icon="time-outline" color="secondary">
      {isReceived ? 'Accept to connect and open the chat' : `Waiting for ${name} to accept`}
    </IconText>
  );
}

export function EnquiryCard({ enquiry, isReceived }: Props): ReactNode {
  const { listing, person, note, createdAt } = enquiry;
  const isConnected = useRelationship(person)?.connection === 'connected';
  return (
    <Card role="article" aria-label={person.displayName}>
      <RequestHeader person={person} sentAt={createdAt} />
      <ListingSummaryCard listing={listing} />
      <RequestNote note={note} />
      <EnquiryStatus enquiry={enquiry} isReceived={isReceived} isConnected={isConnected} />
      <RelationshipButtons
        person={person}
        extraButtons={isReceived ? listPosterButtons(enquiry, isConnected) : []}
      />
    </Card>
  );
}
