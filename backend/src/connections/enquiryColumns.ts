// A request shows the enquiries that wait on it. These live here because the marketplace imports connections.

/** Selects a `ListingSummary` from the `listings` row `l`. */
export const LISTING_SUMMARY_COLUMNS = `l.id, l.kind, l.title, l.rate_min AS "rateMin", l.rate_max AS "rateMax",
  l.currency, l.status`;

/** SQL expression: a stranger's `note`, or NULL if the viewer `$1` received it and is under 18. */
export function buildStrangerNoteSql(note: string, senderId: string): string {
  return `CASE WHEN ${senderId} = $1 OR NOT (SELECT is_minor(dob) FROM users WHERE id = $1) THEN ${note} END`;
}

/** Selects `listing` and `note` from the `enquiries` row `q`, for the viewer `$1`. */
export const ENQUIRY_CONTENT_COLUMNS = `${buildStrangerNoteSql('q.note', 'q.enquirer_id')} AS note,
  (SELECT to_json(listing) FROM (
    SELECT ${LISTING_SUMMARY_COLUMNS} FROM listings l WHERE l.id = q.listing_id) listing) AS listing`;
