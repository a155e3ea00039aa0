import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useHandleAvailability } from '@/queries/session/onboarding';
import { HANDLE_TAKEN_MESSAGE, profileRoutes } from '@crewfolk/contract/profiles';
import { validateInput } from '@crewfolk/contract/validation';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from './TextField';

/** Bound to the form field `handle`. It checks availability as the user types. */
export function HandleField({ currentHandle }: { currentHandle?: string }): ReactNode {
  const text = useWatch<{ handle: string }, 'handle'>({ name: 'handle' });
  const debouncedText = useDebouncedValue(text);
  const handle =
    validateInput(profileRoutes.checkHandle.schema, { handle: debouncedText }).value?.handle ?? '';
  const shouldCheck = handle !== '' && handle !== currentHandle && text === debouncedText;
  const { data } = useHandleAvailability({ handle }, { enabled: shouldCheck });
  const isAvailable = shouldCheck ? data?.available : undefined;

  return (
    <FormTextField
      name="handle"
      label="Handle"
      icon="at"
      autoCapitalize="none"
      autoCorrect={false}
      error={isAvailable === false ? HANDLE_TAKEN_MESSAGE : undefined}
      hint={isAvailable ? `@${handle} is available` : 'Letters, numbers, dots and underscores.'}
      hintColor={isAvailable ? 'success' : 'secondary'}
    />
  );
}
