import { closeDialog } from '@/store/dialogStore';
import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { ButtonRow } from '../ButtonRow';
import { ErrorText } from '../forms/Field';
import { Dialog } from './Dialog';

interface Props<Input> {
  title: string;
  form: UseFormReturn<FieldValues, unknown, Input>;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** A short form in a dialog. Once it is edited, only its buttons close it. A save cannot be cancelled. */
export function FormDialog<Input>({ title, form, submitLabel, onSubmit, children }: Props<Input>): ReactNode {
  const { isDirty, isSubmitting, errors } = form.formState;
  return (
    <Dialog title={title} isDismissible={!isDirty && !isSubmitting}>
      <FormProvider {...form}>{children}</FormProvider>
      <ErrorText message={errors.root?.message} />
      <ButtonRow
        buttons={[
          { variant: 'outline', label: 'Cancel', isDisabled: isSubmitting, onPress: closeDialog },
          { label: submitLabel, isLoading: isSubmitting, onPress: onSubmit },
        ]}
      />
    </Dialog>
  );
}
