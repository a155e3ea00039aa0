/** `scope` is a page or a locator. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Finds text on the current screen; earlier screens stay mounted but hidden. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function getCard(page, name) {
  return page.getByRole('article', { name, exact: true });
}

export function getSearchBox(page) {
  return page.getByRole('textbox', { name: 'Search', exact: true });
}

export async function searchFor(page, query) {
  await getSearchBox(page).fill(query);
  await getSearchBox(page).press('Enter');
}

export async function chooseFile(page, buttonName, file) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(file);
}

/** Scrolls the list in the middle of the screen. */
export async function scrollList(page, distance) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function pressButtons(scope, names) {
  for (const name of names) await getButton(scope, name).click();
}

/** Returns the URL that pressing `button` opens, without requesting it. */
export async function getOpenedUrl(page, button) {
  await page.context().route('https://www.instagram.com/**', (route) => route.fulfill({ body: '' }));
  const request = page.context().waitForEvent('request', (candidate) => candidate.url().startsWith('https:'));
  await button.click();
  return (await request).url();
}
