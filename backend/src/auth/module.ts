import { authRoutes, CODE_LIFETIME_MINUTES } from '@crewfolk/contract/auth';
import { executeSql } from '../core/database';
import type { Topic } from '../core/events';
import type { Module } from '../core/module';
import { getSessionRoom } from '../core/rooms';
import { implementRoute } from '../core/routes';
import { parseRecipient } from './addresses';
import { redeemCode, sendCode } from './codes';
import { signIn } from './signIn';

/** Published by a trigger on `sessions`. */
const sessionEndedTopic: Topic<{ sessionId: string }> = {
  name: 'session_ended',
  getOrderingKey: ({ sessionId }) => sessionId,
  deliver: ({ io }, { sessionId }) => io.in(getSessionRoom(sessionId)).disconnectSockets(true),
};

export const authModule: Module = {
  routes: [
    implementRoute(authRoutes.getMethods, ({ smsSender }) => ({ email: true, phone: smsSender !== null })),
    implementRoute(authRoutes.requestCode, async (context, input) => {
      await sendCode(context, parseRecipient(context, input), context.request.ip ?? '');
      return { expiresInMinutes: CODE_LIFETIME_MINUTES };
    }),
    implementRoute(authRoutes.verifyCode, async (context, input) => {
      const { address } = parseRecipient(context, input);
      await redeemCode(context, address, input.code);
      return signIn(context.db, address);
    }),
    implementRoute(authRoutes.signOut, async ({ db, session }) => {
      await executeSql(db, 'DELETE FROM sessions WHERE id = $1', [session.id]);
    }),
  ],
  topics: [sessionEndedTopic],
};
