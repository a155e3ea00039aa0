import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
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
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  request: ConnectionRequest;
  isReceived: boolean;
}

export function RequestCard({ request, isReceived }: Props): ReactNode {
  const colors = useColors();
  const { id, displayName, note, foundUnder, thumbnails, requestedAt } = request;
  const trailing = (
    <>
      <AppText variant="detail" color="secondary">
        {formatElapsedTime(requestedAt)}
      </AppText>
      <PersonMenuButton person={request} />
    </>
  );

  return (
    <Card role="article" aria-label={displayName}>
      <PersonRow person={request} trailing={trailing} />
      {foundUnder && (
        <IconText icon="search-outline">{`${isReceived ? 'Found you under' : 'Found under'} ${foundUnder}`}</IconText>
      )}
      <RelationshipDetails person={request} />
      {note && (
        <View style={[styles.note, { backgroundColor: colors.background }]}>
          <AppText>{note}</AppText>
        </View>
      )}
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
