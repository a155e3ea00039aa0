import { formatHashtags } from '@/components/forms/HashtagsField';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { describeSavedCity } from '@/lib/savedCity';
import { updateProfile } from '@/queries/profiles';
import { showToast } from '@/store/toastStore';
import { profileRoutes, type ProfileChanges, type User } from '@crewfolk/contract/profiles';
import { useEffect } from 'react';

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
  async function saveEditedFields(values: ProfileChanges): Promise<void> {
    const savedUser = await updateProfile(
      Object.fromEntries(Object.entries(values).filter(([name]) => form.getFieldState(name).isDirty)),
    );
    showToast(describeSavedCity(values.city, savedUser) ?? 'Profile saved');
  }

  const { form, submitForm } = useSchemaForm({
    schema: profileRoutes.updateMe.schema,
    defaultValues: getFormValues(user),
    subject: 'Your profile',
    onSubmit: saveEditedFields,
    onSuccess: useOwnScreen().closeScreen,
  });
  useDiscardConfirmation(form.formState);

  useEffect(() => {
    for (const [name, defaultValue] of Object.entries(getFormValues(user))) {
      if (!form.getFieldState(name).isDirty) form.resetField(name, { defaultValue });
    }
  }, [form, user]);

  return { form, submitForm };
}
