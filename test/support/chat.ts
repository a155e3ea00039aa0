import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@crewfolk/contract/chat';

/** Resolves with the acknowledgement: the stored message, or `{ error }`. */
export async function sendChatMessage(sender, threadId, fields) {
  const socket = await sender.connectSocket();
  const message = { threadId, body: 'Hello', clientId: randomUUID(), ...fields };
  return socket.emitWithAck('message:send', message).finally(() => socket.disconnect());
}

export function createPdf(sizeBytes = 100) {
  return Buffer.alloc(sizeBytes, '%PDF-1.7\n');
}

export async function sendAttachment(sender, threadId, { content = createPdf(), name, as } = {}) {
  const attachment = await sender.uploadFile(content, name, { threadId, as });
  return sendChatMessage(sender, threadId, { body: '', attachment });
}

/** Lists the messages that users wrote, without a group's joins and leaves. */
export async function listMessages(viewer, threadId) {
  const messages = await viewer.listAll(chatRoutes.listMessages, { id: threadId });
  return messages.filter(({ membershipChange }) => !membershipChange);
}

export function getThread(viewer, threadId) {
  return viewer.call(chatRoutes.getThread, { id: threadId });
}
