// Navigation for code that runs outside a screen, such as dialogs, toasts and recycled list rows.
import { submitSearch } from '@/queries/search';
import { setSearchFilters, setSearchTab } from '@/store/searchStore';
import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackParams } from './types';

export const navigationRef = createNavigationContainerRef<StackParams>();

export function goBack(): void {
  navigationRef.goBack();
}

export function openProfile(userId: string, searchQuery?: string): void {
  navigationRef.navigate('Profile', { userId, searchQuery });
}

export function openViewer(params: StackParams['SampleViewer']): void {
  navigationRef.navigate('SampleViewer', params);
}

/** Shows who is behind a post's link or an @handle. */
export function openLookup(q: string): void {
  navigationRef.navigate('Lookup', { q });
}

export function openThread(threadId: string): void {
  navigationRef.navigate('Thread', { threadId });
}

export function openGroup({ id }: { id: string }): void {
  navigationRef.navigate('Group', { groupId: id });
}

export function openSearch(): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Search' }));
}

/** Opens Search with `text` alone. */
export function searchPeople(text: string): void {
  setSearchFilters({});
  setSearchTab('people');
  submitSearch(text);
  openSearch();
}
