import { invalidateRoute } from '@/api/queryClient';
import { Resource } from '@/api/resource';
import { prefetchCardImages, prefetchImages } from '@/services/imagePrefetch';
import { saveRecentQuery, setSearchText, useSearchStore } from '@/store/searchStore';
import { eventRoutes } from '@crewfolk/contract/events';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { searchRoutes, shortenSearchText, type PeoplePage } from '@crewfolk/contract/search';
import { storePageRelationships, storeRelationships } from './connections/relationships';

const search = new Resource();

const isPostPending = ({ post }: PeoplePage): boolean => post?.status === 'pending';

const CARDS_BELOW_POST = 2;

// Results keep their order while the user opens them one by one. Their relationships are live.
export const usePeopleSearch = search.definePagedQuery(searchRoutes.searchPeople, {
  refetchesOnFocus: false,
  keepsPreviousData: true,
  discardsUnusedData: true,
  isIncomplete: isPostPending,
  onResponse(page, requestedAt) {
    const { post, items } = page;
    if (post?.thumbnailUrl) prefetchImages([post.thumbnailUrl]);
    prefetchCardImages(post ? items.slice(0, CARDS_BELOW_POST) : items);
    storePageRelationships(page, requestedAt);
  },
});

/** `q` is a post's link. */
export const usePostMembers = search.definePagedQuery(searchRoutes.searchPeople, {
  refetchesOnFocus: false,
  isIncomplete: isPostPending,
  onResponse: storePageRelationships,
});

export const useSearchStart = search.defineQuery(searchRoutes.getStart, {
  onResponse: ({ items, newWork }, requestedAt) =>
    storeRelationships([...items, ...newWork.map(({ person }) => person)], requestedAt),
});

const SUGGESTIONS = { refetchesOnFocus: false, keepsPreviousData: true };

export const useHashtagSuggestions = search.defineQuery(searchRoutes.suggestHashtags, SUGGESTIONS);
export const useCitySuggestions = search.defineQuery(searchRoutes.suggestCities, {
  ...SUGGESTIONS,
  discardsUnusedData: true,
});
export const useTimeZoneSuggestions = search.defineQuery(eventRoutes.suggestTimeZones, SUGGESTIONS);

export function submitSearch(text: string): void {
  // An unchanged query would otherwise send no request.
  if (shortenSearchText(text) === useSearchStore.getState().query) {
    for (const route of [searchRoutes.searchPeople, listingRoutes.search, eventRoutes.search])
      invalidateRoute(route);
  }
  setSearchText(text);
  saveRecentQuery();
}
