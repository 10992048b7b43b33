import { expect, it } from 'vitest';
import { datesUpTo } from '../../dates';
import { pausesSince } from '../../habits/habits';
import { waterGoalOn } from '../../water/water';
import { axisTicks } from '../axis';
import { completionByDate, datesReaching, recentCompletion, sumByDate } from '../daily';
import { describeAverage, describeTrend, whole } from '../summaries';

const TODAY = '2027-01-06';
const habit = (createdOn, checked, pauses = []) => ({
  createdOn,
  pauses,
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
  const goalOn = (date) => waterGoalOn(date, 3000, [{ date: '2027-01-05', goalMl: 1500 }]);
  expect(datesReaching(drunk, goalOn)).toEqual(['2027-01-04', TODAY]);
});

it('divides a habit’s checks by the days it has existed, at most 30', () => {
  expect(recentCompletion(habit(TODAY, []), TODAY)).toBe(0);
  expect(recentCompletion(habit('2027-01-03', ['2027-01-03', TODAY]), TODAY)).toBe(50);
  expect(recentCompletion(habit('2025-01-01', ['2025-01-01', ...datesUpTo(TODAY, 3)]), TODAY)).toBe(
    10,
  );
});

it('counts missed days: 2 checks in 30 days are 7%', () => {
  const shares = completionByDate([habit('2026-01-01', datesUpTo(TODAY, 2))], datesUpTo(TODAY, 30));
  expect(describeAverage([...shares.values()], whole('%'), 'day')).toBe('Average 7% on 30 days');
});

it('counts on each day the habits that were active on it', () => {
  const archived = pausesSince('2027-01-03', { archived: true });
  const renamed = pausesSince('2027-01-04', { archived: true, pauses: archived });
  const restored = pausesSince('2027-01-05', { archived: false, pauses: renamed });
  const pauses = pausesSince(TODAY, { archived: true, pauses: restored });
  const habits = [habit('2027-01-01', datesUpTo(TODAY, 6)), habit('2027-01-02', [], pauses)];
  const shares = completionByDate(habits, datesUpTo(TODAY, 7));
  expect(shares.has('2026-12-31')).toBe(false);
  expect([...shares.values()]).toEqual([100, 50, 100, 100, 50, 100]);
});

it.each([
  [[80], 'Latest 80 kg'],
  [[80, 81, 80], 'Latest 80 kg · no change'],
  [[80.3, 80.1], 'Latest 80.1 kg · down 0.2 kg'],
])('describes the trend %j', (values, words) => {
  expect(describeTrend(values, { name: 'kg', decimals: 2 })).toBe(words);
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
