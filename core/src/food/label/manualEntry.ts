import { z } from 'zod';
import { typedAmount } from '../../amounts';
import { defaultHelping, portionsOf, quantityLimits, unitsOf } from '../helpings';
import type { TypedLabel } from './fields';
import type { LabelOrigin } from './filledIn';
import { packetLabelSchema } from './packetLabel';

/** `counts` is null only until something is typed or chosen, so a number never changes meaning. */
const eatenSchema = z.object({
  text: z.string(),
  counts: z.enum(['servings', 'weight']).nullable(),
});
type Eaten = z.infer<typeof eatenSchema>;

export const NOTHING_TYPED: Eaten = { text: '', counts: null };

export const eatenCounts = (counts: Eaten['counts'], basis?: TypedLabel['basis']) =>
  counts ?? (basis === 'hundred' ? 'weight' : 'servings');

/** The label, and how much of it was eaten. With no amount, that is one serving. */
export const manualEntrySchema = (origin?: LabelOrigin) =>
  z
    .object({ label: packetLabelSchema(origin), eaten: eatenSchema })
    .transform(({ label: food, eaten }, context) => {
      const refuse = (message = '') => {
        context.addIssue({ code: 'custom', path: ['eaten', 'text'], message });
        return z.NEVER;
      };
      if (!eaten.text.trim()) return { food, helping: defaultHelping(food) };

      const isWeighed = eatenCounts(eaten.counts, food.labelStyle?.basis) === 'weight';
      const [measure] = isWeighed ? unitsOf(food) : portionsOf(food);
      if (!measure) return refuse('Give the serving size below, or change this unit');
      const amount = typedAmount(quantityLimits(measure), { thousands: isWeighed });
      const { data: quantity, error } = amount.safeParse(eaten.text);
      return quantity
        ? { food, helping: { quantity, measure } }
        : refuse(error?.issues[0]?.message);
    });

export type ManualEntrySchema = ReturnType<typeof manualEntrySchema>;
