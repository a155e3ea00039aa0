import { formatHashtags } from '@/components/forms/HashtagsField';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { describeSavedCity } from '@/lib/savedCity';
import { updateProfile } from '@/queries/profiles';
import { showToast } from '@/store/toastStore';
import { profileRoutes, type ProfileChanges, type User } from '@crewfolk/contract/profiles';

function getFormValues(user: User): Record<string, unknown> {
  return {
    displayName: user.displayName,
    handle: user.handle,
    bio: user.bio,
    disciplines: user.disciplines,
    city: user.city ?? '',
    hashtags: formatHashtags(user.hashtags),
    instagramHandle: user.instagramHandle ?? '',
  };
}

/** The profile can change elsewhere while the form is open, so only edited fields are saved and the rest follow. */
export function useProfileForm(user: User): SchemaForm<ProfileChanges> {
  async function saveEditedFields(changes: ProfileChanges): Promise<void> {
    const savedUser = await updateProfile(changes);
    showToast(describeSavedCity(changes.city, savedUser) ?? 'Profile saved');
  }

  const { form, submitForm } = useSchemaForm({
    schema: profileRoutes.updateMe.schema,
    defaultValues: getFormValues(user),
    subject: 'Your profile',
    onSubmit: (_input, _clientId, changes) => saveEditedFields(changes),
    onSuccess: useOwnScreen().closeScreen,
  });
  useDiscardConfirmation(form.formState);

  return { form, submitForm };
}
