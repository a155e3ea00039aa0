import type { IconName } from '@/lib/iconName';
import { useColors } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import type { SampleKind } from '@crewfolk/contract/samples';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { RemoteImage } from '../RemoteImage';

interface Props {
  kind: SampleKind;
  url: string | null;
  thumbHash?: string | null;
  /** By default it fills its parent's width. */
  size?: number;
  /** Drawn over the image. */
  overlay?: ReactNode;
  /** Shown when there is no image, and behind one that has not loaded. */
  children?: ReactNode;
}

const KIND_ICONS: Record<SampleKind, IconName | null> = {
  instagram_link: 'logo-instagram',
  video: 'play',
  file: 'document-outline',
  image: null,
};

export function Thumbnail({ kind, url, thumbHash, size, overlay, children }: Props): ReactNode {
  const colors = useColors();
  const icon = KIND_ICONS[kind];
  return (
    <View style={[styles.thumbnail, { width: size ?? '100%', backgroundColor: colors.raised }]}>
      {children}
      {url && <RemoteImage url={url} thumbHash={thumbHash} />}
      {overlay}
      {url && icon && (
        <View style={[styles.kindBadge, { backgroundColor: colors.scrim }]}>
          <Icon name={icon} size={14} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  kindBadge: { position: 'absolute', top: 5, right: 5, padding: 3, borderRadius: 7 },
});
