import fc from 'fast-check';
import { expect, it } from 'vitest';
import { foldedWords, searchWords, singular } from '../words';

it.each([
  ['CRÈME Brûlées', 'creme brulee'],
  ["McDonald's", 'mcdonald'],
  ['mcdonalds', 'mcdonald'],
  ['M&M’s', 'mm'],
  ['m & ms', 'mm'],
  ['mac&cheese', 'mac cheese'],
  ['7up', '7 up'],
  ['2% milk', '2 milk'],
  ['Œufs, Weißbier', 'oeuf weissbier'],
  ['Oreo™', 'oreo'],
  ['Гречка', 'гречка'],
  ['" * ( 🍕', ''],
])('reads %j as %j', (text, words) => {
  expect(searchWords(text).join(' ')).toBe(words);
});

it.each(
  Object.entries({
    berries: 'berry',
    cookies: 'cookie',
    pies: 'pie',
    fries: 'fry',
    chillies: 'chilli',
    tomatoes: 'tomato',
    peaches: 'peach',
    quiches: 'quiche',
    loaves: 'loaf',
    olives: 'olive',
    cheeses: 'cheese',
    joes: 'joe',
    hummus: 'hummus',
    bass: 'bass',
  }),
)('makes %s singular', (plural, one) => {
  expect(singular(plural)).toBe(one);
});

it('leaves only letters and digits, whatever the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      for (const word of foldedWords(text)) expect(word).toMatch(/^[\p{L}\p{M}\d]+$/u);
    }),
    { seed: 4, numRuns: 2000 },
  );
});
