import type { InviteState } from '@crewfolk/contract/groups';

/** Why a person cannot be invited; `null` when they can. */
export const INVITE_STATE_LABELS: Record<InviteState, string | null> = {
  invitable: null,
  invited: 'Invited',
  member: 'Already a member',
  removed: 'Only the owner can invite them back',
};
