import { Chip, ChipRow } from '@/components/Chip';
import { pasteText } from '@/components/clipboard';
import { CityFilterChip, DisciplineFilterChip } from '@/components/FilterChips';
import { useBackButton } from '@/hooks/useBackButton';
import { submitSearch } from '@/queries/search';
import { setSearchFilters, setSearchText, useSearchStore } from '@/store/searchStore';
import type { QueryChip, SearchFilters } from '@crewfolk/contract/search';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

interface Props {
  isSearching: boolean;
  hidesUnsetFilters: boolean;
  queryChips: QueryChip[];
}

const FILTER_NAMES = ['discipline', 'city', 'instagram'] as const;

function BackToCrewChip({ crewText }: { crewText: string }): ReactNode {
  const returnToCrew = (): void => setSearchText(crewText);
  useBackButton(returnToCrew, useIsFocused());
  return <Chip icon="chevron-back" label="Back to crew" onPress={returnToCrew} />;
}

/** The filters that are set come first, so none limits the results unseen; then the query's chips. */
export function SearchChips({ isSearching, hidesUnsetFilters, queryChips }: Props): ReactNode {
  const filters = useSearchStore((state) => state.filters);
  const crewText = useSearchStore((state) => state.crewText);
  const isPeopleTab = useSearchStore((state) => state.tab === 'people');
  const rowRef = useRef<ScrollView>(null);
  useEffect(() => rowRef.current?.scrollTo({ x: 0 }), [filters, crewText]);

  const filterChips: Record<keyof SearchFilters, ReactNode> = {
    discipline: (
      <DisciplineFilterChip
        key="discipline"
        value={filters.discipline}
        onChange={(discipline) => setSearchFilters({ ...filters, discipline })}
      />
    ),
    city: (
      <CityFilterChip
        key="city"
        value={filters.city}
        onChange={(city) => setSearchFilters({ ...filters, city })}
      />
    ),
    instagram: isPeopleTab && (
      <Chip
        key="instagram"
        variant="toggle"
        icon="logo-instagram"
        label="On Instagram"
        isSelected={filters.instagram}
        onPress={() => setSearchFilters({ ...filters, instagram: filters.instagram ? undefined : true })}
      />
    ),
  };

  const chips = [
    !isSearching && (
      <Chip key="paste" icon="clipboard-outline" label="Paste link" onPress={() => pasteText(submitSearch)} />
    ),
    crewText !== null && <BackToCrewChip key="crew" crewText={crewText} />,
    ...FILTER_NAMES.filter((name) => filters[name]).map((name) => filterChips[name]),
    ...queryChips.map(({ label, remainingQuery }) => (
      <Chip
        key={label}
        variant="soft"
        label={label}
        accessibilityLabel={`Remove ${label}`}
        trailingIcon="close"
        onPress={() => setSearchText(remainingQuery)}
      />
    )),
    ...FILTER_NAMES.filter((name) => !filters[name] && !hidesUnsetFilters).map((name) => filterChips[name]),
  ];
  return <ChipRow ref={rowRef}>{chips}</ChipRow>;
}
