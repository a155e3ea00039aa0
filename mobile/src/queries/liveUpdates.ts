import { invalidateAllQueries } from '@/api/queryClient';
import { openSocket, subscribeToMissedEvents, subscribeToSocketEvent } from '@/api/socket';
import { reportUnexpectedError } from '@/services/errorReports';
import { useSessionStore } from '@/store/sessionStore';
import { useEffect } from 'react';
import { useOutboxSender } from './chat/outboxSender';
import { refreshCurrentUser } from './session/session';

function refetchCurrentUser(): void {
  refreshCurrentUser().catch(reportUnexpectedError);
}

subscribeToMissedEvents(invalidateAllQueries);
subscribeToMissedEvents(refetchCurrentUser);
subscribeToSocketEvent('profile:changed', refetchCurrentUser);

/** Keeps the socket open and the outbox sending for as long as the calling component is mounted. */
export function useLiveUpdates(): void {
  const token = useSessionStore((state) => state.token);
  useEffect(() => (token ? openSocket(token) : undefined), [token]);
  useOutboxSender();
}
