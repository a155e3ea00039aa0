import { countCharacters } from '@crewfolk/contract/text';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { TextInputBox, type TextInputBoxProps } from './TextInputBox';

type TextFieldProps = FieldProps & TextInputBoxProps;

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** Shows a counter. Unlike `maxLength`, it does not cut off pasted text. */
  characterLimit?: number;
}

export function TextField({ label, error, hint, hintColor, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={label} error={error} hint={hint} hintColor={hintColor}>
      <TextInputBox aria-label={label} accessibilityHint={error} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}

/** A `TextField` bound to the field `name` of the surrounding `FormProvider`. */
export function FormTextField({
  name,
  characterLimit,
  hint,
  error,
  ...fieldProps
}: FormTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState: { isSubmitting },
  } = useController<Record<string, string | null>>({ name });
  const text = value ?? '';
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={text}
      // A save closes the form, and would drop what is typed meanwhile. `editable` would also take the focus away.
      onChangeText={(newText) => isSubmitting || onChange(newText)}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      hint={characterLimit ? `${countCharacters(text)} of ${characterLimit}` : hint}
    />
  );
}
