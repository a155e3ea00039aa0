import { joinDetails } from '@/lib/format';
import type { GroupMember } from '@crewfolk/contract/groups';
import { DELETED_USER_NAME, type PersonSummary } from '@crewfolk/contract/people';
import type { Task } from '@crewfolk/contract/tasks';
import { formatCount } from '@crewfolk/contract/text';

/** Adds the handle if another of `members` has the same name. */
export function getMemberName(person: PersonSummary | null, members: GroupMember[]): string {
  if (!person) return DELETED_USER_NAME;
  const isAmbiguous = members.some(
    (other) =>
      other.userId !== person.id &&
      other.person?.displayName.toLowerCase() === person.displayName.toLowerCase(),
  );
  return isAmbiguous ? `${person.displayName} (@${person.handle})` : person.displayName;
}

export function getAssigneeName(
  { assigneeId, assignee }: Pick<Task, 'assigneeId' | 'assignee'>,
  members: GroupMember[],
): string {
  if (!assigneeId) return 'Unassigned';
  const member = members.find(({ userId }) => userId === assigneeId);
  return getMemberName(member ? member.person : assignee, members);
}

export function describeGroupSize(memberCount: number, inviteeCount: number): string {
  return joinDetails([formatCount(memberCount, 'member'), inviteeCount > 0 && `${inviteeCount} invited`]);
}
