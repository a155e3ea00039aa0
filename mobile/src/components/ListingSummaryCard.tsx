import { joinDetails } from '@/lib/format';
import { navigationRef } from '@/navigation/actions';
import { useColors } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import {
  LISTING_KIND_LABELS,
  LISTING_STATUS_LABELS,
  type ListingSummary,
} from '@crewfolk/contract/marketplace';
import { formatRateRange } from '@crewfolk/contract/rates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  listing: ListingSummary;
}

/** For example "Gig" or "Service · Closed". */
export function formatListingLabel({ kind, status }: ListingSummary): string {
  return joinDetails([LISTING_KIND_LABELS[kind], status !== 'open' && LISTING_STATUS_LABELS[status]]);
}

/** A link to a listing, shown inside a message, a request or an enquiry. */
export function ListingSummaryCard({ listing }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      onPress={() => navigationRef.navigate('Listing', { listingId: listing.id })}
      style={[styles.card, { backgroundColor: colors.raised, borderColor: colors.border }]}
    >
      <Icon name="briefcase-outline" color="accent" />
      <View style={styles.texts}>
        <AppText variant="label" color="secondary">
          {formatListingLabel(listing)}
        </AppText>
        <AppText variant="bodyBold">{listing.title}</AppText>
        <AppText variant="detail" color="accent">
          {formatRateRange(listing)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
