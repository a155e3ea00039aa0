import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { ListingSummaryCard } from '@/components/ListingSummaryCard';
import { PersonMenuButton } from '@/components/people/PersonMenuButton';
import { PersonRow } from '@/components/people/PersonRow';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { RelationshipDetails } from '@/components/people/RelationshipDetails';
import { Thumbnail } from '@/components/samples/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { formatElapsedTime } from '@/lib/format';
import { openProfile } from '@/navigation/actions';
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
        {formatElapsedTime(sentAt)}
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
      <AppText>{note}</AppText>
    </View>
  );
}

export function RequestCard({ request, isReceived }: Props): ReactNode {
  const { id, displayName, note, foundUnder, enquiries = [], thumbnails, requestedAt } = request;
  return (
    <Card role="article" aria-label={displayName}>
      <RequestHeader person={request} sentAt={requestedAt} />
      {foundUnder && (
        <IconText icon="search-outline">{`${isReceived ? 'Found you under' : 'Found under'} ${foundUnder}`}</IconText>
      )}
      <RelationshipDetails person={request} />
      <RequestNote note={note} />
      {enquiries.map((enquiry) => (
        <Fragment key={enquiry.listing.id}>
          <ListingSummaryCard listing={enquiry.listing} />
          <RequestNote note={enquiry.note} />
        </Fragment>
      ))}
      {isReceived && thumbnails.length > 0 && (
        <Touchable
          aria-label={`See work by ${displayName}`}
          onPress={() => openProfile(id)}
          style={styles.thumbnails}
        >
          {thumbnails.map((thumbnail, index) => (
            <View key={index} style={styles.thumbnail}>
              <Thumbnail {...thumbnail} />
            </View>
          ))}
        </Touchable>
      )}
      <RelationshipButtons person={request} />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { padding: 12, borderRadius: RADIUS.control },
  thumbnails: { flexDirection: 'row', justifyContent: 'flex-start', marginHorizontal: -3 },
  thumbnail: { width: '25%', paddingHorizontal: 3 },
});
