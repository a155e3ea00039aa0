import { chatRoutes, newMessageSchema } from '@crewfolk/contract/chat';
import { parseInput } from '@crewfolk/contract/validation';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { listMessages } from './history';
import { messageTopic } from './messages';
import { sendMessage } from './send';
import { listThreads, loadDirectThread, loadThread } from './threads';

export const chatModule: Module = {
  routes: [
    implementRoute(chatRoutes.listThreads, listThreads),
    implementRoute(chatRoutes.openDirectThread, (context, { userId }) => loadDirectThread(context, userId)),
    implementRoute(chatRoutes.getThread, (context, { id }) => loadThread(context, id)),
    implementRoute(chatRoutes.listMessages, listMessages),
  ],
  commands: [
    {
      event: 'message:send',
      handle: (context, payload) => sendMessage(context, parseInput(newMessageSchema, payload)),
    },
  ],
  topics: [messageTopic],
};
