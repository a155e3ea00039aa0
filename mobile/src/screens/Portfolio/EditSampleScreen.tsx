import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { Icon } from '@/components/Icon';
import { ImageEditor } from '@/components/ImageEditor';
import { MediaView } from '@/components/media/MediaView';
import { QueryView } from '@/components/QueryView';
import { Thumbnail } from '@/components/samples/Thumbnail';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWrite } from '@/hooks/useWrite';
import { getSampleMedia, getSampleType, getThumbnailProps } from '@/lib/samples';
import type { ScreenProps } from '@/navigation/types';
import { useOwnProfile } from '@/queries/profiles';
import { removeSample, retryPreview, updateSample } from '@/queries/samples';
import { runAction, showToast } from '@/store/toastStore';
import { RADIUS } from '@/theme/layout';
import type { IdInput } from '@crewfolk/contract/route';
import { MAX_CAPTION_LENGTH, sampleRoutes, type WorkSample } from '@crewfolk/contract/samples';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { confirmSampleRemoval } from './confirmSampleRemoval';

function MissingPreviewCard({ sample }: { sample: WorkSample }): ReactNode {
  async function requestPreview(): Promise<void> {
    const { preview } = await retryPreview({ id: sample.id });
    showToast(
      preview?.status === 'pending' ? 'Asked Instagram again' : 'Previews are turned off at the moment',
    );
  }
  return (
    <Card>
      <AppText color="secondary">
        {
          "Instagram didn't share a picture for this one. The link still works, and you can add your own cover."
        }
      </AppText>
      <Button
        variant="tonal"
        icon="refresh"
        label="Try the preview again"
        isLoading={sample.preview?.status === 'pending'}
        onPress={() => runAction(requestPreview)}
      />
    </Card>
  );
}

function SampleForm({ sample }: { sample: WorkSample }): ReactNode {
  const { id, kind, imageUrl, preview } = sample;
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
            <Thumbnail {...getThumbnailProps(sample)} size={180}>
              {!imageUrl && <Icon name={getSampleType(sample).icon} size={48} color="accent" />}
            </Thumbnail>
          </ImageEditor>
        )}
        <FormTextField
          name="caption"
          label="Caption"
          placeholder={preview?.caption ?? 'What is it, and what was your part?'}
          characterLimit={MAX_CAPTION_LENGTH}
          onSubmitEditing={submitForm}
        />
        {preview && (preview.status !== 'ready' || !imageUrl) && <MissingPreviewCard sample={sample} />}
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
