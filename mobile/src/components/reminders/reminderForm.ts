import { reminderSchema, type Reminder } from '@tracker/core/reminders/reminders';
import { hasPassed } from '@tracker/core/reminders/schedule';
import { z } from 'zod';
import { localMinuteNow } from '@/lib/localDate';

export const REMINDER_TYPES = {
  food: { label: 'Food', icon: 'nutrition', hue: 'good' },
  water: { label: 'Water', icon: 'water', hue: 'accent' },
  habit: { label: 'Habit', icon: 'checkbox', hue: 'second' },
  custom: { label: 'Custom', icon: 'alarm', hue: 'warn' },
} as const;

const fields = z.object({
  id: z.string(),
  type: reminderSchema.shape.type,
  label: z.string(),
  habitId: z.string(),
  time: z.string(),
  repeats: z.enum(['weekly', 'once']),
  onceDate: z.string(),
  weekdays: z.array(z.number()),
  enabled: z.boolean(),
});

/** The editor keeps every field; only those that the type and the repeat use are saved. */
export const reminderForm = fields
  .transform(({ repeats, ...typed }): z.input<typeof reminderSchema> => ({
    ...typed,
    label: (typed.type === 'custom' && typed.label.trim()) || null,
    habitId: (typed.type === 'habit' && typed.habitId) || null,
    onceDate: repeats === 'once' ? typed.onceDate : null,
    weekdays: repeats === 'once' ? [] : typed.weekdays,
  }))
  .pipe(
    reminderSchema.refine((reminder) => !hasPassed(reminder, localMinuteNow()), {
      path: ['onceDate'],
      error: 'That time has passed. Pick a later time or day.',
    }),
  );

export const fieldsOf = (reminder: Reminder, today: string): z.input<typeof fields> => ({
  id: reminder.id,
  type: reminder.type,
  label: reminder.label ?? '',
  habitId: reminder.habitId ?? '',
  time: reminder.time,
  repeats: reminder.onceDate ? 'once' : 'weekly',
  onceDate: reminder.onceDate ?? today,
  weekdays: reminder.weekdays,
  enabled: reminder.enabled,
});
