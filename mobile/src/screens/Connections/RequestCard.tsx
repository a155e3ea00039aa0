import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { ListingSummaryCard } from '@/components/ListingSummaryCard';
import { PersonMenuButton } from '@/components/people/PersonMenuButton';
import { PersonRow } from '@/components/people/PersonRow';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { RelationshipDetails } from '@/components/people/RelationshipDetails';
import { SampleStrip } from '@/components/samples/SampleStrip';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { formatSearchLabel, joinDetails, limitLineCount } from '@/lib/format';
import { openViewer } from '@/navigation/actions';
import { useColors } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import type { ConnectionRequest } from '@crewfolk/contract/connections';
import type { Timestamp } from '@crewfolk/contract/dates';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  request: ConnectionRequest;
  isReceived: boolean;
}

export function RequestHeader({ person, sentAt }: { person: RelatedPerson; sentAt: Timestamp }): ReactNode {
  const trailing = (
    <>
      <AppText variant="detail" color="secondary">
        {useElapsedTime(sentAt)}
      </AppText>
      <PersonMenuButton person={person} />
    </>
  );
  return <PersonRow person={person} trailing={trailing} />;
}

export function RequestNote({ note }: { note: string | null }): ReactNode {
  const colors = useColors();
  if (!note) return null;
  return (
    <View style={[styles.note, { backgroundColor: colors.background }]}>
      <AppText>{limitLineCount(note)}</AppText>
    </View>
  );
}

/** What the sender lacks, which the card would otherwise show only by omission. */
function SenderWarnings({ request }: Pick<Props, 'request'>): ReactNode {
  const { hasJoinedThisWeek, sampleCount, relationship } = request;
  const text = joinDetails([
    hasJoinedThisWeek && 'Joined this week',
    sampleCount === 0 && 'No work yet',
    relationship.mutualCount === 0 && 'No mutual connections',
  ]);
  return text ? (
    <IconText icon="information-circle-outline" color="warning">
      {text}
    </IconText>
  ) : null;
}

export function RequestCard({ request, isReceived }: Props): ReactNode {
  const { id, displayName, note, foundUnder, enquiries = [], requestedAt } = request;
  return (
    <Card role="article" aria-label={displayName}>
      <RequestHeader person={request} sentAt={requestedAt} />
      {foundUnder && (
        <IconText icon="search-outline">{`${isReceived ? 'Found you' : 'Found'} ${formatSearchLabel(foundUnder)}`}</IconText>
      )}
      <RelationshipDetails person={request} />
      {isReceived && <SenderWarnings request={request} />}
      <RequestNote note={note} />
      {enquiries.map((enquiry) => (
        <Fragment key={enquiry.listing.id}>
          <ListingSummaryCard listing={enquiry.listing} />
          <RequestNote note={enquiry.note} />
        </Fragment>
      ))}
      {isReceived && (
        <SampleStrip person={request} onOpenSample={(sampleId) => openViewer({ userId: id, sampleId })} />
      )}
      <RelationshipButtons person={request} />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { padding: 12, borderRadius: RADIUS.control },
});
