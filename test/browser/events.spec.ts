import { bookingRoutes, eventRoutes } from '@crewfolk/contract/events';
import { createEvent } from '../support/catalog';
import { getButton, getTextbox } from './support/actions';
import { checkScreen } from './support/checkScreen';
import { createUser, expect, signInAsDemoUser, test } from './support/fixtures';

const EVENING_IN_PUNE = { startsAt: '2099-03-14T19:30:00+05:30', endsAt: '2099-03-14T21:00:00+05:30' };

let host;
let guest;

test.beforeEach(async () => {
  host = await createUser({ displayName: 'Anya Sen' });
  guest = await createUser({ displayName: 'Bodhi Roy' });
});

async function pickTime(page, label, time) {
  await getButton(page, `${label}: Choose`).click();
  await page.getByLabel('Time', { exact: true }).fill(time);
  await getButton(page, 'Done').click();
}

test('Acceptance 9: Event capacity', async ({ openApp }) => {
  const { id } = await createEvent(host, { ...EVENING_IN_PUNE, capacity: 1 });
  await guest.call(bookingRoutes.book, { id });
  const page = await openApp(await createUser(), `/events/${id}`);

  await getButton(page, 'Book').click();

  await expect(page.getByRole('status')).toHaveText('Fully booked');
  expect(await host.listAll(bookingRoutes.listAttendees, { id })).toMatchObject([{ id: guest.id }]);
});

test('Book turns into Cancel booking, which frees the seat', async ({ openApp }) => {
  const { id } = await createEvent(host, {
    ...EVENING_IN_PUNE,
    capacity: 1,
    description: 'Bring an instrument. #jam',
    disciplines: ['musician', 'dancer'],
  });
  const page = await openApp(guest, `/events/${id}`);

  await getButton(page, 'Book').click();
  await expect(page.getByText("You're booked")).toBeVisible();
  await checkScreen(page, 'event');
  await getButton(page, 'Cancel booking').click();
  await getButton(page.getByRole('dialog'), 'Cancel booking').click();

  await expect(page.getByText('1 seat left')).toBeVisible();
});

test("an event shows the venue's time, labelled only in another time zone", async ({ openApp }) => {
  const { id } = await createEvent(host, EVENING_IN_PUNE);
  const localPage = await openApp(guest, `/events/${id}`, { timezoneId: 'Asia/Calcutta' });
  const remotePage = await openApp(guest, `/events/${id}`, { timezoneId: 'Pacific/Auckland' });

  const time = 'Sat 14 Mar 2099, 7:30 pm – 9:00 pm';
  await expect(localPage.getByText(time, { exact: true })).toBeVisible();
  await expect(remotePage.getByText(`${time} (Pune time)`, { exact: true })).toBeVisible();
});

test("a host in another time zone enters the venue's time", async ({ openApp }) => {
  const page = await openApp(host, '/events/new', { timezoneId: 'America/Los_Angeles' });
  const fields = { Title: 'Open studio', Venue: 'The Loft', City: 'Pune', Capacity: '1,000' };
  for (const [label, text] of Object.entries(fields)) await getTextbox(page, label).fill(text);
  await getButton(page, 'Date: Choose a date').click();
  await getButton(page, 'Next').click();
  await getButton(page, '15').click();
  await pickTime(page, 'Start time', '19:30');
  await pickTime(page, 'End time', '21:00');
  await page.getByRole('checkbox', { name: 'Designer' }).click();
  await checkScreen(page, 'event-form-disciplines');
  await getButton(page, "Venue's time zone: Pune time").scrollIntoViewIfNeeded();
  await checkScreen(page, 'event-form');
  await getButton(page, 'Create event').click();

  await getButton(page, '0 attendees').waitFor();
  expect(await host.listAll(eventRoutes.listHosted)).toMatchObject([
    {
      disciplines: ['designer'],
      startsAt: expect.stringContaining('-15T14:00:00'),
      endsAt: expect.stringContaining('-15T15:30:00'),
    },
  ]);
});

test('moving an overnight event to an earlier date moves its end too', async ({ openApp }) => {
  const { id } = await createEvent(host, { ...EVENING_IN_PUNE, endsAt: '2099-03-15T06:30:00+05:30' });
  const page = await openApp(host, `/events/${id}/edit`);

  await getButton(page, 'Date: Sat 14 Mar 2099').click();
  await getButton(page, '7').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => host.call(eventRoutes.get, { id }))
    .toMatchObject({ startsAt: '2099-03-07T14:00:00.000Z', endsAt: '2099-03-08T01:00:00.000Z' });
});

test('cancelling the time picker leaves the field empty', async ({ openApp }) => {
  const page = await openApp(host, '/events/new');
  await getButton(page, 'Start time: Choose').click();
  await checkScreen(page, 'event-time-picker');

  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Start time: Choose')).toBeVisible();
});

test('a calendar day is a 44-point target on a 320-point screen', async ({ openApp }) => {
  const page = await openApp(host, '/events/new', { viewport: { width: 320, height: 640 } });

  await getButton(page, 'Date: Choose a date').click();

  // Seven consecutive days cover every column.
  for (let day = 10; day < 17; day += 1) {
    const button = getButton(page, String(day));
    const { width, height } = await button.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    await expect(button).toBeInViewport({ ratio: 1 });
  }
  await checkScreen(page, 'event-calendar');
});

test('a booking, a change and a cancellation each open from their notification', async ({ openApp }) => {
  const { id } = await createEvent(host, EVENING_IN_PUNE);
  await guest.call(bookingRoutes.book, { id });
  const hostPage = await openApp(host, '/notifications');
  const guestPage = await openApp(guest, '/notifications');

  await hostPage.getByRole('button', { name: 'booked a seat' }).click();
  await expect(hostPage.getByRole('button', { name: 'Bodhi Roy Artist' })).toBeVisible();
  await checkScreen(hostPage, 'attendees');

  await hostPage.goto(`/events/${id}`);
  await getButton(hostPage, 'Edit').click();
  await getTextbox(hostPage, 'Venue').fill('The Loft');
  await getButton(hostPage, 'Save').click();
  await guestPage.getByRole('button', { name: 'changed the time or venue' }).click();
  await expect(guestPage.getByText('The Loft')).toBeVisible();
  await getButton(guestPage, 'Back').click();

  await getButton(hostPage, 'More options').click();
  await getButton(hostPage, 'Cancel event').click();
  await getButton(hostPage.getByRole('dialog', { name: 'Cancel this event?' }), 'Cancel event').click();
  await guestPage.getByRole('button', { name: 'was cancelled' }).click();
  await expect(guestPage.getByText('Cancelled', { exact: true })).toBeVisible();
});

test('My bookings lists only the booked events', async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser('rhea'), '/events', { timezoneId: 'Asia/Calcutta' });
  await page.getByText('Groove clinic for drummers').waitFor();
  await checkScreen(page, 'events');

  await page.getByRole('tab', { name: 'My bookings' }).click();

  await expect(page.getByText('Rooftop cypher')).toBeVisible();
  await expect(page.getByText('Groove clinic for drummers')).toHaveCount(0);
});
