import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { ImageEditor } from '@/components/ImageEditor';
import { MediaView } from '@/components/media/MediaView';
import { QueryView } from '@/components/QueryView';
import { SampleTile } from '@/components/samples/SampleTile';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';
import { convertToTile, getSampleMedia } from '@/lib/samples';
import type { ScreenProps } from '@/navigation/types';
import { useOwnProfile } from '@/queries/profiles';
import { removeSample, updateSample } from '@/queries/samples';
import { RADIUS } from '@/theme/layout';
import type { IdInput } from '@crewfolk/contract/route';
import { MAX_CAPTION_LENGTH, sampleRoutes, type WorkSample } from '@crewfolk/contract/samples';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { confirmSampleRemoval } from './confirmSampleRemoval';
import { PostLinkCard } from './PostLinkCard';

function SampleForm({ sample }: { sample: WorkSample }): ReactNode {
  const { id, kind, preview } = sample;
  const { closeScreen } = useOwnScreen();
  const { form, submitForm } = useSchemaForm({
    schema: sampleRoutes.update.schema,
    defaultValues: { id, caption: sample.caption ?? '' },
    subject: 'Your caption',
    onSubmit: updateSample,
    onSuccess: closeScreen,
  });
  // The form unmounts with its sample, so the screen is closed as part of the write.
  const removal = useWrite((input: IdInput) => removeSample(input).then(closeScreen));
  useDiscardConfirmation({
    isDirty: form.formState.isDirty,
    isSubmitting: form.formState.isSubmitting || removal.isPending,
  });

  return (
    <FormProvider {...form}>
      <ScrollContent footer={<SubmitButton label="Save" onPress={submitForm} />}>
        {kind === 'image' ? (
          <View style={styles.picture}>
            <MediaView item={getSampleMedia(sample)} />
          </View>
        ) : (
          <ImageEditor
            noun="cover"
            uploadScope={`cover:${id}`}
            hasImage={sample.coverUrl !== null}
            onSave={(coverUrl) => updateSample({ id, coverUrl })}
          >
            <SampleTile sample={convertToTile(sample)} size={160} />
          </ImageEditor>
        )}
        <FormTextField
          name="caption"
          label="Caption"
          placeholder={preview?.caption ?? 'What is it, and what was your part?'}
          characterLimit={MAX_CAPTION_LENGTH}
          onSubmitEditing={submitForm}
        />
        <PostLinkCard sample={sample} />
        <Button
          variant="danger"
          icon="trash-outline"
          label="Remove from my work"
          onPress={() => confirmSampleRemoval(sample, () => removal.startWrite({ id }))}
        />
      </ScrollContent>
    </FormProvider>
  );
}

export function EditSampleScreen({ route }: ScreenProps<'EditSample'>): ReactNode {
  const profile = useOwnProfile();
  const sample = profile.data?.samples.find(({ id }) => id === route.params.sampleId);
  return (
    <Screen header={<ScreenHeader title="Edit sample" />}>
      <QueryView query={profile}>
        {() =>
          sample ? (
            <SampleForm sample={sample} />
          ) : (
            <EmptyState icon="images-outline" message="This is no longer in your work." />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
});
