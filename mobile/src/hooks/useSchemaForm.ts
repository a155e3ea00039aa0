import { getErrorMessage } from '@/lib/errors';
import { ApiError } from '@crewfolk/contract/errors';
import { validateInput, type ObjectSchema } from '@crewfolk/contract/validation';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type FieldValues, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useRecovery } from './useRecovery';
import { useWrite, type WriteOptions } from './useWrite';

interface Options<Input, Output> {
  /** The contract's schema, so the form and the server apply the same rules. */
  schema: ObjectSchema<Input>;
  /** Names the content if it fails to save after the form has closed, such as "Your listing". */
  subject: string;
  /** The fields as they are typed; the schema converts them to `Input`. An unedited field follows its default. */
  defaultValues: Partial<Record<keyof Input, unknown>>;
  /**
   * `clientId` is the same for every attempt, so that a retry creates no second record. `changes` holds the
   * fields that this or an earlier attempt edited.
   */
  onSubmit: (input: Input, clientId: string, changes: Partial<Input>) => Promise<Output>;
  onSuccess?: WriteOptions<Input, Output>['onSuccess'];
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

/** The record can change elsewhere while its form is open, and saving an old value would undo that. */
function useCurrentDefaults<Input>(form: SchemaForm<Input>['form'], defaultValues: FieldValues): void {
  const applyDefaults = useEffectEvent(() => {
    for (const [name, defaultValue] of Object.entries<unknown>(defaultValues)) {
      const isOutdated = JSON.stringify(defaultValue) !== JSON.stringify(form.getValues(name));
      if (isOutdated && !form.getFieldState(name).isDirty) form.resetField(name, { defaultValue });
    }
  });
  const defaultsKey = JSON.stringify(defaultValues);
  useEffect(() => applyDefaults(), [defaultsKey]);
}

/** A form that shows the schema's and the server's errors beside their fields, and keeps what was typed. */
export function useSchemaForm<Input, Output>({
  schema,
  subject,
  defaultValues,
  onSubmit,
  onSuccess,
}: Options<Input, Output>): SchemaForm<Input> {
  const form = useForm<FieldValues, unknown, Input>({ defaultValues, resolver: createResolver(schema) });
  const { restored, offerRecovery } = useRecovery<{ values: FieldValues; clientId: string }>(subject);
  const [clientId] = useState(() => restored?.draft.clientId ?? randomUUID());

  function showServerError(error: unknown): void {
    const serverErrors = Object.entries((error instanceof ApiError && error.fields) || {});
    const fieldErrors = serverErrors.filter(([name]) => name in defaultValues);
    for (const [name, message] of fieldErrors) form.setError(name, { message }, { shouldFocus: true });
    if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
  }

  useCurrentDefaults(form, defaultValues);

  const restoreDraft = useEffectEvent(() => {
    if (!restored) return;
    for (const [name, value] of Object.entries(restored.draft.values))
      form.setValue(name, value, { shouldDirty: true });
    showServerError(restored.error);
  });
  useEffect(() => restoreDraft(), []);

  const editedNamesRef = useRef(new Set<string>());
  function sendInput({ input }: { input: Input; values: FieldValues }): Promise<Output> {
    const fields = Object.entries(input as FieldValues);
    for (const [name] of fields) if (form.getFieldState(name).isDirty) editedNamesRef.current.add(name);
    const changes = Object.fromEntries(fields.filter(([name]) => editedNamesRef.current.has(name)));
    return onSubmit(input, clientId, changes as Partial<Input>);
  }

  const { awaitWrite } = useWrite(sendInput, {
    onSuccess: (output, { input }) => onSuccess?.(output, input),
    onError: showServerError,
    onLateError: (error, { values }) => offerRecovery(error, { values, clientId }),
  });

  // Read during render, which subscribes to it.
  const { isSubmitting } = form.formState;

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit((input) => awaitWrite({ input, values: form.getValues() }))();
  }

  return { form, submitForm };
}
