import { DEFAULT_GOALS, defaultMacroGoals, usernameSchema } from '@tracker/core/account/user';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormChoice, FormError, FormField, useZodForm } from '@/components/ui/Form';
import { refusalOf } from '@/lib/failures';
import { updateMe } from '@/store/session';
import { dailyGoalsForm, WEIGHT_UNITS, weightGoalForm } from './goalForms';
import { OnboardingStep } from './OnboardingStep';

const nameForm = z.object({ username: usernameSchema });

/** The username comes last, since only the final save can say that it is taken. */
export function OnboardingScreen() {
  const [step, setStep] = useState(1);
  const [taken, setTaken] = useState<string>();
  const goals = useZodForm(
    dailyGoalsForm,
    { calorieGoal: `${DEFAULT_GOALS.calorieGoal}`, waterGoalMl: `${DEFAULT_GOALS.waterGoalMl}` },
    () => setStep(2),
  );
  const weight = useZodForm(weightGoalForm, { weightUnit: 'kg', goalWeightKg: '' }, () =>
    setStep(3),
  );
  const unit = useWatch({ control: weight.control, name: 'weightUnit' });
  const name = useZodForm(nameForm, { username: '' }, ({ username }) => {
    const daily = dailyGoalsForm.parse(goals.getValues());
    return updateMe({
      username,
      ...daily,
      ...defaultMacroGoals(daily.calorieGoal),
      ...weightGoalForm.parse(weight.getValues()),
    }).catch((error: unknown) => {
      const refusal = refusalOf(error);
      if (refusal?.status !== 409) throw error;
      setTaken(refusal.message);
    });
  });

  if (step === 1) {
    return (
      <OnboardingStep
        key={step}
        step={step}
        onStep={setStep}
        onContinue={goals.submit}
        question="What are your daily goals?"
        help="Keep these if you are not sure. You can change them in Settings."
      >
        <FormField
          control={goals.control}
          name="calorieGoal"
          label="Calorie goal"
          suffix="kcal"
          inputMode="numeric"
          selectTextOnFocus
          onSubmitEditing={() => goals.setFocus('waterGoalMl')}
        />
        <FormField
          control={goals.control}
          name="waterGoalMl"
          label="Water goal"
          suffix="ml"
          inputMode="numeric"
          selectTextOnFocus
          onSubmitEditing={goals.submit}
        />
      </OnboardingStep>
    );
  }

  if (step === 2) {
    return (
      <OnboardingStep
        key={step}
        step={step}
        onStep={setStep}
        onContinue={weight.submit}
        question="How do you measure weight?"
        help="The unit is for body weight and for lifts. Only you see your weight."
      >
        <FormChoice
          control={weight.control}
          name="weightUnit"
          label="Weight unit"
          look="segment"
          options={WEIGHT_UNITS}
        />
        <FormField
          control={weight.control}
          name="goalWeightKg"
          label="Goal weight (optional)"
          suffix={unit}
          inputMode="decimal"
          onSubmitEditing={weight.submit}
        />
      </OnboardingStep>
    );
  }

  return (
    <OnboardingStep
      key={step}
      step={step}
      onStep={setStep}
      onContinue={name.submit}
      busy={name.busy}
      question="What should friends call you?"
      help="Your username shows on leaderboards, and friends find you by it."
    >
      <FormField
        control={name.control}
        name="username"
        label="Username"
        hint="3 to 20 characters from a–z, 0–9 and _"
        error={taken}
        onChangeText={() => setTaken(undefined)}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={name.submit}
      />
      <FormError control={name.control} />
    </OnboardingStep>
  );
}
