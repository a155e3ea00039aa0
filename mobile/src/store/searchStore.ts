import { formatLink } from '@/lib/format';
import { findPostLinks } from '@crewfolk/contract/instagram/posts';
import { shortenSearchText, type SearchFilters } from '@crewfolk/contract/search';
import { create } from 'zustand';
import { addRecentQuery } from './recentQueryStore';
import { registerSessionCleanup } from './sessionStore';

export type SearchTab = 'people' | 'listings' | 'events';

interface SearchState {
  /** What the search box holds. */
  text: string;
  /** What is searched for; it follows `text` after a delay. */
  query: string;
  /** `query` waits for a pause in the typing of a post's link. */
  isEditingLink: boolean;
  /** The crew search that "More" led away from. */
  crewText: string | null;
  filters: SearchFilters;
  tab: SearchTab;
}

// Each key starts a search, which the next one cancels. This merges only a burst such as an autocorrection.
const DEBOUNCE_DELAY_MS = 20;
const LINK_DEBOUNCE_DELAY_MS = 1500;
const INITIAL_STATE: SearchState = {
  text: '',
  query: '',
  isEditingLink: false,
  crewText: null,
  filters: {},
  tab: 'people',
};

export const useSearchStore = create<SearchState>(() => INITIAL_STATE);

registerSessionCleanup(() => useSearchStore.setState(INITIAL_STATE));

let debounceTimer: ReturnType<typeof setTimeout> | undefined;

function applySearchText(): void {
  useSearchStore.setState(({ text }) => ({ query: shortenSearchText(text), isEditingLink: false }));
}

/** Removes the scheme and the tracker from a post's link, which would otherwise fill the search box. */
function shortenPostLink(text: string): string {
  const [, address = ''] = /^\s*(https?:[^\s?]+)\?\S+\s*$/.exec(text) ?? [];
  return findPostLinks(address).length > 0 ? formatLink(address) : text;
}

export function typeSearchText(text: string): void {
  // Each state of a link that is edited by hand would otherwise start a fetch from Instagram.
  const isEditingLink =
    Math.abs(text.length - useSearchStore.getState().text.length) === 1 && findPostLinks(text).length > 0;
  useSearchStore.setState({ text: shortenPostLink(text), crewText: null, isEditingLink });
  clearTimeout(debounceTimer);
  debounceTimer = setTimeout(applySearchText, isEditingLink ? LINK_DEBOUNCE_DELAY_MS : DEBOUNCE_DELAY_MS);
}

/** Searches at once, without adding to the recent searches. */
export function setSearchText(text: string): void {
  typeSearchText(text);
  applySearchText();
}

export function saveRecentQuery(): void {
  addRecentQuery(useSearchStore.getState().query);
}

export function openCraftSearch(craftQuery: string): void {
  const crewText = useSearchStore.getState().text;
  saveRecentQuery();
  setSearchText(craftQuery);
  useSearchStore.setState({ crewText });
}

export function endSearch(): void {
  saveRecentQuery();
  setSearchText('');
  setSearchFilters({});
}

export function setSearchTab(tab: SearchTab): void {
  useSearchStore.setState({ tab });
}

export function setSearchFilters(filters: SearchFilters): void {
  useSearchStore.setState({ filters });
}
