import { usePreferenceStore } from '@/store/preferenceStore';
import { MAX_NOTE_LENGTH } from '@crewfolk/contract/connections';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormTextField } from '../forms/TextField';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

/** Bound to the form field `note`. While it is empty, it offers the user's last note. */
export function NoteField({ label, autoFocus }: { label: string; autoFocus?: boolean }): ReactNode {
  const { setValue } = useFormContext<{ note: string }>();
  const note = useWatch<{ note: string }, 'note'>({ name: 'note' });
  const lastNote = usePreferenceStore((state) => state.lastNote);
  return (
    <>
      <FormTextField
        name="note"
        label={label}
        placeholder="What are you working on, and when?"
        multiline
        autoFocus={autoFocus}
        characterLimit={MAX_NOTE_LENGTH}
      />
      {lastNote !== null && note === '' && (
        <ListRow
          title="Use your last note"
          subtitle={lastNote}
          numberOfLines={1}
          leading={<Icon name="time-outline" color="accent" />}
          onPress={() => setValue('note', lastNote, { shouldDirty: true })}
        />
      )}
    </>
  );
}
