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
