const squeezed = (text: string) => text.toLowerCase().replace(/[\s-]/g, '');

/** Each typed word may be part of the name or a plural, so "pull ups" and "pullup" find Pull-up. */
export const matchesQuery = (name: string, query: string) =>
  query
    .split(/\s+/)
    .every((word) => squeezed(name).includes(squeezed(word).replace(/(?<=..)e?s$/, '')));
