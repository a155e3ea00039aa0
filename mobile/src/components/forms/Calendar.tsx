import { useColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';
import { formatPlainDate, type PlainDate } from '@crewfolk/contract/dates';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

interface Props {
  value: PlainDate | null;
  onSelect: (date: PlainDate) => void;
}

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

/** Seven touch targets, plus a point because the columns add up to just under the full width. */
export const MIN_CALENDAR_WIDTH = WEEKDAY_LABELS.length * MIN_TOUCH_SIZE + 1;

function DayCell({ day, value, onSelect }: Props & { day: Date }): ReactNode {
  const colors = useColors();
  const date = formatPlainDate(day);
  const isSelected = date === value;
  return (
    <Touchable
      accessibilityHint={format(day, 'EEEE, MMMM yyyy')}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        isToday(day) && { backgroundColor: colors.selected },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant={isSelected ? 'bodyBold' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}
        isCentered
      >
        {day.getDate()}
      </AppText>
    </Touchable>
  );
}

export function Calendar({ value, onSelect }: Props): ReactNode {
  const [month, setMonth] = useState(() => startOfMonth(value ? parseISO(value) : new Date()));
  return (
    <View>
      <View style={styles.header}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label="Previous"
          isRepeatable
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="subheader" aria-live="polite">
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label="Next"
          isRepeatable
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText key={label} variant="detail" color="secondary" isCentered style={styles.cell}>
            {label}
          </AppText>
        ))}
      </View>
      <View style={[styles.grid, styles.days]}>
        {WEEKDAY_LABELS.slice(1, getISODay(month)).map((label) => (
          <View key={label} style={styles.cell} />
        ))}
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => (
          <DayCell key={day.getDate()} day={day} value={value} onSelect={onSelect} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Room for six weeks, so the buttons stay in place from month to month.
  days: { alignContent: 'flex-start', minHeight: 6 * MIN_TOUCH_SIZE },
  cell: { width: '14.28%', borderRadius: RADIUS.control },
});
