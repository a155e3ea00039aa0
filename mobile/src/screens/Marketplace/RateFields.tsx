import { FieldPair } from '@/components/forms/FieldPair';
import { FormTextField } from '@/components/forms/TextField';
import type { ReactNode } from 'react';

const AMOUNT_INPUT_PROPS = { placeholder: 'Optional', inputMode: 'numeric' } as const;

/** Bound to the form fields `<noun>Min`, `<noun>Max` and `currency`. */
export function RateFields({ noun }: { noun: 'rate' | 'budget' }): ReactNode {
  return (
    <>
      <FieldPair
        first={<FormTextField name={`${noun}Min`} label={`Minimum ${noun}`} {...AMOUNT_INPUT_PROPS} />}
        second={<FormTextField name={`${noun}Max`} label={`Maximum ${noun}`} {...AMOUNT_INPUT_PROPS} />}
      />
      <FormTextField
        name="currency"
        label="Currency"
        icon="cash-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        hint="A three-letter code, such as INR, USD or EUR."
      />
    </>
  );
}
