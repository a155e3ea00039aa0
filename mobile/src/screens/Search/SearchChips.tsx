import { Chip, ChipRow } from '@/components/Chip';
import { CityFilterChip, DisciplineFilterChip } from '@/components/FilterChips';
import { setSearchFilters, setSearchText, useSearchStore } from '@/store/searchStore';
import type { QueryChip } from '@crewfolk/contract/search';
import type { ReactNode } from 'react';

/** What the query was understood as, then the hard filters. */
export function SearchChips({ queryChips }: { queryChips: QueryChip[] }): ReactNode {
  const filters = useSearchStore((state) => state.filters);
  const isPeopleTab = useSearchStore((state) => state.tab === 'people');
  return (
    <ChipRow>
      {queryChips.map(({ label, remainingQuery }) => (
        <Chip
          key={label}
          variant="soft"
          label={label}
          accessibilityLabel={`Remove ${label}`}
          trailingIcon="close"
          onPress={() => setSearchText(remainingQuery)}
        />
      ))}
      <DisciplineFilterChip
        value={filters.discipline}
        onChange={(discipline) => setSearchFilters({ ...filters, discipline })}
      />
      <CityFilterChip value={filters.city} onChange={(city) => setSearchFilters({ ...filters, city })} />
      {isPeopleTab && (
        <Chip
          variant="toggle"
          icon="logo-instagram"
          label="On Instagram"
          isSelected={filters.instagram}
          onPress={() => setSearchFilters({ ...filters, instagram: filters.instagram ? undefined : true })}
        />
      )}
    </ChipRow>
  );
}
