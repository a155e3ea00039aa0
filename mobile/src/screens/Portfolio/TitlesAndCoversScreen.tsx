import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { OpenPostLink } from '@/components/instagram/OpenPostLink';
import { uploadFromGallery } from '@/components/media/pickers';
import { QueryView } from '@/components/QueryView';
import { SampleTile } from '@/components/samples/SampleTile';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { Touchable } from '@/components/Touchable';
import { UploadList } from '@/components/UploadList';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatLink } from '@/lib/format';
import { convertToTile, isPlainLink } from '@/lib/samples';
import { useOwnProfile } from '@/queries/profiles';
import { COVERS_UPLOAD_SCOPE, createCoversTarget, updateSample } from '@/queries/samples';
import { runAction } from '@/store/toastStore';
import { sampleRoutes, type WorkSample } from '@crewfolk/contract/samples';
import { buildObjectSchema } from '@crewfolk/contract/validation';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

/** Each sample's title, by its id. */
type Titles = Record<string, string | null>;

const TITLE_SCHEMA = sampleRoutes.update.schema.extract('caption');

function chooseCovers(samples: WorkSample[]): void {
  runAction(() =>
    uploadFromGallery(createCoversTarget(samples.map(({ id }) => id)), { maxCount: samples.length }),
  );
}

function SampleFields({ sample, number }: { sample: WorkSample; number: number }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable aria-label={`Choose cover ${number}`} onPress={() => chooseCovers([sample])}>
          <SampleTile sample={convertToTile(sample)} size={72} />
        </Touchable>
        <View style={styles.field}>
          <FormTextField name={sample.id} label={`Title ${number}`} placeholder="What is it?" />
        </View>
      </View>
      <OpenPostLink url={sample.url} label={formatLink(sample.url)} />
    </Card>
  );
}

function TitlesForm({ allSamples }: { allSamples: WorkSample[] }): ReactNode {
  // A sample stays listed after it gets its cover.
  const [initialSamples] = useState(() => allSamples.filter(isPlainLink));
  const samples = allSamples.filter((sample) => initialSamples.some(({ id }) => id === sample.id));
  const uncoveredSamples = samples.filter(isPlainLink);

  const { form, submitForm } = useSchemaForm({
    schema: buildObjectSchema<Titles>(Object.fromEntries(samples.map(({ id }) => [id, TITLE_SCHEMA]))),
    subject: 'Your titles',
    defaultValues: Object.fromEntries(initialSamples.map(({ id, caption }) => [id, caption ?? ''])),
    async onSubmit(titles) {
      for (const { id, caption } of samples)
        if (titles[id] !== caption) await updateSample({ id, caption: titles[id] });
    },
    onSuccess: useOwnScreen().closeScreen,
  });
  useDiscardConfirmation(form.formState);

  if (samples.length === 0)
    return <EmptyState icon="checkmark-done-outline" message="All your posts have a picture." />;
  return (
    <FormProvider {...form}>
      <ScrollContent footer={<SubmitButton label="Save" onPress={submitForm} />}>
        <AppText color="secondary">
          {samples.some(({ preview }) => preview?.status === 'pending') &&
            'Some previews are still on their way. '}
          A post without a picture still counts as your work. A title or a cover tells people what it is.
        </AppText>
        {uncoveredSamples.length > 0 && (
          <Button
            variant="tonal"
            icon="images-outline"
            label={
              uncoveredSamples.length > 1
                ? `Choose ${uncoveredSamples.length} covers, in order`
                : 'Choose a cover'
            }
            onPress={() => chooseCovers(uncoveredSamples)}
          />
        )}
        <UploadList scope={COVERS_UPLOAD_SCOPE} />
        {samples.map((sample, index) => (
          <SampleFields key={sample.id} sample={sample} number={index + 1} />
        ))}
      </ScrollContent>
    </FormProvider>
  );
}

/** One step for every Instagram sample whose preview failed. */
export function TitlesAndCoversScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Titles and covers" />}>
      <QueryView query={useOwnProfile()}>{({ samples }) => <TitlesForm allSamples={samples} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  field: { flex: 1 },
});
