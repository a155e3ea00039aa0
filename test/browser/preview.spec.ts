import { getTextbox } from './support/actions';
import { createUser, expect, test } from './support/fixtures';

test("the page's title is the app's name, not the route's", async ({ openApp }) => {
  const page = await openApp(await createUser(), '/events/new');
  await getTextbox(page, 'Title').waitFor();
  await expect(page).toHaveTitle('Crewfolk');
});
