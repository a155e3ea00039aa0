import { FormTextField } from '@/components/forms/TextField';
import { FormDialog } from '@/components/overlays/FormDialog';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createIdea, updateIdea } from '@/queries/groups/ideas';
import { closeDialog } from '@/store/dialogStore';
import { ideaRoutes, MAX_IDEA_LENGTH, type Idea } from '@crewfolk/contract/ideas';
import type { ReactNode } from 'react';

interface Props {
  groupId: string;
  /** The idea to edit. Without it, the dialog creates one. */
  idea?: Idea;
}

export function IdeaDialog({ groupId, idea }: Props): ReactNode {
  const { form, submitForm } = useSchemaForm({
    schema: ideaRoutes.create.schema,
    defaultValues: { id: groupId, text: idea?.text ?? '' },
    subject: 'Your idea',
    onSubmit: (input, clientId) =>
      idea ? updateIdea({ ...input, ideaId: idea.id }) : createIdea(input, clientId),
    onSuccess: closeDialog,
  });

  return (
    <FormDialog
      title={idea ? 'Edit idea' : 'New idea'}
      form={form}
      submitLabel={idea ? 'Save' : 'Share'}
      onSubmit={submitForm}
    >
      <FormTextField
        name="text"
        label="Idea"
        placeholder="A reference, a shot, a line, a what-if"
        multiline
        autoFocus
        characterLimit={MAX_IDEA_LENGTH}
      />
    </FormDialog>
  );
}
