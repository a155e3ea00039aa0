import { enqueueMessage } from '@/hooks/chatOutbox';
import { setRequestNote } from '@/hooks/relationships/actions';
import { useRelationship } from '@/hooks/relationships/cache';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getFirstName } from '@/lib/format';
import { openThread } from '@/navigation/actions';
import { closeDialog } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';
import { connectionRoutes, MAX_NOTE_LENGTH } from '@crewfolk/contract/connections';
import type { RelatedPerson } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { FormTextField } from '../forms/TextField';
import { FormDialog } from '../overlays/FormDialog';

export function NoteDialog({ person }: { person: RelatedPerson }): ReactNode {
  const { sentNote, threadId } = useRelationship(person) ?? {};
  const { form, submitForm } = useSchemaForm({
    schema: connectionRoutes.setNote.schema,
    defaultValues: { id: person.id, note: sentNote ?? '' },
    async onSubmit({ note }) {
      if (threadId) {
        // They accepted while the note was being typed.
        if (note && form.getFieldState('note').isDirty) enqueueMessage({ threadId, body: note });
        openThread(threadId);
      } else {
        await setRequestNote(person, note);
        showToast(note ? 'Note added to your request' : 'Your request has no note');
      }
      closeDialog();
    },
  });

  return (
    <FormDialog
      title={threadId ? `${getFirstName(person)} has accepted` : `Tell ${getFirstName(person)} why`}
      form={form}
      submitLabel={threadId ? 'Send as a message' : 'Save note'}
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
