import { z } from 'zod';
import { parseAmount } from '../../amounts';
import type { OwnFood } from '../entries';
import { nutrientsSchema } from '../food';
import { scaleNutrients } from '../nutrients';
import { impossibleFigures } from './checks';
import { mapFigures, printedUnitOf, typedLabelSchema } from './fields';
import { filledNutrients, filledSize, type LabelOrigin } from './filledIn';
import { otherPortions } from './otherPortions';

type Label = z.output<typeof typedLabelSchema>;
export type LabelledFood = Omit<OwnFood, 'id'>;

function servingLabelOf(name: string | null) {
  if (!name) return '1 serving';
  return 'value' in parseAmount(/^[^\p{L}]*/u.exec(name)?.[0] ?? '') ? name : `1 ${name}`;
}

/** On the label's basis, in kcal and sodium. Null if filled-in figures cannot be brought to it. */
function nutrientsOn(label: Label, size: number | null, origin?: LabelOrigin) {
  const filled = origin && filledNutrients(origin, label, size);
  const { kcal, ...others } = mapFigures((key) => {
    const typed = label[key];
    return typed === undefined
      ? (filled?.[key] ?? null)
      : typed && typed * printedUnitOf(key, label);
  });
  return kcal === null ? null : { kcal, ...others };
}

/** What a label does not say, and so stays as the corrected food had it. */
function inherited({ food }: LabelOrigin, label: Label) {
  const { gramsPerMl, packaged, family, state, counterpartId } = food;
  const kcalEstimated = food.kcalEstimated && label.kcal === undefined;
  return { gramsPerMl, packaged, family, state, counterpartId, kcalEstimated };
}

/** Turns a label as printed into an own food, whose nutrients are per serving in kcal and sodium. */
export const packetLabelSchema = (origin?: LabelOrigin) =>
  typedLabelSchema.transform((label, context): LabelledFood => {
    const { basis, energyUnit, saltUnit, name, brand, barcode, servingName, servingUnit } = label;
    const refuse = (field: PropertyKey, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    const filled = origin ? filledSize(origin, servingUnit) : null;
    const size = label.servingAmount === undefined ? filled : label.servingAmount;
    const perHundred = basis === 'hundred';
    const hasServing = !perHundred || size !== null;
    const printed = nutrientsOn(label, size, origin);
    if (!printed || (!hasServing && servingName)) {
      refuse('servingAmount', `Say how many ${servingUnit} a serving is`);
    }
    if (!printed) return z.NEVER;

    const servingAmount = hasServing ? size : 100;
    const nutrients = scaleNutrients(printed, perHundred ? (servingAmount ?? 100) / 100 : 1);
    const impossible = impossibleFigures(printed, perHundred ? 100 : size, label);
    for (const [key, message] of Object.entries(impossible)) refuse(key, message);
    for (const { path, message } of nutrientsSchema.safeParse(nutrients).error?.issues ?? []) {
      refuse(path.join(), message);
    }

    const servingLabel = hasServing ? servingLabelOf(servingName) : `100 ${servingUnit}`;
    const serving = servingAmount ? { label: servingLabel, amount: servingAmount } : undefined;
    const others = serving && origin ? otherPortions(origin.food, serving, servingUnit) : [];
    return {
      ...(origin && inherited(origin, label)),
      ...nutrients,
      name,
      brand,
      barcode,
      servingLabel,
      servingAmount,
      servingUnit: serving ? servingUnit : null,
      portions: serving ? [serving, ...others] : [],
      labelStyle: { basis, energyUnit, saltUnit },
    };
  });
