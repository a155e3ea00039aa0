import { followRoutes } from '@crewfolk/contract/connections';
import { groupRoutes, invitationRoutes } from '@crewfolk/contract/groups';
import { notificationRoutes } from '@crewfolk/contract/notifications';

/** Follows each invitee first, which permits the invitation without connecting the two. */
export async function inviteUsers(inviter, group, invitees) {
  for (const { id } of invitees) await inviter.call(followRoutes.follow, { id });
  return inviter.call(invitationRoutes.send, { id: group.id, userIds: invitees.map(({ id }) => id) });
}

export function acceptInvitation(invitee, group) {
  return invitee.call(invitationRoutes.accept, { id: group.id });
}

/** Creates a group that `members` join in order. */
export async function createGroup(owner, members = []) {
  const group = await owner.call(groupRoutes.create, { name: 'Music video' });
  for (const member of members) {
    await inviteUsers(owner, group, [member]);
    await acceptInvitation(member, group);
  }
  return group;
}

export function getGroup(viewer, group) {
  return viewer.call(groupRoutes.get, { id: group.id });
}

export function updateGroup(actor, group, changes) {
  return actor.call(groupRoutes.update, { id: group.id, ...changes });
}

export function removeMember(actor, group, member) {
  return actor.call(groupRoutes.removeMember, { id: group.id, userId: member.id });
}

export async function listNotificationsOfType(user, type) {
  return (await user.listAll(notificationRoutes.list)).filter((notification) => notification.type === type);
}

export function listInviteNotifications(user) {
  return listNotificationsOfType(user, 'group_invite');
}
