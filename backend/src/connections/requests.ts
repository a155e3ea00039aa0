import type { NewConnectionRequest, RequestResult } from '@crewfolk/contract/connections';
import { ApiError } from '@crewfolk/contract/errors';
import type { Relationship } from '@crewfolk/contract/people';
import type { IdInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import type { Transaction } from '../core/database';
import { formatDelay } from '../core/errors';
import { describeSearchContext } from '../search/searchLabel';
import { changeRelationship } from './changes';
import { isRequestHeld } from './heldRequests';
import { assertRequestQuota, loadRequestQuota } from './requestLimit';
import {
  closeConnection,
  closeRequest,
  establishConnection,
  openRequest,
  updateRequestNote,
} from './transitions';

type RequestInput = Omit<NewConnectionRequest, 'listingId'>;

function createRequestClosedError(): ApiError {
  return new ApiError(409, 'request_closed', 'That request is no longer open.');
}

/** Opens a request or accepts a crossed one. Does nothing if the viewer has asked already or is connected. */
async function sendRequest(
  context: UserContext,
  tx: Transaction,
  { connection, canRequestAt }: Relationship,
  { id: otherId, note = null, q = '' }: RequestInput,
): Promise<void> {
  const { viewerId } = context;
  if (connection === 'sent' || connection === 'connected') return;
  const crossedRequest = { requesterId: otherId, addresseeId: viewerId };
  if (connection === 'received' || (await isRequestHeld(tx, crossedRequest)))
    return establishConnection(context, tx, crossedRequest, note);
  if (canRequestAt) {
    const delay = formatDelay(Date.parse(canRequestAt) - Date.now());
    throw new ApiError(409, 'request_cooldown', `You can ask this person again in ${delay}.`);
  }
  await assertRequestQuota(tx, viewerId);
  const foundUnder = await describeSearchContext(tx, q, otherId);
  await openRequest(tx, { requesterId: viewerId, addresseeId: otherId, note, foundUnder });
}

/** `afterRequest` runs in the same transaction, under the pair's lock. If it throws, no request is sent. */
export async function requestConnection(
  context: UserContext,
  input: RequestInput,
  afterRequest?: (tx: Transaction) => Promise<void>,
): Promise<RequestResult> {
  const relationship = await changeRelationship(context, input.id, async (tx, current) => {
    await sendRequest(context, tx, current, input);
    await afterRequest?.(tx);
  });
  const { requestsLeft } = await loadRequestQuota(context.db, context.viewerId);
  return { ...relationship, requestsLeft };
}

export function acceptRequest(context: UserContext, { id }: IdInput): Promise<Relationship> {
  return changeRelationship(context, id, async (tx, { connection }) => {
    if (connection === 'connected') return;
    if (connection !== 'received') throw createRequestClosedError();
    await establishConnection(context, tx, { requesterId: id, addresseeId: context.viewerId });
  });
}

export function declineRequest(context: UserContext, { id }: IdInput): Promise<Relationship> {
  return changeRelationship(context, id, async (tx, { connection }) => {
    if (connection === 'received')
      await closeRequest(context, tx, { userId: context.viewerId, otherId: id }, 'declined');
  });
}

export function withdrawRequest(context: UserContext, { id }: IdInput): Promise<Relationship> {
  return changeRelationship(context, id, async (tx, { connection }) => {
    if (connection === 'connected')
      throw new ApiError(409, 'already_connected', 'They have already accepted your request.');
    if (connection === 'sent')
      await closeRequest(context, tx, { userId: context.viewerId, otherId: id }, 'withdrawn');
  });
}

export function setRequestNote(
  context: UserContext,
  { id, note }: IdInput & { note: string | null },
): Promise<Relationship> {
  return changeRelationship(context, id, async (tx, { connection }) => {
    if (connection !== 'sent') throw createRequestClosedError();
    await updateRequestNote(tx, { userId: context.viewerId, otherId: id }, note);
  });
}

export function endConnection(context: UserContext, { id }: IdInput): Promise<Relationship> {
  return changeRelationship(context, id, (tx) =>
    closeConnection(tx, { userId: context.viewerId, otherId: id }),
  );
}
