import { expect, it } from 'vitest';
import { finished, withExercises } from '../running';
import { nameOf, renamed } from '../workouts';

const at = (time) => Date.parse(`2027-01-${time}:00Z`);
const squats = (...reps) => [
  {
    exerciseId: 'squat',
    targetSets: 3,
    sets: reps.map((count) => ({ exerciseId: 'squat', reps: count })),
  },
];
const timesOf = ({ startedAt, endedAt }) => [startedAt, endedAt].map((time) => time.slice(8, 16));
const begun = {
  id: 'a',
  routineId: null,
  startedAt: at('03T10:00'),
  changedAt: at('03T10:00'),
  exercises: squats(),
};
const logged = withExercises(begun, squats(5), at('03T10:10'), 'b').running;

it('counts the warm-up, and the rest after the last set', () => {
  expect(timesOf(finished(logged, at('03T10:30')))).toEqual(['03T10:00', '03T10:30']);
});

it('starts a workout that was left empty for days with its first set', () => {
  const opened = withExercises(begun, squats(), at('06T17:59'), 'b').running;
  const { running, earlier } = withExercises(opened, squats(5), at('06T18:00'), 'b');
  expect(timesOf(finished(running, at('06T18:20')))).toEqual(['06T18:00', '06T18:20']);
  expect(earlier).toBeUndefined();
});

it('takes a long run for no break', () => {
  const run = {
    exerciseId: 'running',
    targetSets: 0,
    sets: [{ exerciseId: 'running', durationSec: 7200 }],
  };
  expect(withExercises(begun, [run], at('03T12:15'), 'b').running.startedAt).toBe(begun.startedAt);
});

it('keeps sets from days ago on their own day', () => {
  const { running, earlier } = withExercises(logged, squats(5, 8), at('06T18:00'), 'b');
  expect(timesOf(earlier)).toEqual(['03T10:00', '03T10:10']);
  expect(earlier).toMatchObject({ id: 'b', sets: [{ reps: 5 }] });
  expect(running).toMatchObject({ id: 'a', startedAt: at('06T18:00'), exercises: squats(8) });
});

it('does not stretch a workout for a set that is corrected days later', () => {
  const { running } = withExercises(logged, squats(6), at('06T18:00'), 'b');
  expect(timesOf(finished(running, at('06T18:01')))).toEqual(['03T10:00', '03T10:10']);
});

it('leaves the names of past workouts alone, with or without a name of their own', () => {
  const routine = renamed(renamed({ id: 'r', name: 'Legs', items: [] }, 'Lower'), 'Monday');
  expect(routine.name).toBe('Monday');
  expect([{}, { routineName: 'Lower' }].map((each) => nameOf(each, routine))).toEqual([
    'Legs',
    'Lower',
  ]);
});
