import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { ErrorText } from './Field';

/** A form's main button, with any error that belongs to no single field above it. */
export function SubmitButton(buttonProps: ButtonProps): ReactNode {
  const { errors, isSubmitting } = useFormState();
  return (
    <>
      {errors.root && (
        <Card>
          <ErrorText message={errors.root.message} />
        </Card>
      )}
      <Button {...buttonProps} isLoading={isSubmitting} />
    </>
  );
}
