// Navigation for code that runs outside a screen, such as dialogs, toasts and recycled list rows.
import { submitSearch } from '@/queries/search';
import { setSearchFilters } from '@/store/searchStore';
import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackParams } from './types';

export const navigationRef = createNavigationContainerRef<StackParams>();

export function goBack(): void {
  navigationRef.goBack();
}

export function openProfile(userId: string, searchQuery?: string): void {
  navigationRef.navigate('Profile', { userId, searchQuery });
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

export function searchHashtag(hashtag: string): void {
  setSearchFilters({});
  submitSearch(`#${hashtag}`);
  openSearch();
}
