/** All that a phone shows, as plain data. */
export function contentsOf(phone) {
  const { me, records, drafts, unsentCount, refused } = phone.state();
  const kinds = Object.entries(records).map(([kind, byKey]) => [
    kind,
    Object.fromEntries(byKey.entries()),
  ]);
  return { me, records: Object.fromEntries(kinds), drafts, unsentCount, refused };
}
