import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { formatListingLabel } from '@/components/ListingSummaryCard';
import { Touchable } from '@/components/Touchable';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { joinDetails } from '@/lib/format';
import { navigationRef } from '@/navigation/actions';
import { SPACING } from '@/theme/layout';
import type { Listing } from '@crewfolk/contract/marketplace';
import { formatRateRange } from '@crewfolk/contract/rates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeListing } from './labels';

export function ListingCard({ listing }: { listing: Listing }): ReactNode {
  const { id, title, poster, createdAt } = listing;
  return (
    <Touchable onPress={() => navigationRef.navigate('Listing', { listingId: id })}>
      <Card>
        <View style={styles.texts}>
          <AppText variant="subheader">{title}</AppText>
          <AppText variant="bodyBold" color="accent">
            {formatRateRange(listing)}
          </AppText>
          <AppText variant="detail" color="secondary" numberOfLines={2}>
            {describeListing(listing)}
          </AppText>
        </View>
        <View style={styles.footer}>
          <Avatar person={poster} size={28} />
          <AppText variant="detail" numberOfLines={1} style={styles.posterName}>
            {poster.displayName}
          </AppText>
          <AppText variant="detail" color="secondary">
            {joinDetails([formatListingLabel(listing), useElapsedTime(createdAt)])}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  posterName: { flex: 1 },
});
