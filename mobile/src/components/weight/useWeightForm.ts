import { typedAmount } from '@tracker/core/amounts';
import type { LocalDate } from '@tracker/core/dates';
import { bodyWeightKgSchema, toKg } from '@tracker/core/weight/weight';
import { z } from 'zod';
import { useZodForm } from '@/components/ui/Form';
import { haptics } from '@/lib/haptics';
import { put, saveRecords } from '@/store/records';
import { useMe } from '@/store/session';

/** A form that saves one day's weight, and the props of its field. */
export function useWeightForm(date: LocalDate, typed: string, onSaved: () => void) {
  const unit = useMe().weightUnit;
  const inKg = z
    .number()
    .transform((weight) => toKg(weight, unit))
    .pipe(bodyWeightKgSchema);
  const form = useZodForm(
    z.object({ weightKg: typedAmount(inKg) }),
    { weightKg: typed },
    async ({ weightKg }, { reset }) => {
      await saveRecords([put('weightEntry', { date, weightKg })]);
      haptics.success();
      reset();
      onSaved();
    },
  );
  const field = {
    control: form.control,
    name: 'weightKg',
    label: 'Weight',
    suffix: unit,
    inputMode: 'decimal',
    onSubmitEditing: form.submit,
  } as const;
  return { form, field };
}
