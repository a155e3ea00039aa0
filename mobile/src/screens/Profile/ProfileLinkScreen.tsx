import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { useOwnScreen } from '@/hooks/useOwnScreen';
import type { ScreenProps } from '@/navigation/types';
import { useHandleOwner } from '@/queries/profiles';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

/** Resolves a profile link's handle, and gives way to that profile. */
export function ProfileLinkScreen({ route }: ScreenProps<'ProfileLink'>): ReactNode {
  const query = useHandleOwner({ handle: route.params.handle });
  const userId = query.data?.id;
  const replaceScreen = useEffectEvent(useOwnScreen().replaceScreen<'Profile'>);
  useEffect(() => {
    if (userId) replaceScreen('Profile', { userId });
  }, [userId]);

  return (
    <Screen header={<ScreenHeader title={`@${route.params.handle}`} />}>
      <QueryView query={query}>{() => <Skeleton />}</QueryView>
    </Screen>
  );
}
