import { Field } from '@/components/forms/Field';
import { TextInputBox } from '@/components/forms/TextInputBox';
import { SPACING } from '@/theme/layout';
import { plainDateSchema } from '@crewfolk/contract/dates';
import { normalizeDigits } from '@crewfolk/contract/text';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';

const PARTS = [
  { label: 'Day', placeholder: 'DD' },
  { label: 'Month', placeholder: 'MM' },
  { label: 'Year', placeholder: 'YYYY' },
] as const;

function parseDate(text: string): string | null {
  const result = plainDateSchema.validate(text);
  return result.error ? null : result.value;
}

/** Three number boxes that advance by themselves. Bound to the form field `dob`, as "year-month-day". */
export function BirthDateField({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { field, fieldState } = useController<{ dob: string }>({ name: 'dob' });
  const inputRefs = useRef<(TextInput | null)[]>([]);
  const [year = '', month = '', day = ''] = field.value.split('-');
  const values = [day, month, year];
  const date = parseDate(field.value);

  function changePart(index: number, maxLength: number, text: string): void {
    const pastedDate = parseDate(text);
    if (pastedDate) return field.onChange(pastedDate);

    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, maxLength);
    field.onChange(
      values
        .map((value, valueIndex) => (valueIndex === index ? digits : value))
        .reverse()
        .join('-'),
    );
    const isComplete = digits.length === maxLength || /\d\D$/.test(text);
    if (isComplete) inputRefs.current[index + 1]?.focus();
  }

  return (
    <Field
      label="Date of birth"
      error={fieldState.error?.message}
      hint={date ? format(parseISO(date), 'd MMMM yyyy') : undefined}
    >
      <View style={styles.row}>
        {PARTS.map(({ label, placeholder }, index) => (
          <View key={label} style={styles.part}>
            <TextInputBox
              ref={(input) => void (inputRefs.current[index] = input)}
              aria-label={label}
              placeholder={placeholder}
              autoFocus={index === 0}
              inputMode="numeric"
              value={values[index]}
              isInvalid={fieldState.invalid}
              onChangeText={(text) => changePart(index, placeholder.length, text)}
              onSubmitEditing={onSubmit}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  part: { flex: 1 },
});
