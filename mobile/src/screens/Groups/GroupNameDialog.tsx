import { FormTextField } from '@/components/forms/TextField';
import { FormDialog } from '@/components/overlays/FormDialog';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { closeDialog } from '@/store/dialogStore';
import { groupRoutes, MAX_GROUP_NAME_LENGTH, type Group, type NewGroup } from '@crewfolk/contract/groups';
import type { ReactNode } from 'react';

interface Props {
  title: string;
  submitLabel: string;
  initialName?: string;
  onSave: (input: NewGroup, clientId: string) => Promise<Group>;
  onSaved?: (group: Group) => void;
}

export function GroupNameDialog({ initialName = '', onSave, onSaved, ...dialogProps }: Props): ReactNode {
  const { form, submitForm } = useSchemaForm({
    schema: groupRoutes.create.schema,
    defaultValues: { name: initialName },
    subject: 'Your group',
    onSubmit: onSave,
    onSuccess(group) {
      closeDialog();
      onSaved?.(group);
    },
  });

  return (
    <FormDialog {...dialogProps} form={form} onSubmit={submitForm}>
      <FormTextField
        name="name"
        label="Group name"
        placeholder="What are you making?"
        autoFocus
        enterKeyHint="done"
        characterLimit={MAX_GROUP_NAME_LENGTH}
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
