import { chatRoutes, newMessageSchema } from '@crewfolk/contract/chat';
import { parseInput } from '@crewfolk/contract/validation';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { listFiles, listMessages } from './history';
import { chatHooks } from './hooks';
import { deleteMessage } from './messages';
import { sendMessage } from './send';
import { listThreads, loadDirectThread, loadThread } from './threads';
import { CHAT_TOPICS } from './topics';
import { countUnreadMessages, markThreadRead } from './unread';

export const chatModule: Module = {
  routes: [
    implementRoute(chatRoutes.listThreads, listThreads),
    implementRoute(chatRoutes.openDirectThread, (context, { userId }) => loadDirectThread(context, userId)),
    implementRoute(chatRoutes.getThread, (context, { id }) => loadThread(context, id)),
    implementRoute(chatRoutes.listMessages, listMessages),
    implementRoute(chatRoutes.listFiles, listFiles),
    implementRoute(chatRoutes.countUnread, countUnreadMessages),
    implementRoute(chatRoutes.markRead, markThreadRead),
    implementRoute(chatRoutes.deleteMessage, deleteMessage),
  ],
  commands: [
    {
      event: 'message:send',
      handle: (context, payload) => sendMessage(context, parseInput(newMessageSchema, payload)),
    },
  ],
  topics: CHAT_TOPICS,
  hooks: chatHooks,
};
