import { renamed, routineSchema, type Exercise } from '@tracker/core/workouts/workouts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField, SubmitButton, useZodForm } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { FieldError } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { goBack } from '@/lib/navigation';
import { newId } from '@/lib/newId';
import { put, saveRecords, useRecords } from '@/store/records';
import { showToast } from '@/store/toast';
import { useExerciseFinder } from '@/store/workouts';
import { ExercisePicker } from './ExercisePicker';
import { RoutineItem } from './RoutineItem';

const routineForm = routineSchema.pick({ name: true, items: true });

const USUAL_SETS = { strength: 3, cardio: 1 };

const leave = () => goBack('/workouts');

export function RoutineEditor() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const saved = useRecords('routine').get(id ?? '');
  const findExercise = useExerciseFinder();
  const [picking, setPicking] = useState(false);
  const form = useZodForm(
    routineForm,
    { name: saved?.name ?? '', items: saved?.items ?? [] },
    async ({ name, items }) => {
      const routine = saved ? renamed(saved, name) : { id: newId(), name };
      await saveRecords([put('routine', { ...routine, items })]);
      leave();
    },
  );
  const { field, fieldState } = useController({ control: form.control, name: 'items' });
  const { value: items, onChange: setItems } = field;
  const edited = { kind: 'routine', noun: 'routine', saved, leave } as const;
  const deleteButton = useLeaveGuard(form.dirty && !form.busy, edited);

  function add({ id: exerciseId, name, kind }: Exercise) {
    if (items.some((item) => item.exerciseId === exerciseId))
      showToast(`${name} is already in this routine`);
    else setItems([...items, { exerciseId, targetSets: USUAL_SETS[kind] }]);
  }

  const swap = (a: number, b: number) =>
    b in items
      ? () =>
          setItems(
            items.map((item, index) => (index === a ? items[b] : index === b ? items[a] : item)),
          )
      : undefined;

  return (
    <Screen
      title={id ? 'Edit routine' : 'New routine'}
      backTo="/workouts"
      action={deleteButton}
      footer={<SubmitButton form={form} label="Save routine" />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Upper body"
        autoFocus={!saved}
      />
      <SectionHeading title="Exercises" />
      {items.map((item, index) => (
        <RoutineItem
          key={index}
          name={findExercise(item.exerciseId).name}
          targetSets={item.targetSets}
          onTargetSets={(targetSets) =>
            setItems(items.map((each) => (each === item ? { ...item, targetSets } : each)))
          }
          onUp={swap(index, index - 1)}
          onDown={swap(index, index + 1)}
          onRemove={() => setItems(items.filter((each) => each !== item))}
        />
      ))}
      <FieldError message={fieldState.error?.message ?? fieldState.error?.root?.message} />
      <Button look="wash" icon="add" label="Add exercise" onPress={() => setPicking(true)} />
      {picking && <ExercisePicker onPick={add} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
