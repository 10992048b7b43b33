import { BUILT_IN_EXERCISES } from '@tracker/core/workouts/builtInExercises';
import { exerciseSchema, type Exercise } from '@tracker/core/workouts/workouts';
import { FormChoice, FormField, SubmitButton, useZodForm } from '@/components/ui/Form';
import { newId } from '@/lib/newId';
import { EXERCISE_KINDS } from '@/lib/workoutWords';
import { put, saveRecords } from '@/store/records';
import { useOwnExercises } from '@/store/workouts';

const KINDS = Object.entries(EXERCISE_KINDS).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

interface ExerciseFormProps {
  /** With an id it is renamed: its kind stays, since its sets depend on that. */
  exercise: Partial<Exercise>;
  onSaved: (exercise: Exercise) => void;
}

export function ExerciseForm({ exercise, onSaved }: ExerciseFormProps) {
  const taken = [...BUILT_IN_EXERCISES.values(), ...useOwnExercises()]
    .filter(({ id }) => id !== exercise.id)
    .map(({ name }) => name.toLowerCase());
  const form = useZodForm(
    exerciseSchema.omit({ id: true }).refine(({ name }) => !taken.includes(name.toLowerCase()), {
      path: ['name'],
      message: 'There is already an exercise with that name',
    }),
    { name: exercise.name ?? '', kind: exercise.kind ?? 'strength' },
    async (typed) => {
      const saved = { id: exercise.id ?? newId(), ...typed };
      await saveRecords([put('exercise', saved)]);
      onSaved(saved);
    },
  );
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Exercise name"
        autoFocus={!exercise.name}
        onSubmitEditing={form.submit}
      />
      {!exercise.id && (
        <FormChoice
          control={form.control}
          name="kind"
          label="Kind"
          look="segment"
          options={KINDS}
        />
      )}
      <SubmitButton form={form} label="Save exercise" />
    </>
  );
}
