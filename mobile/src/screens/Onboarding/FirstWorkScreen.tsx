import { Button } from '@/components/Button';
import { confirmDiscard } from '@/components/forms/useDiscardConfirmation';
import { SampleTile } from '@/components/samples/SampleTile';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { convertToTile } from '@/lib/samples';
import { useLiveUpdates } from '@/queries/liveUpdates';
import { useOwnProfile } from '@/queries/profiles';
import { useCurrentUser } from '@/queries/session/currentUser';
import { setPreferences } from '@/store/preferenceStore';
import { SPACING } from '@/theme/layout';
import { formatCount } from '@crewfolk/contract/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PasteBox } from '../Portfolio/PasteBox';
import { usePastedPosts } from '../Portfolio/usePastedPosts';
import { AvatarEditor } from '../Profile/AvatarEditor';
import { STEP_COUNT, StepHeading } from './StepHeading';

const endOnboarding = (): void => setPreferences({ isOnboardingPending: false });

/** Onboarding's last step, which can be skipped. It follows the form because uploads need a profile. */
export function FirstWorkScreen(): ReactNode {
  const user = useCurrentUser();
  const posts = usePastedPosts();
  const samples = useOwnProfile().data?.samples ?? [];
  const isEmpty = !user.avatarUrl && samples.length === 0;
  useLiveUpdates();

  const footer = (
    <Button
      variant={isEmpty ? 'outline' : 'primary'}
      label={isEmpty ? 'Skip for now' : 'Finish'}
      isLoading={posts.isSaving}
      onPress={posts.text.trim() ? () => confirmDiscard(endOnboarding) : endOnboarding}
    />
  );
  return (
    <Screen>
      <ScrollContent footer={footer}>
        <View />
        <StepHeading
          number={STEP_COUNT}
          title="Show your work"
          message="People choose by what they see. Add a photo and paste a few Instagram posts."
        />
        <AvatarEditor />
        <PasteBox posts={posts} />
        <View
          accessible
          role="img"
          aria-label={`${formatCount(samples.length, 'post')} added`}
          style={styles.tiles}
        >
          {samples.map((sample) => (
            <SampleTile key={sample.id} sample={convertToTile(sample)} size={88} />
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
