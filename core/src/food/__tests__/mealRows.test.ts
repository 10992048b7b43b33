import { expect, it } from 'vitest';
import { defaultHelping } from '../helpings';
import { changesWithin, isUnsettled, itemsOfRows, rowsOfParts, withChanges } from '../mealRows';
import { cola, egg, oats } from './sampleFoods';

const offer = (food: any, question: string | null = null): any => ({
  food,
  helping: defaultHelping(food),
  question,
});
const part = (words: string, ...proposals: any[]) => ({ words, name: words, proposals });
const names = (rows: any[]) => itemsOfRows(rows).map(({ name }) => name);

it('keeps a change to a row while the line grows around it, and not after its words go', () => {
  const [, second] = rowsOfParts([part('egg', offer(egg)), part('egg', offer(egg))]);
  const changes = new Map([[second!.key, { words: 'egg', offer: offer(cola) }]]);
  const longer = [part('oats', offer(oats)), part('egg', offer(egg)), part('egg', offer(egg))];

  expect(changesWithin('oats, egg, egg', changes)).toBe(changes);
  expect(names(withChanges(rowsOfParts(longer), changes))).toEqual(['Oats', 'Egg', 'Cola']);
  expect(changesWithin('oats', changes).size).toBe(0);
});

it('holds a guess and unmatched words open until each is answered or removed', () => {
  const rows = rowsOfParts([
    part('egg', offer(egg)),
    part('cola', offer(cola, 'How big?')),
    part('zzq'),
  ]);
  expect(rows.map(isUnsettled)).toEqual([false, true, true]);

  const settled = withChanges(
    rows,
    new Map([
      [rows[1]!.key, { words: 'cola', offer: offer(cola) }],
      [rows[2]!.key, { words: 'zzq', isRemoved: true }],
    ]),
  );
  expect(settled.some(isUnsettled)).toBe(false);
  expect(names(settled)).toEqual(['Egg', 'Cola']);
});
