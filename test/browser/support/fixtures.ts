import { test as baseTest, expect } from '@playwright/test';
import { devRoutes } from '../../../dev/devRoutes';
import { ApiClient, signInOnDevServer } from '../../support/apiClient';

export { expect };

export async function createUser(profile) {
  return (await signInOnDevServer(process.env.API_URL)).createProfile(profile);
}

/** Tests run in parallel on one database, so they must only read as a demo account. */
export async function signInAsDemoUser(handle) {
  const { token, user } = await new ApiClient(process.env.API_URL).call(devRoutes.signIn, {
    email: `${handle}@crewfolk.test`,
  });
  return Object.assign(new ApiClient(process.env.API_URL, token), user);
}

export const test = baseTest.extend({
  /** Opens the app in a browser of its own, signed in as `user` if given. Any page error fails the test. */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const errors = [];

    await provide(async (user, path = '/', contextOptions = {}) => {
      const localStorage = [{ name: 'dev:apiUrl', value: process.env.API_URL }];
      if (user) localStorage.push({ name: 'dev:sessionToken', value: user.token });
      const storageState = { cookies: [], origins: [{ origin: process.env.APP_URL, localStorage }] };
      const context = await browser.newContext({
        baseURL: process.env.APP_URL,
        storageState,
        ...contextOptions,
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
