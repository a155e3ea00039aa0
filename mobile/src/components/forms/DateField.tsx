import { closeDialog, openDialog } from '@/store/dialogStore';
import type { PlainDate } from '@crewfolk/contract/dates';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Dialog } from '../overlays/Dialog';
import { Calendar, MIN_CALENDAR_WIDTH } from './Calendar';
import { PickerField } from './PickerField';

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
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<Record<string, PlainDate | null>>({ name });

  function selectDate(date: PlainDate): void {
    onChange(date);
    if (isInline) setIsExpanded(false);
    else closeDialog();
  }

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

  const clearButton = (
    <IconButton variant="plain" icon="close-circle" label="Clear date" onPress={() => onChange(null)} />
  );
  return (
    <PickerField
      label={label}
      error={error?.message}
      icon="calendar-outline"
      valueText={value ? format(parseISO(value), 'EEE d MMM yyyy') : null}
      placeholder="Choose a date"
      onPress={isInline ? toggleCalendar : openCalendarDialog}
      trailing={isOptional && Boolean(value) && clearButton}
      isExpanded={isInline ? isExpanded : undefined}
    >
      {calendar}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen it extends into the dialog's padding.
  dialogCalendar: { alignSelf: 'center', width: '100%', minWidth: MIN_CALENDAR_WIDTH },
});
