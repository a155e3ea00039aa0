import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getFirstName } from '@/lib/format';
import { openThread } from '@/navigation/actions';
import { saveRequestNote } from '@/queries/connections/actions';
import { getRelationship, useRelationship } from '@/queries/connections/relationships';
import { closeDialog } from '@/store/dialogStore';
import { setPreferences } from '@/store/preferenceStore';
import { showToast } from '@/store/toastStore';
import { connectionRoutes } from '@crewfolk/contract/connections';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { useState, type ReactNode } from 'react';
import { FormDialog } from '../overlays/FormDialog';
import { NoteField } from './NoteField';

export function NoteDialog({ person }: { person: RelatedPerson }): ReactNode {
  const { connection, sentNote, threadId } = useRelationship(person) ?? {};
  const [initialNote] = useState(sentNote);
  const noteLabel = connection === 'sent' ? 'Save note' : 'Send request';
  const { form, submitForm } = useSchemaForm({
    schema: connectionRoutes.setNote.schema,
    defaultValues: { id: person.id, note: sentNote ?? '' },
    subject: 'Your note',
    // An accepted request has already put its note in the chat.
    onSubmit: async ({ note }) => (threadId && note === initialNote) || saveRequestNote(person, note),
    onSuccess(_output, { note }) {
      closeDialog();
      if (note) setPreferences({ lastNote: note });
      const chatId = getRelationship(person).threadId;
      if (chatId) openThread(chatId);
      else showToast(note ? 'Note added to your request' : 'Your request has no note');
    },
  });

  return (
    <FormDialog
      title={threadId ? `${getFirstName(person)} has accepted` : `Tell ${getFirstName(person)} why`}
      form={form}
      submitLabel={threadId ? 'Send as a message' : noteLabel}
      onSubmit={submitForm}
    >
      <NoteField label="Note" autoFocus />
    </FormDialog>
  );
}
