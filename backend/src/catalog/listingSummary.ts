/** Selects a `ListingSummary` from the `listings` row `l`. Chat, which the marketplace imports, shows it too. */
export const LISTING_SUMMARY_COLUMNS = `l.id, l.kind, l.title, l.rate_min AS "rateMin", l.rate_max AS "rateMax",
  l.currency, l.status`;
