import { defaultMacroGoals, type User } from '@tracker/core/account/user';
import { editableNumber } from '@tracker/core/format';
import { fromKg } from '@tracker/core/weight/weight';
import { useState } from 'react';
import { allDailyGoalsForm, weightGoalForm } from '@/components/account/goalForms';
import { FormField, SubmitButton, useZodForm } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { goBack } from '@/lib/navigation';
import { updateMe, useMe } from '@/store/session';
import { syncNow } from '@/store/sync';
import { showToast } from '@/store/toast';

const MACROS = [
  { name: 'proteinGoal', label: 'Protein' },
  { name: 'carbGoal', label: 'Carbs' },
  { name: 'fatGoal', label: 'Fat' },
] as const;

const goalsForm = allDailyGoalsForm.and(weightGoalForm);

const fieldsOf = (me: User) => ({
  calorieGoal: `${me.calorieGoal}`,
  waterGoalMl: `${me.waterGoalMl}`,
  proteinGoal: `${me.proteinGoal}`,
  carbGoal: `${me.carbGoal}`,
  fatGoal: `${me.fatGoal}`,
  weightUnit: me.weightUnit,
  goalWeightKg: editableNumber(me.goalWeightKg && fromKg(me.goalWeightKg, me.weightUnit)),
});

export function GoalsScreen() {
  const me = useMe();
  const [initial] = useState(() => fieldsOf(me));
  const [basis, setBasis] = useState(me.calorieGoal);
  const form = useZodForm(goalsForm, initial, async (goals) => {
    // Whether a new water goal starts today depends on the water that the server knows of.
    await syncNow();
    await updateMe(goals);
    showToast('Goals saved');
    goBack('/settings');
  });
  const number = { control: form.control, inputMode: 'numeric', selectTextOnFocus: true } as const;

  useLeaveGuard(form.dirty && !form.busy);

  /** Macros follow the calorie goal until the player sets their own. */
  function followCalories(typed: string) {
    const calories = allDailyGoalsForm.shape.calorieGoal.safeParse(typed).data;
    if (!calories) return;
    const [before, after] = [defaultMacroGoals(basis), defaultMacroGoals(calories)];
    if (MACROS.some(({ name }) => form.getValues(name) !== `${before[name]}`)) return;
    for (const { name } of MACROS) form.setValue(name, `${after[name]}`);
    setBasis(calories);
  }

  return (
    <Screen
      title="Goals"
      backTo="/settings"
      footer={<SubmitButton form={form} label="Save goals" />}
    >
      <FormField
        {...number}
        name="calorieGoal"
        label="Calorie goal"
        suffix="kcal"
        onChangeText={followCalories}
      />
      <Row wrap gap="sm" align="flex-start">
        {MACROS.map((macro) => (
          <FormField key={macro.name} {...number} {...macro} suffix="g" grow />
        ))}
      </Row>
      <Text variant="note" tone="muted">
        Macros follow your calories at 20% protein, 50% carbs and 30% fat, until you set your own.
      </Text>
      <FormField {...number} name="waterGoalMl" label="Water goal" suffix="ml" />
      <FormField
        {...number}
        name="goalWeightKg"
        label="Goal weight (optional)"
        suffix={initial.weightUnit}
        inputMode="decimal"
      />
    </Screen>
  );
}
