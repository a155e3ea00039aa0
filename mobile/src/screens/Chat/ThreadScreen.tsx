import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Touchable } from '@/components/Touchable';
import { navigationRef, openProfile } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/types';
import { useThread } from '@/queries/chat/threads';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import type { Thread } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { getThreadTitle } from './labels';
import { ThreadAvatar } from './ThreadAvatar';
import { ThreadView } from './ThreadView';

/** Opens the thread's group, or the other user's profile. */
function DetailsButton({ thread }: { thread: Thread }): ReactNode {
  const { group, peer } = thread;
  const avatar = <ThreadAvatar thread={thread} size={MIN_TOUCH_SIZE} />;
  if (group) {
    return (
      <Touchable
        aria-label={`Open ${group.name}`}
        onPress={() => navigationRef.navigate('Group', { groupId: group.id })}
      >
        {avatar}
      </Touchable>
    );
  }
  return (
    peer && (
      <Touchable aria-label={`Profile of ${peer.displayName}`} onPress={() => openProfile(peer.id)}>
        {avatar}
      </Touchable>
    )
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { threadId } = route.params;
  const thread = useThread({ id: threadId }).data;
  const header = thread ? (
    <ScreenHeader title={getThreadTitle(thread)} trailing={<DetailsButton thread={thread} />} />
  ) : (
    <ScreenHeader title="Chat" />
  );

  return (
    <Screen header={header}>
      <ThreadView threadId={threadId} />
    </Screen>
  );
}
