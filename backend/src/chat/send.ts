import type { Message, NewMessage } from '@crewfolk/contract/chat';
import { createValidationError } from '@crewfolk/contract/errors';
import { parseMediaId } from '@crewfolk/contract/media';
import type { UserContext } from '../core/context';
import { queryRow } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { consumeRateLimit } from '../core/rateLimits';
import { createNotConnectedError, createUploadsDisabledError } from '../media/attachments';
import { buildMessageColumns, signAttachment } from './columns';

/** Maps each refusal code of the SQL function `send_message` to its error. */
const REFUSAL_ERRORS = {
  not_participant: () => createNotFoundError('chat'),
  not_connected: createNotConnectedError,
  uploads_disabled: createUploadsDisabledError,
  invalid_attachment: () =>
    createValidationError({ attachment: "That file isn't available. Attach it again." }),
  invalid_listing: () => createNotFoundError('listing'),
} satisfies Record<string, () => Error>;

const SEND_QUERY = `SELECT result.refusal, ${buildMessageColumns('$2')}
  FROM send_message($1, $2, $3, $4, $5, $6) result, LATERAL (SELECT (result.message).*) m`;

export async function sendMessage(
  { db, config, rateLimiters, viewerId }: UserContext,
  { threadId, body, clientId, attachment, listingId }: NewMessage,
): Promise<Message> {
  await consumeRateLimit(rateLimiters.messages, viewerId, 'You have sent a lot of messages.');
  const mediaId = attachment && parseMediaId(attachment.url);
  const { refusal, ...message } = await queryRow<Message & { refusal: keyof typeof REFUSAL_ERRORS | null }>(
    db,
    SEND_QUERY,
    [threadId, viewerId, body, clientId, mediaId, listingId],
  );
  if (refusal) throw REFUSAL_ERRORS[refusal]();
  return signAttachment(config, viewerId, message);
}
