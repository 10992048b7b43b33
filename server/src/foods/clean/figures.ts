import type { Figures, ProductRow } from '../sources/sourceRow';

const MOST_KCAL = 902;
const MOST_MACROS = 105;
const MOST_WITH_SALT = 115;
const MG_SODIUM_PER_G_SALT = 400;
const MOST_SODIUM_MG = 100_000;
/** Labels round sugar and carbs apart, so sugar may come out a little above. */
const ROUNDING_GRAMS = 1;

const within = (value: number | null, most: number) =>
  value === null || (value >= 0 && value <= most);

/** Whether 100 g or ml of anything could hold these. */
export function isPossible({ kcal, protein, carbs, fat, fiber, sugar, sodium }: Figures): boolean {
  return (
    within(kcal, MOST_KCAL) &&
    [protein, carbs, fat, fiber, sugar].every((grams) => within(grams, 100)) &&
    within(sodium, MOST_SODIUM_MG) &&
    (protein ?? 0) + (carbs ?? 0) + (fat ?? 0) <= MOST_MACROS &&
    (carbs === null || within(sugar, carbs + ROUNDING_GRAMS))
  );
}

/** Whether its macros and salt together are more than 100 g could hold, rounding allowed for. */
export const isOverfull = ({ protein, carbs, fat, sodium }: Figures) =>
  (protein ?? 0) + (carbs ?? 0) + (fat ?? 0) + (sodium ?? 0) / MG_SODIUM_PER_G_SALT >
  MOST_WITH_SALT;

/**
 * Whether the calories are far from what the macros give. Fiber and sweeteners count as carbs and
 * give few calories, and alcohol gives many unseen, so only the surest misfits count.
 */
export function contradictsItself({ kcal, protein, carbs, fat, sugar }: Figures): boolean {
  if (kcal === null || protein === null || carbs === null || fat === null) return false;
  const least = 4 * protein + 4 * (sugar ?? 0) + 9 * fat;
  const most = 4 * protein + 4 * carbs + 9 * fat;
  return kcal < least / 2 - 20 || (protein + fat > Math.max(2, carbs / 4) && kcal > 2 * most + 40);
}

/** Calories from the macros, or null if one is unknown. */
export function estimatedKcal(
  { figures, alcohol }: Pick<ProductRow, 'figures' | 'alcohol'>,
  key: string,
): number | null {
  const { protein, carbs, fat, fiber } = figures;
  if (protein === null || carbs === null || fat === null) return null;
  // A UPC marks a North American label, whose carbs already include the fiber.
  const fiberApart = /^00(?!0000)/.test(key) ? 0 : (fiber ?? 0);
  const kcal = 4 * protein + 4 * carbs + 9 * fat + 2 * fiberApart + 5.5 * Math.max(0, alcohol);
  return Math.min(kcal, MOST_KCAL);
}

export const agreeOnKcal = (one: number, other: number) =>
  Math.abs(one - other) <= 10 + 0.2 * Math.max(one, other);

export function scaled(figures: Figures, factor: number): Figures {
  const by = (value: number | null) => (value === null ? null : value * factor);
  return {
    kcal: by(figures.kcal),
    protein: by(figures.protein),
    carbs: by(figures.carbs),
    fat: by(figures.fat),
    fiber: by(figures.fiber),
    sugar: by(figures.sugar),
    sodium: by(figures.sodium),
  };
}

/** A US label rounds calories and sodium to fives, and grams to halves. */
function looksLikeALabel({ kcal, sodium, ...grams }: Figures): boolean {
  const inSteps = (value: number | null, step: number) =>
    value === null || Math.abs(value / step - Math.round(value / step)) < 0.12;
  return (
    inSteps(kcal, 5) && inSteps(sodium, 5) && Object.values(grams).every((one) => inSteps(one, 0.5))
  );
}

/**
 * Some rows give one serving's figures as if they were per 100. They come with no maker and no
 * household measure, and either match another row's serving or are rounded as only a label is.
 */
export function holdsOneServing(row: ProductRow, otherKcals: number[]): boolean {
  const { figures, servingAmount } = row;
  const { kcal } = figures;
  if (row.source !== 'usda-branded' || row.owner || row.brand || row.servingText) return false;
  if (!kcal || !servingAmount || servingAmount < 0 || servingAmount === 100) return false;

  const share = servingAmount / 100;
  const nearer = (other: number) => Math.abs(other * share - kcal) < Math.abs(other - kcal);
  if (otherKcals.some((other) => nearer(other) && agreeOnKcal(other * share, kcal))) return true;
  if (otherKcals.some((other) => agreeOnKcal(other, kcal))) return false;
  return looksLikeALabel(figures) && !looksLikeALabel(scaled(figures, share));
}
