import { recordAwardKey } from '@tracker/core/workouts/records';
import { OLDEST_PAID_DAYS, PAID_PER_DAY } from '@tracker/core/game/xp';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { describeRecord, exerciseIdsOf } from '@/lib/workoutWords';
import { useXpByRef, type Saved } from '@/store/records';
import { useMe } from '@/store/session';
import { useSyncStatus } from '@/store/sync';
import { useExerciseFinder, useRecordsSetIn } from '@/store/workouts';

/** The XP and records that the server gave a workout, or why it has not yet. */
export function WorkoutRewards({ workout }: { workout: Saved<'workout'> }) {
  const unit = useMe().weightUnit;
  const findExercise = useExerciseFinder();
  const xpByRef = useXpByRef(workout.createdAt);
  const records = useRecordsSetIn(workout);
  const offline = useSyncStatus((status) => status.offline);
  if (workout.refusal !== null)
    return (
      <Notice kind="error" title="The server refused this workout" message={workout.refusal} />
    );
  if (workout.pending) {
    return (
      <Notice
        icon="time"
        title="Saved on this device"
        message={
          offline
            ? 'Records and XP follow once you are back online.'
            : 'Checking for records and XP…'
        }
      />
    );
  }

  const beaten = exerciseIdsOf(records);
  const workoutXp = xpByRef.get(workout.id) ?? 0;
  const recordXp = beaten.reduce(
    (sum, exerciseId) =>
      sum + (xpByRef.get(recordAwardKey({ workoutId: workout.id, exerciseId })) ?? 0),
    0,
  );
  return (
    <Column gap="sm">
      {workoutXp + recordXp > 0 ? (
        <Notice
          kind="success"
          icon="flash"
          title={`+${workoutXp + recordXp} XP`}
          message={[
            workoutXp > 0 && `${workoutXp} for the workout`,
            recordXp > 0 && `${recordXp} for records`,
          ]
            .filter(Boolean)
            .join(', ')}
        />
      ) : (
        <Notice
          title="No XP for this one"
          message={`Up to ${PAID_PER_DAY.workout} workouts a day earn XP, if they sync within ${OLDEST_PAID_DAYS} days.`}
        />
      )}
      {beaten.map((exerciseId) => (
        <Notice
          key={exerciseId}
          kind="warning"
          icon="trophy"
          title={`Personal record: ${findExercise(exerciseId).name}`}
          message={records
            .filter((record) => record.exerciseId === exerciseId)
            .map((record) => describeRecord(record, unit))
            .sort()
            .reverse()
            .join('\n')}
        />
      ))}
    </Column>
  );
}
