import { authRoutes } from '@crewfolk/contract/auth';
import { executeSql } from '../core/database';
import type { Module } from '../core/module';
import { getSessionRoom } from '../core/rooms';
import { implementRoute } from '../core/routes';
import type { Topic } from '../core/topics';
import { loadAddress } from '../profiles/users';
import { formatAddress, parseRecipient } from './addresses';
import { redeemCode } from './redeemCode';
import { sendCode } from './sendCode';
import { signIn } from './signIn';
import { smsRemainingGauge } from './smsAllowance';

/** Published by a trigger on `sessions`. */
const sessionEndedTopic: Topic<{ sessionId: string }> = {
  name: 'session_ended',
  getOrderingKey: ({ sessionId }) => sessionId,
  deliver: ({ io }, { sessionId }) => io.in(getSessionRoom(sessionId)).disconnectSockets(true),
};

export const authModule: Module = {
  routes: [
    implementRoute(authRoutes.getMethods, ({ smsSender }) => ({ email: true, phone: smsSender !== null })),
    implementRoute(authRoutes.requestCode, (context, input) =>
      sendCode(context, parseRecipient(context, input), input.deviceId),
    ),
    implementRoute(authRoutes.verifyCode, async (context, input) => {
      const recipient = parseRecipient(context, input);
      await redeemCode(context, recipient, input);
      return signIn(context.db, recipient.address);
    }),
    implementRoute(authRoutes.signOut, async ({ db, session }) => {
      await executeSql(db, 'DELETE FROM sessions WHERE id = $1', [session.id]);
    }),
    implementRoute(authRoutes.signOutOthers, async ({ db, session }) => {
      await executeSql(db, 'DELETE FROM sessions WHERE account_id = $1 AND id <> $2', [
        session.accountId,
        session.id,
      ]);
    }),
    implementRoute(authRoutes.getAddress, async ({ db, session }) => ({
      address: formatAddress(await loadAddress(db, session.accountId)),
    })),
  ],
  gauges: [smsRemainingGauge],
  topics: [sessionEndedTopic],
};
