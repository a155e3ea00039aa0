import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import type { PagedQuery } from '@/lib/pagedData';
import { SPACING } from '@/theme/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props<Item> {
  title: string;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
}

/** A paged list on a profile. Most are empty, so it renders nothing until it has items or fails. */
export function ProfileSection<Item>({ title, query, renderItem }: Props<Item>): ReactNode {
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const items = data?.items ?? [];
  if (items.length === 0 && !isError) return null;

  const noun = title.toLowerCase();
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {items.map(renderItem)}
      {isError && (
        <Button variant="text" label={`Couldn't load ${noun}. Retry`} onPress={() => void refetch()} />
      )}
      {hasNextPage && (
        <Button
          variant="text"
          label={`More ${noun}`}
          isLoading={isFetching}
          onPress={() => void fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
});
