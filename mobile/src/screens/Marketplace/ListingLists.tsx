import { Chip, ChipRow } from '@/components/Chip';
import type { EmptyStateProps } from '@/components/EmptyState';
import { CityFilterChip, DisciplineFilterChip } from '@/components/FilterChips';
import { PagedList } from '@/components/PagedList';
import { useOpenListings, useOwnListings } from '@/queries/marketplace';
import type { ListingFilters, ListingKind } from '@crewfolk/contract/marketplace';
import type { ReactNode } from 'react';
import { BudgetFilterChip } from './BudgetFilterChip';
import { ListingCard } from './ListingCard';

interface Props {
  kind: ListingKind;
  filters: ListingFilters;
  onChangeFilters: (filters: ListingFilters) => void;
}

function getEmptyState({ kind, filters, onChangeFilters }: Props): EmptyStateProps {
  if (!Object.values(filters).some(Boolean)) {
    return { icon: 'briefcase-outline', title: `No ${kind}s yet`, message: 'Tap Post to add the first one.' };
  }
  return {
    icon: 'search-outline',
    message: `No ${kind}s match these filters.`,
    action: { label: 'Clear filters', variant: 'tonal', onPress: () => onChangeFilters({}) },
  };
}

export function OpenListingList(props: Props): ReactNode {
  const { kind, filters, onChangeFilters } = props;
  const input = { ...filters, kind };
  const updateFilters = (changes: ListingFilters): void => onChangeFilters({ ...filters, ...changes });
  return (
    <>
      <ChipRow>
        <DisciplineFilterChip
          value={filters.discipline}
          onChange={(discipline) => updateFilters({ discipline })}
        />
        <CityFilterChip value={filters.city} onChange={(city) => updateFilters({ city })} />
        <BudgetFilterChip budget={filters} onChange={updateFilters} />
        <Chip
          variant="toggle"
          label="Remote"
          isSelected={filters.remote}
          onPress={() => updateFilters({ remote: filters.remote ? undefined : true })}
        />
      </ChipRow>
      <PagedList
        // Another tab or filter starts at the top.
        key={JSON.stringify(input)}
        query={useOpenListings(input)}
        emptyState={getEmptyState(props)}
        renderItem={({ item }) => <ListingCard listing={item} />}
      />
    </>
  );
}

export function OwnListingList(): ReactNode {
  return (
    <PagedList
      query={useOwnListings({})}
      emptyState={{
        icon: 'briefcase-outline',
        title: 'Nothing posted yet',
        message: 'Post a gig to hire someone, or a service to get hired.',
      }}
      renderItem={({ item }) => <ListingCard listing={item} />}
    />
  );
}
