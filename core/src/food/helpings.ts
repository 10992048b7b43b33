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
  /** Only the 100 g that the figures are given for. The player must say how much they had. */
  isPlaceholder?: boolean;
}

export interface FoodHelping {
  food: Loggable;
  helping: Helping;
}

/** Given a food, the unit may be of the other sort, and is converted by the food's density. */
export function unitMeasure(unit: WeighingUnit, food?: Loggable): Measure & { amount: number } {
  const isVolume = unit === 'ml' || unit === 'fl oz';
  const isOtherSort = food && isVolume !== (food.servingUnit === 'ml');
  const density = (isOtherSort && food.gramsPerMl) || 1;
  return { label: unit, amount: UNIT_SIZES[unit] * (isVolume ? density : 1 / density), unit };
}

const ownServing = (food: Loggable): Measure => ({
  label: food.servingLabel ?? '1 serving',
  amount: food.servingAmount ?? null,
});

export function listedPortions(food: Loggable): Portion[] {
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
export const hasUsualAmount = (food: Loggable) => !defaultHelping(food).isPlaceholder;

export function defaultHelping(food: Loggable): Helping {
  const [first] = listedPortions(food);
  if (!food.servingAmount) return { quantity: 1, measure: ownServing(food) };
  if (first && !isReferenceWeight(first)) return { quantity: 1, measure: first };
  return { quantity: 100, measure: unitMeasure(food.servingUnit ?? 'g'), isPlaceholder: true };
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

/** The food's own version of a measure: one of the same name, or else one that was only renamed. */
export function likeMeasure(food: Loggable, { label, amount, unit }: Measure) {
  const measures = unit ? unitsOf(food) : portionsOf(food);
  const { text } = readPortionLabel(label);
  return (
    measures.find((measure) => measure.label === label) ??
    measures.find((measure) => readPortionLabel(measure.label).text === text) ??
    measures.find((measure) => measure.amount === amount)
  );
}

/** The amount last used, as far as it still applies to a food that may have been edited since. */
export function usualHelping(food: Loggable, last?: MealItem): Helping {
  if (!last) return defaultHelping(food);
  const { quantity, measure } = helpingOf(last);
  const known = likeMeasure(food, measure);
  if (known) return { quantity, measure: known };
  const stillFits = food.source !== 'own' && food.servingUnit === last.servingUnit;
  return stillFits && measure.amount ? { quantity, measure } : defaultHelping(food);
}

/** 0.1–50 of a portion, or as much of a unit as makes 0.1–5,000 of the food's own g or ml. */
function quantityRange({ unit, amount }: Measure): [least: number, most: number] {
  if (!unit || !amount) return [0.1, 50];
  return [Math.ceil(1 / amount) / 10, Math.floor(5000 / amount)];
}

export const quantityLimits = (measure: Measure) =>
  measure.unit
    ? numberBetween('The amount', ...quantityRange(measure), measure.unit)
    : servingsSchema;

export function isAllowed({ quantity, measure }: Helping) {
  const [least, most] = quantityRange(measure);
  return quantity >= least && quantity <= most;
}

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
