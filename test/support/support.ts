import { supportRoutes } from '@crewfolk/contract/support';
import { sendChatMessage } from './chat';

export function sendReport(reporter, targetType, target, fields) {
  return reporter.call(supportRoutes.createReport, {
    targetType,
    targetId: target.id,
    reason: 'spam',
    ...fields,
  });
}

export async function sendSupportMessage(user, body = 'I need help') {
  const thread = await user.call(supportRoutes.openThread);
  return sendChatMessage(user, thread.id, { body });
}
