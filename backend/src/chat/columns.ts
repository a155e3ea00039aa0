import type { Message } from '@crewfolk/contract/chat';
import { LISTING_SUMMARY_COLUMNS } from '../catalog/listingSummary';
import type { Config } from '../core/config';
import { buildAttachmentSql } from '../media/columns';
import { signAttachmentUrls } from '../media/signedUrls';
import { PERSON_SUMMARY_COLUMNS } from '../people/columns';

/**
 * SQL condition: a participant can see the message `m`. Both arguments are SQL expressions. A block hides no
 * membership message, or someone could block a member, join unannounced and unblock them.
 */
export function buildMessageIsVisibleSql(threadType: string, viewerId: string): string {
  return `(m.membership_change IS NOT NULL OR can_see_sender(${threadType}, ${viewerId}, m.sender_id))`;
}

/** SQL condition: the viewer may read the name of `u`, who sent `m`. A blocker is told whom they share a group with. */
function buildSenderIsNamedSql(viewerId: string): string {
  return `u.is_active AND (u.id = ${viewerId} OR NOT has_block_between(${viewerId}, u.id)
    OR (m.membership_change IS NOT NULL
      AND EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = u.id OFFSET 0)))`;
}

/** Joins each message `m` and its thread `t` to every participant `p` who can see that message. */
export const VISIBLE_MESSAGES = `messages m JOIN threads t ON t.id = m.thread_id
  JOIN thread_participants p ON p.thread_id = t.id AND ${buildMessageIsVisibleSql('t.type', 'p.user_id')}`;

/**
 * Selects a `Message` from the `messages` row `m`. `viewerId` is an SQL expression. The attachment's URLs
 * are unsigned until the row passes through `signAttachment`.
 */
export function buildMessageColumns(viewerId: string): string {
  return `m.id, m.thread_id AS "threadId", m.sender_id AS "senderId", m.body, m.listing_id AS "listingId",
    m.client_id AS "clientId", m.created_at AS "createdAt", m.changed_at AS "changedAt", m.deleted_at AS "deletedAt",
    m.membership_change AS "membershipChange",
    (SELECT to_json(sender) FROM (
      SELECT ${PERSON_SUMMARY_COLUMNS} FROM users u
      WHERE u.id = m.sender_id AND ${buildSenderIsNamedSql(viewerId)}
    ) sender) AS sender,
    ${buildAttachmentSql('m.media_id')} AS attachment,
    (SELECT to_json(listing) FROM (
      SELECT ${LISTING_SUMMARY_COLUMNS} FROM listings l WHERE l.id = m.listing_id AND can_see_listing(${viewerId}, l.id)
    ) listing) AS listing`;
}

export function signAttachment(config: Config, viewerId: string, message: Message): Message {
  const { attachment } = message;
  return attachment ? { ...message, attachment: signAttachmentUrls(config, viewerId, attachment) } : message;
}
