import { useApiQuery } from '@/api/queries';
import { Avatar } from '@/components/Avatar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Touchable } from '@/components/Touchable';
import { openProfile } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/types';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { chatRoutes } from '@crewfolk/contract/chat';
import type { ReactNode } from 'react';
import { getThreadTitle } from './threadTitle';
import { ThreadView } from './ThreadView';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { threadId } = route.params;
  const thread = useApiQuery(chatRoutes.getThread, { id: threadId }).data;
  const peer = thread?.peer;
  const profileButton = peer && (
    <Touchable aria-label={`Profile of ${peer.displayName}`} onPress={() => openProfile(peer.id)}>
      <Avatar person={peer} size={MIN_TOUCH_SIZE} />
    </Touchable>
  );

  return (
    <Screen
      header={<ScreenHeader title={thread ? getThreadTitle(thread) : 'Chat'} trailing={profileButton} />}
    >
      <ThreadView key={threadId} threadId={threadId} />
    </Screen>
  );
}
