/** Shown for a value that is not known, which is never the same as 0. */
export const UNKNOWN = '–';

/** Rounds halves away from zero as people do: 1.005 to two places is 1.01. */
export function roundTo(value: number, decimals: number) {
  const scale = 10 ** decimals;
  const size = Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;
  return value < 0 ? 0 - size : size;
}

/** A number to put in a field: no grouping, so that `parseAmount` reads it back. */
export const editableNumber = (value: number | null | undefined, decimals = 2) =>
  value == null ? '' : String(roundTo(value, decimals));

/** `1,234.5`: grouped, with at most `decimals` places and no trailing zeros. */
export function formatNumber(value: number | null | undefined, decimals = 1) {
  if (value == null) return UNKNOWN;
  // By hand, because Intl on Hermes is slow and rounds differently on iOS and Android.
  return editableNumber(value, decimals).replace(/\d+/, (whole) =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** `250 ml`, or a bare dash when unknown. */
export const formatQuantity = (value: number | null | undefined, unit: string, decimals = 1) =>
  value == null ? UNKNOWN : `${formatNumber(value, decimals)} ${unit}`;

/** `1 food`, `3 foods`. */
export const formatCount = (count: number, one: string, many = `${one}s`) =>
  formatQuantity(count, count === 1 ? one : many, 0);
