import type { PushToken } from '@crewfolk/contract/push';
import { executeSql, runTransaction } from '../core/database';
import type { RequestContext } from '../core/routes';

/** A token identifies a device, so it moves to whoever registered it last. */
export function registerPushToken(
  { db, session, viewerId }: RequestContext,
  { token, platform }: PushToken,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await executeSql(tx, 'DELETE FROM push_tokens WHERE session_id = $1', [session.id]);
    await executeSql(
      tx,
      `INSERT INTO push_tokens (token, session_id, user_id, platform) VALUES ($1, $2, $3, $4)
       ON CONFLICT (token) DO UPDATE SET session_id = $2, user_id = $3, platform = $4`,
      [token, session.id, viewerId, platform],
    );
  });
}
