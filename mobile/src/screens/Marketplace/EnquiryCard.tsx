import type { ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { ListingSummaryCard } from '@/components/ListingSummaryCard';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { getFirstName } from '@/lib/format';
import { useRelationship } from '@/queries/connections/relationships';
import { agreeHire } from '@/queries/marketplace';
import { runAction, showToast } from '@/store/toastStore';
import type { Enquiry } from '@crewfolk/contract/marketplace';
import type { ReactNode } from 'react';
import { RequestHeader, RequestNote } from '../Connections/RequestCard';

interface Props {
  enquiry: Enquiry;
  isReceived: boolean;
}

function confirmHire({ listing, person }: Enquiry): void {
  async function saveHire(): Promise<void> {
    await agreeHire({ id: listing.id, userId: person.id });
    showToast('The credit is on both your profiles');
  }
  showConfirmation({
    title: `Agreed with ${getFirstName(person)}?`,
    message: `“${listing.title}” closes and becomes a credit on both your profiles. This can't be undone.`,
    confirmLabel: 'Agreed',
    onConfirm: () => runAction(saveHire),
  });
}

export function EnquiryCard({ enquiry, isReceived }: Props): ReactNode {
  const { listing, person, note, isWaiting, isAgreed, createdAt } = enquiry;
  const isConnected = useRelationship(person)?.connection === 'connected';
  const canHire = isReceived && isConnected && listing.status !== 'hired';
  const hireButton: ButtonProps = {
    label: 'Mark as agreed',
    icon: 'ribbon-outline',
    variant: 'tonal',
    onPress: () => confirmHire(enquiry),
  };

  return (
    <Card role="article" aria-label={person.displayName}>
      <RequestHeader person={person} sentAt={createdAt} />
      <ListingSummaryCard listing={listing} />
      <RequestNote note={note} />
      {isAgreed && (
        <IconText icon="ribbon-outline" color="success">
          Agreed with {getFirstName(person)}
        </IconText>
      )}
      {isWaiting && !isConnected && (
        <IconText icon="time-outline" color="secondary">
          {isReceived
            ? 'Accept to connect and open the chat'
            : `Waiting for ${getFirstName(person)} to accept`}
        </IconText>
      )}
      <RelationshipButtons person={person} extraButtons={canHire ? [hireButton] : []} />
    </Card>
  );
}
