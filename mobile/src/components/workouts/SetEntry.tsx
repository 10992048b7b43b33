import type { Exercise, WorkoutSet } from '@tracker/core/workouts/workouts';
import { Button } from '@/components/ui/Button';
import { FormError, FormField, useZodForm } from '@/components/ui/Form';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { haptics } from '@/lib/haptics';
import { useMe } from '@/store/session';
import { cardioForm, strengthForm } from './setForms';

interface SetEntryProps {
  exercise: Exercise;
  number: number;
  /** What the fields start with. */
  like: WorkoutSet | undefined;
  onType: () => void;
  onSave: (set: WorkoutSet) => Promise<void>;
  /** Given for a set that is already logged. */
  onDelete?: () => Promise<void>;
}

export function SetEntry({ exercise, number, like, onType, onSave, onDelete }: SetEntryProps) {
  const unit = useMe().weightUnit;
  const { fields, schema } =
    exercise.kind === 'strength' ? strengthForm(unit, like) : cardioForm(unit, like);
  const form = useZodForm(
    schema,
    Object.fromEntries(fields.map(({ name, text }) => [name, text])),
    async (measures) => {
      await onSave({ exerciseId: exercise.id, ...measures });
      haptics.tick();
    },
  );
  return (
    <>
      <Text variant="strong" numberOfLines={1} aria-live="polite">
        {`Set ${number} · ${exercise.name}`}
      </Text>
      <Row wrap gap="sm" align="flex-start">
        {fields.map(({ name, label, suffix, whole }) => (
          <FormField
            key={name}
            grow
            selectTextOnFocus
            control={form.control}
            name={name}
            label={label}
            suffix={suffix}
            inputMode={whole ? 'numeric' : 'decimal'}
            onChangeText={onType}
            onSubmitEditing={form.submit}
          />
        ))}
      </Row>
      <FormError control={form.control} />
      <Row gap="sm">
        {onDelete && <Button grow look="outline" label="Delete set" onPress={onDelete} />}
        <Button
          grow
          label={onDelete ? 'Save set' : 'Log set'}
          busy={form.busy}
          onPress={form.submit}
        />
      </Row>
    </>
  );
}
