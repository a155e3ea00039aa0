import type { Thread } from '@crewfolk/contract/chat';
import { DELETED_USER_NAME } from '@crewfolk/contract/people';

export function getThreadTitle({ peer }: Thread): string {
  return peer?.displayName ?? DELETED_USER_NAME;
}
