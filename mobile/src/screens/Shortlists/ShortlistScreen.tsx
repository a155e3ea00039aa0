import { IconButton } from '@/components/IconButton';
import { IconText } from '@/components/IconText';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { showMenu, type MenuItem } from '@/components/overlays/MenuDialog';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { ShortlistNameDialog } from '@/components/shortlists/ShortlistNameDialog';
import { useCardList } from '@/hooks/useCardList';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import { useWrite } from '@/hooks/useWrite';
import { openSearch } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/types';
import { deleteShortlist, useShortlist, useShortlistedPeople } from '@/queries/shortlists';
import { openDialog } from '@/store/dialogStore';
import type { Shortlist, ShortlistedPerson } from '@crewfolk/contract/shortlists';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShortlistActions } from './ShortlistActions';
import { ShortlistedPersonCard } from './ShortlistedPersonCard';

const getSectionTitle = ({ craft }: ShortlistedPerson): string => craft?.plural ?? 'Others';

function ShortlistMenuButton({ shortlist }: { shortlist: Shortlist }): ReactNode {
  const { startWrite } = useWrite(deleteShortlist, { onSuccess: useOwnScreen().closeScreen });

  function confirmDeletion(): void {
    showConfirmation({
      title: `Delete ${shortlist.name}?`,
      message: 'Your notes on it are deleted too. Your requests, connections and groups stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => startWrite({ id: shortlist.id }),
    });
  }

  const items: MenuItem[] = [
    {
      label: 'Rename',
      icon: 'create-outline',
      onPress: () => openDialog(<ShortlistNameDialog shortlist={shortlist} />),
    },
    { label: 'Delete shortlist', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="More options"
      onPress={() => showMenu(shortlist.name, items)}
    />
  );
}

export function ShortlistScreen({ route }: ScreenProps<'Shortlist'>): ReactNode {
  const id = route.params.shortlistId;
  const shortlist = useShortlist({ id }).data;
  const people = useShortlistedPeople({ id });
  const listId = useCardList(people);

  function renderPerson({ item, index }: ListRenderItemInfo<ShortlistedPerson>): ReactElement {
    const previous = people.data?.items[index - 1];
    const title = getSectionTitle(item);
    return (
      <>
        {title !== (previous && getSectionTitle(previous)) && <SectionHeader title={title} />}
        <ShortlistedPersonCard person={item} shortlistId={id} groupId={shortlist?.groupId} listId={listId} />
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={shortlist?.name ?? 'Shortlist'}
          trailing={shortlist && <ShortlistMenuButton shortlist={shortlist} />}
        />
      }
    >
      <View style={styles.privacy}>
        <IconText icon="lock-closed-outline" color="secondary">
          Only you see this list
        </IconText>
      </View>
      <PagedList
        query={people}
        emptyState={{
          icon: 'bookmark-outline',
          title: 'Nobody saved yet',
          message: 'Tap the bookmark on a search result to add them here.',
          action: { label: 'Find creators', onPress: openSearch },
        }}
        renderItem={renderPerson}
      />
      {shortlist && <ShortlistActions shortlist={shortlist} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: { alignItems: 'center' },
});
