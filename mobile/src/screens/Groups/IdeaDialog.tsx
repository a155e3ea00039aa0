import { FormTextField } from '@/components/forms/TextField';
import { FormDialog } from '@/components/overlays/FormDialog';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createIdea } from '@/queries/groups/ideas';
import { closeDialog } from '@/store/dialogStore';
import { ideaRoutes, MAX_IDEA_LENGTH } from '@crewfolk/contract/ideas';
import type { ReactNode } from 'react';

export function IdeaDialog({ groupId }: { groupId: string }): ReactNode {
  const { form, submitForm } = useSchemaForm({
    schema: ideaRoutes.create.schema,
    defaultValues: { id: groupId, text: '' },
    subject: 'Your idea',
    onSubmit: createIdea,
    onSuccess: closeDialog,
  });

  return (
    <FormDialog title="New idea" form={form} submitLabel="Share" onSubmit={submitForm}>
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
