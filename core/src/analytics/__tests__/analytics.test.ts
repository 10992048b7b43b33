import { expect, it } from 'vitest';
import { datesUpTo } from '../../dates';
import { axisTicks } from '../axis';
import { completionByDate, recentCompletion, sumByDate, waterGoalDates } from '../daily';

const TODAY = '2027-01-06';
const habit = (createdOn, checked, archived = false) => ({
  createdOn,
  archived,
  checked: new Set(checked),
});

it('judges each day by the water goal that it had', () => {
  const entries = [
    { date: '2027-01-04', ml: 1000 },
    { date: '2027-01-04', ml: 500 },
    { date: '2027-01-05', ml: 1500 },
    { date: TODAY, ml: 3000 },
  ];
  const drunk = sumByDate(
    entries,
    ({ date }) => date,
    ({ ml }) => ml,
  );
  expect(waterGoalDates(drunk, 3000, [{ date: '2027-01-05', goalMl: 1500 }])).toEqual([
    '2027-01-04',
    TODAY,
  ]);
});

it('divides a habit’s checks by the days it has existed, at most 30', () => {
  expect(recentCompletion(habit(TODAY, []), TODAY)).toBe(0);
  expect(recentCompletion(habit('2027-01-03', ['2027-01-03', TODAY]), TODAY)).toBe(50);
  expect(recentCompletion(habit('2025-01-01', ['2025-01-01', ...datesUpTo(TODAY, 3)]), TODAY)).toBe(
    10,
  );
});

it('counts a habit from its creation, and leaves a day with no check a gap', () => {
  const habits = [
    habit('2027-01-01', ['2027-01-04', TODAY]),
    habit('2027-01-05', []),
    habit('2027-01-01', [], true),
  ];
  expect([...completionByDate(habits, datesUpTo(TODAY, 3))]).toEqual([
    ['2027-01-04', 100],
    [TODAY, 50],
  ]);
});

it.each([
  [
    [78.4, 81.2],
    [78, 79, 80, 81, 82],
  ],
  [[80], [79, 79.5, 80, 80.5, 81]],
  [
    [0, 2340],
    [0, 1000, 2000, 3000],
  ],
  [
    [0, 100],
    [0, 50, 100],
  ],
])('puts round ticks around %j', (values, ticks) => expect(axisTicks(values)).toEqual(ticks));
