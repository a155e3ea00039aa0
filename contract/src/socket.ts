import type { ChatCommands, ChatEvents } from './chat';
import type { ConnectionEvents } from './connections';
import type { GroupEvents } from './groups';
import type { NotificationEvents } from './notifications';
import type { ProfileEvents } from './profiles';

export interface ServerEvents
  extends ChatEvents, ConnectionEvents, GroupEvents, NotificationEvents, ProfileEvents {
  /** The server may have missed events while its database listener was down; the client must refetch. */
  'sync:required': () => void;
}

export type ClientEvents = ChatCommands;
