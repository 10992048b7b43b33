import { setsIn, type RunningExercise } from '@tracker/core/workouts/running';
import { workoutSetsSchema, type Workout } from '@tracker/core/workouts/workouts';
import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { goBack } from '@/lib/navigation';
import { byExercise } from '@/lib/workoutWords';
import { put, saveRecords } from '@/store/records';
import { SavedWorkout } from './SavedWorkout';
import { SetsScreen } from './SetsScreen';
import { useSetLogging } from './useSetLogging';

export const WorkoutEditor = () => <SavedWorkout screen={Editing} />;

function Editing({ workout }: { workout: Workout }) {
  const [changed, setChanged] = useState<RunningExercise[] | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const exercises = changed ?? byExercise(workout.sets).map((each) => ({ ...each, targetSets: 0 }));
  const logging = useSetLogging(exercises, async (after) => {
    workoutSetsSchema.parse(setsIn(after));
    setChanged(after);
  });
  const backTo = `/workout/${workout.id}` as const;

  useLeaveGuard((changed !== null || logging.hasTyped) && !isSaved);
  useEffect(() => {
    if (isSaved) goBack(backTo);
  }, [isSaved, backTo]);

  async function save() {
    const sets = setsIn(exercises);
    if (sets.length === 0)
      throw new Error('Log at least one set, or go back and delete the workout.');
    const question = {
      title: 'Save without this set?',
      message: 'The numbers you typed last have not been saved to their set.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    };
    if (logging.hasTyped && !(await confirm(question))) return;
    if (changed) await saveRecords([put('workout', { ...workout, sets })]);
    setIsSaved(true);
  }

  return (
    <SetsScreen
      logging={logging}
      header={
        <ScreenHeader
          title="Edit workout"
          backTo={backTo}
          action={
            <Button look="text" compact label="Save" aria-label="Save workout" onPress={save} />
          }
        />
      }
    >
      <Text variant="note" tone="muted" center>
        Tap a set to change or delete it.
      </Text>
    </SetsScreen>
  );
}
