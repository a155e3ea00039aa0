import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { openSearch } from '@/navigation/actions';
import { useThreads } from '@/queries/chat/threads';
import type { ReactNode } from 'react';
import { ThreadRow } from './ThreadRow';
import { UndeliverableMessages } from './UndeliverableMessages';

export function ChatsScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Chats" />}>
      <PagedList
        query={useThreads({})}
        emptyState={{
          icon: 'chatbubbles-outline',
          title: 'No chats yet',
          message: 'A chat opens as soon as someone accepts your request.',
          action: { label: 'Find creators', onPress: openSearch },
        }}
        ListHeaderComponent={<UndeliverableMessages />}
        renderItem={({ item }) => <ThreadRow thread={item} />}
      />
    </Screen>
  );
}
