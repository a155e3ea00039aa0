import { SAMPLE_TYPE_ICONS } from '@/lib/samples';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { SAMPLE_TYPE_LABELS } from '@crewfolk/contract/sampleLabels';
import type { CardSample } from '@crewfolk/contract/samples';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RemoteImage } from '../RemoteImage';

interface Props {
  sample: CardSample;
  /** By default it fills its parent's width. */
  size?: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the tile. */
  children?: ReactNode;
}

/** A smaller tile has no room for a title or a badge. */
const MIN_LABELLED_SIZE = 80;

function hashText(text: string): number {
  return Array.from(text).reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 65_521, 0);
}

function PlainContent({ sample, isLabelled }: { sample: CardSample; isLabelled: boolean }): ReactNode {
  const { id, type, title } = sample;
  const { tileGradients, primaryGradient } = useColors();
  const gradient = tileGradients[hashText(id) % tileGradients.length] ?? primaryGradient;
  return (
    <LinearGradient
      colors={gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[StyleSheet.absoluteFill, isLabelled ? styles.labelled : styles.centered]}
    >
      <View style={styles.icons}>
        <Icon name={SAMPLE_TYPE_ICONS[type]} size={17} color="onPrimary" />
        {isLabelled && type === 'reel' && <Icon name="play" size={14} color="onPrimary" />}
      </View>
      {isLabelled && (
        <AppText variant="caption" color="onPrimary" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {title ?? SAMPLE_TYPE_LABELS[type]}
        </AppText>
      )}
    </LinearGradient>
  );
}

/** A sample's picture, or a plain tile with its title, kind and a color of its own. */
export function SampleTile({ sample, size, style, children }: Props): ReactNode {
  const colors = useColors();
  const { type, imageUrl, thumbHash } = sample;
  const isLabelled = size === undefined || size >= MIN_LABELLED_SIZE;
  return (
    <View aria-hidden style={[styles.tile, { width: size ?? '100%', backgroundColor: colors.raised }, style]}>
      {imageUrl ? (
        <RemoteImage url={imageUrl} thumbHash={thumbHash} />
      ) : (
        <PlainContent sample={sample} isLabelled={isLabelled} />
      )}
      {children}
      {imageUrl !== null && isLabelled && type !== 'image' && (
        <View style={[styles.badge, { backgroundColor: colors.scrim }]}>
          <Icon name={type === 'reel' ? 'play' : SAMPLE_TYPE_ICONS[type]} size={13} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: 12, overflow: 'hidden' },
  labelled: { justifyContent: 'space-between', padding: SPACING.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  icons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  badge: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
