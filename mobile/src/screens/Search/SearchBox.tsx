import { Chip, ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { submitSearch, useHashtagSuggestions } from '@/queries/search';
import { endSearch, typeSearchText, useSearchStore } from '@/store/searchStore';
import { HASHTAG_CHARACTER, normalizeHashtag } from '@crewfolk/contract/hashtags';
import { memo, type ReactNode } from 'react';

const TRAILING_HASHTAG = new RegExp(`#${HASHTAG_CHARACTER}{0,50}$`, 'u');

function HashtagSuggestions({
  prefix,
  onSelect,
}: {
  prefix: string;
  onSelect: (hashtag: string) => void;
}): ReactNode {
  const items = useHashtagSuggestions({ prefix }).data?.items ?? [];
  const hashtags = items.filter((hashtag) => hashtag.startsWith(prefix) && hashtag !== prefix);
  if (hashtags.length === 0) return null;
  return (
    <ChipRow>
      {hashtags.map((hashtag) => (
        <Chip
          key={hashtag}
          variant="soft"
          icon="search-outline"
          label={`#${hashtag}`}
          onPress={() => onSelect(hashtag)}
        />
      ))}
    </ChipRow>
  );
}

/** Only this component reads the text as it is typed, so a keystroke does not re-render the results. */
export const SearchBox = memo(function SearchBox({ isSearching }: { isSearching: boolean }): ReactNode {
  const text = useSearchStore((state) => state.text);
  const typedHashtag = TRAILING_HASHTAG.exec(text);
  return (
    <>
      <SearchField
        label="Search"
        placeholder="Say who you need, or paste a reel"
        multiline
        leading={isSearching && <IconButton icon="chevron-back" label="Close search" onPress={endSearch} />}
        value={text}
        onChangeText={typeSearchText}
        onSubmitEditing={() => submitSearch(text)}
      />
      {typedHashtag && (
        <HashtagSuggestions
          prefix={normalizeHashtag(typedHashtag[0])}
          onSelect={(hashtag) => submitSearch(`${text.slice(0, typedHashtag.index)}#${hashtag} `)}
        />
      )}
    </>
  );
});
