import type { RateRange } from './rates';

export type MarketplaceNotificationType = 'enquiry' | 'hire';

export const LISTING_KIND_LABELS = { gig: 'Gig', service: 'Service' } as const;
export const LISTING_STATUS_LABELS = { open: 'Open', closed: 'Closed', hired: 'Hired' } as const;

/** What a listing card in a chat shows. */
export interface ListingSummary extends RateRange {
  id: string;
  kind: keyof typeof LISTING_KIND_LABELS;
  title: string;
  status: keyof typeof LISTING_STATUS_LABELS;
}
