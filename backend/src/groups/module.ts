import { groupRoutes, invitationRoutes } from '@crewfolk/contract/groups';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { taskRoutes } from '@crewfolk/contract/tasks';
import type { Module } from '../core/module';
import { implementRoute } from '../core/routes';
import { deleteGroup, purgeDeletedGroupsJob } from './deletion';
import { createGroup, updateGroup } from './groups';
import { groupHooks } from './hooks';
import { createIdea, deleteIdea, ideasChangedTopic, listIdeas, setIdeaPinned, updateIdea } from './ideas';
import { deleteMemberPosts, deleteMemberPostsJob, removeMember } from './memberRemoval';
import { transferOwnership } from './ownership';
import { listGroups, listGroupsForInvitee, listInviteCandidates, loadGroupDetails } from './queries';
import {
  acceptInvitation,
  declineInvitation,
  listReceivedInvitations,
  loadInvitation,
} from './receivedInvitations';
import { cancelInvitation, sendInvitations } from './sendInvitations';
import { listTasks, loadTask, taskChangedTopic } from './taskQueries';
import { createTask, deleteTask, updateTask } from './tasks';
import { groupChangedTopic, membershipEndedTopic } from './topics';

export const groupsModule: Module = {
  routes: [
    implementRoute(groupRoutes.list, listGroups),
    implementRoute(groupRoutes.create, createGroup),
    implementRoute(groupRoutes.get, ({ db, viewerId }, { id }) => loadGroupDetails(db, viewerId, id)),
    implementRoute(groupRoutes.update, updateGroup),
    implementRoute(groupRoutes.delete, deleteGroup),
    implementRoute(groupRoutes.transferOwnership, transferOwnership),
    implementRoute(groupRoutes.removeMember, removeMember),
    implementRoute(groupRoutes.deleteMemberPosts, deleteMemberPosts),
    implementRoute(invitationRoutes.listCandidates, listInviteCandidates),
    implementRoute(invitationRoutes.listGroupsForUser, listGroupsForInvitee),
    implementRoute(invitationRoutes.send, sendInvitations),
    implementRoute(invitationRoutes.cancel, cancelInvitation),
    implementRoute(invitationRoutes.listReceived, listReceivedInvitations),
    implementRoute(invitationRoutes.get, ({ db, viewerId }, { id }) => loadInvitation(db, viewerId, id)),
    implementRoute(invitationRoutes.accept, acceptInvitation),
    implementRoute(invitationRoutes.decline, declineInvitation),
    implementRoute(ideaRoutes.list, listIdeas),
    implementRoute(ideaRoutes.create, createIdea),
    implementRoute(ideaRoutes.update, updateIdea),
    implementRoute(ideaRoutes.setPinned, setIdeaPinned),
    implementRoute(ideaRoutes.delete, deleteIdea),
    implementRoute(taskRoutes.list, listTasks),
    implementRoute(taskRoutes.get, ({ db, viewerId }, { id }) => loadTask(db, viewerId, id)),
    implementRoute(taskRoutes.create, createTask),
    implementRoute(taskRoutes.update, updateTask),
    implementRoute(taskRoutes.delete, deleteTask),
  ],
  topics: [groupChangedTopic, membershipEndedTopic, ideasChangedTopic, taskChangedTopic],
  jobs: [purgeDeletedGroupsJob, deleteMemberPostsJob],
  hooks: groupHooks,
};
