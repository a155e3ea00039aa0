import { getServices } from '@/services/services';
import { clearSession } from '@/store/sessionStore';
import { runAction } from '@/store/toastStore';
import type { ErrorBody } from '@crewfolk/contract/errors';
import type { ClientEvents, ServerEvents } from '@crewfolk/contract/socket';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand';
import { createUnreachableError } from './client';

type AppSocket = Socket<ServerEvents, ClientEvents>;
type SocketEvents = ServerEvents & { connect: () => void };

const RECONNECT_DELAY_MS = 1000;
const CONNECTION_TIMEOUT_MS = 5000;

const socketStore = createStore<{ socket: AppSocket | null }>(() => ({ socket: null }));

/** Keeps a socket connected while the device is online. Returns a function that closes it. */
export function openSocket(token: string): () => void {
  const { apiUrl, buildSocketCredentials } = getServices();
  const socket: AppSocket = io(apiUrl, {
    transports: ['websocket'],
    ...buildSocketCredentials(token),
    autoConnect: false,
    forceNew: true,
  });
  const syncConnection = (): void => void (onlineManager.isOnline() ? socket.connect() : socket.disconnect());

  // Socket.IO does not reconnect after the server rejects the handshake or closes the socket.
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
    if (error.data?.code === 'unauthenticated') runAction(clearSession);
    else if (!socket.active) reconnectTimer = setTimeout(syncConnection, RECONNECT_DELAY_MS);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') reconnectTimer = setTimeout(syncConnection, 0);
  });

  const unsubscribers = [onlineManager.subscribe(syncConnection), focusManager.subscribe(syncConnection)];
  socketStore.setState({ socket });
  syncConnection();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    clearTimeout(reconnectTimer);
    socket.disconnect();
    socketStore.setState({ socket: null });
  };
}

/** Follows whichever socket is open. Returns a function that removes the listener. */
export function subscribeToSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  listener: SocketEvents[Name],
): () => void {
  const addListener = (socket: Socket | null): void => void socket?.on<string>(name, listener);
  const removeListener = (socket: Socket | null): void => void socket?.off<string>(name, listener);

  addListener(socketStore.getState().socket);
  const unsubscribeFromStore = socketStore.subscribe((current, previous) => {
    removeListener(previous.socket);
    addListener(current.socket);
  });
  return () => {
    unsubscribeFromStore();
    removeListener(socketStore.getState().socket);
  };
}

/** Calls `listener` whenever events may have been missed, by this device or by the server. */
export function subscribeToMissedEvents(listener: () => void): void {
  subscribeToSocketEvent('connect', listener);
  subscribeToSocketEvent('sync:required', listener);
}

export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  listener: SocketEvents[Name],
): void {
  const handleEvent = useEffectEvent(listener as (...args: unknown[]) => void);
  useEffect(() => subscribeToSocketEvent(name, (...args: unknown[]) => handleEvent(...args)), [name]);
}

/** Resolves when the socket connects, the device goes offline or the timeout passes. */
function waitForConnectionOutcome(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, CONNECTION_TIMEOUT_MS);
    const unsubscribers = [
      subscribeToSocketEvent('connect', stopWaiting),
      onlineManager.subscribe(stopWaiting),
    ];

    function stopWaiting(): void {
      clearTimeout(timer);
      for (const unsubscribe of unsubscribers) unsubscribe();
      resolve();
    }
  });
}

/** Rejects with an `ApiError` if the socket does not connect in time. */
export async function waitForConnectedSocket(): Promise<AppSocket> {
  const { socket } = socketStore.getState();
  if (!socket?.connected) await waitForConnectionOutcome();
  if (!socket?.connected) throw createUnreachableError();
  return socket;
}
