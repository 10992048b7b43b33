import { formatCount } from '@tracker/core/format';
import type { RunningExercise } from '@tracker/core/workouts/running';
import type { WorkoutSet } from '@tracker/core/workouts/workouts';
import { useState } from 'react';
import { confirm } from '@/components/ui/Confirm';

/** A logged set, or with no `set` the exercise's next one. */
interface Pointer {
  exercise: number;
  set?: number;
}

const isUnfinished = ({ sets, targetSets }: RunningExercise) => sets.length < targetSets;

/** The first exercise from `start` on, and then from the top, that is short of its target. */
function nextUnfinished(exercises: RunningExercise[], start: number) {
  const unfinished = exercises.flatMap((exercise, index) => (isUnfinished(exercise) ? index : []));
  return unfinished.find((index) => index >= start) ?? unfinished[0] ?? start;
}

/** Which set the fields are for, and the changes that a workout's exercises take. */
export function useSetLogging(
  exercises: RunningExercise[],
  store: (changed: RunningExercise[]) => Promise<void>,
) {
  const [pointer, setPointer] = useState<Pointer>(() => ({
    exercise: nextUnfinished(
      exercises,
      Math.max(0, ...exercises.map(({ sets }, index) => (sets.length > 0 ? index : 0))),
    ),
  }));
  const [hasTyped, setHasTyped] = useState(false);
  const current = exercises[pointer.exercise];
  const sets = current?.sets ?? [];

  function open(next: Pointer) {
    if (next.exercise !== pointer.exercise || next.set !== pointer.set) setHasTyped(false);
    setPointer(next);
  }

  async function storeSets(changed: WorkoutSet[]) {
    const after = exercises.map((each) => (each === current ? { ...each, sets: changed } : each));
    await store(after);
    const metTarget = changed.length > sets.length && changed.length === current?.targetSets;
    setHasTyped(false);
    setPointer({
      exercise: metTarget ? nextUnfinished(after, pointer.exercise) : pointer.exercise,
    });
  }

  return {
    exercises,
    pointer,
    current,
    hasTyped,
    open,
    markTyped: () => setHasTyped(true),
    saveSet: (set: WorkoutSet) =>
      storeSets(
        pointer.set === undefined
          ? [...sets, set]
          : sets.map((old, index) => (index === pointer.set ? set : old)),
      ),
    deleteSet: () => storeSets(sets.filter((_, index) => index !== pointer.set)),

    async addExercise(exerciseId: string) {
      const index = exercises.findIndex((each) => each.exerciseId === exerciseId);
      if (index < 0) await store([...exercises, { exerciseId, targetSets: 0, sets: [] }]);
      open({ exercise: index < 0 ? exercises.length : index });
    },

    async removeExercise(index: number, name: string) {
      const logged = exercises[index]?.sets.length ?? 0;
      const question = {
        title: `Remove ${name}?`,
        message: `This deletes ${formatCount(logged, 'logged set')}.`,
        confirmLabel: 'Remove exercise',
        destructive: true,
      };
      if (logged > 0 && !(await confirm(question))) return;
      await store(exercises.filter((_, each) => each !== index));
      if (index <= pointer.exercise) open({ exercise: Math.max(0, pointer.exercise - 1) });
    },
  };
}
