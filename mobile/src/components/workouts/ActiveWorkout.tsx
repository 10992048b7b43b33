import { setsIn, type RunningWorkout } from '@tracker/core/workouts/running';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { haptics } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { useRecords } from '@/store/records';
import {
  beginWorkout,
  changeExercises,
  completeWorkout,
  dropWorkout,
  useRunningWorkout,
} from '@/store/runningWorkout';
import { RunningHeader } from './RunningHeader';
import { SetsScreen } from './SetsScreen';
import { useSetLogging } from './useSetLogging';

async function discard(message: string) {
  const question = {
    title: 'Discard this workout?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep going',
  };
  if (!(await confirm({ ...question, message, destructive: true }))) return;
  await dropWorkout();
  goBack('/workouts');
}

async function finish(workout: RunningWorkout, hasTyped: boolean) {
  if (setsIn(workout.exercises).length === 0) {
    return discard('No set is logged yet, so there is nothing to save.');
  }
  const question = {
    title: 'Finish without this set?',
    message: 'The numbers you typed last have not been logged.',
    confirmLabel: 'Finish anyway',
    cancelLabel: 'Keep going',
  };
  if (hasTyped && !(await confirm(question))) return;
  await completeWorkout(workout);
  haptics.success();
  router.replace({ pathname: '/workout/[id]', params: { id: workout.id, finished: 'yes' } });
}

export function ActiveWorkout() {
  const workout = useRunningWorkout();
  if (workout) return <Running key={workout.id} workout={workout} />;
  return (
    <Screen title="Workout" backTo="/workouts">
      <EmptyState
        icon="barbell"
        title="No workout is running"
        action={{ label: 'Start workout', onPress: () => beginWorkout() }}
      />
    </Screen>
  );
}

function Running({ workout }: { workout: RunningWorkout }) {
  const title = useRecords('routine').get(workout.routineId ?? '')?.name ?? 'Workout';
  const logging = useSetLogging(workout.exercises, (changed) => changeExercises(workout, changed));
  return (
    <SetsScreen
      logging={logging}
      header={
        <RunningHeader
          title={title}
          workout={workout}
          onFinish={() => finish(workout, logging.hasTyped)}
        />
      }
    >
      <Button
        look="text"
        compact
        label="Discard workout"
        onPress={() => discard('Nothing of it will be saved.')}
      />
    </SetsScreen>
  );
}
