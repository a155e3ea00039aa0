import { Chip, ChipGroup } from '@/components/Chip';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useHandleSuggestion } from '@/queries/session/onboarding';
import type { NewUser } from '@crewfolk/contract/profiles';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

/** Offers a free handle that is made from the name, while the form's `handle` is empty or invalid. */
export function HandleSuggestion(): ReactNode {
  const { setValue, formState } = useFormContext<NewUser>();
  const [displayName, handle] = useWatch<NewUser, ['displayName', 'handle']>({
    name: ['displayName', 'handle'],
  });
  const name = useDebouncedValue(displayName.trim());
  const isNeeded = name !== '' && (handle === '' || formState.errors.handle !== undefined);
  const suggestion = useHandleSuggestion({ name }, { enabled: isNeeded }).data?.handle;
  if (!isNeeded || !suggestion) return null;

  return (
    <ChipGroup>
      <Chip
        variant="soft"
        label={`Use @${suggestion}`}
        onPress={() => setValue('handle', suggestion, { shouldValidate: true })}
      />
    </ChipGroup>
  );
}
