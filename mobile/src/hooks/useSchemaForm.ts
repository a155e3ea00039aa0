import { getErrorMessage, reportUnexpectedError } from '@/lib/errors';
import { ApiError } from '@crewfolk/contract/errors';
import { validateInput, type ObjectSchema } from '@crewfolk/contract/validation';
import { useForm, type FieldValues, type Resolver, type UseFormReturn } from 'react-hook-form';

interface Options<Input> {
  /** The contract's schema, so the form and the server apply the same rules. */
  schema: ObjectSchema<Input>;
  /** The fields as they are typed; the schema converts them to `Input`. */
  defaultValues: Partial<Record<keyof Input, unknown>>;
  onSubmit: (input: Input) => Promise<unknown>;
}

export interface SchemaForm<Input> {
  /** Spread into a `FormProvider`. */
  form: UseFormReturn<FieldValues, unknown, Input>;
  submitForm: () => void;
}

function createResolver<Input>(schema: ObjectSchema<Input>): Resolver<FieldValues, unknown, Input> {
  return (values) => {
    const result = validateInput(schema, values);
    if (!result.errors) return { values: result.value, errors: {} };
    const errors = Object.entries(result.errors).map(
      ([name, message]) => [name, { type: 'schema', message }] as const,
    );
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}

/** A form that shows the schema's and the server's errors beside their fields, and keeps what was typed. */
export function useSchemaForm<Input>({ schema, defaultValues, onSubmit }: Options<Input>): SchemaForm<Input> {
  const form = useForm<FieldValues, unknown, Input>({ defaultValues, resolver: createResolver(schema) });

  async function submitInput(input: Input): Promise<void> {
    try {
      await onSubmit(input);
    } catch (error) {
      reportUnexpectedError(error);
      const serverErrors = Object.entries((error instanceof ApiError && error.fields) || {});
      const fieldErrors = serverErrors.filter(([name]) => name in defaultValues);
      for (const [name, message] of fieldErrors) form.setError(name, { message }, { shouldFocus: true });
      if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    }
  }

  // Read during render, which subscribes to it.
  const { isSubmitting } = form.formState;
  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit(submitInput)();
  }
  return { form, submitForm };
}
