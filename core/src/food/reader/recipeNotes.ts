import { titleStatedIn } from '../recipe';
import type { Token } from './tokens';
import { COOKING_WORDS, UNCOOKED_WORDS, wordSet } from './wordLists';

const YIELDS = wordSet('serves makes yields feeds servings ingredients');

/** In a pasted list, turns title, headings and what follows a food's comma or bracket into breaks. */
export function dropRecipeNotes(text: string, tokens: Token[]): void {
  const rows: Token[][] = [[]];
  for (const token of tokens) {
    if (token.word === '\n') rows.push([]);
    else rows.at(-1)!.push(token);
  }
  const title = titleStatedIn(text) && rows.find((row) => row.length > 0);
  for (const token of title || []) token.role = 'break';
  for (const row of rows.length > 1 ? rows : []) {
    const isToTaste = row.at(-1)?.word === 'taste' && row.every(({ role }) => role !== 'number');
    let isNote = isToTaste || row.at(-1)?.word === ':' || YIELDS.has(row[0]?.word ?? '');
    let isNamed = false;
    row.forEach((token, at) => {
      const opens = token.role === 'comma' ? row[at + 1] : text[token.start - 1] === '(' && token;
      if (opens && isNamed) isNote = opens.role !== 'number' && opens.word !== 'about';
      isNamed ||= token.role === 'name';
      const isState = (word = '') => UNCOOKED_WORDS.has(word) || COOKING_WORDS.has(word);
      if (isNote && !isState((opens || token).word)) token.role = 'break';
    });
  }
}
