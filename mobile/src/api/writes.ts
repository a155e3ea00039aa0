import { createKeyedQueue } from '@/lib/keyedQueue';
import { useSessionStore } from '@/store/sessionStore';
import { ApiError } from '@crewfolk/contract/errors';
import { buildRequest, type Route } from '@crewfolk/contract/route';
import { callApi } from './client';

const runInOrder = createKeyedQueue();

/** The newest unanswered write to each URL. */
const pendingWrites = new Map<string, { signature: string; response: Promise<unknown> }>();

async function callInSession<Input extends object, Output>(
  token: string | null,
  route: Route<Input, Output>,
  input: Input,
): Promise<Output> {
  // Neither the request nor its response may reach the next user of this device.
  function assertSameSession(): void {
    if (useSessionStore.getState().token !== token)
      throw new ApiError(401, 'unauthenticated', "You've been signed out.");
  }
  assertSameSession();
  const output = await callApi(route, input);
  assertSameSession();
  return output;
}

/** Sends the writes to one URL in order. A repeat of the newest unanswered write shares its response. */
export function sendWrite<Input extends object, Output>(
  route: Route<Input, Output>,
  input: NoInfer<Input>,
): Promise<Output> {
  const { token } = useSessionStore.getState();
  const { url, ...request } = buildRequest(route, input);
  const signature = JSON.stringify([token, request]);
  const pendingWrite = pendingWrites.get(url);
  if (pendingWrite?.signature === signature) return pendingWrite.response as Promise<Output>;

  const response = runInOrder(url, () => callInSession(token, route, input)).finally(() => {
    if (pendingWrites.get(url)?.response === response) pendingWrites.delete(url);
  });
  pendingWrites.set(url, { signature, response });
  return response;
}
