import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/forms/Field';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

interface Props {
  name: string;
  label: string;
  options: { value: string; label: string }[];
}

/** Bound to the form field `name`, which holds the value of one of `options`. */
export function ChoiceField({ name, label, options }: Props): ReactNode {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup>
        {options.map((option) => (
          <View key={option.value} style={styles.option}>
            <Chip
              variant="toggle"
              label={option.label}
              isSelected={option.value === field.value}
              onPress={() => field.onChange(option.value)}
            />
          </View>
        ))}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { maxWidth: '100%' },
});
