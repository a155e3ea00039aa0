import { randomUUID } from 'node:crypto';
import { ApiError } from '@crewfolk/contract/errors';
import { groupRoutes, invitationRoutes } from '@crewfolk/contract/groups';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { server } from './support/memoryServer';
import { buildGroup, buildPerson, TIMESTAMP } from './support/records';
import { currentUser, renderScreen } from './support/renderApp';

const person = buildPerson();
const groupId = randomUUID();
const group = buildGroup(currentUser, [person], { id: groupId, inviteeCount: 0, unreadCount: 0 });
const idea = {
  id: randomUUID(),
  groupId,
  author: null,
  text: 'One take',
  pinned: false,
  createdAt: TIMESTAMP,
};
const task = {
  id: randomUUID(),
  groupId,
  title: 'Storyboard',
  assigneeId: person.id,
  dueDate: '2040-03-15',
  status: 'todo',
};

beforeEach(() => {
  server.setItems(groupRoutes.list, [group]);
  server.setResponse(groupRoutes.get, group);
  server.setResponse(invitationRoutes.get, group);
  server.setItems(ideaRoutes.list, [idea]);
  server.setItems(taskRoutes.list, [task]);
  server.setItems(notificationRoutes.list, [
    {
      id: randomUUID(),
      type: 'group_invite',
      refId: groupId,
      actor: person,
      read: true,
      createdAt: TIMESTAMP,
    },
  ]);
});

async function pressTexts(texts) {
  for (const text of texts) fireEvent.press(await screen.findByText(text));
}

function waitForInput(route, expectedInput) {
  return waitFor(() => expect(server.getInputs(route)).toEqual([{ id: groupId, ...expectedInput }]));
}

test.each([
  ['Tabs', { screen: 'Groups' }, "2 members · You're the owner"],
  ['GroupSettings', { groupId }, 'Members can upload files'],
  ['GroupInvitation', { groupId }, 'Kabir Deshmukh'],
  ['Notifications', undefined, 'With Rhea Kulkarni, Kabir Deshmukh'],
])('%s renders the group', async (name, params, expectedText) => {
  await renderScreen(name, params);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a member sees none of the owner's controls", async () => {
  server.setResponse(groupRoutes.get, { ...group, ownerId: person.id });
  await renderScreen('GroupSettings', { groupId });
  await screen.findByText('Leave group');
  expect(screen.queryByText(/^(Invite|Rename|Members can invite|Delete group)$/)).toBeNull();
});

test('the Invite sheet has no checkbox for someone who is already invited', async () => {
  server.setItems(invitationRoutes.listCandidates, [{ ...person, inviteState: 'invited' }]);
  await renderScreen('Group', { groupId });
  await pressTexts(['Invite']);
  await screen.findByText('Invited');
  expect(screen.queryByLabelText('Kabir Deshmukh')).toBeNull();
});

test('a new idea is sent trimmed', async () => {
  server.setResponse(ideaRoutes.create, idea);
  await renderScreen('Group', { groupId });
  await pressTexts(['Ideas', 'Add an idea']);
  fireEvent.changeText(screen.getByLabelText('Idea'), ' Rain machine ');
  await pressTexts(['Share']);
  await waitForInput(ideaRoutes.create, { clientId: expect.any(String), text: 'Rain machine' });
});

test('the owner pins an idea from its menu', async () => {
  server.setResponse(ideaRoutes.setPinned, idea);
  await renderScreen('Group', { groupId });
  await pressTexts(['Ideas']);
  fireEvent.press(await screen.findByLabelText('More options for this idea'));
  await pressTexts(['Pin to top']);
  await waitForInput(ideaRoutes.setPinned, { ideaId: idea.id, pinned: true });
});

test('editing a task sends only the changed fields', async () => {
  server.setResponse(taskRoutes.update, task);
  await renderScreen('Group', { groupId });
  await pressTexts(['Tasks', 'Storyboard', 'Thu 15 Mar 2040', '20', 'Save']);
  await waitForInput(taskRoutes.update, { taskId: task.id, dueDate: '2040-03-20' });
});

test('a task moves back when the server rejects its new status', async () => {
  server.setResponse(taskRoutes.update, new ApiError(500, 'internal_error', 'Something went wrong.'));
  await renderScreen('Group', { groupId });
  await pressTexts(['Tasks']);
  fireEvent.press(await screen.findByLabelText('Done: Storyboard'));
  await screen.findByText('Something went wrong.');
  await waitFor(() => expect(screen.getByLabelText('Done: Storyboard')).not.toBeChecked());
});

test('an author edits their idea', async () => {
  server.setItems(ideaRoutes.list, [{ ...idea, authorId: currentUser.id }]);
  server.setResponse(ideaRoutes.update, idea);
  await renderScreen('Group', { groupId });
  await pressTexts(['Ideas']);
  fireEvent.press(await screen.findByLabelText('More options for this idea'));
  await pressTexts(['Edit idea']);
  fireEvent.changeText(await screen.findByDisplayValue('One take'), 'Two takes');
  await pressTexts(['Save']);
  await waitForInput(ideaRoutes.update, { ideaId: idea.id, text: 'Two takes' });
});

test.each([
  ['todo', 'Kabir Deshmukh · Due 15 Mar 2020 · Overdue'],
  ['done', 'Kabir Deshmukh · Due 15 Mar 2020'],
])('a %s task with a past due date reads "%s"', async (status, expectedText) => {
  server.setItems(taskRoutes.list, [{ ...task, dueDate: '2020-03-15', status }]);
  await renderScreen('Group', { groupId });
  await pressTexts(['Tasks']);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('unchecking a finished task restores its previous status', async () => {
  server.setItems(taskRoutes.list, [{ ...task, status: 'done', reopenStatus: 'doing' }]);
  server.setResponse(taskRoutes.update, task);
  await renderScreen('Group', { groupId });
  await pressTexts(['Tasks']);
  fireEvent.press(await screen.findByLabelText('Done: Storyboard'));
  await waitForInput(taskRoutes.update, { taskId: task.id, status: 'doing' });
});

describe('the assignee picker', () => {
  async function openTaskForm(groupDetails) {
    server.setResponse(groupRoutes.get, groupDetails);
    server.setItems(taskRoutes.list, []);
    await renderScreen('Group', { groupId });
    await pressTexts(['Tasks', 'Add a task']);
  }

  test('lists no members until it is opened', async () => {
    await openTaskForm(group);
    await screen.findByText('Unassigned');
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('omits a member whom the viewer has blocked', async () => {
    await openTaskForm({ ...group, members: [group.members[0], { ...group.members[1], isBlocked: true }] });
    await pressTexts(['Unassigned']);
    expect(await screen.findByRole('radio')).toHaveAccessibleName('Rhea Kulkarni');
  });

  test('adds the handle to a name that two members share', async () => {
    await openTaskForm(buildGroup(currentUser, [person, buildPerson({ handle: 'kabir2' })], { id: groupId }));
    await pressTexts(['Unassigned']);
    expect(await screen.findByText('Kabir Deshmukh (@kabir2)')).toBeOnTheScreen();
  });
});

test('leaving warns that sent invitations are cancelled', async () => {
  server.setResponse(groupRoutes.get, { ...group, ownerId: person.id, sentInvitationCount: 2 });
  await renderScreen('GroupSettings', { groupId });
  await pressTexts(['Leave group']);
  expect(await screen.findByText(/The 2 invitations you sent will be cancelled/)).toBeOnTheScreen();
});

test('cancelling an invitation calls the cancellation route', async () => {
  const invitee = buildPerson({ displayName: 'Anya Sen' });
  server.setResponse(groupRoutes.get, { ...group, invitees: [invitee] });
  server.setResponse(invitationRoutes.cancel, {});
  await renderScreen('GroupSettings', { groupId });
  fireEvent.press(await screen.findByLabelText('Cancel the invitation to Anya Sen'));
  await pressTexts(['Cancel invitation']);
  await waitForInput(invitationRoutes.cancel, { userId: invitee.id });
});

test('deleting a group returns to the list', async () => {
  server.setResponse(groupRoutes.delete, {});
  await renderScreen('GroupSettings', { groupId });
  await pressTexts(['Delete group', 'Delete']);
  expect(await screen.findByText('New group')).toBeOnTheScreen();
});
