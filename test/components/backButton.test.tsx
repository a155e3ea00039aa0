import { randomUUID } from 'node:crypto';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { navigationRef } from '@/navigation/actions';
import { groupRoutes, invitationRoutes } from '@crewfolk/contract/groups';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { searchRoutes } from '@crewfolk/contract/search';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { setUpThread, threadId } from './support/chat';
import { getOverlays, pressBack } from './support/device';
import { server } from './support/memoryServer';
import { buildGroup, buildPerson, buildRelationship, buildSample } from './support/records';
import { currentUser, renderScreen } from './support/renderApp';

const sample = buildSample();
const person = buildPerson({
  relationship: buildRelationship({ connection: 'connected' }),
  samples: [sample],
});
const groupId = randomUUID();
const group = buildGroup(currentUser, [], { id: groupId, threadId });
const PARAMS = { groupId, threadId, userId: person.id };
const PERSON_MENU = 'More options for Kabir Deshmukh';
const exitApp = jest.spyOn(BackHandler, 'exitApp');

setUpThread();
beforeEach(() => {
  exitApp.mockClear();
  server.setResponse(profileRoutes.getProfile, person);
  server.setItems(searchRoutes.searchPeople, [person], { chips: [] });
  server.setResponse(groupRoutes.get, group);
  server.setItems(invitationRoutes.listCandidates, []);
});

const getOverlayLabels = () => getOverlays().map(({ props }) => props['aria-label']);

async function openOverlay(screenName, buttonNames) {
  await renderScreen(screenName, PARAMS);
  for (const name of buttonNames) fireEvent.press(await screen.findByRole('button', { name }));
}

test.each([
  ['a menu', 'Profile', [PERSON_MENU]],
  ['the report dialog', 'Profile', [PERSON_MENU, 'Report']],
  ['the invite-to-group sheet', 'Profile', [/^Invite to/]],
  ['the attach menu', 'Thread', ['Attach']],
  ['a confirmation', 'GroupSettings', ['Delete group']],
  ['an unedited form dialog', 'GroupSettings', [/^Rename/]],
  ['the invite sheet', 'Group', ['Invite']],
  ['the calendar', 'NewEvent', ['Date: Choose a date']],
  ['the time zone dialog', 'NewEvent', [/^Venue's time zone/]],
  ['a filter dialog', 'Market', [/^Discipline/]],
  ['the shortlist name dialog', 'Shortlists', ['New shortlist']],
])('Back closes %s and keeps the screen', async (_overlay, screenName, buttonNames) => {
  await openOverlay(screenName, buttonNames);
  expect(getOverlayLabels()).toHaveLength(1);

  await pressBack();

  expect(getOverlayLabels()).toEqual([]);
  expect(navigationRef.getCurrentRoute().name).toBe(screenName);
  expect(exitApp).not.toHaveBeenCalled();
});

test('Back closes only the dialog when it is over a sheet', async () => {
  await openOverlay('Group', ['Invite']);
  await act(async () => showConfirmation({ title: 'Confirm', message: '', confirmLabel: 'Yes' }));

  await pressBack();

  expect(getOverlayLabels()).toEqual(['Invite people']);
});

test('Back keeps an edited form dialog open', async () => {
  await openOverlay('GroupSettings', [/^Rename/]);
  await act(async () => fireEvent.changeText(screen.getByDisplayValue('Music video'), 'Short film'));

  await pressBack();

  expect(screen.getByDisplayValue('Short film')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back leaves the screen once its overlay is closed', async () => {
    await openOverlay('Profile', [PERSON_MENU]);
    await pressBack();

    await pressBack();

    expect(navigationRef.getCurrentRoute().name).toBe('Search');
  });

  test('Back on an edited form asks before discarding it', async () => {
    await renderScreen('NewEvent');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'Open studio'));

    await pressBack();

    expect(getOverlayLabels()).toEqual(['Discard your changes?']);
  });
}
