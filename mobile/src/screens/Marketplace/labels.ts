import { describePerson, joinDetails } from '@/lib/format';
import type { Credit, Listing } from '@crewfolk/contract/marketplace';

export const FILLED_LISTING_LABEL = 'Agreed with someone else';

const CREDIT_WORDING = {
  gig: {
    hirer: { action: 'Commissioned this gig', preposition: 'from' },
    freelancer: { action: 'Worked on this gig', preposition: 'for' },
  },
  service: {
    hirer: { action: 'Booked this service', preposition: 'from' },
    freelancer: { action: 'Provided this service', preposition: 'for' },
  },
};

/** For example "Worked on this gig for Rhea Kulkarni". */
export function describeCredit({ kind, role, partner }: Credit): string {
  const { action, preposition } = CREDIT_WORDING[kind][role];
  return partner ? `${action} ${preposition} ${partner.displayName}` : action;
}

/** For example "Editor · Pune · Remote". */
export function describeListing(listing: Listing): string {
  return joinDetails([describePerson(listing), listing.remote && 'Remote']);
}
