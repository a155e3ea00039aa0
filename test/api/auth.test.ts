import { authRoutes } from '@crewfolk/contract/auth';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import { beforeEach, describe, expect, test } from 'vitest';
import { ApiClient, createUniqueName } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const server = setUpServer({
  env: { CODES_PER_IP_PER_HOUR: '60', SMS_COUNTRIES: 'IN, US', SMS_DAILY_LIMIT: '3' },
});
let email;

beforeEach(async () => {
  email = `${createUniqueName()}@example.test`;
  await server.queryRows('DELETE FROM rate_limits');
});

async function requestCode(address = { email }) {
  await server.anonymous.call(authRoutes.requestCode, address);
  return server.inbox.findLatest().code;
}
const verifyCode = (code, address = { email }) =>
  server.anonymous.call(authRoutes.verifyCode, { ...address, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

describe('codes', () => {
  test('a new address signs in without a user', async () => {
    expect(await verifyCode(await requestCode())).toEqual({ token: expect.any(String), user: null });
  });

  test('a known address signs in as its user, whatever its case and spacing', async () => {
    const user = await server.createUser();
    const code = await requestCode({ email: `  ${user.email.toUpperCase()} ` });
    expect((await verifyCode(code, { email: user.email })).user.id).toBe(user.id);
  });

  test('known and unknown addresses get the same answer', async () => {
    const user = await server.createUser();
    const knownAnswer = await server.anonymous.call(authRoutes.requestCode, { email: user.email });
    expect(await server.anonymous.call(authRoutes.requestCode, { email })).toEqual(knownAnswer);
  });

  test('spaces in a pasted code are ignored', async () => {
    const code = await requestCode();
    await expect(verifyCode(` ${code.slice(0, 3)} ${code.slice(3)} `)).resolves.toHaveProperty('token');
  });

  test('a code works once, also under a race', async () => {
    const code = await requestCode();
    const results = await Promise.allSettled([verifyCode(code), verifyCode(code), verifyCode(code)]);
    expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
  });

  test('an expired code is rejected', async () => {
    const code = await requestCode();
    await server.queryRows("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'");
    await expect(verifyCode(code)).rejects.toMatchObject({
      status: 422,
      fields: { code: expect.any(String) },
    });
  });

  test('using the earlier code after a resend spends both', async () => {
    const firstCode = await requestCode();
    const secondCode = await requestCode();
    await verifyCode(firstCode);
    await expect(verifyCode(secondCode)).rejects.toMatchObject({ status: 422 });
  });

  test('neither codes nor tokens are stored or logged', async () => {
    const code = await requestCode();
    const storedCodes = await server.queryRows('SELECT address_hash, code_hash FROM sign_in_codes');
    const { token } = await verifyCode(code);
    await new ApiClient(server.url, token).createProfile();

    const recorded = JSON.stringify([
      storedCodes,
      await server.queryRows('SELECT token_hash FROM sessions'),
      server.logLines,
    ]);
    expect(recorded).not.toMatch(new RegExp(`\\b${code}\\b|${token}`));
  });
});

describe('limits', () => {
  test('five wrong tries across resends lock that client out for 15 minutes', async () => {
    let code;
    for (let attempt = 0; attempt < 5; attempt += 1) {
      code = await requestCode();
      await expect(verifyCode(getWrongCode(code))).rejects.toMatchObject({ status: 422 });
    }
    await expect(verifyCode(code)).rejects.toMatchObject({
      status: 429,
      message: expect.stringContaining('15 minutes'),
    });
  });

  test('concurrent guesses get five tries in total', async () => {
    const wrongCode = getWrongCode(await requestCode());
    const results = await Promise.allSettled(Array.from({ length: 20 }, () => verifyCode(wrongCode)));
    expect(results.filter((result) => result.reason.status === 422)).toHaveLength(5);
  });

  test('a client gets five codes an hour for one address', async () => {
    for (let count = 0; count < 5; count += 1) await requestCode();
    await expect(requestCode()).rejects.toMatchObject({ status: 429 });
  });

  test('a client IP gets 60 codes an hour', async () => {
    for (let count = 0; count < 60; count += 1) await requestCode({ email: `${count}${email}` });
    await expect(requestCode()).rejects.toMatchObject({ status: 429 });
  });

  test('SMS stops at the daily ceiling', async () => {
    for (const digit of [1, 2, 3]) await requestCode({ phone: `+91987654321${digit}` });
    await expect(requestCode({ phone: '+919876543214' })).rejects.toMatchObject({ status: 429 });
  });
});

describe('phone numbers', () => {
  test.each(['+91 98765 43210', '098765-43210', '(+91) 9876543210', '0091 98765 43210', '९८७६५४३२१०'])(
    '%s is sent to as E.164',
    async (phone) => {
      await requestCode({ phone });
      expect(server.inbox.findLatest().to).toBe('+919876543210');
    },
  );

  test('a number that fits several countries is read as one of the first', async () => {
    expect(await server.anonymous.call(authRoutes.requestCode, { phone: '917 555 0123' })).toMatchObject({
      formattedPhone: '+91 91755 50123',
    });
  });

  test('a number that fits only a later country is read as one of that', async () => {
    await requestCode({ phone: '(212) 555-0123' });
    expect(server.inbox.findLatest().to).toBe('+12125550123');
  });

  test.each([
    ['+44 7400 123456', /that country/],
    ['12345', /mobile number/],
  ])('%s is rejected with the cause', async (phone, expectedMessage) => {
    await expect(requestCode({ phone })).rejects.toThrow(expectedMessage);
  });
});

describe('sessions', () => {
  test('a session without a profile cannot search', async () => {
    const session = await server.createSession();
    await expect(session.call(searchRoutes.searchPeople, { q: 'a' })).rejects.toMatchObject({
      code: 'onboarding_required',
    });
  });

  test('signing out invalidates the token', async () => {
    const user = await server.createUser();
    await user.call(authRoutes.signOut);
    await expect(user.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
  });

  test("signing out closes that session's socket only", async () => {
    const user = await server.createUser();
    const socket = await user.connectSocket();
    const otherSocket = await (await server.createSession(user.email)).connectSocket();
    await user.call(authRoutes.signOut);
    await expect.poll(() => [socket.connected, otherSocket.connected]).toEqual([false, true]);
  });

  test('signing out of other devices ends every session of that user but the current one', async () => {
    const [user, bystander] = await server.createUsers(2);
    const lostPhone = await server.createSession(user.email);
    await user.call(authRoutes.signOutOthers);
    const results = await Promise.allSettled(
      [lostPhone, user, bystander].map((client) => client.call(profileRoutes.getMe)),
    );
    expect(results.map(({ reason }) => reason?.status ?? 200)).toEqual([401, 200, 200]);
  });

  test.each([
    ['+919876543210', '+91 98765 43210'],
    ['a+919876543210@example.test', 'a+919876543210@example.test'],
  ])('the sign-in address %s is shown as %s', async (storedAddress, address) => {
    const user = await (await server.createSession(storedAddress)).createProfile();
    expect(await user.call(authRoutes.getAddress)).toEqual({ address });
  });

  test('a socket needs a valid token', async () => {
    await expect(new ApiClient(server.url, 'invalid').connectSocket()).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });
});
