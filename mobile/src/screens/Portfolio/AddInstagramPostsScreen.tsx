import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import { getSampleName, isPlainLink } from '@/lib/samples';
import { useOwnProfile } from '@/queries/profiles';
import type { ReactNode } from 'react';
import { confirmSampleRemoval } from './confirmSampleRemoval';
import { PasteBox } from './PasteBox';
import { SampleRow } from './SampleRow';
import { usePastedPosts } from './usePastedPosts';

export function AddInstagramPostsScreen(): ReactNode {
  const posts = usePastedPosts();
  const samples = useOwnProfile().data?.samples.filter(({ id }) => posts.sampleIds.includes(id)) ?? [];
  const { closeScreen, replaceScreen } = useOwnScreen();
  useDiscardConfirmation({ isDirty: posts.text.trim() !== '', isSubmitting: false });

  function finishAdding(): void {
    if (samples.some(isPlainLink)) replaceScreen('TitlesAndCovers', undefined);
    else closeScreen();
  }

  return (
    <Screen header={<ScreenHeader title="Add Instagram posts" />}>
      <ScrollContent
        footer={
          <Button
            label={samples.length > 0 ? `Done · ${samples.length} added` : 'Done'}
            onPress={finishAdding}
          />
        }
      >
        <PasteBox posts={posts} />
        {samples.map((sample) => (
          <SampleRow
            key={sample.id}
            sample={sample}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                label={`Remove ${getSampleName(sample)}`}
                onPress={() => confirmSampleRemoval(sample)}
              />
            }
          />
        ))}
        {samples.length + posts.rejections.length === 0 && (
          <EmptyState
            icon="logo-instagram"
            title="Your portfolio in one paste"
            message="In Instagram, open a post or reel, tap Share, then Copy link. Crewfolk never signs in to your Instagram."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
