/** SQL expression: a stranger's `note`, or NULL if the viewer `$1` received it and is under 18. */
export function buildStrangerNoteSql(note: string, senderId: string): string {
  return `CASE WHEN ${senderId} = $1 OR NOT (SELECT is_minor(dob) FROM users WHERE id = $1) THEN ${note} END`;
}
