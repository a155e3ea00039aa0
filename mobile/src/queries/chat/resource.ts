import { Resource } from '@/api/resource';
import { connections } from '../connections/resource';

/** The list of chats, each thread's summary and the unread count. Message histories catch up by themselves. */
export const threads = new Resource({
  isLive: true,
  changesOn: ['thread:read', 'thread:changed', 'group:changed'],
  dependsOn: [connections],
});
