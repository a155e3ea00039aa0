import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { usePeopleSearch } from '@/queries/search';
import type { ReactNode } from 'react';
import { PeopleResults } from './PeopleResults';

/** The people behind a post or a handle, above the chat or viewer that named it. */
export function LookupScreen({ route }: ScreenProps<'Lookup'>): ReactNode {
  const { q } = route.params;
  return (
    <Screen header={<ScreenHeader title={q.startsWith('@') ? q : 'Who made it'} />}>
      <PeopleResults results={usePeopleSearch({ q })} input={{ q }} />
    </Screen>
  );
}
