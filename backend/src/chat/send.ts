import type { Message, NewMessage } from '@crewfolk/contract/chat';
import { parseMediaId } from '@crewfolk/contract/media';
import { secondsInHour } from 'date-fns/constants';
import type { UserContext } from '../core/context';
import { queryRow } from '../core/database';
import { enforceRateLimit, type RateLimit } from '../core/rateLimits';
import { buildMessageColumns, signAttachment } from './columns';
import { assertNoPostingError, type PostingResult } from './permissions';

export const MESSAGE_LIMIT: RateLimit = {
  name: 'messages',
  points: 12_000,
  durationSeconds: secondsInHour,
  store: 'memory',
  reason: 'You have sent a lot of messages.',
};

const SEND_QUERY = `SELECT result.error_code AS "errorCode", ${buildMessageColumns('$2')}
  FROM send_message($1, $2, $3, $4, $5, $6) result, LATERAL (SELECT (result.message).*) m`;

export async function sendMessage(
  context: UserContext,
  { threadId, body, clientId, attachment, listingId }: NewMessage,
): Promise<Message> {
  const { db, config, viewerId } = context;
  await enforceRateLimit(context, MESSAGE_LIMIT, viewerId);
  const mediaId = attachment && parseMediaId(attachment.url);
  const { errorCode, ...message } = await queryRow<Message & PostingResult>(db, SEND_QUERY, [
    threadId,
    viewerId,
    body,
    clientId,
    mediaId,
    listingId,
  ]);
  assertNoPostingError(errorCode);
  return signAttachment(config, viewerId, message);
}
