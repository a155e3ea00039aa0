import { useColors, type Colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';
import { formatPlainDate, type PlainDate } from '@crewfolk/contract/dates';
import { format, parseISO } from 'date-fns';
import { useCallback, useState, type ComponentProps, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Field } from './Field';

interface Props {
  name: string;
  label: string;
  /** Adds a button that clears the date. */
  isOptional?: boolean;
}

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

/**
 * Bound to the form field `name`, which holds a `PlainDate` or `null`. The calendar expands inline, so the
 * field also works inside a dialog.
 */
export function DateField({ name, label, isOptional = false }: Props): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<Record<string, PlainDate | null>>({ name });
  const dateText = value ? format(parseISO(value), 'EEE d MMM yyyy') : 'Choose a date';
  const validBorderColor = isExpanded ? colors.accent : colors.border;

  // The calendar returns to the selected month whenever this callback's identity changes.
  const selectDate = useCallback(
    ({ date }: { date: DateType }) => {
      if (date instanceof Date) onChange(formatPlainDate(date));
      setIsExpanded(false);
    },
    [onChange],
  );

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <Field label={label} error={error?.message}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : validBorderColor },
        ]}
      >
        <View style={styles.row}>
          <Touchable
            aria-label={`${label}: ${dateText}`}
            aria-expanded={isExpanded}
            onPress={toggleCalendar}
            style={[styles.row, styles.toggle]}
          >
            <Icon name="calendar-outline" color="secondary" />
            <AppText variant="input" color={value ? 'text' : 'secondary'} style={styles.dateText}>
              {dateText}
            </AppText>
          </Touchable>
          {isOptional && Boolean(value) && (
            <IconButton
              variant="plain"
              icon="close-circle"
              label="Clear date"
              onPress={() => onChange(null)}
            />
          )}
        </View>
        {isExpanded && (
          <DateTimePicker
            mode="single"
            date={value ?? undefined}
            onChange={selectDate}
            firstDayOfWeek={MONDAY}
            monthsFormat="short"
            components={CALENDAR_COMPONENTS}
            styles={buildCalendarStyles(colors)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', alignItems: 'center' },
  toggle: { flex: 1, gap: SPACING.sm, minHeight: 46, paddingLeft: 14 },
  dateText: { flex: 1 },
  calendarButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
