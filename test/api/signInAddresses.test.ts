import { profileRoutes } from '@crewfolk/contract/profiles';
import { getCountries, getExampleNumber } from 'libphonenumber-js/mobile';
import exampleNumbers from 'libphonenumber-js/mobile/examples';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

beforeEach(() => server.queryRows('DELETE FROM accounts'));

const createUserAt = async (address) => (await server.createSession(address)).createProfile();
const getUserId = async (address) =>
  (await (await server.createSession(address)).call(profileRoutes.getMe)).id;

describe('aliases', () => {
  test.each([
    ['asha@example.test', 'asha+1@example.test'],
    ['asha+crew@example.test', 'asha@example.test'],
    ['asha@example.test', 'asha@example。test'],
    ['asharao@gmail.com', 'asha.rao+x@googlemail.com'],
  ])('once %s has joined, %s is told to use that address', async (address, alias) => {
    await createUserAt(address);
    await expect(server.createSession(alias)).rejects.toMatchObject({
      code: 'mailbox_taken',
      message: expect.stringContaining(address),
    });
  });

  test.each([
    ['asha.rao@example.test', 'asharao@example.test'],
    ['+919876543210', '+919876543211'],
  ])('%s and %s are different people', async (address, otherAddress) => {
    await createUserAt(address);
    await expect(createUserAt(otherAddress)).resolves.toHaveProperty('id');
  });

  test('a suspension covers them', async () => {
    const user = await createUserAt('bad@example.test');
    await server.queryRows('SELECT suspend_account($1)', [user.handle]);
    await expect(server.createSession('bad+1@example.test')).rejects.toMatchObject({
      code: 'account_suspended',
    });
  });

  test('one of several that are verified together gets a profile', async () => {
    const sessions = await Promise.all(
      [1, 2, 3, 4].map((tag) => server.createSession(`a+${tag}@example.test`)),
    );
    const results = await Promise.allSettled(sessions.map((session) => session.createProfile()));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('those that already have accounts each sign in to their own', async () => {
    const users = await server.createUsers(2);
    for (const [tag, { email }] of users.entries()) {
      await server.queryRows('UPDATE accounts SET address = $2 WHERE address = $1', [
        email,
        `old+${tag}@example.test`,
      ]);
    }
    expect([await getUserId('old+0@example.test'), await getUserId('old+1@example.test')]).toEqual(
      users.map(({ id }) => id),
    );
  });
});

describe('change_sign_in_address', () => {
  let user;
  const changeAddress = (address) =>
    server.queryRows('SELECT change_sign_in_address($1, $2)', [user.handle, address]);

  beforeEach(async () => {
    user = await server.createUser();
  });

  test.each([
    [' New@Example.test\n', 'new@example.test'],
    ['\u202A+91\u00A098765-43210\u202C', '+919876543210'],
    ['+91 098765 43212', '+919876543212'],
    ['+44 (0)7400 123456', '+447400123456'],
  ])('given %j, lets %s sign in', async (typedAddress, address) => {
    await changeAddress(typedAddress);
    expect(await getUserId(address)).toBe(user.id);
  });

  test('ends the sessions', async () => {
    await changeAddress('new@example.test');
    await expect(user.call(profileRoutes.getMe)).rejects.toMatchObject({ status: 401 });
  });

  test('leaves the old address without the account', async () => {
    await changeAddress('new@example.test');
    await expect(getUserId(user.email)).rejects.toMatchObject({ code: 'onboarding_required' });
  });

  test('takes over an address that never finished onboarding', async () => {
    await server.createSession('new@example.test');
    await changeAddress('new@example.test');
    expect(await getUserId('new@example.test')).toBe(user.id);
  });

  test("rejects an alias of another user's address", async () => {
    await createUserAt('taken@example.test');
    await expect(changeAddress('taken+1@example.test')).rejects.toThrow(/already signs in/);
  });

  test("stores each country's example mobile number as sign-in would", async () => {
    const examples = getCountries().map((country) => getExampleNumber(country, exampleNumbers));
    for (const phone of examples.filter((example) => example.isValid())) {
      await changeAddress(phone.formatInternational());
      expect(await server.queryRows('SELECT address FROM accounts')).toEqual([{ address: phone.number }]);
    }
  });

  test.each([
    '+91 98765 4321',
    '+91 98765 432100',
    '+91 098765 4321',
    '+91 20 2612 3456',
    '+999 9876543210',
    'a..b@example.test',
    '(new@example.test)',
    '9876543210',
    'new@example',
    'New <new@example.test>',
    '',
    null,
  ])('rejects %j', async (address) => {
    await expect(changeAddress(address)).rejects.toThrow(/new_address must be/);
  });
});
