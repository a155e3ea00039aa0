import { ChipRow } from '@/components/Chip';
import type { EmptyStateProps } from '@/components/EmptyState';
import { CityFilterChip, DisciplineFilterChip } from '@/components/FilterChips';
import { PagedList } from '@/components/PagedList';
import { useBookedEvents, useHostedEvents, useUpcomingEvents } from '@/queries/events';
import type { CatalogFilters } from '@crewfolk/contract/catalog';
import type { HostedEvent } from '@crewfolk/contract/events';
import type { ReactElement, ReactNode } from 'react';
import { EventCard } from './EventCard';

interface Props {
  filters: CatalogFilters;
  onChangeFilters: (filters: CatalogFilters) => void;
}

const renderEvent = ({ item }: { item: HostedEvent }): ReactElement => <EventCard event={item} />;

export function UpcomingEventList({ filters, onChangeFilters }: Props): ReactNode {
  const emptyState: EmptyStateProps = Object.values(filters).some(Boolean)
    ? {
        icon: 'search-outline',
        message: 'No events match these filters.',
        action: { label: 'Clear filters', variant: 'tonal', onPress: () => onChangeFilters({}) },
      }
    : {
        icon: 'calendar-outline',
        title: 'Nothing coming up',
        message: 'Host a jam, a workshop or a screening.',
      };
  return (
    <>
      <ChipRow>
        <DisciplineFilterChip
          value={filters.discipline}
          onChange={(discipline) => onChangeFilters({ ...filters, discipline })}
        />
        <CityFilterChip value={filters.city} onChange={(city) => onChangeFilters({ ...filters, city })} />
      </ChipRow>
      <PagedList
        // Another filter starts at the top.
        key={JSON.stringify(filters)}
        query={useUpcomingEvents(filters)}
        emptyState={emptyState}
        renderItem={renderEvent}
      />
    </>
  );
}

export function BookedEventList(): ReactNode {
  return (
    <PagedList
      query={useBookedEvents({})}
      emptyState={{
        icon: 'ticket-outline',
        title: 'No bookings',
        message: 'Open an upcoming event and tap Book.',
      }}
      renderItem={renderEvent}
    />
  );
}

export function HostedEventList(): ReactNode {
  return (
    <PagedList
      query={useHostedEvents({})}
      emptyState={{
        icon: 'mic-outline',
        title: 'Not hosting yet',
        message: 'Tap Host an event, and creators can book a seat.',
      }}
      renderItem={renderEvent}
    />
  );
}
