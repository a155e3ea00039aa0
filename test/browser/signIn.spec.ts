import { devRoutes } from '../../dev/devRoutes';
import { ApiClient, createUniqueName, signInOnDevServer } from '../support/apiClient';
import { getButton, getSearchBox, getTextbox, pressButtons, searchFor } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, test } from './support/fixtures';

const createEmail = () => `${createUniqueName()}@example.test`;

async function requestCode(page, email) {
  await getTextbox(page, 'E-mail address').fill(email);
  await getButton(page, 'Send code').click();
}

async function enterSentCode(page, to) {
  await getTextbox(page, 'Code').waitFor();
  const { code } = await new ApiClient(process.env.API_URL).call(devRoutes.getCode, { to });
  await getTextbox(page, 'Code').fill(code);
}

async function enterName(page, handle = createUniqueName()) {
  await getTextbox(page, 'Name').fill('Noor Shaikh');
  await getTextbox(page, 'Handle').fill(handle);
}

async function enterAge(page, age) {
  await getTextbox(page, 'Day').waitFor();
  await page.keyboard.type(`0101${new Date().getUTCFullYear() - age}`, { delay: 30 });
  await getButton(page, 'Continue').click();
}

async function signUpWithAge(page, age) {
  const email = createEmail();
  await requestCode(page, email);
  await enterSentCode(page, email);
  await enterName(page);
  await getButton(page, 'Continue').click();
  await enterAge(page, age);
}

test.describe('Acceptance 1: Onboarding', () => {
  test('a 12-year-old is blocked with the age message', async ({ openApp }) => {
    const page = await openApp();
    await signUpWithAge(page, 12);
    await expect(page.getByRole('alert')).toHaveText('You must be at least 13 years old to use Crewfolk.');
    await checkScreen(page, 'onboarding-birth-date');
  });

  test('a 20-year-old lands on an empty Search', async ({ openApp }) => {
    const page = await openApp();
    await signUpWithAge(page, 20);
    await page.getByRole('checkbox', { name: 'Dancer' }).click();
    await checkScreen(page, 'onboarding-disciplines');
    await getButton(page, 'Continue').click();
    await getTextbox(page, 'City (optional)').fill('bomb');
    await getButton(page, 'Mumbai').click();
    await getTextbox(page, 'Instagram (optional)').fill('instagram.com/Noor.Moves?igsh=abc');
    await checkScreen(page, 'onboarding-discovery');
    await getButton(page, 'Create profile').click();
    await getButton(page, 'Skip for now').waitFor();
    await checkScreen(page, 'onboarding-work');
    await getButton(page, 'Skip for now').click();

    await expect(getSearchBox(page)).toBeEmpty();
    await expect(page.getByRole('article')).toHaveCount(0);
  });
});

test('onboarding makes a card with the suggested handle, crafts and posts', async ({ openApp }) => {
  const page = await openApp();
  const email = createEmail();
  await requestCode(page, email);
  await enterSentCode(page, email);
  await getTextbox(page, 'Name').fill('Zubin Quadros');
  await pressButtons(page, ['Use @zubin.quadros', 'Continue']);
  await enterAge(page, 20);
  for (const name of ['Artist', 'Actor']) await page.getByRole('checkbox', { name, exact: true }).click();
  await pressButtons(page, ['Continue', 'Create profile']);
  await getTextbox(page, 'Instagram links').fill('instagram.com/reel/FirstWork1');
  await getButton(page, 'Finish').click();

  await searchFor(page, '@zubin.quadros');
  await expect(page.getByRole('link', { name: '#actor' })).toBeVisible();
  await expect(getButton(page, 'See work by Zubin Quadros')).toBeVisible();
});

test('a phone number is shown as it was understood, and signs in after a restart', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Use phone instead').click();
  await getTextbox(page, 'Phone number').fill('09876543210');
  await getButton(page, 'Send code').click();
  await getTextbox(page, 'Code').waitFor();
  await page.reload();
  await expect(page.getByText('We sent 6 digits to +91 98765 43210.')).toBeVisible();
  await enterSentCode(page, '+919876543210');
  await expect(page.getByText('Step 1 of 5')).toBeVisible();
});

test('a wrong code shows an inline error and stays in the field', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, createEmail());
  await getTextbox(page, 'Code').fill('000 000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await expect(getTextbox(page, 'Code')).toHaveValue('000 000');
  await checkScreen(page, 'sign-in-code');
});

test('a new code is refused, not promised, after five wrong ones', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, createEmail());
  for (const digit of '12345') {
    await getTextbox(page, 'Code').clear();
    await expect(page.getByRole('alert').filter({ hasText: 'wrong' })).toHaveCount(0);
    await getTextbox(page, 'Code').fill(digit.repeat(6));
    await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  }
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('Too many wrong codes. Try again in 15 minutes.')).toBeVisible();
});

for (const [title, heading] of [
  ['Community rules', 'Keep teenagers safe'],
  ['Privacy terms', 'Who sees it'],
]) {
  test(`${title} opens from sign-in, which keeps the typed address`, async ({ openApp }) => {
    const page = await openApp();
    await getTextbox(page, 'E-mail address').fill('noor@');
    await getButton(page, title).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await checkScreen(page, title.toLowerCase().replace(' ', '-'));
    await getButton(page, 'Back').click();
    await expect(getTextbox(page, 'E-mail address')).toHaveValue('noor@');
  });
}

test('"Sign out of other devices" returns the other device to sign-in', async ({ openApp }) => {
  const user = await createUser();
  const lostPhone = await openApp(user);
  const page = await openApp(await signInOnDevServer(process.env.API_URL, user.email));
  await getButton(page, 'Your profile').click();
  await getButton(page, 'Settings').click();
  await page.getByText(/^Crewfolk version/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-account');
  await page.getByText('Sign out of other devices').click();
  await getButton(page, 'Sign out others').click();
  await expect(getButton(lostPhone, 'Send code')).toBeVisible();
});

test('an unreachable server shows its message and keeps the address', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/auth/code/request', (route) => route.abort());
  await requestCode(page, 'noor@example.test');
  await expect(page.getByRole('alert')).toHaveText("Can't reach the server, try again");
  await expect(getTextbox(page, 'E-mail address')).toHaveValue('noor@example.test');
  await checkScreen(page, 'sign-in');
});

test('a taken handle shows its message as it is typed', async ({ openApp }) => {
  const page = await openApp(await signInOnDevServer(process.env.API_URL));
  await enterName(page, '@Rhea');
  await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');
  await expect(getTextbox(page, 'Handle')).toHaveValue('@Rhea');
  await checkScreen(page, 'onboarding-name');
});

test('the dev panel signs in to a demo account', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'rhea@crewfolk.test').click();
  await expect(getButton(page, 'Connections, 2 new')).toBeVisible();
});

test("signing out removes the user's data from the device", async ({ openApp }) => {
  const page = await openApp(await createUser());
  await searchFor(page, 'private search');
  await pressButtons(page, ['Close search', 'Your profile']);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['dev:apiUrl']);
});
