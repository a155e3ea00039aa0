import { getServices } from '@/services/services';
import { openAndroidTimePicker } from '@/services/timePickers';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { showError } from '@/store/toastStore';
import { formatPlainTime, type PlainTime } from '@crewfolk/contract/times';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform } from 'react-native';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../overlays/Dialog';
import { PickerField } from './PickerField';

interface Props {
  name: string;
  label: string;
  /** The picker's initial time while the field is empty. */
  defaultTime: PlainTime;
}

interface DialogProps {
  title: string;
  initialTime: PlainTime;
  onSelect: (time: PlainTime) => void;
}

function TimeDialog({ title, initialTime, onSelect }: DialogProps): ReactNode {
  const { InlineTimePicker } = getServices();
  const [time, setTime] = useState(initialTime);

  function confirmTime(): void {
    closeDialog();
    onSelect(time);
  }
  return (
    <Dialog title={title}>
      <InlineTimePicker value={time} onChange={setTime} />
      <ButtonRow
        buttons={[
          { variant: 'outline', label: 'Cancel', onPress: closeDialog },
          { label: 'Done', onPress: confirmTime },
        ]}
      />
    </Dialog>
  );
}

/** Bound to the form field `name`, which holds a `PlainTime` or `null`. */
export function TimeField({ name, label, defaultTime }: Props): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<Record<string, PlainTime | null>>({ name });

  function openPicker(): void {
    const initialTime = value ?? defaultTime;
    // Android's picker is a system dialog. iOS's is a view, which needs a dialog around it.
    if (Platform.OS === 'android') {
      Keyboard.dismiss();
      openAndroidTimePicker({ value: initialTime, onChange, onError: showError });
    } else {
      openDialog(<TimeDialog title={label} initialTime={initialTime} onSelect={onChange} />);
    }
  }
  return (
    <PickerField
      label={label}
      error={error?.message}
      icon="time-outline"
      valueText={value && formatPlainTime(value)}
      placeholder="Choose"
      onPress={openPicker}
    />
  );
}
