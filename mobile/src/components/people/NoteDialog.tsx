import { setRequestNote } from '@/hooks/relationships/actions';
import { useRelationship } from '@/hooks/relationships/cache';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getFirstName } from '@/lib/format';
import { closeDialog } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';
import { connectionRoutes, MAX_NOTE_LENGTH } from '@crewfolk/contract/connections';
import type { RelatedPerson } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { FormTextField } from '../forms/TextField';
import { FormDialog } from '../overlays/FormDialog';

export function NoteDialog({ person }: { person: RelatedPerson }): ReactNode {
  const { form, submitForm } = useSchemaForm({
    schema: connectionRoutes.setNote.schema,
    defaultValues: { id: person.id, note: useRelationship(person)?.sentNote ?? '' },
    async onSubmit({ note }) {
      await setRequestNote(person, note);
      closeDialog();
      showToast(note ? 'Note added to your request' : 'Your request has no note');
    },
  });

  return (
    <FormDialog
      title={`Tell ${getFirstName(person)} why`}
      form={form}
      submitLabel="Save note"
      onSubmit={submitForm}
    >
      <FormTextField
        name="note"
        label="Note"
        placeholder="What are you working on, and when?"
        multiline
        autoFocus
        characterLimit={MAX_NOTE_LENGTH}
      />
    </FormDialog>
  );
}
