import { readLine } from '@tracker/core/food/reader/readLine';
import { beforeAll, expect, it } from 'vitest';
import { itemsFor } from '../../../../../scripts/linesAsLogged';
import { calorieTable } from '../../../../../training/calorieTable';
import { readLabels } from '../../../../../training/labels';
import { catalogueBuilder } from '../../__tests__/support/builtFoods';
import { surveyFood } from '../../__tests__/support/sourceFiles';
import { LineFinder } from '../lineFinder';
import { TypicalCalories } from '../typicalCalories';
import shipped from '../typicalCalories.json';

const labelled = (line, ...kcal) => ({
  line,
  foods: [{ start: 0, end: line.length, kcal, isNamed: () => true }],
});
const LABELS = [
  labelled('2 zorbles', 300, 300),
  labelled('tub of zorbles', 600, 600),
  labelled('2 quonks', 140, 140),
  labelled('2 blivets', 100, 100),
  labelled('3 frobs', 300, 300),
];

const build = catalogueBuilder();
let finder;
beforeAll(async () => {
  const built = await build({
    survey: [
      surveyFood('91000010', 'Zorbles', [300, 5, 40, 13], { '1 cup': 100 }),
      surveyFood('91000020', 'Quonks', [300, 5, 40, 13], { '1 quonk': 30 }),
      surveyFood('91000030', 'Blivets', [300, 5, 40, 13], { '1 blivet': 90 }),
      surveyFood('91000040', 'Frob sauce', [300, 5, 40, 13], { '1 cup': 240 }),
    ],
  });
  finder = () => new LineFinder(built.open(), new TypicalCalories(calorieTable(LABELS as any)));
});

const offered = (line, history = [] as string[]) =>
  itemsFor({ line, history }, async (text, known) =>
    readLine(text, { findings: await finder().find(text), known }),
  );

it.each([
  ['5 zorbles', '5 typical pieces (250 g)', 750],
  ['half a tub of zorbles', '½ typical tub (100 g)', 300],
])('sizes %j by the labelled lines, as no publisher does', async (line, amount, kcal) => {
  expect(await offered(line)).toMatchObject([{ name: 'Zorbles', amount, kcal }]);
});

it('offers an estimated amount again when none is typed', async () => {
  expect(await offered('zorbles', ['2 zorbles'])).toMatchObject([
    { amount: '2 typical pieces (100 g)' },
  ]);
});

it('keeps a published piece, and asks if it is far from what is typical', async () => {
  expect(await offered('2 quonks')).toMatchObject([{ amount: '2 quonks (60 g)', asks: false }]);
  expect(await offered('2 blivets')).toMatchObject([{ amount: '2 blivets (180 g)', asks: true }]);
});

it('gives no other food the right calories', async () => {
  const [{ amount, asks }] = await offered('3 frobs');
  expect([amount.includes('typical'), asks]).toEqual([false, true]);
});

it('ships the table that the labelled lines give', () => {
  expect(calorieTable([...readLabels('foods'), ...readLabels('meals')])).toEqual(shipped);
});
