import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createShortlist, renameShortlist } from '@/queries/shortlists';
import { closeDialog } from '@/store/dialogStore';
import { MAX_SHORTLIST_NAME_LENGTH, shortlistRoutes, type Shortlist } from '@crewfolk/contract/shortlists';
import type { ReactNode } from 'react';
import { FormTextField } from '../forms/TextField';
import { FormDialog } from '../overlays/FormDialog';

interface Props {
  /** The shortlist to rename. Without it, the dialog creates one. */
  shortlist?: Shortlist;
  onSaved?: (shortlist: Shortlist) => void;
}

export function ShortlistNameDialog({ shortlist, onSaved }: Props): ReactNode {
  const { form, submitForm } = useSchemaForm({
    schema: shortlistRoutes.create.schema,
    subject: 'Your shortlist',
    defaultValues: { name: shortlist?.name ?? '' },
    onSubmit: ({ name }, clientId) =>
      shortlist ? renameShortlist({ id: shortlist.id, name }) : createShortlist({ name }, clientId),
    onSuccess(savedShortlist) {
      closeDialog();
      onSaved?.(savedShortlist);
    },
  });

  return (
    <FormDialog
      title={shortlist ? 'Rename shortlist' : 'New shortlist'}
      form={form}
      submitLabel={shortlist ? 'Save' : 'Create'}
      onSubmit={submitForm}
    >
      <FormTextField
        name="name"
        label="Name"
        placeholder="Monsoon video"
        autoFocus
        characterLimit={MAX_SHORTLIST_NAME_LENGTH}
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
