import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CityField } from '@/components/forms/CityField';
import { DisciplinesField } from '@/components/forms/DisciplinesField';
import { HandleField } from '@/components/forms/HandleField';
import { HashtagsField } from '@/components/forms/HashtagsField';
import { InstagramHandleField } from '@/components/forms/InstagramHandleField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { InstagramStatusRow } from '@/components/instagram/InstagramStatusRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import type { ScreenProps } from '@/navigation/types';
import { useCurrentUser } from '@/queries/session/currentUser';
import { MAX_BIO_LENGTH } from '@crewfolk/contract/profiles';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { AvatarEditor } from './AvatarEditor';
import { DiscoveryPreview } from './DiscoveryPreview';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const user = useCurrentUser();
  const { form, submitForm } = useProfileForm(user);

  return (
    <Screen header={<ScreenHeader title="Edit profile" />}>
      <FormProvider {...form}>
        <ScrollContent footer={<SubmitButton label="Save" onPress={submitForm} />}>
          <AvatarEditor />
          <FormTextField name="displayName" label="Name" autoCapitalize="words" />
          <HandleField currentHandle={user.handle} />
          <FormTextField
            name="bio"
            label="Bio"
            placeholder="Your craft, your style, what you are up for"
            multiline
            characterLimit={MAX_BIO_LENGTH}
          />
          <InstagramHandleField />
          <Card>
            <InstagramStatusRow />
          </Card>
          <Button
            variant="tonal"
            icon="images-outline"
            label="Add or edit work samples"
            onPress={() => navigation.navigate('Portfolio')}
          />
          <CityField />
          <HashtagsField />
          <DisciplinesField />
          <DiscoveryPreview />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
