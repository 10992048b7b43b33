import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mealItemSchema } from '@tracker/core/food/entries';
import { isAllowed, itemFor } from '@tracker/core/food/helpings';
import { KnownFoods } from '@tracker/core/food/knownFoods';
import { findingsSchema } from '@tracker/core/food/reader/reading';
import { readLine } from '@tracker/core/food/reader/readLine';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { itemsFor } from '../../../../../scripts/linesAsLogged';
import { judged, shares } from '../../../../../training/judge';
import { readLabels } from '../../../../../training/labels';
import { startFoodServer } from '../../__tests__/support/foodServer';

const folder = mkdtempSync(join(tmpdir(), 'reading-'));
const NEW_PLAYER = new KnownFoods(new Map(), [], '2027-01-06');
let server;
beforeAll(async () => void (server = await startFoodServer(folder)));
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

async function read(q, known = NEW_PLAYER, options = {}) {
  const { body } = await server.get(`/foods/read?${new URLSearchParams({ q, ...options })}`);
  return readLine(q, { findings: findingsSchema.parse(body), known, ...options });
}
const offered = (line, { history = [] as string[], ...options }: any = {}) =>
  itemsFor({ line, history }, (text, known) => read(text, known, options));

function expectSure(items, expected) {
  expect(items.map(({ name, asks }) => [name, asks])).toEqual(
    expected.map(([name]) => [expect.stringMatching(name), false]),
  );
  expected.forEach(([, least = 0, most = Infinity], at) => {
    expect(items[at].kcal).toBeGreaterThanOrEqual(least);
    expect(items[at].kcal).toBeLessThanOrEqual(most);
  });
}

it.each([
  ['banana', /^Banana$/, 90, 130],
  ['half a banana', /^Banana$/, 45, 65],
  ['2 eggs', /^Egg$/, 130, 170],
  ['60 almonds', /^Almonds/, 380, 480],
  ['100g raw rice', /rice/i, 340, 380],
  ['150g rice', /rice/i, 180, 210],
  ['90g dried spaghetti', /spaghetti/i, 300, 360],
  ['salmon 150g cooked', /^Salmon/, 250, 420],
  ['250g milk', /milk/i, 100, 160],
  ['knob of butter', /^Butter/, 50, 110],
  ['large glass of orange juice', /^Orange juice/, 130, 240],
  ['mac and cheese', /^Mac and cheese/, 300, 600],
  ['2 tbsp half and half', /^Half and half/, 30, 50],
  ['1 cup 2% milk', /^2% milk/, 110, 135],
  ['whole avocado', /^Avocado/, 200, 330],
  ['lettuce 2 leaves', /^Lettuce/, 1, 8],
  ['apple slices', /^Apple$/, 60, 130],
  ['tin of tuna', /^Tuna/, 80, 150],
  ['bottle of white wine', /^White wine/, 550, 700],
  ['splash of olive oil', /^Olive oil/, 30, 100],
  ['coffee, no sugar', /^Coffee$/, 0, 5],
  ['toast without the butter', /^Toast$/, 60, 90],
  ['I had a diet cola for lunch.', /^Diet/, 0, 10],
  ['double vodka', /^Vodka/, 170, 210],
  ['tablespoon of cream', /cream$/, 20, 60],
  ['thé', /^Tea$/, 0, 5],
  ['strawb', /^Strawberries/, 20, 70],
])('logs %j with one tap', async (line, ...expected) =>
  expectSure(await offered(line), [expected]),
);

it.each([
  ['2 eggs, toast with butter and a latte', [/egg/i, /toast/i, /butter/i, /latte/i]],
  ['two eggs two slices of toast black coffee', [/egg/i, /toast/i, /coffee/i]],
  ['porridge raspberries flat white', [/oat/i, /raspberries/i, /flat white/i]],
  ['i had some grapes and a yogurt at my desk on Monday', [/grape/i, /yogurt/i]],
  ['chicken wings 10 grapes', [/wings/i, /grapes/i]],
  ['coffee no sugar and ice cream', [/coffee/i, /ice cream/i]],
  ['coffee no milk toast', [/coffee/i, /toast/i]],
  ['mac and cheese + an apple', [/mac and cheese/i, /apple/i]],
  ['After a long run I enjoyed a lovely banana with 30g of almonds.', [/banana/i, /almond/i]],
])('cuts %j into its foods', async (line, names) => {
  expectSure(
    await offered(line),
    names.map((name) => [name]),
  );
});

it('puts only a splash of milk in tea', async () =>
  expectSure(await offered('tea with milk'), [[/^Tea$/], [/milk/, 10, 30]]));

it('asks about a word that matches nothing, and finds nothing for nonsense', async () => {
  const [{ proposals }] = (await read('zqxv tofu')).parts;
  expect(proposals[0]).toMatchObject({ food: { name: 'Tofu' }, question: 'No match for ‘zqxv’' });
  expect(await offered('zqxv')).toEqual([]);
});

it.each(['3 pecans', '20 blueberries'])(
  'asks rather than count %j by the handful',
  async (line) => {
    const [{ kcal, asks }] = await offered(line);
    expect(asks || kcal < 70).toBe(true);
  },
);

it('asks where the food has what the line is without', async () => {
  const [{ proposals }] = (await read('pizza without cheese')).parts;
  const cheesy = proposals.find(({ food }) => food.name === 'Cheese pizza');
  expect(cheesy!.question).toBe('No match for ‘without cheese’');
});

it('does not put all the butter of a cake on toast', async () =>
  expectSure(await offered('toast with butter', { history: ['200g butter'] }), [
    [/^Toast/],
    [/^Butter/, 30, 110],
  ]));

it('asks where a habit would change the calories a lot', async () => {
  const [cola] = await offered('can of cola', { history: ['can of diet cola'] });
  expect(cola).toMatchObject({ asks: true, name: expect.not.stringMatching(/diet/i) });
});

it.each([
  ['I had a quest bar and two slices of white toast for dinner', /quest bar/],
  ['ice cream with sprinkles', /sprinkles/],
  ['dinner was quark', /quark/],
])('loses no food of %j, though it has no match', async (line, words) => {
  const { parts } = await read(line);
  const part = parts.find((each) => words.test(each.words));
  expect(part!.proposals[0]?.question).not.toBeNull();
});

it('says which word it corrected', async () => {
  const [{ proposals }] = (await read('1 cup brocoli')).parts;
  expect(proposals[0].respelt).toEqual([{ typed: 'brocoli', meant: 'broccoli' }]);
});

it('offers three different answers first', async () => {
  const [first] = await offered('apple');
  const answers = [first, ...first.others!.slice(0, 2)];
  expect(new Set(answers.map(({ kcal }) => Math.round(kcal / 10))).size).toBe(3);
});

it('lets the region break a tie', async () => {
  expect((await offered('100g chips'))[0].name).toMatch(/chips/i);
  expect((await offered('100g chips', { british: true }))[0].name).toMatch(/fries/i);
});

it('reads a pasted recipe as raw or dry foods, without its notes', async () => {
  const recipe =
    'Serves 4\nFor the base:\n- 300 g spaghetti, snapped in two\n• 1 onion, finely chopped\n2 tbsp olive oil (for frying)';
  expectSure(await offered(recipe, { recipe: true }), [
    [/spaghetti/i, 1000, 1150],
    [/^Onion/, 25, 70],
    [/^Olive oil/, 220, 260],
  ]);
});

it.each([
  ['1 grapefruit', '1 grape', /^Grapes/, 2, 8],
  ['1 cup eggplant', '2 eggs', /^Egg$/, 130, 170],
  ['1 tbsp olive oil', '3 olives', /^Olives/, 8, 35],
  ['2 tbsp peanut butter', '10g butter', /^Butter/, 65, 80],
  ['3 egg whites', '2 whole eggs', /^Egg$/, 130, 170],
  ['root beer', 'a beer', /^Beer/, 130, 180],
  ['75g dry rice', '1 cup rice', /rice/i, 180, 260],
  ['2 slices avocado', 'half an avocado', /^Avocado/, 100, 180],
  ['1 cup skim milk', '2 cups milk', /^Skim/, 150, 190],
  ['80g cheddar', 'cheddar', /^Cheddar/, 300, 345],
  ['170g greek yogurt', 'yog', /^Greek yogurt/, 90, 170],
])('after %j, reads %j as what was meant', async (earlier, line, ...expected) => {
  expectSure(await offered(line, { history: [earlier] }), [expected]);
});

it('is seldom sure and far wrong about labelled lines, with only the built-in foods', async () => {
  const lines = readLabels('foods').filter(({ group }, at) => group === 'generic' && at % 8 === 0);
  const rows = await Promise.all(lines.map(async (each) => judged(each, await offered(each.line))));
  expect(shares(rows).right).toBeGreaterThan(40);
  expect(shares(rows).far).toBeLessThan(6);
});

it('gives proposals that can be saved, or none, for any text', async () => {
  const word = fc.constantFrom(
    ...'0 1 2 60 1/2 0.01 4999 1,500 ½ g kg ml l oz cup tsp x of and with , + - \n ( ) % kcal'.split(
      ' ',
    ),
    ...'a half large slice bowl can raw no for lunch egg eggs milk rice almonds pizza 😀 constructor'.split(
      ' ',
    ),
  );
  const line = fc.oneof(
    { arbitrary: fc.array(word, { maxLength: 9 }).map((words) => words.join(' ')), weight: 5 },
    { arbitrary: fc.string({ unit: 'grapheme', maxLength: 40 }), weight: 1 },
  );
  const canBeSaved = fc.asyncProperty(line, fc.boolean(), async (text, recipe) => {
    const { parts } = await read(text, NEW_PLAYER, { recipe });
    for (const { food, helping } of parts.flatMap(({ proposals }) => proposals.slice(0, 4))) {
      expect(mealItemSchema.safeParse(itemFor(food, helping)).error).toBeUndefined();
      expect(isAllowed(helping)).toBe(true);
    }
  });
  await fc.assert(canBeSaved, { seed: 7, numRuns: 400 });
});

it('refuses more words than thirty foods need, and gets through a line of nothing but amounts', async () => {
  expect((await read('egg ham '.repeat(60))).refusal).toMatch(/30 foods/);
  const { parts } = await read(`${'1 '.repeat(490)}egg`);
  expect(parts.map(({ proposals }) => proposals[0].food.name)).toEqual(['Egg']);
});

it('refuses a line that is too long, and serves foods by id', async () => {
  const { status, body } = await server.get(`/foods/read?q=${'a'.repeat(1001)}`);
  expect([status, body.error.message]).toEqual([400, expect.stringMatching(/1,000 characters/)]);
  const { foods } = (await server.get('/foods?ids=f_starter-banana,f_nothing')).body;
  expect(foods.map(({ name }) => name)).toEqual(['Banana']);
});
