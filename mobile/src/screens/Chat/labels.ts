import { getFirstName } from '@/lib/format';
import type { OutboxEntry } from '@/store/outboxStore';
import {
  MEMBERSHIP_CHANGE_TEXTS,
  type MembershipChange,
  type Message,
  type Thread,
} from '@crewfolk/contract/chat';
import { DELETED_USER_NAME } from '@crewfolk/contract/people';

const SUPPORT_NAME = 'Crewfolk support';

export const DELETED_MESSAGE_TEXT = 'Message deleted';
export const UNAVAILABLE_LISTING_TEXT = 'This listing is no longer available';

export function getThreadTitle({ type, group, peer, blockedPeerName }: Thread): string {
  if (type === 'support') return SUPPORT_NAME;
  return group?.name ?? peer?.displayName ?? blockedPeerName ?? DELETED_USER_NAME;
}

export function getSenderName({ sender }: Message, thread: Thread): string {
  if (sender) return sender.displayName;
  return thread.type === 'group' ? DELETED_USER_NAME : getThreadTitle(thread);
}

export function describeMembershipChange(person: Message['sender'], change: MembershipChange): string {
  return `${person?.displayName ?? DELETED_USER_NAME} ${MEMBERSHIP_CHANGE_TEXTS[change]}`;
}

export function getReadOnlyNotice({ blockedPeerName }: Thread): string {
  return blockedPeerName
    ? `This chat is read-only because you blocked ${blockedPeerName}.`
    : "This chat is read-only because you're no longer connected.";
}

export function getEntryText({ fileName, attachment, body }: OutboxEntry): string {
  return fileName ?? attachment?.name ?? body;
}

/** The line under a thread's title in the list. */
export function getThreadPreview({ type, lastMessage, blockedPeerName }: Thread, viewerId: string): string {
  if (blockedPeerName) return 'You blocked this person';
  if (!lastMessage) return 'No messages yet';
  const { body, attachment, listing, sender, senderId, deletedAt, membershipChange } = lastMessage;
  if (membershipChange) return describeMembershipChange(sender, membershipChange);
  if (deletedAt) return DELETED_MESSAGE_TEXT;

  const text = body || attachment?.name || listing?.title || UNAVAILABLE_LISTING_TEXT;
  if (senderId === viewerId) return `You: ${text}`;
  return type === 'group' ? `${sender ? getFirstName(sender) : DELETED_USER_NAME}: ${text}` : text;
}
