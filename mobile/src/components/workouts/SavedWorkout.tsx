import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { goBack } from '@/lib/navigation';
import type { Saved } from '@/store/records';
import { useWorkout } from '@/store/workouts';

type WorkoutScreen = ComponentType<{ workout: Saved<'workout'> }>;

/** Shows `screen` for the workout that the route names, if there is one. */
export function SavedWorkout({ screen: Found }: { screen: WorkoutScreen }) {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { workout, isKnown } = useWorkout(id);
  if (workout) return <Found workout={workout} />;
  return (
    <Screen title="Workout" backTo="/workouts">
      {isKnown ? (
        <EmptyState
          icon="barbell"
          title="This workout is no longer here"
          action={{ label: 'Back to workouts', onPress: () => goBack('/workouts') }}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
