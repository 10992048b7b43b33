import { z } from 'zod';
import { optionalTypedAmount, parseAmount, typedAmount } from '../amounts';
import { editableNumber, formatNumber, formatQuantity } from '../format';
import { numberBetween } from '../range';
import { textLine } from '../text';
import { BARCODE_MESSAGES, printedBarcode, readBarcode } from './barcode';
import { labelStyleSchema, type Loggable, type OwnFood } from './entries';
import {
  LONGEST_BRAND,
  LONGEST_SERVING_LABEL,
  foodSchema,
  nutrientsSchema,
  servingAmountSchema,
  servingUnitSchema,
  type Nutrients,
  type Portion,
} from './food';
import { defaultHelping, itemFor, quantityLimits } from './helpings';
import { KJ_PER_KCAL, NUTRIENT_KEYS, mapNutrients, scaleNutrients } from './nutrients';
import { readPortionLabel, WEIGHT_NOTE } from './portionLabels';

const SODIUM_MG_PER_SALT_G = 400;
/** Pure fat. */
const MOST_KCAL_PER_GRAM = 9.02;

const optionalLine = (field: string, longest: number) =>
  textLine(field, longest, 0).transform((text) => text || null);

const barcodeField = z.string().transform((text, context) => {
  if (!text.trim()) return null;
  const reading = readBarcode(text);
  // Eight digits that can be read two ways are kept as typed, so that either scan finds the food.
  if ('keys' in reading) return reading.keys[1]?.slice(-8) ?? printedBarcode(reading.keys[0]);
  context.addIssue({ code: 'custom', message: BARCODE_MESSAGES[reading.kind] });
  return z.NEVER;
});

// Limits are checked per serving, after conversion; here a figure need only be a plain number.
const printedFigure = numberBetween('The figure', 0, 2_000_000);

const typedLabelSchema = labelStyleSchema.extend({
  name: foodSchema.shape.name,
  brand: optionalLine('Brand', LONGEST_BRAND),
  barcode: barcodeField,
  servingName: optionalLine('Serving', LONGEST_SERVING_LABEL - 2),
  servingAmount: optionalTypedAmount(servingAmountSchema),
  servingUnit: servingUnitSchema,
  kcal: z.string().trim().min(1, 'Calories are needed').pipe(typedAmount(printedFigure)),
  ...mapNutrients(() => optionalTypedAmount(printedFigure)),
});

/** The manual form's fields. `kcal` and `sodium` hold kJ and salt when the label prints those. */
export type TypedLabel = z.input<typeof typedLabelSchema>;

function servingLabelOf(name: string | null) {
  if (!name) return '1 serving';
  return 'value' in parseAmount(/^[^\p{L}]*/u.exec(name)?.[0] ?? '') ? name : `1 ${name}`;
}

/** Turns a label as printed into an own food, whose nutrients are per serving in kcal and sodium. */
export const packetLabelSchema = typedLabelSchema.transform((label, context) => {
  const { basis, energyUnit, saltUnit, name, brand, barcode, servingName, servingUnit } = label;
  const perHundred = basis === 'hundred';
  const servingAmount = label.servingAmount ?? (perHundred ? 100 : null);
  const hasServing = !perHundred || label.servingAmount !== null;
  const servingLabel = hasServing ? servingLabelOf(servingName) : `100 ${servingUnit}`;
  if (!hasServing && servingName) {
    const message = `Say how many ${servingUnit} that serving is`;
    context.addIssue({ code: 'custom', path: ['servingAmount'], message });
  }

  const printed = {
    ...label,
    kcal: energyUnit === 'kJ' ? label.kcal / KJ_PER_KCAL : label.kcal,
    sodium: label.sodium && label.sodium * (saltUnit === 'salt' ? SODIUM_MG_PER_SALT_G : 1),
  };
  const nutrients = scaleNutrients(printed, perHundred ? (servingAmount ?? 100) / 100 : 1);
  for (const { path, message } of nutrientsSchema.safeParse(nutrients).error?.issues ?? []) {
    context.addIssue({ code: 'custom', path, message });
  }

  const portions: Portion[] = servingAmount ? [{ label: servingLabel, amount: servingAmount }] : [];
  return {
    ...nutrients,
    name,
    brand,
    barcode,
    servingLabel,
    servingAmount,
    servingUnit: servingAmount ? servingUnit : null,
    portions,
    labelStyle: { basis, energyUnit, saltUnit },
  } satisfies Omit<OwnFood, 'id'>;
});
export type LabelledFood = z.output<typeof packetLabelSchema>;

/** The label, and how much of it was eaten: servings, or grams where it has no serving. */
export const manualEntrySchema = z
  .object({ label: packetLabelSchema, eaten: z.string() })
  .transform(({ label, eaten }, context) => {
    const { quantity, measure } = defaultHelping(label);
    const typed = optionalTypedAmount(quantityLimits(measure)).safeParse(eaten);
    for (const { message } of typed.error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['eaten'], message });
    }
    return { food: label, helping: { measure, quantity: typed.data ?? quantity } };
  });

/** A corrected food keeps the original's other portions, as long as they are in the same unit. */
export function withPortionsOf(original: Loggable, food: LabelledFood): LabelledFood {
  if (food.servingUnit !== original.servingUnit) return food;
  const serving = readPortionLabel(food.servingLabel).text;
  const others = original.portions?.slice(1) ?? [];
  const kept = others.filter(({ label }) => readPortionLabel(label).text !== serving);
  return { ...food, portions: [...food.portions, ...kept] };
}

export const BLANK_LABEL: TypedLabel = {
  name: '',
  brand: '',
  barcode: '',
  basis: 'serving',
  servingName: '',
  servingAmount: '',
  servingUnit: 'g',
  energyUnit: 'kcal',
  saltUnit: 'sodium',
  kcal: '',
  ...mapNutrients(() => ''),
};

/** Fills the form from a food, in the style that its label was typed in. */
export function typedLabelOf(food: Loggable, style?: OwnFood['labelStyle']): TypedLabel {
  const helping = defaultHelping(food);
  const serving = itemFor(food, helping);
  const hasServing = !helping.measure.unit;
  const label = { ...BLANK_LABEL, ...(!hasServing && { basis: 'hundred' as const }), ...style };
  const factor = label.basis === 'hundred' ? 100 / (serving.servingAmount ?? 100) : 1;
  const printed = scaleNutrients(serving, factor);
  const sodiumPerFigure = label.saltUnit === 'salt' ? SODIUM_MG_PER_SALT_G : 1;
  const code = readBarcode(food.barcode ?? '');
  const servingName = serving.servingLabel?.replace(WEIGHT_NOTE, '').replace(/^1 serving$/, '');
  return {
    ...label,
    ...mapNutrients((key) => editableNumber(printed[key])),
    kcal: editableNumber(printed.kcal * (label.energyUnit === 'kJ' ? KJ_PER_KCAL : 1)),
    sodium: editableNumber(printed.sodium && printed.sodium / sodiumPerFigure, 3),
    name: food.name,
    brand: food.brand ?? '',
    barcode: 'keys' in code ? (food.barcode ?? '') : '',
    servingName: hasServing ? (servingName ?? '') : '',
    servingAmount: hasServing ? editableNumber(serving.servingAmount) : '',
    servingUnit: food.servingUnit ?? 'g',
  };
}

/** A question about figures that do not fit each other, or null. They can still be saved. */
export function doubtAbout(food: Nutrients & Pick<Loggable, 'servingAmount' | 'servingUnit'>) {
  const { kcal, protein, carbs, fat, fiber, sugar, servingAmount } = food;
  const fromMacros = 4 * (protein ?? 0) + 4 * (carbs ?? 0) + 9 * (fat ?? 0);
  const leeway = Math.max(20, fromMacros / 4);
  // Some labels count fibre among the carbs and some beside them, at about 2 kcal a gram.
  const isLow = kcal < fromMacros - leeway - 4 * (fiber ?? 0);
  const hasMacros = NUTRIENT_KEYS.slice(0, 3).every((key) => food[key] !== null);
  const isHigh = hasMacros && kcal > fromMacros + leeway + 2 * (fiber ?? 0);
  const stated = formatQuantity(kcal, 'kcal', 0);

  if (isLow || isHigh) {
    const looksLikeKj = Math.abs(kcal / KJ_PER_KCAL - fromMacros) < leeway && isHigh;
    const question = looksLikeKj ? 'Is that figure in kJ?' : 'Is one of them mistyped?';
    const sum = formatNumber(fromMacros, 0);
    return `The protein, carbs and fat make about ${sum} kcal a serving, not ${stated}. ${question}`;
  }
  if (servingAmount && kcal > servingAmount * MOST_KCAL_PER_GRAM * 1.1 + 5) {
    const size = formatQuantity(servingAmount, food.servingUnit ?? 'g');
    return `No food has ${stated} in ${size}. Is that figure in kJ, or for a larger amount?`;
  }
  if (carbs !== null && (sugar ?? 0) > carbs + 1) {
    return 'Sugar is part of the carbs, so it cannot be more than them. Are the two swapped?';
  }
  return null;
}
