import { joinDetails } from '@/lib/format';
import { navigationRef } from '@/navigation/actions';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import type { Shortlist } from '@crewfolk/contract/shortlists';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { SampleTile } from '../samples/SampleTile';

export function ShortlistRow({ shortlist }: { shortlist: Shortlist }): ReactNode {
  const { id, name, personCount, acceptedCount, askedCount, samples } = shortlist;
  const tiles = (
    <View style={styles.tiles}>
      {samples.map((sample) => (
        <SampleTile key={sample.id} sample={sample} size={28} style={styles.tile} />
      ))}
    </View>
  );
  return (
    <Card role="article" aria-label={name} style={styles.card}>
      <ListRow
        title={name}
        subtitle={joinDetails([
          `${personCount} saved`,
          acceptedCount > 0 && `${acceptedCount} accepted`,
          askedCount > 0 && `${askedCount} asked`,
        ])}
        numberOfLines={2}
        leading={
          samples.length > 0 ? tiles : <Avatar person={null} icon="bookmark-outline" size={MIN_TOUCH_SIZE} />
        }
        onPress={() => navigationRef.navigate('Shortlist', { shortlistId: id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  tiles: { flexDirection: 'row', gap: 2, borderRadius: 12, overflow: 'hidden' },
  tile: { aspectRatio: 28 / MIN_TOUCH_SIZE, borderRadius: 0 },
});
