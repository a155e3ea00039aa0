import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/queries/network';
import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconText } from './IconText';

const MESSAGE = "You're offline. Showing what's saved.";

export function OfflineBanner(): ReactNode {
  const colors = useColors();
  if (useIsOnline()) return null;
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.raised }]}>
      <IconText icon="cloud-offline-outline" color="warning">
        {MESSAGE}
      </IconText>
    </View>
  );
}

/** Mounted once, so that the message is not repeated by the banner of each screen that opens. */
export function OfflineAnnouncer(): ReactNode {
  useAnnouncement(useIsOnline() ? undefined : MESSAGE);
  return null;
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', padding: SPACING.sm, marginBottom: SPACING.sm },
});
