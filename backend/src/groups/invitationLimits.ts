import { secondsInDay, secondsInWeek } from 'date-fns/constants';
import type { UserContext } from '../core/context';
import type { Transaction } from '../core/database';
import { enforceRateLimitInTransaction, type RateLimit } from '../core/rateLimits';

export interface Invitee {
  id: string;
  displayName: string;
  isConnected: boolean;
}

export const INVITATION_LIMIT = {
  name: 'invitations',
  points: 300,
  durationSeconds: secondsInDay,
  store: 'database',
  reason: 'That would be more than 300 invitations in a day.',
} satisfies RateLimit;

const STRANGER_LIMIT = {
  name: 'strangerInvitations',
  points: 3,
  durationSeconds: secondsInWeek,
  store: 'database',
} satisfies Omit<RateLimit, 'reason'>;

/** Counts invitations as they are sent, so a refusal never shows that one was held or declined. */
export async function enforceInvitationLimits(
  { config, viewerId }: UserContext,
  tx: Transaction,
  invitees: Invitee[],
): Promise<void> {
  await enforceRateLimitInTransaction({ tx, config }, INVITATION_LIMIT, viewerId, invitees.length);
  for (const { id, displayName } of invitees.filter(({ isConnected }) => !isConnected)) {
    const reason = `Until you are connected, you can invite ${displayName} ${STRANGER_LIMIT.points} times a week.`;
    await enforceRateLimitInTransaction({ tx, config }, { ...STRANGER_LIMIT, reason }, `${viewerId}:${id}`);
  }
}
