import { GROUP_LIMIT } from '@crewfolk/backend/groups/groups';
import { INVITATION_LIMIT } from '@crewfolk/backend/groups/invitationLimits';
import { groupRoutes, invitationRoutes } from '@crewfolk/contract/groups';
import { beforeEach, describe, expect, test } from 'vitest';
import { connectUsers, getDobForAge } from '../support/apiClient';
import {
  createGroup,
  inviteUsers,
  listInviteNotifications,
  removeMember,
  updateGroup,
} from '../support/groups';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
let owner;
let invitee;
let group;

beforeEach(async () => {
  [owner, invitee] = await server.createUsers(2);
  group = await createGroup(owner);
});

test("concurrent requests stop at the day's limit on groups", async () => {
  const results = await Promise.allSettled(
    Array.from({ length: GROUP_LIMIT.points }, () => createGroup(owner)),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 429, message: expect.stringMatching(/Try again in (24 hours|1 day)/) } },
  ]);
});

describe('with one invitation left today', () => {
  beforeEach(() =>
    server.context.getRateLimiter(INVITATION_LIMIT).penalty(owner.id, INVITATION_LIMIT.points - 1),
  );

  test('a request for two invites nobody', async () => {
    await expect(inviteUsers(owner, group, [invitee, await server.createUser()])).rejects.toMatchObject({
      status: 429,
    });
    expect(await listInviteNotifications(invitee)).toEqual([]);
  });

  test('a rejected request does not consume it', async () => {
    await Promise.allSettled([inviteUsers(owner, group, await server.createUsers(2))]);
    expect(await inviteUsers(owner, group, [invitee])).toMatchObject({ invitees: [{ id: invitee.id }] });
  });

  test('a retry of the last invitation succeeds', async () => {
    const answer = await inviteUsers(owner, group, [invitee]);
    expect(await inviteUsers(owner, group, [invitee])).toEqual(answer);
  });
});

describe("a week's fourth invitation to one person", () => {
  const REFUSAL = {
    status: 429,
    message: 'Until you are connected, you can invite Test Person 3 times a week. Try again in 7 days.',
  };

  async function sendThreeInvitations(afterEach) {
    for (let count = 0; count < 3; count += 1) {
      const otherGroup = await inviteUsers(owner, await createGroup(owner), [invitee]);
      await afterEach?.(otherGroup);
    }
  }

  test.each([
    ['pending', undefined],
    ['declined', ({ id }) => invitee.call(invitationRoutes.decline, { id })],
    ['cancelled', (otherGroup) => removeMember(owner, otherGroup, invitee)],
    ['deleted with their groups', ({ id }) => owner.call(groupRoutes.delete, { id })],
  ])('is rejected when the others are %s', async (_state, changeState) => {
    await sendThreeInvitations(changeState);
    await expect(inviteUsers(owner, group, [invitee])).rejects.toMatchObject(REFUSAL);
  });

  test('is rejected in the same words when the others are held', async () => {
    invitee = await server.createUser({ dob: getDobForAge(15) });
    await sendThreeInvitations();
    await expect(inviteUsers(owner, group, [invitee])).rejects.toMatchObject(REFUSAL);
  });

  test('arrives once the two are connected', async () => {
    await sendThreeInvitations();
    await connectUsers(owner, invitee);
    await inviteUsers(owner, group, [invitee]);
    expect(await listInviteNotifications(invitee)).toHaveLength(4);
  });
});

describe("a group's name", () => {
  const NAME_ERROR = { status: 422, fields: { name: expect.stringContaining('phone number') } };

  test.each(['WhatsApp me 98765 43210', 'Join t.me/casting', 'Mail casting@example.com'])(
    '%j is rejected',
    async (name) => {
      await expect(owner.call(groupRoutes.create, { name })).rejects.toMatchObject(NAME_ERROR);
    },
  );

  test.each(['Shoot 12-03-2027', 'Class of 2026-2027', 'Mixtape Vol. 2'])('%j is accepted', async (name) => {
    expect(await owner.call(groupRoutes.create, { name })).toMatchObject({ name });
  });

  test('cannot be changed to a phone number', async () => {
    await expect(updateGroup(owner, group, { name: 'Call 9876543210' })).rejects.toMatchObject(NAME_ERROR);
  });

  test('that was stored with a phone number stops invitations', async () => {
    await server.queryRows(`UPDATE groups SET name = 'Call 9876543210' WHERE id = $1`, [group.id]);
    await expect(inviteUsers(owner, group, [invitee])).rejects.toMatchObject({ code: 'name_not_allowed' });
  });
});
