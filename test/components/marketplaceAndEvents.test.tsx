import { randomUUID } from 'node:crypto';
import { bookingRoutes, eventRoutes } from '@crewfolk/contract/events';
import { creditRoutes, enquiryRoutes, listingRoutes } from '@crewfolk/contract/marketplace';
import { profileRoutes } from '@crewfolk/contract/profiles';
import { fireEvent, screen } from '@testing-library/react-native';
import { server } from './support/memoryServer';
import { buildEvent, buildPerson, TIMESTAMP } from './support/records';
import { renderScreen } from './support/renderApp';

const id = randomUUID();
const person = buildPerson();
const sharedFields = { id, title: 'Rooftop jam', description: '', city: 'Pune', createdAt: TIMESTAMP };
const listing = {
  ...sharedFields,
  kind: 'gig',
  status: 'open',
  disciplines: ['musician'],
  hashtags: [],
  remote: false,
  rateMin: 5000,
  rateMax: null,
  currency: 'INR',
  posterId: person.id,
  poster: person,
  hiredUserId: null,
  ownEnquiry: null,
};
const event = buildEvent({ id });

test.each([
  ['Tabs', { screen: 'Market' }, 'From ₹5,000'],
  ['Listing', { listingId: id }, 'Enquire'],
  ['NewListing', { kind: 'service' }, '0 of 80'],
  ['EditListing', { listingId: id }, '11 of 80'],
  ['RepostListing', { listingId: id }, '11 of 80'],
  ['EnquiryChat', { listingId: id }, /The chat opens when Kabir accepts/],
  ['Enquiries', undefined, 'Free on Saturday'],
  ['ListingEnquiries', { listingId: id }, 'Free on Saturday'],
  ['Profile', { userId: person.id }, 'Provided this service · Jan 2027'],
  ['Tabs', { screen: 'Events' }, '2 seats left'],
  ['Event', { eventId: id }, /Sat 14 Mar 2099, 11:00 pm – Sun 15 Mar 2099, 1:00 am/],
  ['NewEvent', undefined, 'Create event'],
  ['EditEvent', { eventId: id }, 'Sun 15 Mar 2099'],
  ['DeleteAccount', undefined, 'Group names and tasks'],
  ['Attendees', { eventId: id }, 'Kabir Deshmukh'],
])('%s renders its data (case %#)', async (name, params, expectedText) => {
  server.setItems(listingRoutes.list, [listing]);
  server.setResponse(listingRoutes.get, listing);
  server.setItems(enquiryRoutes.listReceived, [
    { ...sharedFields, listing, person, note: 'Free on Saturday' },
  ]);
  server.setResponse(profileRoutes.getProfile, person);
  server.setItems(creditRoutes.list, [
    { ...sharedFields, kind: 'service', role: 'freelancer', partner: null },
  ]);
  server.setItems(eventRoutes.list, [event]);
  server.setResponse(eventRoutes.get, event);
  server.setItems(bookingRoutes.listAttendees, [person]);

  await renderScreen(name, params);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the enquiry chat offers to report the poster', async () => {
  server.setResponse(listingRoutes.get, listing);
  await renderScreen('EnquiryChat', { listingId: id });
  fireEvent.press(await screen.findByLabelText('More options for Kabir Deshmukh'));
  expect(screen.getByText('Report')).toBeOnTheScreen();
});
