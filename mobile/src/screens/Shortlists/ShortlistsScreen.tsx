import { ListFooterButtons } from '@/components/ListFooterButtons';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ShortlistNameDialog } from '@/components/shortlists/ShortlistNameDialog';
import { ShortlistRow } from '@/components/shortlists/ShortlistRow';
import { useShortlists } from '@/queries/shortlists';
import { openDialog } from '@/store/dialogStore';
import type { ReactNode } from 'react';

export function ShortlistsScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Your shortlists" />}>
      <PagedList
        query={useShortlists({})}
        emptyState={{
          icon: 'bookmark-outline',
          title: 'No shortlists yet',
          message: 'Tap the bookmark on a search result to keep someone for a project.',
        }}
        renderItem={({ item }) => <ShortlistRow shortlist={item} />}
      />
      <ListFooterButtons
        buttons={[
          { label: 'New shortlist', icon: 'add', onPress: () => openDialog(<ShortlistNameDialog />) },
        ]}
      />
    </Screen>
  );
}
