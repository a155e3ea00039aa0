import type { Message, NewMessage } from '@crewfolk/contract/chat';
import { parseMediaId } from '@crewfolk/contract/media';
import type { UserContext } from '../core/context';
import { queryRow } from '../core/database';
import { consumeRateLimit } from '../core/rateLimits';
import { buildMessageColumns, signAttachment } from './columns';
import { assertNoPostingError, type PostingResult } from './permissions';

const SEND_QUERY = `SELECT result.error_code AS "errorCode", ${buildMessageColumns('$2')}
  FROM send_message($1, $2, $3, $4, $5, $6) result, LATERAL (SELECT (result.message).*) m`;

export async function sendMessage(
  { db, config, rateLimiters, viewerId }: UserContext,
  { threadId, body, clientId, attachment, listingId }: NewMessage,
): Promise<Message> {
  await consumeRateLimit(rateLimiters.messages, viewerId, 'You have sent a lot of messages.');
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
