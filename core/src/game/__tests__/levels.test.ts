import { expect, it } from 'vitest';
import { levelFor, levelProgress } from '../levels';

it('reaches level n at exactly 50·n·(n−1) XP', () => {
  for (let level = 2; level <= 5000; level++) {
    const threshold = 50 * level * (level - 1);
    expect([levelFor(threshold - 1), levelFor(threshold)]).toEqual([level - 1, level]);
  }
});

it('says how far into the level a player is', () => {
  expect(levelProgress(0)).toEqual({ level: 1, earned: 0, needed: 100 });
  expect(levelProgress(340)).toEqual({ level: 3, earned: 40, needed: 300 });
});
