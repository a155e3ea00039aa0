import type { PlainTime } from '@crewfolk/contract/times';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TimePickerProps } from './services';

interface NativePickerProps {
  mode: 'time';
  timeZoneName: string;
  value: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

function getUtcTime(date: Date): PlainTime {
  return date.toISOString().slice(11, 16);
}

// The pickers take an instant. In UTC no clock change skips or repeats a time of day.
function buildNativeProps({ value, onChange }: TimePickerProps): NativePickerProps {
  return {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event, date) => onChange(getUtcTime(date)),
  };
}

export function openAndroidTimePicker(props: TimePickerProps & { onError: (error: Error) => void }): void {
  DateTimePickerAndroid.open({ ...buildNativeProps(props), onError: props.onError });
}

export function IosTimePicker(props: TimePickerProps): ReactNode {
  return <DateTimePicker {...buildNativeProps(props)} display="spinner" style={styles.picker} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
