import { useColors, type Colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';
import { formatPlainDate, type PlainDate } from '@crewfolk/contract/dates';
import { useCallback, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { Icon } from '../Icon';

interface Props {
  value: PlainDate | null;
  /** Must be stable: the calendar returns to the selected month whenever its identity changes. */
  onSelect: (date: PlainDate) => void;
}

/** Seven touch targets, plus a point because the library's columns add up to 99.9% of the width. */
export const MIN_CALENDAR_WIDTH = 7 * MIN_TOUCH_SIZE + 1;

const MONDAY = 1;
const CALENDAR_COMPONENTS = {
  IconPrev: <Icon name="chevron-back" color="accent" />,
  IconNext: <Icon name="chevron-forward" color="accent" />,
};

function buildCalendarStyles(colors: Colors): ComponentProps<typeof DateTimePicker>['styles'] {
  const label = { ...TEXT_STYLES.body, color: colors.text };
  const selectorLabel = { ...TEXT_STYLES.subheader, color: colors.text };
  const selectedCell = { borderRadius: RADIUS.control, backgroundColor: colors.primary };
  const selectedLabel = { ...TEXT_STYLES.bodyBold, color: colors.onPrimary };
  return {
    button_prev: styles.calendarButton,
    button_next: styles.calendarButton,
    month_selector: styles.calendarButton,
    year_selector: styles.calendarButton,
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    weekday_label: { ...TEXT_STYLES.detail, color: colors.secondary },
    day_label: label,
    month_label: label,
    year_label: label,
    today: { borderRadius: RADIUS.control, backgroundColor: colors.selected },
    selected: selectedCell,
    selected_month: selectedCell,
    selected_year: selectedCell,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
  };
}

export function Calendar({ value, onSelect }: Props): ReactNode {
  const colors = useColors();
  const handleChange = useCallback(
    ({ date }: { date: DateType }) => {
      if (date instanceof Date) onSelect(formatPlainDate(date));
    },
    [onSelect],
  );

  return (
    <DateTimePicker
      mode="single"
      date={value ?? undefined}
      onChange={handleChange}
      firstDayOfWeek={MONDAY}
      monthsFormat="short"
      components={CALENDAR_COMPONENTS}
      styles={buildCalendarStyles(colors)}
    />
  );
}

const styles = StyleSheet.create({
  calendarButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
