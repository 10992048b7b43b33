import { z } from 'zod';
import { optionalTypedAmount, type AmountOptions } from '../../amounts';
import { numberBetween } from '../../range';
import { textLine } from '../../text';
import { BARCODE_MESSAGES, readBarcode, typedBarcode } from '../barcode';
import { labelStyleSchema, type LabelStyle } from '../entries';
import {
  LONGEST_BRAND,
  LONGEST_SERVING_LABEL,
  foodSchema,
  servingAmountSchema,
  servingUnitSchema,
  type Nutrients,
} from '../food';
import { KJ_PER_KCAL, mapNutrients } from '../nutrients';

export const SODIUM_MG_PER_SALT_G = 400;

export type FigureKey = keyof Nutrients;

export const mapFigures = <Value>(valueOf: (key: FigureKey) => Value) => ({
  kcal: valueOf('kcal'),
  ...mapNutrients(valueOf),
});

/** What one printed unit is worth in the unit that is stored: kJ in kcal, salt in sodium. */
export function printedUnitOf(key: FigureKey, { energyUnit, saltUnit }: LabelStyle) {
  if (key === 'kcal' && energyUnit === 'kJ') return 1 / KJ_PER_KCAL;
  return key === 'sodium' && saltUnit === 'salt' ? SODIUM_MG_PER_SALT_G : 1;
}

const optionalLine = (field: string, longest: number) =>
  textLine(field, longest, 0).transform((text) => text || null);

const barcodeField = z.string().transform((text, context) => {
  if (!text.trim()) return null;
  const reading = readBarcode(text);
  if ('keys' in reading) return typedBarcode(reading.keys);
  context.addIssue({ code: 'custom', message: BARCODE_MESSAGES[reading.kind] });
  return z.NEVER;
});

/** A trace counts as nothing, and "<0.5" as the middle of what it can be. */
const plainFigure = (printed: string) =>
  printed
    .trim()
    .replace(/^(?:traces?|tr\.?|nil|negligible)$/i, '0')
    .replace(/^(?:<|≤|less than)(.+)$/i, '$1/2');

/** Limits are checked after conversion; here a figure need only be a plain number. */
const printedFigure = (options?: AmountOptions) =>
  z
    .string()
    .transform(plainFigure)
    .pipe(optionalTypedAmount(numberBetween('The figure', 0, 2_000_000), options));

const printedThousands = printedFigure({ thousands: true });
const printedGrams = z
  .string()
  .transform((text) => text.replace(/(\d) ?g ?$/, '$1'))
  .pipe(printedFigure());

/**
 * A field holds null until the player types over what the form filled in. What it shows is
 * worked out from the food, in whatever units are chosen, and it parses as undefined.
 */
const typedOrFilledIn = (typed: z.ZodType<number | null, string>) =>
  typed
    .transform((value) => ({ value }))
    .nullable()
    .transform((field) => field?.value);

const fieldsSchema = labelStyleSchema.extend({
  name: foodSchema.shape.name,
  brand: optionalLine('Brand', LONGEST_BRAND),
  barcode: barcodeField,
  servingName: optionalLine('Serving', LONGEST_SERVING_LABEL - 2),
  servingAmount: typedOrFilledIn(optionalTypedAmount(servingAmountSchema, { thousands: true })),
  servingUnit: servingUnitSchema,
  ...mapNutrients(() => typedOrFilledIn(printedGrams)),
  kcal: typedOrFilledIn(z.string().trim().min(1, 'Calories are needed').pipe(printedThousands)),
});

// 1.250 g of salt is a little over a gram, but 1.250 mg of sodium may well be 1,250.
export const typedLabelSchema = z.discriminatedUnion('saltUnit', [
  fieldsSchema.extend({ saltUnit: z.literal('salt') }),
  fieldsSchema.extend({ saltUnit: z.literal('sodium'), sodium: typedOrFilledIn(printedThousands) }),
]);

/** The form's fields. `kcal` and `sodium` hold kJ and salt when the label prints those. */
export type TypedLabel = z.input<typeof typedLabelSchema>;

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
  ...mapFigures(() => ''),
};
