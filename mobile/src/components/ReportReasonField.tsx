import { REPORT_REASON_LABELS } from '@crewfolk/contract/support';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Field } from './forms/Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Bound to the form field `reason`. */
export function ReportReasonField(): ReactNode {
  const { field, fieldState } = useController<{ reason: string }, 'reason'>({ name: 'reason' });
  return (
    <Field label="Reason" error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Reason">
        {Object.entries(REPORT_REASON_LABELS).map(([reason, label]) => (
          <Touchable
            key={reason}
            role="radio"
            aria-label={label}
            aria-checked={field.value === reason}
            onPress={() => field.onChange(reason)}
            style={styles.option}
          >
            <Icon name={field.value === reason ? 'radio-button-on' : 'radio-button-off'} color="accent" />
            <AppText style={styles.label}>{label}</AppText>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
