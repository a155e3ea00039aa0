import { randomUUID } from 'node:crypto';
import { authRoutes } from '@crewfolk/contract/auth';
import { buildRequest } from '@crewfolk/contract/route';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createUniqueName } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ env: { SMS_DAILY_LIMIT: '20' } });
// Eight digits, so it can never match a code of the usual six.
const WRONG_CODE = '00000000';
let email;
let clientCount = 0;

beforeEach(async () => {
  email = `${createUniqueName()}@example.test`;
  await server.queryRows('DELETE FROM rate_limits');
});

/** A caller behind the loopback proxy, by default on a network of its own. */
function createClient({ ip = `2001:db8:${(clientCount += 1)}::1`, deviceId } = {}) {
  const call = (route, input) =>
    server.anonymous.sendRequest({
      ...buildRequest(route, { ...input, deviceId }),
      headers: { 'X-Forwarded-For': ip },
    });
  return {
    requestCode: (address = { email }) => call(authRoutes.requestCode, address),
    verifyCode: (code, address = { email }) => call(authRoutes.verifyCode, { ...address, code }),
  };
}

const getLatestCode = (address = email) => server.inbox.findLatest(address)?.code;
const buildPhone = (index) => ({ phone: `+9198765000${10 + index}` });

/** Resolves with the status of each call. */
async function repeatCall(count, call) {
  const statuses = [];
  for (let index = 0; index < count; index += 1) {
    statuses.push(
      await call(index).then(
        () => 200,
        (error) => error.status,
      ),
    );
  }
  return statuses;
}

/** Makes one wrong guess at a live code, and records it as `count` of them. */
async function simulateWrongGuesses(count) {
  await repeatCall(1, () => createClient().verifyCode(WRONG_CODE));
  await server.queryRows("UPDATE rate_limits SET points = $1 WHERE key LIKE 'wrongGuesses:%'", [count]);
}

describe('the owner signs in', () => {
  test('after changing network between the two calls', async () => {
    await createClient().requestCode();
    await expect(createClient().verifyCode(getLatestCode())).resolves.toHaveProperty('token');
  });

  test("after a stranger's wrong codes", async () => {
    const stranger = createClient();
    await createClient().requestCode();
    await repeatCall(8, () => stranger.verifyCode(WRONG_CODE));
    await expect(createClient().verifyCode(getLatestCode())).resolves.toHaveProperty('token');
  });

  test("after many strangers' requests", async () => {
    await repeatCall(30, () => createClient().requestCode());
    await createClient().requestCode();
    await expect(createClient().verifyCode(getLatestCode())).resolves.toHaveProperty('token');
  });

  test('after another device on their network has met both limits', async () => {
    const [owner, classmate] = [1, 2].map(() => createClient({ ip: '203.0.113.1', deviceId: randomUUID() }));
    await repeatCall(25, () => classmate.requestCode());
    await repeatCall(25, () => classmate.verifyCode(WRONG_CODE));
    await owner.requestCode();
    await expect(owner.verifyCode(getLatestCode())).resolves.toHaveProperty('token');
  });

  test('with the code they requested, however many guesses follow', async () => {
    const owner = createClient();
    await owner.requestCode();
    await simulateWrongGuesses(1_000_000);
    await expect(owner.verifyCode(getLatestCode())).resolves.toHaveProperty('token');
  });
});

describe("with a stranger who rotates device ids on the owner's network", () => {
  const ip = '203.0.113.3';
  const createDevice = () => createClient({ ip, deviceId: randomUUID() });
  const buildAlias = (tag) => ({ email: email.replace('@', `+${tag}@`) });
  const spendAttempts = () => repeatCall(21, () => createDevice().verifyCode(WRONG_CODE));
  const spendRequests = () => repeatCall(21, () => createDevice().requestCode());
  const spendRequestsOnAliases = () =>
    repeatCall(21, (index) => createDevice().requestCode(buildAlias(index)));

  test.each([
    ['with', randomUUID()],
    ['without', undefined],
  ])("the owner's code works %s a device id after the wrong codes", async (_label, deviceId) => {
    const owner = createClient({ ip, deviceId });
    await owner.requestCode();
    await spendAttempts();
    await expect(owner.verifyCode(getLatestCode())).resolves.toHaveProperty('token');
  });

  test('a code that the owner requested on another network works', async () => {
    const deviceId = randomUUID();
    await createClient({ deviceId }).requestCode();
    await spendAttempts();
    await expect(createClient({ ip, deviceId }).verifyCode(getLatestCode())).resolves.toHaveProperty('token');
  });

  test.each([
    ['the address', spendRequests],
    ['its aliases', spendRequestsOnAliases],
  ])('the owner signs in after wrong codes and requests for %s', async (_target, sendRequests) => {
    const owner = createDevice();
    await spendAttempts();
    await sendRequests();
    await owner.requestCode();
    await expect(owner.verifyCode(getLatestCode())).resolves.toHaveProperty('token');
  });

  test('a user whose address is an alias signs in', async () => {
    const [owner, alias] = [createDevice(), buildAlias('own')];
    await (await server.createSession(alias.email)).createProfile();
    await spendRequestsOnAliases();
    await owner.requestCode(alias);
    await expect(owner.verifyCode(getLatestCode(alias.email), alias)).resolves.toHaveProperty('token');
  });

  test('known and unknown aliases get the same answer', async () => {
    await (await server.createSession(buildAlias('own').email)).createProfile();
    await spendRequestsOnAliases();
    expect(await createDevice().requestCode(buildAlias('own'))).toEqual(
      await createDevice().requestCode(buildAlias('other')),
    );
  });

  test('an unknown alias is sent nothing after 20 requests', async () => {
    await spendRequestsOnAliases();
    expect(getLatestCode(buildAlias(20).email)).toBeUndefined();
  });

  test('the address is sent one usable code at a time after 20 requests', async () => {
    await spendRequestsOnAliases();
    await createDevice().requestCode();
    const latestMail = server.inbox.findLatest(email);
    expect(await createDevice().requestCode()).toMatchObject({ delivery: 'sent_earlier' });
    expect(server.inbox.findLatest(email)).toBe(latestMail);
  });

  test('a device that requested a code gets only five attempts', async () => {
    const device = createDevice();
    await spendAttempts();
    await device.requestCode();
    expect((await repeatCall(6, () => device.verifyCode(WRONG_CODE))).indexOf(429)).toBe(5);
  });

  test("guess 501 fails from another device on the requester's network", async () => {
    await createDevice().requestCode();
    await simulateWrongGuesses(500);
    await expect(createDevice().verifyCode(getLatestCode())).rejects.toMatchObject({ status: 422 });
  });
});

describe('guessing', () => {
  test.each([
    [99, 6],
    [100, 8],
    [10_000, 12],
    [100_000_000, 16],
  ])('after %i wrong guesses, a new code has %i digits and works from any network', async (count, length) => {
    await createClient().requestCode();
    await simulateWrongGuesses(count);
    const { codeLength } = await createClient().requestCode();
    expect([codeLength, getLatestCode().length]).toEqual([length, length]);
    await expect(createClient().verifyCode(getLatestCode())).resolves.toHaveProperty('token');
  });

  test('an attempt counts once for each live code', async () => {
    await repeatCall(10, () => createClient().requestCode());
    await repeatCall(10, () => createClient().verifyCode(WRONG_CODE));
    expect(await createClient().requestCode()).toMatchObject({ codeLength: 8, delivery: 'sent' });
  });

  test('guess 501 at a six-digit code fails even if it is right', async () => {
    await createClient().requestCode();
    await simulateWrongGuesses(500);
    await expect(createClient().verifyCode(getLatestCode())).rejects.toMatchObject({ status: 422 });
  });

  test("the owner's sign-in does not reset the count", async () => {
    await createClient().requestCode();
    await simulateWrongGuesses(100);
    await createClient().verifyCode(getLatestCode());
    expect(await createClient().requestCode()).toMatchObject({ codeLength: 8 });
  });

  test('a right code is not counted', async () => {
    await createClient().requestCode();
    await simulateWrongGuesses(99);
    await createClient().verifyCode(getLatestCode());
    expect(await createClient().requestCode()).toMatchObject({ codeLength: 6 });
  });

  test('one /64 gets 20 attempts, whatever its addresses and device ids', async () => {
    const statuses = await repeatCall(21, (index) =>
      createClient({ ip: `2001:db8:ffff::${index}`, deviceId: randomUUID() }).verifyCode(WRONG_CODE),
    );
    expect(statuses.indexOf(429)).toBe(20);
  });

  test('a locked client is told so instead of being sent a code', async () => {
    const client = createClient();
    await repeatCall(5, () => client.verifyCode(WRONG_CODE));
    await expect(client.requestCode()).rejects.toThrow('Too many wrong codes. Try again in 15 minutes.');
    expect(getLatestCode()).toBeUndefined();
  });
});

describe('flooding an inbox', () => {
  test('an address with ten live codes is not sent another', async () => {
    await repeatCall(10, () => createClient().requestCode());
    const latestMail = server.inbox.findLatest(email);
    expect(await createClient().requestCode()).toMatchObject({
      delivery: 'sent_earlier',
      expiresInMinutes: 9,
    });
    expect(server.inbox.findLatest(email)).toBe(latestMail);
  });

  test('it is sent another once all ten are about to expire', async () => {
    await repeatCall(10, () => createClient().requestCode());
    await server.queryRows("UPDATE sign_in_codes SET expires_at = now() + interval '4 minutes'");
    expect(await createClient().requestCode()).toMatchObject({ delivery: 'sent' });
  });

  test("one client's requests for its aliases share a limit", async () => {
    const client = createClient();
    const statuses = await repeatCall(21, (index) =>
      client.requestCode({ email: email.replace('@', `+${index}@`) }),
    );
    expect(statuses.indexOf(429)).toBe(20);
  });
});

describe('the SMS allowance', () => {
  const spendOpenShare = () => repeatCall(14, (index) => createClient().requestCode(buildPhone(index)));

  async function createPhoneUser(index) {
    await (await server.createSession(buildPhone(index).phone)).createProfile();
    return buildPhone(index);
  }

  async function signInByPhone(client, address) {
    await client.requestCode(address);
    await client.verifyCode(getLatestCode(address.phone), address);
  }

  test('one /64 can spend only its share', async () => {
    const statuses = await repeatCall(25, (index) =>
      createClient({ ip: `2001:db8:ffff::${index}` }).requestCode(buildPhone(index)),
    );
    expect(statuses.filter((status) => status === 200)).toHaveLength(5);
    expect(await createClient().requestCode(buildPhone(30))).toMatchObject({ delivery: 'sent' });
  });

  test('people who sign in from one network do not use up its share', async () => {
    const campus = createClient();
    expect(await repeatCall(10, (index) => signInByPhone(campus, buildPhone(index)))).not.toContain(429);
  });

  test('repeated sign-ins with one number do use it up', async () => {
    const statuses = await repeatCall(7, () =>
      signInByPhone(createClient({ ip: '203.0.113.2', deviceId: randomUUID() }), buildPhone(0)),
    );
    expect(statuses.indexOf(429)).toBe(6);
  });

  test('the last 30% go to existing users only', async () => {
    const known = await createPhoneUser(40);
    await spendOpenShare();
    await repeatCall(10, (index) => createClient().requestCode(buildPhone(50 + index)));
    await createClient().requestCode(known);
    expect([getLatestCode(buildPhone(50).phone), getLatestCode(known.phone)]).toEqual([
      undefined,
      expect.any(String),
    ]);
  });

  test('known and unknown numbers then get the same answer, even if the gateway hangs', async () => {
    const known = await createPhoneUser(41);
    await spendOpenShare();
    const sendSms = vi.spyOn(server.inbox, 'sendSms').mockReturnValue(new Promise(() => {}));
    onTestFinished(() => sendSms.mockRestore());

    for (const address of [known, buildPhone(70)]) {
      expect(await createClient().requestCode(address)).toEqual({
        delivery: 'existing_users_only',
        codeLength: 6,
        expiresInMinutes: 10,
        formattedPhone: expect.any(String),
      });
    }
  });
});
