export type MarketplaceNotificationType = 'enquiry' | 'hire';

/** What a listing card in a chat shows. */
export interface ListingSummary {
  id: string;
  kind: 'gig' | 'service';
  title: string;
  rateMin: number | null;
  rateMax: number | null;
  currency: string;
  status: 'open' | 'closed' | 'hired';
}
