import { queryClient } from '@/api/queryClient';
import { openSocket, useSocketEvent } from '@/api/socket';
import { refreshCurrentUser } from '@/auth/session';
import { reportUnexpectedError } from '@/lib/errors';
import { useSessionStore } from '@/store/sessionStore';
import { useEffect } from 'react';
import { useChatUpdates } from './chat';
import { useEventUpdates } from './events';
import { useGroupUpdates } from './groups';
import { useMarketplaceUpdates } from './marketplace';
import { useNotificationUpdates } from './notifications';
import { useRelationshipUpdates } from './relationships/queries';
import { useSampleUpdates } from './samples';

function refetchCurrentUser(): void {
  refreshCurrentUser().catch(reportUnexpectedError);
}

function refetchEverything(): void {
  void queryClient.invalidateQueries();
  refetchCurrentUser();
}

/** Keeps the signed-in user's data current for as long as the calling component is mounted. */
export function useLiveUpdates(): void {
  const token = useSessionStore((state) => state.token);
  useEffect(() => (token ? openSocket(token) : undefined), [token]);

  useSocketEvent('connect', refetchEverything);
  useSocketEvent('sync:required', refetchEverything);
  useSocketEvent('profile:changed', refetchCurrentUser);

  useChatUpdates();
  useEventUpdates();
  useGroupUpdates();
  useMarketplaceUpdates();
  useNotificationUpdates();
  useRelationshipUpdates();
  useSampleUpdates();
}
