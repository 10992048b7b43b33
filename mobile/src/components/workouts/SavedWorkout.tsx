import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { goBack } from '@/lib/navigation';
import { useHasRecords, useRecords, type Saved } from '@/store/records';

type WorkoutScreen = ComponentType<{ workout: Saved<'workout'> }>;

/** Shows `screen` for the workout that the route names, if there is one. */
export function SavedWorkout({ screen: Found }: { screen: WorkoutScreen }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const workout = useRecords('workout').get(id);
  const isLoaded = useHasRecords('workout');
  if (workout) return <Found workout={workout} />;
  return (
    <Screen title="Workout" backTo="/workouts">
      {isLoaded ? (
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
