import { randomUUID } from 'node:crypto';
import { sendMessage } from '@crewfolk/backend/chat/send';
import type { UserContext } from '@crewfolk/backend/core/context';
import { executeSql } from '@crewfolk/backend/core/database';
import { createReport } from '@crewfolk/backend/support/reports';
import { openSupportThread } from '@crewfolk/backend/support/threads';
import type { Message } from '@crewfolk/contract/chat';
import type { GetActor } from './accounts';

async function sendSupportMessage(actor: UserContext, body: string): Promise<Message> {
  const thread = await openSupportThread(actor);
  return sendMessage(actor, { threadId: thread.id, body, clientId: randomUUID() });
}

/** Leaves one ticket waiting and one report open, so the agents' views have a row each. */
export async function seedSupport(getActor: GetActor): Promise<void> {
  const rhea = getActor('rhea');
  const question = await sendSupportMessage(
    rhea,
    'One of my reels shows as a plain card. Can it have a picture?',
  );
  await executeSql(rhea.db, 'SELECT reply_to_ticket($1, $2, $3)', [
    'rhea',
    'Hi Rhea! That happens when Instagram gives us no preview. Open the reel under Your work and add a cover of your own.',
    question.id,
  ]);
  await sendSupportMessage(rhea, 'That worked, thanks. Does the cover show in search too?');

  await createReport(getActor('meera'), {
    targetType: 'user',
    targetId: getActor('bboy_yash').viewerId,
    reason: 'impersonation',
    details: "The first picture is from my crew's show, and we aren't credited.",
  });
}
