import { z } from 'zod';
import { localDateSchema } from '../dates';
import { idSchema } from '../ids';
import { wholeNumberBetween } from '../range';
import { textLine } from '../text';

export const reminderSchema = z
  .object({
    id: idSchema,
    type: z.enum(['food', 'water', 'habit', 'custom']),
    label: textLine('Label', 60).nullish(),
    habitId: idSchema.nullish(),
    time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Time must look like 08:00'),
    onceDate: localDateSchema.nullish(),
    /** 0 is Sunday. */
    weekdays: z
      .array(wholeNumberBetween('A weekday', 0, 6))
      .max(7)
      .default([]),
    enabled: z.boolean().default(true),
  })
  .refine(({ onceDate, weekdays }) => Boolean(onceDate) || weekdays.length > 0, {
    path: ['weekdays'],
    error: 'A repeating reminder needs at least one weekday',
  })
  .refine(({ type, label }) => type !== 'custom' || Boolean(label), {
    path: ['label'],
    error: 'A custom reminder needs a label',
  });
export type Reminder = z.infer<typeof reminderSchema>;
