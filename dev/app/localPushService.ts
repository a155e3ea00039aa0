import { subscribeToSocketEvent } from '@/api/socket';
import type { PushService } from '@/services/services';
import { randomUUID } from 'expo-crypto';

/** Stands in for a push vendor: the token is fake, and notifications come from the socket. */
export const localPushService: PushService = {
  register: () => Promise.resolve(`local-${randomUUID()}`),
  onReceive: (callback) => subscribeToSocketEvent('notification:new', callback),
};
