import { UNEXPECTED_ERROR_MESSAGE } from '@crewfolk/contract/errors';
import { eventRoutes } from '@crewfolk/contract/events';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { pressBack } from './support/device';
import { server } from './support/memoryServer';
import { buildEvent } from './support/records';
import { renderScreen } from './support/renderApp';

// 7:30 pm to 9:00 pm at the venue.
const event = buildEvent({ startsAt: '2099-03-14T14:00:00.000Z', endsAt: '2099-03-14T15:30:00.000Z' });
const openAndroidDialog = NativeModules.RNCTimePicker.open;

const pressField = (label) =>
  act(async () => fireEvent.press(screen.getByLabelText(new RegExp(`^${label}:`))));
const getIosPicker = () => screen.root.find(({ type }) => type === 'RNDateTimePicker');

/** The instant that a native picker returns: the chosen time on the date, and in the zone, that it was given. */
function getNativeTimestamp(initialMs, timeZoneName, hour, minute) {
  expect(timeZoneName).toBe('UTC');
  return new Date(initialMs).setUTCHours(hour, minute);
}

function changeIosPicker(hour, minute) {
  const { date, timeZoneName } = getIosPicker().props;
  const timestamp = getNativeTimestamp(date, timeZoneName, hour, minute);
  fireEvent(getIosPicker(), 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
}

const { pickTime, dismissPicker, getInitialMs } = Platform.select({
  android: {
    async pickTime(label, hour, minute) {
      openAndroidDialog.mockImplementationOnce(async ({ value, timeZoneName }) => ({
        action: 'timeSetAction',
        timestamp: getNativeTimestamp(value, timeZoneName, hour, minute),
        utcOffset: 0,
      }));
      await pressField(label);
    },
    async dismissPicker(label) {
      openAndroidDialog.mockResolvedValueOnce({ action: 'dismissedAction' });
      await pressField(label);
    },
    getInitialMs: () => openAndroidDialog.mock.lastCall[0].value,
  },
  ios: {
    async pickTime(label, hour, minute) {
      await pressField(label);
      changeIosPicker(hour, minute);
      await act(async () => fireEvent.press(screen.getByText('Done')));
    },
    async dismissPicker(label) {
      await pressField(label);
      changeIosPicker(5, 0);
      await pressBack();
    },
    getInitialMs: () => getIosPicker().props.date,
  },
});

const reportError = jest.fn();

beforeEach(async () => {
  server.setResponse(eventRoutes.get, event);
  server.setResponse(eventRoutes.update, event);
  await renderScreen('EditEvent', { eventId: event.id }, { services: { reportError } });
  await screen.findByLabelText('Start time: 7:30 pm');
});

test("the picker opens at the field's time", async () => {
  await pressField('Start time');
  expect(new Date(getInitialMs()).toISOString()).toContain('T19:30');
});

test.each([
  [0, 0, '12:00 am'],
  [12, 0, '12:00 pm'],
  [23, 59, '11:59 pm'],
])('hour %i and minute %i are shown as %s', async (hour, minute, expectedText) => {
  await pickTime('Start time', hour, minute);
  expect(screen.getByLabelText(`Start time: ${expectedText}`)).toBeOnTheScreen();
});

test("a picked time is saved in the venue's time zone", async () => {
  await pickTime('Start time', 18, 15);

  fireEvent.press(screen.getByText('Save'));

  await waitFor(() =>
    expect(server.getInputs(eventRoutes.update)).toMatchObject([
      { startsAt: '2099-03-14T12:45:00.000Z', endsAt: event.endsAt },
    ]),
  );
});

test('dismissing the picker keeps the time', async () => {
  await dismissPicker('Start time');
  expect(screen.getByLabelText('Start time: 7:30 pm')).toBeOnTheScreen();
});

test('an end time after midnight asks for an end date', async () => {
  await pickTime('End time', 1, 0);
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('Choose a later time, or an end date.')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('a dialog that fails to open is shown and reported', async () => {
    const error = new Error('E_NO_ACTIVITY');
    openAndroidDialog.mockRejectedValueOnce(error);

    await pressField('Start time');

    expect(screen.getByText(UNEXPECTED_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(reportError).toHaveBeenCalledWith(error);
  });
}
