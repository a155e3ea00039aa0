import { useColors } from '@/theme/colors';
import type { PersonCard } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { SampleTile } from './SampleTile';

interface Props {
  person: Pick<PersonCard, 'displayName' | 'samples' | 'sampleCount'>;
  onOpenSample: (sampleId: string) => void;
}

const TILE_COUNT = 3;

/** A person's first three samples, and how many more they have. */
export function SampleStrip({ person, onOpenSample }: Props): ReactNode {
  const colors = useColors();
  const { displayName, samples, sampleCount } = person;
  if (samples.length === 0) return null;

  return (
    <View style={styles.strip}>
      {/* Keyed by position, so a recycled row reuses its tiles. */}
      {samples.slice(0, TILE_COUNT).map((sample, index) => (
        <Touchable
          key={index}
          aria-label={index === 0 ? `See work by ${displayName}` : `Sample ${index + 1} by ${displayName}`}
          onPress={() => onOpenSample(sample.id)}
          style={styles.cell}
        >
          <SampleTile sample={sample} style={styles.tile}>
            {index === TILE_COUNT - 1 && sampleCount > TILE_COUNT && (
              <AppText
                variant="caption"
                color="onPrimary"
                style={[
                  styles.count,
                  sample.imageUrl ? styles.bottom : styles.top,
                  { backgroundColor: colors.letterbox },
                ]}
              >
                +{sampleCount - TILE_COUNT}
              </AppText>
            )}
          </SampleTile>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignSelf: 'stretch', marginHorizontal: -2 },
  cell: { width: '33.33%', paddingHorizontal: 2 },
  tile: { aspectRatio: 1.15 },
  count: {
    position: 'absolute',
    right: 6,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
  },
  top: { top: 6 },
  bottom: { bottom: 6 },
});
