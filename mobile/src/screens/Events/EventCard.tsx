import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { joinDetails } from '@/lib/format';
import { navigationRef } from '@/navigation/actions';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import type { HostedEvent } from '@crewfolk/contract/events';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventStatus } from './EventStatus';
import { convertToEventTime, formatEventTime } from './labels';

export function EventCard({ event }: { event: HostedEvent }): ReactNode {
  const colors = useColors();
  const startDate = parseISO(convertToEventTime(event.startsAt, event.timeZone).date);
  return (
    <Touchable onPress={() => navigationRef.navigate('Event', { eventId: event.id })}>
      <Card style={styles.card}>
        <View aria-hidden style={[styles.date, { backgroundColor: colors.raised }]}>
          <AppText variant="label" color="accent">
            {format(startDate, 'MMM')}
          </AppText>
          <AppText variant="title">{format(startDate, 'd')}</AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="subheader">{event.title}</AppText>
          <AppText variant="detail">{formatEventTime(event)}</AppText>
          <AppText variant="detail" color="secondary" numberOfLines={2}>
            {joinDetails([event.venue, event.city])}
          </AppText>
          <EventStatus event={event} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  date: { alignItems: 'center', minWidth: 56, padding: SPACING.sm, borderRadius: RADIUS.control },
  texts: { flex: 1, gap: 2 },
});
