import { usePagedQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { formatElapsedTime } from '@/lib/format';
import { openSearch, openThread } from '@/navigation/actions';
import { chatRoutes, type Thread } from '@crewfolk/contract/chat';
import type { ReactElement, ReactNode } from 'react';
import { getThreadTitle } from './threadTitle';

function renderThread({ item }: { item: Thread }): ReactElement {
  return (
    <Card>
      <ListRow
        title={getThreadTitle(item)}
        subtitle={item.lastMessage?.body ?? 'No messages yet'}
        numberOfLines={1}
        leading={<Avatar person={item.peer} />}
        trailing={
          <AppText variant="detail" color="secondary">
            {formatElapsedTime(item.lastMessageAt)}
          </AppText>
        }
        onPress={() => openThread(item.id)}
      />
    </Card>
  );
}

export function ChatsScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Chats" />}>
      <PagedList
        query={usePagedQuery(chatRoutes.listThreads, {})}
        emptyState={{
          icon: 'chatbubbles-outline',
          title: 'No chats yet',
          message: 'A chat opens as soon as someone accepts your request.',
          action: { label: 'Find creators', onPress: openSearch },
        }}
        renderItem={renderThread}
      />
    </Screen>
  );
}
