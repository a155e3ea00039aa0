import type { PagedData } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { PagedList } from '@/components/PagedList';
import { setSearchFilters } from '@/store/searchStore';
import { SPACING } from '@/theme/layout';
import {
  NO_CREATORS_MESSAGE,
  type PersonResult,
  type SearchFilters,
  type SearchPage,
} from '@crewfolk/contract/search';
import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ResultRow } from './ResultRow';
import { WorkSheet } from './WorkSheet';

interface Props {
  results: UseInfiniteQueryResult<PagedData<SearchPage<PersonResult>>>;
  searchQuery: string;
  filters: SearchFilters;
}

const CLEAR_FILTERS_ACTION = {
  label: 'Clear filters',
  variant: 'tonal',
  onPress: () => setSearchFilters({}),
} as const;

export function PeopleResults({ results, searchQuery, filters }: Props): ReactNode {
  const listRef = useRef<FlashListRef<PersonResult>>(null);
  const [sheetPerson, setSheetPerson] = useState<PersonResult | null>(null);
  const message = results.data?.firstPage?.message;
  const hasResults = Boolean(results.data?.items.length);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchQuery, filters]);

  return (
    <>
      <PagedList
        ref={listRef}
        query={results}
        emptyState={{
          icon: 'search-outline',
          message: message ?? NO_CREATORS_MESSAGE,
          action: Object.values(filters).some(Boolean) ? CLEAR_FILTERS_ACTION : undefined,
        }}
        ListHeaderComponent={
          message && hasResults ? (
            <AppText variant="detail" color="secondary" style={styles.message}>
              {message}
            </AppText>
          ) : null
        }
        renderItem={({ item, index }) => (
          <ResultRow
            person={item}
            startsSection={item.section?.title !== results.data?.items[index - 1]?.section?.title}
            searchQuery={searchQuery}
            onOpenWork={setSheetPerson}
          />
        )}
      />
      {sheetPerson && (
        <WorkSheet person={sheetPerson} searchQuery={searchQuery} onClose={() => setSheetPerson(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingBottom: SPACING.xs },
});
