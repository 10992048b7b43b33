import { readLine } from '@tracker/core/food/reader/readLine';
import { beforeAll, expect, it } from 'vitest';
import { itemsFor } from '../../../../../scripts/linesAsLogged';
import { catalogueBuilder } from '../../__tests__/support/builtFoods';
import { brandedFood, surveyFood } from '../../__tests__/support/sourceFiles';
import { LineFinder } from '../lineFinder';

const build = catalogueBuilder();
const shelved = (food, wweiaFoodCategoryDescription) => ({
  ...food,
  wweiaFoodCategory: { wweiaFoodCategoryDescription },
});
const CODES = ['012345678905', '036000291452', '042100005264', '722252100900'];
let built;
beforeAll(async () => {
  built = await build({
    survey: [
      surveyFood('14102010', 'Cheese, Brick', [371, 23, 3, 30], { '1 slice': 21 }, ['Tilsit, NFS']),
      shelved(
        surveyFood('75233000', 'Turnip, NS as to form, cooked', [55, 1, 6, 3]),
        'Other vegetables',
      ),
      surveyFood('25220350', 'Corn sticks, breaded', [300, 5, 40, 13], { '1 stick': 30 }),
    ],
    branded: CODES.map((code, at) =>
      brandedFood(code, 'Candy Corn', `Maker ${'ABCD'[at]}`, [370, 0, 92, 0], '30 g 2 tbsp'),
    ),
  });
});

function offered(line) {
  const finder = new LineFinder(built.open());
  return itemsFor({ line }, async (text, known) =>
    readLine(text, { findings: await finder.find(text), known }),
  );
}

it('logs a food under the name that was typed, where its publisher says that it stands for that', async () => {
  expect(await offered('2 slices tilsit')).toMatchObject([{ name: 'Tilsit (Brick cheese)' }]);
  expect(await offered('2 slices brick cheese')).toMatchObject([{ name: 'Brick cheese' }]);
});

it('says where the survey assumed that a vegetable was cooked in fat', () => {
  expect(built.named('Turnip, cooked, fat added')).toBeDefined();
});

it.each([
  ['50g candy corn', 'Candy Corn'],
  ['3 corn sticks', 'Corn sticks, breaded'],
  ['milk chocolate 30g', 'Milk chocolate'],
])('keeps the words of %j together and in order', async (line, name) => {
  expect(await offered(line)).toMatchObject([{ name }]);
});
