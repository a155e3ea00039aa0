import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { navigationRef } from '@/navigation/actions';
import { submitSearch } from '@/queries/search';
import { setSearchFilters } from '@/store/searchStore';
import { SPACING } from '@/theme/layout';
import type { SearchAction, SearchNotice } from '@crewfolk/contract/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function getActionButton(action: SearchAction): ButtonProps {
  switch (action.type) {
    case 'addCity':
      return {
        variant: 'tonal',
        label: 'Add your city',
        onPress: () => navigationRef.navigate('EditProfile'),
      };
    case 'clearFilters':
      return { variant: 'tonal', label: 'Clear filters', onPress: () => setSearchFilters({}) };
    case 'search':
      return {
        variant: 'tonal',
        label: `Search for ${action.label}`,
        onPress: () => submitSearch(action.query),
      };
  }
}

/** What a search says above its results. */
export function SearchNote({ message, action }: SearchNotice): ReactNode {
  if (!message) return null;
  return (
    <View style={styles.container}>
      <AppText variant="detail" color="secondary" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...getActionButton(action)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingBottom: 10 },
  message: { flex: 1 },
});
