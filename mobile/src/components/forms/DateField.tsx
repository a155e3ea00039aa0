import { closeDialog, openDialog } from '@/store/dialogStore';
import { useColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import type { PlainDate } from '@crewfolk/contract/dates';
import { format, parseISO } from 'date-fns';
import { useCallback, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Dialog } from '../overlays/Dialog';
import { Touchable } from '../Touchable';
import { Calendar, MIN_CALENDAR_WIDTH } from './Calendar';
import { Field } from './Field';

interface Props {
  name: string;
  label: string;
  /** Adds a button that clears the date. */
  isOptional?: boolean;
  /** Expands the calendar below the field. Use it inside a dialog, which a second dialog would replace. */
  isInline?: boolean;
}

/** Bound to the form field `name`, which holds a `PlainDate` or `null`. */
export function DateField({ name, label, isOptional = false, isInline = false }: Props): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<Record<string, PlainDate | null>>({ name });
  const dateText = value ? format(parseISO(value), 'EEE d MMM yyyy') : 'Choose a date';
  const validBorderColor = isExpanded ? colors.accent : colors.border;

  const selectDate = useCallback(
    (date: PlainDate) => {
      onChange(date);
      if (isInline) setIsExpanded(false);
      else closeDialog();
    },
    [isInline, onChange],
  );
  const calendar = <Calendar value={value} onSelect={selectDate} />;

  function openCalendarDialog(): void {
    openDialog(
      <Dialog title={label} isWide>
        <View style={styles.dialogCalendar}>{calendar}</View>
      </Dialog>,
    );
  }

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
            aria-expanded={isInline ? isExpanded : undefined}
            onPress={isInline ? toggleCalendar : openCalendarDialog}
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
        {isExpanded && calendar}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', alignItems: 'center' },
  toggle: { flex: 1, gap: SPACING.sm, minHeight: 46, paddingLeft: 14 },
  dateText: { flex: 1 },
  // On a narrow screen it extends into the dialog's padding.
  dialogCalendar: { alignSelf: 'center', width: '100%', minWidth: MIN_CALENDAR_WIDTH },
});
