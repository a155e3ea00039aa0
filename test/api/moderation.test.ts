import { connectionRoutes } from '@crewfolk/contract/connections';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { sampleRoutes } from '@crewfolk/contract/samples';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeEach, describe, expect, test } from 'vitest';
import { connectUsers, getDobForAge } from '../support/apiClient';
import { sendChatMessage } from '../support/chat';
import { createImage } from '../support/fixtures';
import { createGroup, inviteUsers, listInviteNotifications } from '../support/groups';
import { getPostUrl, listOwnSamples, pastePosts } from '../support/samples';
import { sendReport } from '../support/support';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let user;
let viewer;

beforeEach(async () => {
  [user, viewer] = await server.createUsers(2);
});

function callFunction(name, ...values) {
  const placeholders = values.map((_value, index) => `$${index + 1}`);
  return server.queryRows(`SELECT ${name}(${placeholders.join(', ')})`, values);
}

async function isUserFound(q) {
  return (await viewer.listAll(searchRoutes.searchPeople, { q })).some(({ id }) => id === user.id);
}

describe('a suspension', () => {
  const suspendUser = () => callFunction('suspend_account', user.handle);

  test('closes the sockets of every device', async () => {
    const otherDevice = await server.createSession(user.email);
    const sockets = [await user.connectSocket(), await otherDevice.connectSocket()];
    await suspendUser();
    await expect.poll(() => sockets.map((socket) => socket.connected)).toEqual([false, false]);
  });

  test('ends sessions permanently', async () => {
    await suspendUser();
    await callFunction('restore_account', user.handle);
    await expect(user.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
  });

  test('refuses sign-in', async () => {
    await suspendUser();
    await expect(server.createSession(user.email)).rejects.toMatchObject({ code: 'account_suspended' });
  });

  test('hides the profile from search', async () => {
    await suspendUser();
    expect(await isUserFound(`@${user.handle}`)).toBe(false);
  });

  test("updates a connection's open app", async () => {
    await connectUsers(user, viewer);
    const socket = await viewer.connectSocket();
    await suspendUser();
    await expect
      .poll(() => socket.getEvents('relationship:changed'))
      .toContainEqual({ userId: user.id, relationship: null });
  });

  test("reloads a group member's open chat", async () => {
    const { threadId } = await createGroup(viewer, [user]);
    const socket = await viewer.connectSocket();
    await suspendUser();
    await expect.poll(() => socket.getEvents('thread:changed')).toContainEqual({ threadId });
  });

  test('is lifted by restore_account', async () => {
    await suspendUser();
    await callFunction('restore_account', user.handle);
    const session = await server.createSession(user.email);
    expect(await session.call(profileRoutes.getMe)).toMatchObject({ id: user.id });
  });

  test('lets an agent request the deletion', async () => {
    await suspendUser();
    await callFunction('request_account_deletion', user.handle);
    await expect
      .poll(() => server.queryRows('SELECT id FROM users WHERE deletion_requested_at IS NOT NULL'))
      .toEqual([{ id: user.id }]);
  });
});

describe('removing content', () => {
  test('blanks a message in the open chat', async () => {
    const { id } = await sendChatMessage(user, await connectUsers(user, viewer));
    const socket = await viewer.connectSocket();
    await callFunction('remove_message', id);
    await expect.poll(() => socket.getEvents('message:deleted')).toMatchObject([{ id, body: '' }]);
  });

  test.each([
    ['bio', { bio: 'Selling quaaludes' }, 'quaaludes'],
    ['city', { city: 'Scamville' }, 'scamville'],
    ['display_name', { displayName: 'Obscenity' }, 'obscenity'],
    ['hashtags', { hashtags: ['slur'] }, '#slur'],
    ['instagram_handle', { instagramHandle: 'stolen.name' }, '@stolen.name'],
  ])('takes the words of a removed %s out of search', async (fieldName, changes, query) => {
    await user.call(profileRoutes.updateMe, changes);
    expect(await isUserFound(query)).toBe(true);
    await callFunction('remove_profile_field', user.handle, fieldName);
    await expect.poll(() => isUserFound(query)).toBe(false);
  });

  test('stops serving a removed avatar, although a report holds a copy', async () => {
    const { url } = await user.uploadFile(await createImage());
    await user.call(profileRoutes.updateMe, { avatarUrl: url });
    await sendReport(viewer, 'user', user);
    await callFunction('remove_profile_field', user.handle, 'avatar');
    expect((await viewer.downloadFile(url)).status).toBe(404);
  });

  test('deletes a work sample', async () => {
    const sample = await user.call(sampleRoutes.addUpload, await user.uploadFile(await createImage()));
    await callFunction('remove_work_sample', sample.id);
    expect(await listOwnSamples(user)).toEqual([]);
  });

  test('takes a removed Instagram post out of search', async () => {
    const [{ sample }] = await pastePosts(user, ['StolenPost']);
    expect(await isUserFound(getPostUrl('StolenPost'))).toBe(true);
    await callFunction('remove_work_sample', sample.id);
    await expect.poll(() => isUserFound(getPostUrl('StolenPost'))).toBe(false);
  });
});

describe('correcting a date of birth', () => {
  const correctDob = (dob) => callFunction('correct_date_of_birth', user.handle, dob);

  test('stores the date', async () => {
    await correctDob('2000-02-29');
    expect(await user.call(profileRoutes.getMe)).toMatchObject({ dob: '2000-02-29' });
  });

  test("to under 18 hides a stranger's note", async () => {
    await viewer.call(connectionRoutes.request, { id: user.id, note: 'Hello' });
    await correctDob(getDobForAge(15));
    expect(await user.listAll(connectionRoutes.listReceived)).toMatchObject([{ note: null }]);
  });

  test("to under 18 holds a stranger's invitation", async () => {
    await inviteUsers(viewer, await createGroup(viewer), [user]);
    await correctDob(getDobForAge(15));
    expect(await listInviteNotifications(user)).toEqual([]);
  });

  test.each([
    ['03/04/2005', 'must be YYYY-MM-DD'],
    ['2005-02-30', 'out of range'],
    [getDobForAge(12), 'is under 13'],
  ])('refuses %s', async (dob, expectedMessage) => {
    await expect(correctDob(dob)).rejects.toThrow(expectedMessage);
  });
});

test.each([
  [`suspend_account('nobody')`, 'No user has the handle or address "nobody"'],
  ['remove_message(gen_random_uuid())', 'No message has the id'],
  ['remove_work_sample(gen_random_uuid())', 'No work sample has the id'],
  [`resolve_report(gen_random_uuid(), 'Done')`, 'No open report has the id'],
  [`remove_profile_field(handle, 'dob') FROM users`, 'field_name must be'],
])('SELECT %s names its mistake', async (call, expectedMessage) => {
  await expect(server.queryRows(`SELECT ${call}`)).rejects.toThrow(expectedMessage);
});
