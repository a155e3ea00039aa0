import { showReportDialog } from '@/components/ReportDialog';
import { accountRoutes } from '@crewfolk/contract/account';
import { notificationRoutes } from '@crewfolk/contract/notifications';
import { supportRoutes } from '@crewfolk/contract/support';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { server } from './support/memoryServer';
import { buildPerson, TIMESTAMP } from './support/records';
import { currentUser, renderApp, renderScreen } from './support/renderApp';

/** Role queries and `toBeChecked` do not recognize Android's native switch, whose value prop is `on`. */
async function findSwitchValue(label) {
  const { props } = await screen.findByLabelText(label);
  return props.value ?? props.on;
}

test('Settings shows a muted category as off', async () => {
  server.setResponse(notificationRoutes.getSettings, { mutedCategories: ['follows'] });
  await renderScreen('Settings');
  expect(await findSwitchValue('Messages')).toBe(true);
  expect(await findSwitchValue('New followers')).toBe(false);
});

test('deleting the account removes the token from the device', async () => {
  const tokenStore = { loadToken: async () => 'token', saveToken: jest.fn(), deleteToken: jest.fn() };
  server.setResponse(accountRoutes.requestDeletion, currentUser);
  await renderScreen('DeleteAccount', undefined, { services: { tokenStore } });

  fireEvent.press(screen.getByText('Delete my account'));
  fireEvent.press(screen.getByText('Delete'));

  await screen.findByText('Your account will be erased in 28 days.');
  expect(tokenStore.deleteToken).toHaveBeenCalled();
});

test('an account awaiting deletion sees its purge date', async () => {
  renderApp({ user: { ...currentUser, deletionRequestedAt: TIMESTAMP } });
  expect(await screen.findByText(/erased on 2 Feb/)).toBeOnTheScreen();
});

test('the report dialog sends the chosen reason', async () => {
  const target = { targetType: 'message', targetId: buildPerson().id };
  server.setResponse(supportRoutes.createReport, undefined);
  await renderScreen('Settings');
  act(() => showReportDialog({ ...target, author: null }));

  fireEvent.press(screen.getByText('Bullying or harassment'));
  fireEvent.press(screen.getByText('Send report'));

  await screen.findByText('Report sent. Our support team will review it.');
  expect(server.getInputs(supportRoutes.createReport)).toEqual([
    { ...target, reason: 'harassment', details: null },
  ]);
});
