import { AppText } from '@/components/AppText';
import { Chip, ChipGroup } from '@/components/Chip';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { submitSearch, useHashtagSuggestions } from '@/queries/search';
import { removeRecentQuery, useSearchStore } from '@/store/searchStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const EXAMPLE_QUERIES = [
  'drummer in Pune',
  'bridal MUA',
  'DOP for a short film',
  'dancer, stylist and editor in Mumbai',
];

function QuerySection({ title, queries }: { title: string; queries: string[] }): ReactNode {
  if (queries.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} />
      <ChipGroup>
        {queries.map((query) => (
          <Chip key={query} label={query} onPress={() => submitSearch(query)} />
        ))}
      </ChipGroup>
    </View>
  );
}

export function SearchStart(): ReactNode {
  const recentQueries = useSearchStore((state) => state.recentQueries);
  const popularHashtags = useHashtagSuggestions({ prefix: '' }).data?.items ?? [];

  return (
    <ScrollContent>
      <HeroCard
        label="Find your crew"
        title="Say who you need."
        message="Describe the job, search a hashtag, or paste an Instagram link."
      />
      <QuerySection title="Try" queries={EXAMPLE_QUERIES} />
      <QuerySection title="Popular hashtags" queries={popularHashtags.map((hashtag) => `#${hashtag}`)} />
      {recentQueries.length > 0 && (
        <View>
          <SectionHeader title="Recent" />
          {recentQueries.map((query) => (
            <ListRow
              key={query}
              title={<AppText>{query}</AppText>}
              numberOfLines={1}
              leading={<Icon name="time-outline" color="secondary" />}
              trailing={
                <IconButton
                  variant="plain"
                  icon="close"
                  label={`Forget ${query}`}
                  onPress={() => removeRecentQuery(query)}
                />
              }
              onPress={() => submitSearch(query)}
            />
          ))}
        </View>
      )}
    </ScrollContent>
  );
}
