import { assertOnline, createUnreachableError } from '@/api/client';
import { invalidateRoute } from '@/api/queryClient';
import { getConnectedSocket, useSocketEvent } from '@/api/socket';
import { chatRoutes, type Message, type NewMessage, type SendResult } from '@crewfolk/contract/chat';
import { ApiError } from '@crewfolk/contract/errors';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 8000;

function refetchThread({ threadId }: Message): void {
  invalidateRoute(chatRoutes.listMessages, { id: threadId });
  invalidateRoute(chatRoutes.listThreads);
}

export async function sendMessage(message: NewMessage): Promise<void> {
  assertOnline();
  const result = (await getConnectedSocket()
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('message:send', message)
    .catch(() => Promise.reject(createUnreachableError()))) as SendResult;
  if ('error' in result) throw new ApiError(422, result.error.code, result.error.message);
  refetchThread(result);
}

export function useChatUpdates(): void {
  useSocketEvent('message:new', refetchThread);
}
