import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { uploadFromFiles, uploadFromGallery } from '@/components/media/pickers';
import { showMenu } from '@/components/overlays/MenuDialog';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { UploadList } from '@/components/UploadList';
import { getSampleName, isPlainLink } from '@/lib/samples';
import { navigationRef } from '@/navigation/actions';
import { useOwnProfile } from '@/queries/profiles';
import { reorderSamples, SAMPLE_UPLOAD_TARGET } from '@/queries/samples';
import { runAction } from '@/store/toastStore';
import { MAX_SAMPLE_COUNT, type WorkSample } from '@crewfolk/contract/samples';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { confirmSampleRemoval } from './confirmSampleRemoval';
import { SampleRow } from './SampleRow';

function AddSampleButtons({ freeSlotCount }: { freeSlotCount: number }): ReactNode {
  const navigation = useNavigation();
  const isDisabled = freeSlotCount === 0;

  const addFromGallery = (): Promise<void> =>
    uploadFromGallery(SAMPLE_UPLOAD_TARGET, { allowsVideos: true, maxCount: freeSlotCount });
  const addDocument = (): Promise<void> =>
    uploadFromFiles(SAMPLE_UPLOAD_TARGET, ['application/pdf', 'audio/*']);

  return (
    <View style={styles.stack}>
      <Button
        icon="logo-instagram"
        label="Add Instagram posts"
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('AddInstagramPosts')}
      />
      <ButtonRow
        buttons={[
          {
            variant: 'outline',
            icon: 'images-outline',
            label: 'Photo or video',
            isDisabled,
            onPress: () => runAction(addFromGallery),
          },
          {
            variant: 'outline',
            icon: 'document-outline',
            label: 'PDF or audio',
            isDisabled,
            onPress: () => runAction(addDocument),
          },
        ]}
      />
    </View>
  );
}

function SampleList({ samples }: { samples: WorkSample[] }): ReactNode {
  function showSampleMenu(sample: WorkSample, index: number): void {
    const others = samples.filter((other) => other !== sample);
    const moveSample = (newIndex: number): void =>
      runAction(() =>
        reorderSamples({
          ids: [...others.slice(0, newIndex), sample, ...others.slice(newIndex)].map(({ id }) => id),
        }),
      );
    showMenu(getSampleName(sample), [
      index > 1 && { label: 'Move to the top', icon: 'star-outline', onPress: () => moveSample(0) },
      index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveSample(index - 1) },
      index < others.length && {
        label: 'Move down',
        icon: 'arrow-down',
        onPress: () => moveSample(index + 1),
      },
      {
        label: 'Remove',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmSampleRemoval(sample),
      },
    ]);
  }

  if (samples.length === 0) {
    return (
      <EmptyState
        icon="images-outline"
        title="No work yet"
        message="Add your best pieces. The first three show in search."
      />
    );
  }
  return (
    <View style={styles.stack}>
      <AppText variant="detail" color="secondary">
        {samples.length} of {MAX_SAMPLE_COUNT} samples. The first three show in search.
      </AppText>
      {samples.some(isPlainLink) && (
        <Button
          variant="tonal"
          icon="create-outline"
          label="Add titles and covers"
          onPress={() => navigationRef.navigate('TitlesAndCovers')}
        />
      )}
      {samples.map((sample, index) => (
        <SampleRow
          key={sample.id}
          sample={sample}
          trailing={
            <IconButton
              variant="plain"
              icon="swap-vertical"
              label={`Move or remove ${getSampleName(sample)}`}
              onPress={() => showSampleMenu(sample, index)}
            />
          }
        />
      ))}
    </View>
  );
}

export function PortfolioScreen(): ReactNode {
  const profile = useOwnProfile();
  return (
    <Screen header={<ScreenHeader title="Your work" />}>
      <QueryView query={profile}>
        {({ samples }) => (
          <ScrollContent>
            <AddSampleButtons freeSlotCount={MAX_SAMPLE_COUNT - samples.length} />
            <UploadList scope={SAMPLE_UPLOAD_TARGET.scope} />
            <SampleList samples={samples} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
});
