import { chatRoutes } from '@crewfolk/contract/chat';
import { blockRoutes } from '@crewfolk/contract/connections';
import { taskRoutes } from '@crewfolk/contract/tasks';
import { connectUsers } from '../support/apiClient';
import { sendChatMessage } from '../support/chat';
import { createImage } from '../support/fixtures';
import {
  acceptInvitation,
  createGroup,
  getGroup,
  inviteUsers,
  listInviteNotifications,
  removeMember,
} from '../support/groups';
import {
  chooseFile,
  getButton,
  getCard,
  getTextbox,
  getVisibleText,
  pressButtons,
  selectTab,
} from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, signInAsDemoUser, test } from './support/fixtures';

let owner;
let member;

test.beforeEach(async () => {
  owner = await createUser({ displayName: 'Bodhi Roy' });
  member = await createUser({ displayName: 'Anya Sen' });
});

const readDeviceStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('Acceptance 5: Group setup', async ({ openApp }) => {
  await connectUsers(owner, member);
  await connectUsers(owner, await createUser({ displayName: 'Chitra Rao' }));
  const ownerPage = await openApp(owner, '/groups');
  const memberPage = await openApp(member, '/notifications');

  await getButton(ownerPage, 'New group').click();
  await getTextbox(ownerPage, 'Group name').fill('Music video');
  await pressButtons(ownerPage, ['Create', 'Invite']);
  await ownerPage.getByRole('checkbox', { name: 'Chitra Rao' }).click();
  await checkScreen(ownerPage, 'group-invite-sheet');
  await ownerPage.getByRole('searchbox').fill('any');
  await expect(ownerPage.getByRole('checkbox')).toHaveCount(1);
  await ownerPage.getByRole('checkbox', { name: 'Anya Sen' }).click();
  await getButton(ownerPage, 'Send 2 invitations').click();

  await expect(memberPage.getByText('With Bodhi Roy')).toBeVisible();
  await getButton(memberPage, 'Accept').click();

  await expect(memberPage.getByRole('heading', { name: 'Music video' })).toBeVisible();
  await expect(memberPage.getByRole('tab')).toHaveText(['Chat', 'Ideas', 'Files', 'Tasks']);
});

test('Acceptance 6: Upload permission', async ({ openApp }) => {
  const group = await createGroup(owner, [member]);
  const ownerPage = await openApp(owner, `/groups/${group.id}/settings`);
  const memberPage = await openApp(member, `/groups/${group.id}`);
  await ownerPage.getByRole('switch', { name: 'Members can upload files' }).click();
  await expect.poll(() => getGroup(member, group)).toMatchObject({ membersCanUpload: false });

  await getButton(memberPage, 'Attach').click();
  await chooseFile(memberPage, 'File', {
    name: 'still.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage(),
  });

  await expect(memberPage.getByText('Only the owner can upload files in this group.')).toBeVisible();
  expect(await owner.listAll(chatRoutes.listFiles, { id: group.threadId })).toEqual([]);
});

test('Acceptance 7: Task status', async ({ openApp }) => {
  const { id } = await createGroup(owner, [member]);
  const ownerPage = await openApp(owner, `/groups/${id}`);
  const memberPage = await openApp(member, `/groups/${id}`);
  const statusHeadings = ownerPage.getByRole('heading', { name: /^(To do|Doing|Done)$/i });
  await selectTab(memberPage, 'Tasks');
  await selectTab(ownerPage, 'Tasks');
  await getButton(ownerPage, 'Add a task').click();
  await getTextbox(ownerPage, 'Title').fill('Storyboard');
  await getButton(ownerPage, 'Assignee: Unassigned').click();
  await checkScreen(ownerPage, 'group-assignee-picker');
  await ownerPage.getByRole('radio', { name: 'Anya Sen' }).click();
  await getButton(ownerPage, 'Save').click();
  await expect(statusHeadings).toHaveText(['To do']);

  await memberPage.getByRole('checkbox', { name: 'Done: Storyboard' }).click();

  await expect(statusHeadings).toHaveText(['Done']);
  await expect(getCard(ownerPage, 'Storyboard')).toContainText('Anya Sen');
});

test('a due date reads the same in Kolkata and Los Angeles', async ({ openApp }) => {
  const { id } = await createGroup(owner, [member]);
  await owner.call(taskRoutes.create, { id, title: 'Storyboard', dueDate: '2040-03-15' });
  const kolkataPage = await openApp(owner, `/groups/${id}`, { timezoneId: 'Asia/Kolkata' });
  const losAngelesPage = await openApp(member, `/groups/${id}`, { timezoneId: 'America/Los_Angeles' });
  const pages = [kolkataPage, losAngelesPage];
  for (const page of pages) await selectTab(page, 'Tasks');

  await getCard(kolkataPage, 'Storyboard').getByRole('button').click();
  await getButton(kolkataPage, 'Due date: Thu 15 Mar 2040').click();
  await checkScreen(kolkataPage, 'group-task-dialog');
  await pressButtons(kolkataPage, ['1', 'Save']);
  for (const page of pages) await expect(getCard(page, 'Storyboard')).toContainText('Due 1 Mar 2040');

  await getCard(losAngelesPage, 'Storyboard').getByRole('button').click();
  await pressButtons(losAngelesPage, ['Due date: Thu 1 Mar 2040', '31', 'Save']);
  for (const page of pages) await expect(getCard(page, 'Storyboard')).toContainText('Due 31 Mar 2040');
});

test('a removed member is told so and loses the cached copy, also on a device that was offline', async ({
  openApp,
}) => {
  const group = await createGroup(owner, [member]);
  const onlinePage = await openApp(member, `/groups/${group.id}`);
  const offlinePage = await openApp(member, `/groups/${group.id}`);
  const pages = [onlinePage, offlinePage];
  await getTextbox(onlinePage, 'Message').fill('Gate code 4821');
  await getButton(onlinePage, 'Send').click();
  for (const page of pages) await expect.poll(() => readDeviceStorage(page)).toContain('Gate code');
  await selectTab(offlinePage, 'Tasks');
  await offlinePage.context().setOffline(true);
  await expect(getVisibleText(offlinePage, "You're offline")).toBeVisible();

  await removeMember(owner, group, member);
  await onlinePage.getByText('You were removed from this group.').waitFor();
  await offlinePage.context().setOffline(false);

  for (const page of pages) {
    await expect(page.getByText('You were removed from this group.')).toBeVisible();
    await expect.poll(() => readDeviceStorage(page)).not.toMatch(/Gate code|Music video/);
  }
});

test('an invitation sent from a profile can be declined', async ({ openApp }) => {
  await createGroup(owner);
  const ownerPage = await openApp(owner, `/people/${member.id}`);
  const memberPage = await openApp(member, '/notifications');
  await pressButtons(ownerPage, ['Invite to group', 'Follow Anya']);
  await getButton(ownerPage, 'Invite to Music video').waitFor();
  await checkScreen(ownerPage, 'group-invite-from-profile');
  await getButton(ownerPage, 'Invite to Music video').click();
  await expect(ownerPage.getByText('Invited', { exact: true })).toBeVisible();

  await memberPage.getByText('invited you to Music video.').click();
  await checkScreen(memberPage, 'group-invitation');
  await getButton(memberPage, 'Decline').click();

  await expect.poll(() => listInviteNotifications(member)).toEqual([]);
});

test('an owner removes a member, hands the group over and leaves', async ({ openApp }) => {
  const group = await createGroup(owner, [member, await createUser({ displayName: 'Chitra Rao' })]);
  const page = await openApp(owner, `/groups/${group.id}/settings`);

  await pressButtons(page, ['More options for Chitra Rao', 'Remove from group', 'Remove']);
  await pressButtons(page, ['More options for Anya Sen', 'Make owner', 'Make owner']);
  await pressButtons(page, ['Leave group', 'Leave']);

  await expect(page.getByText('No groups yet')).toBeVisible();
  expect((await getGroup(member, group)).members).toMatchObject([{ userId: member.id, role: 'owner' }]);
});

test('the demo group has content on every screen', async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser('rhea'), '/groups');
  await getCard(page, /^Paper Boats video/).waitFor();
  await checkScreen(page, 'groups');
  await getCard(page, /^Paper Boats video/)
    .getByRole('button')
    .click();

  const expectedTexts = {
    Chat: 'our opening frame',
    Ideas: 'Pinned',
    Files: 'Costume board.jpg',
    Tasks: 'Rough cut',
  };
  for (const [tab, expectedText] of Object.entries(expectedTexts)) {
    await selectTab(page, tab);
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await checkScreen(page, `group-${tab.toLowerCase()}`);
  }
  await getButton(page, 'Group settings').click();
  await expect(page.getByText('Prajakta Shinde')).toBeVisible();
  await checkScreen(page, 'group-settings');
});

test('an open chat says who joins and leaves', async ({ openApp }) => {
  const newcomer = await createUser({ displayName: 'Chitralekha Venkataraman Raghunathan' });
  const group = await createGroup(owner, [member]);
  const page = await openApp(member, `/groups/${group.id}`);
  await getButton(page, 'Anya Sen joined the group').waitFor();

  await inviteUsers(owner, group, [newcomer]);
  await acceptInvitation(newcomer, group);
  await sendChatMessage(newcomer, group.threadId);
  await removeMember(owner, group, newcomer);

  await expect(getButton(page, `${newcomer.displayName} was removed from the group`)).toBeVisible();
  await checkScreen(page, 'group-membership');
  await getButton(page, `${newcomer.displayName} joined the group`).click();
  await expect(page).toHaveURL(new RegExp(newcomer.id));
});

test('an assignment notification opens the task', async ({ openApp }) => {
  const { id } = await createGroup(owner, [member]);
  await owner.call(taskRoutes.create, {
    id,
    title: 'Storyboard',
    assigneeId: member.id,
    dueDate: '2020-03-15',
  });
  const page = await openApp(member, '/notifications');

  await page.getByText('assigned you a task: Storyboard').click();

  await expect(page.getByRole('checkbox', { name: 'Done: Storyboard' })).toBeVisible();
  await checkScreen(page, 'group-task');
});

test('an invitation can be accepted from Groups', async ({ openApp }) => {
  const page = await openApp(member, '/groups');
  await page.getByText('No groups yet').waitFor();

  await inviteUsers(owner, await createGroup(owner), [member]);

  await expect(page.getByText('No groups yet')).toBeHidden();
  await checkScreen(page, 'groups-invited');
  await page.getByText('From Bodhi Roy').click();
  await getButton(page, 'Accept').click();
  await expect(page.getByRole('tab', { name: 'Ideas' })).toBeVisible();
});

test("an unread message marks the Chat tab and the group's row", async ({ openApp }) => {
  const group = await createGroup(owner, [member]);
  await inviteUsers(owner, group, [await createUser()]);
  const page = await openApp(owner, '/groups');
  await getCard(page, 'Music video').getByRole('button').click();
  await selectTab(page, 'Tasks');

  await sendChatMessage(member, group.threadId);

  await expect(page.getByRole('tab', { name: /^Chat\W*1/ })).toBeVisible();
  await checkScreen(page, 'group-unread-tab');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('article', { name: 'Music video, 1 unread' })).toBeVisible();
  await checkScreen(page, 'groups-unread');
});

test('an owner whom the only other member has blocked can leave', async ({ openApp }) => {
  const group = await createGroup(owner, [member]);
  await member.call(blockRoutes.block, { id: owner.id });
  const page = await openApp(owner, `/groups/${group.id}/settings`);

  await getButton(page, 'Leave group').click();
  await checkScreen(page, 'group-leave');
  await getButton(page, 'Leave').click();

  await expect(page.getByText('No groups yet')).toBeVisible();
});
