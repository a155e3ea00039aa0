import { connectionRoutes } from '@crewfolk/contract/connections';
import { eventRoutes } from '@crewfolk/contract/events';
import { listingRoutes } from '@crewfolk/contract/marketplace';
import { notificationRoutes } from '@crewfolk/contract/notifications';

const HOUR_MS = 3_600_000;

export function createListing(poster, fields) {
  const defaults = {
    kind: 'gig',
    title: 'Drummer for a music video',
    disciplines: ['musician'],
    currency: 'INR',
  };
  return poster.call(listingRoutes.create, { ...defaults, ...fields });
}

export function sendEnquiry(enquirer, listing, note) {
  return enquirer.call(connectionRoutes.request, { id: listing.posterId, listingId: listing.id, note });
}

/** The times of a two-hour event that starts `delayHours` from now. */
export function buildEventTimes(delayHours) {
  const startMs = Date.now() + delayHours * HOUR_MS;
  return { startsAt: new Date(startMs).toISOString(), endsAt: new Date(startMs + 2 * HOUR_MS).toISOString() };
}

export function createEvent(host, fields) {
  const defaults = {
    title: 'Rooftop jam',
    venue: 'Studio Ochre',
    city: 'Pune',
    timeZone: 'Asia/Kolkata',
    capacity: 10,
  };
  return host.call(eventRoutes.create, { ...defaults, ...buildEventTimes(48), ...fields });
}

export async function listTitles(viewer, route, input) {
  return (await viewer.listAll(route, input)).map(({ title }) => title);
}

export async function listNotificationsOfType(user, type) {
  return (await user.listAll(notificationRoutes.list)).filter((notification) => notification.type === type);
}
