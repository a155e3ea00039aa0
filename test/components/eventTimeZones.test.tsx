import { ApiError } from '@crewfolk/contract/errors';
import { eventRoutes } from '@crewfolk/contract/events';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { server } from './support/memoryServer';
import { buildEvent } from './support/records';
import { renderScreen } from './support/renderApp';

const MISSING_ZONES = ['Europe/Kyiv', 'Asia/Calcutta', 'America/Ciudad_Juarez'];
const { DateTimeFormat } = Intl;

// Hermes throws this for a name that the device's time zone data lacks.
jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
  if (MISSING_ZONES.includes(options?.timeZone)) throw new RangeError('Invalid timezone name!');
  return new DateTimeFormat(locale, options);
});

async function renderEditForm(timeZone) {
  const event = buildEvent({ timeZone });
  server.setResponse(eventRoutes.get, event);
  server.setResponse(eventRoutes.update, event);
  await renderScreen('EditEvent', { eventId: event.id });
}

test.each([
  ['Europe/Kyiv', /^Sat 14 Mar 2099, 7:30 pm – 9:30 pm/],
  ['Asia/Calcutta', /^Sat 14 Mar 2099, 11:00 pm – Sun 15 Mar 2099, 1:00 am/],
])("%s shows the venue's time on a device that has only its other name", async (timeZone, expectedText) => {
  server.setItems(eventRoutes.list, [buildEvent({ timeZone })]);
  await renderScreen('Events');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("an event in a zone that the device lacks shows the device's time, labelled", async () => {
  const [startsAt, endsAt] = [10, 12].map((hour) => new Date(2099, 2, 14, hour).toISOString());
  server.setItems(eventRoutes.list, [buildEvent({ startsAt, endsAt, timeZone: 'America/Ciudad_Juarez' })]);
  await renderScreen('Events');
  expect(await screen.findByText('Sat 14 Mar 2099, 10:00 am – 12:00 pm (your time)')).toBeOnTheScreen();
});

test("saving an event keeps its zone's name on a device that has only the other one", async () => {
  await renderEditForm('Europe/Kyiv');
  fireEvent.press(await screen.findByText('Save'));
  await waitFor(() =>
    expect(server.getInputs(eventRoutes.update)).toMatchObject([{ timeZone: 'Europe/Kyiv' }]),
  );
});

test('editing an event in a zone that the device lacks names the cause', async () => {
  await renderEditForm('America/Ciudad_Juarez');
  expect(await screen.findByText(/^This phone doesn't know Ciudad Juarez time/)).toBeOnTheScreen();
});

test('a zone that the device lacks is not offered', async () => {
  server.setItems(eventRoutes.suggestTimeZones, ['America/Ciudad_Juarez', 'America/Denver']);
  await renderScreen('NewEvent');

  fireEvent.press(await screen.findByLabelText(/^Venue's time zone/));

  await screen.findByText('Denver time');
  expect(screen.queryByText('Ciudad Juarez time')).toBeNull();
});

describe('after the city changes', () => {
  const LONDON = { match: { timeZone: 'Europe/London', timeZoneLabel: 'London time' } };

  async function changeCity(response) {
    server.setResponse(eventRoutes.getCityTimeZone, response);
    await renderEditForm('Asia/Kolkata');
    fireEvent.changeText(await screen.findByLabelText('City'), 'London');
  }

  test("an immediate save reads the times in the new city's zone", async () => {
    await changeCity(LONDON);
    fireEvent.press(screen.getByText('Save'));
    await waitFor(() =>
      expect(server.getInputs(eventRoutes.update)).toMatchObject([
        { timeZone: 'Europe/London', startsAt: '2099-03-14T23:00:00.000Z' },
      ]),
    );
  });

  test('a zone that the host picked is kept', async () => {
    server.setItems(eventRoutes.suggestTimeZones, ['America/Toronto']);
    await changeCity(LONDON);
    fireEvent.press(screen.getByLabelText(/^Venue's time zone/));
    fireEvent.press(await screen.findByText('Toronto time'));

    fireEvent.changeText(await screen.findByLabelText('City'), 'London East');
    fireEvent.press(screen.getByText('Save'));

    await waitFor(() =>
      expect(server.getInputs(eventRoutes.update)).toMatchObject([{ timeZone: 'America/Toronto' }]),
    );
  });

  test.each([
    ['is unknown', { match: null }, /^We can't tell this city's time zone/],
    ['fails to load', new ApiError(503, 'unavailable', 'Try again soon.'), 'Try again soon.'],
  ])('nothing is saved if its zone %s', async (_name, response, expectedText) => {
    await changeCity(response);
    fireEvent.press(screen.getByText('Save'));
    await screen.findByText(expectedText);
    expect(server.getInputs(eventRoutes.update)).toEqual([]);
  });
});
