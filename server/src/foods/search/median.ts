/** The upper middle value, or 0 of none. */
export const median = (values: number[]) =>
  new Float64Array(values).sort()[values.length >> 1] ?? 0;
