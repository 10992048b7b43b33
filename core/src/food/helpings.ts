import { formatQuantity, roundTo } from '../format';
import { numberBetween } from '../range';
import { servingsSchema, type Loggable, type MealItem, type WeighingUnit } from './entries';
import { servingAmountSchema, type Portion, type PortionKind, type ServingUnit } from './food';
import { scaleNutrients } from './nutrients';
import { labelForOne, readPortionLabel, weightText } from './portionLabels';

/** Grams or millilitres in one of each. */
export const UNIT_SIZES = { g: 1, oz: 28.349523125, ml: 1, 'fl oz': 29.5735295625 };
const UNITS_FOR = { g: ['g', 'oz'], ml: ['ml', 'fl oz'] } as const;

/** What a quantity counts: one of a food's portions, or a unit that it is weighed in. */
export interface Measure {
  label: string;
  /** In the food's own unit; null for a serving of unknown weight. */
  amount: number | null;
  unit?: WeighingUnit;
  kind?: PortionKind;
  estimated?: boolean;
}

export interface Helping {
  quantity: number;
  measure: Measure;
}

export interface FoodHelping {
  food: Loggable;
  helping: Helping;
}

/** Given a food, the unit may be of the other sort, and is converted by the food's density. */
export function unitMeasure(unit: WeighingUnit, food?: Loggable): Measure {
  const isVolume = unit === 'ml' || unit === 'fl oz';
  const isOtherSort = food && isVolume !== (food.servingUnit === 'ml');
  const density = (isOtherSort && food.gramsPerMl) || 1;
  return { label: unit, amount: UNIT_SIZES[unit] * (isVolume ? density : 1 / density), unit };
}

const ownServing = (food: Loggable): Measure => ({
  label: food.servingLabel ?? '1 serving',
  amount: food.servingAmount ?? null,
});

function listedPortions(food: Loggable): Portion[] {
  if (!food.servingAmount) return [];
  if (food.portions?.length) return food.portions;
  return food.weighedIn ? [] : [{ ...ownServing(food), amount: food.servingAmount }];
}

/** "100 g" stands in for a serving where a food has none; the unit says the same better. */
const isReferenceWeight = ({ label }: Portion) => /^100 ?(?:g|ml)$/.test(label);

/** A label's "3 cookies" or "2/3 cup" also gives "1 cookie" or "1 cup". */
function withSingles(portions: Portion[], unit: ServingUnit) {
  const listed = new Set(portions.map(({ label }) => readPortionLabel(label).text));
  return portions.flatMap((portion) => {
    const { count, noun } = readPortionLabel(portion.label);
    if (count === 1 || noun in UNIT_SIZES || /[(\d]/.test(noun)) return [portion];
    const one = labelForOne(noun);
    const amount = portion.amount / count;
    if (listed.has(one) || !servingAmountSchema.safeParse(amount).success) return [portion];
    listed.add(one);
    return [portion, { ...portion, label: `${one} (${weightText(amount, unit)})`, amount }];
  });
}

export function portionsOf(food: Loggable): Measure[] {
  if (!food.servingAmount) return [ownServing(food)];
  const household = listedPortions(food).filter((portion) => !isReferenceWeight(portion));
  return [...withSingles(household, food.servingUnit ?? 'g'), ...(food.namedPortions ?? [])];
}

/** Grams and millilitres convert only through a density. */
export function unitsOf(food: Loggable): Measure[] {
  if (!food.servingAmount) return [];
  const [own, other] = food.servingUnit === 'ml' ? (['ml', 'g'] as const) : (['g', 'ml'] as const);
  const units = [...UNITS_FOR[own], ...(food.gramsPerMl ? UNITS_FOR[other] : [])];
  return units.map((unit) => unitMeasure(unit, food));
}

/** False where the default is only the 100 g that the figures are given for. */
export const hasUsualAmount = (food: Loggable) => !defaultHelping(food).measure.unit;

export function defaultHelping(food: Loggable): Helping {
  const [first] = listedPortions(food);
  if (!food.servingAmount) return { quantity: 1, measure: ownServing(food) };
  if (first && !isReferenceWeight(first)) return { quantity: 1, measure: first };
  return { quantity: 100, measure: unitMeasure(food.servingUnit ?? 'g') };
}

/** The amount that an item was saved with. */
export function helpingOf(item: MealItem): Helping {
  if (!item.weighedIn || !item.servingAmount) {
    return { quantity: item.servings, measure: ownServing(item) };
  }
  const measure = unitMeasure(item.weighedIn, item);
  const quantity = (item.servingAmount * item.servings) / (measure.amount ?? 1);
  return { quantity: roundTo(quantity, 6), measure };
}

/** The amount last used, as far as it still applies to a food that may have been edited since. */
export function usualHelping(food: Loggable, last?: MealItem): Helping {
  if (!last) return defaultHelping(food);
  const { quantity, measure } = helpingOf(last);
  const { text } = readPortionLabel(measure.label);
  const alike = [...portionsOf(food), ...unitsOf(food)].filter(
    ({ label }) => readPortionLabel(label).text === text,
  );
  const known = alike.find(({ label }) => label === measure.label) ?? alike[0];
  if (known) return { quantity, measure: known };
  const stillFits = food.source !== 'own' && food.servingUnit === last.servingUnit;
  return stillFits && measure.amount ? { quantity, measure } : defaultHelping(food);
}

const weighingLimits = (unit: WeighingUnit) =>
  numberBetween('The amount', 0.1, Math.floor(5000 / UNIT_SIZES[unit]), unit);

const LIMITS = {
  g: weighingLimits('g'),
  oz: weighingLimits('oz'),
  ml: weighingLimits('ml'),
  'fl oz': weighingLimits('fl oz'),
};

/** 0.1–50 of a portion, or 0.1–5,000 g or ml. */
export const quantityLimits = ({ unit }: Measure) => (unit ? LIMITS[unit] : servingsSchema);

export const isAllowed = ({ quantity, measure }: Helping) =>
  quantityLimits(measure).safeParse(quantity).success;

/** The snapshot to save. A weighed amount becomes one serving of that weight. */
export function itemFor(
  { weighedIn, corrects, namedPortions, ...food }: Loggable,
  { quantity, measure }: Helping,
): MealItem {
  if (!food.servingAmount || !measure.amount) return { ...food, servings: quantity };
  const amount = measure.unit ? measure.amount * quantity : measure.amount;
  return {
    ...food,
    ...scaleNutrients(food, amount / food.servingAmount),
    portions: listedPortions({ ...food, weighedIn }),
    servingAmount: amount,
    servingLabel: measure.unit ? formatQuantity(quantity, measure.unit, 2) : measure.label,
    servings: measure.unit ? 1 : quantity,
    ...(measure.unit && { weighedIn: measure.unit }),
  };
}

/** More portions than this are rarely meant. */
const MANY_PORTIONS = 12;

/** The quantity to show after a change of measure: 100 g becomes 2 eggs, never 100. */
export function quantityIn(target: Measure, { quantity, measure }: Helping) {
  if (!target.amount || !measure.amount) return 1;
  const weight = quantity * measure.amount;
  const converted = weight / target.amount;

  if (target.unit) {
    // "150" typed over "1 cup" and then "g" is a weight that was typed before its unit.
    const typedFirst = !measure.unit && quantity > MANY_PORTIONS && weight > 300;
    const inUnit = typedFirst ? quantity / target.amount : converted;
    const rounded = roundTo(inUnit, inUnit < 10 || target.amount > 1 ? 1 : 0);
    if (isAllowed({ quantity: rounded, measure: target })) return rounded;
    return target.amount > 1 ? 1 : 100;
  }

  const ratio = target.amount / measure.amount;
  if (!measure.unit && ratio > 0.5 && ratio < 2) {
    return isAllowed({ quantity, measure: target }) ? quantity : 1;
  }
  const isSameAmount = measure.unit || Math.abs(converted - Math.round(converted)) < 0.01;
  return isSameAmount && converted >= 1 && converted <= MANY_PORTIONS ? Math.round(converted) : 1;
}

function stepSize({ unit }: Measure, near: number) {
  if (unit === 'g' || unit === 'ml') return near < 50 ? 5 : 10;
  if (near < 0.5) return 0.25;
  return near < 1 ? 0.5 : 1;
}

/** The next round quantity up or down; the same quantity at either limit. */
export function stepQuantity({ quantity, measure }: Helping, direction: 1 | -1) {
  const beside = quantity + direction * 1e-6;
  const step = stepSize(measure, beside);
  const next = (direction > 0 ? Math.ceil : Math.floor)(beside / step) * step;
  return isAllowed({ quantity: next, measure }) ? next : quantity;
}
