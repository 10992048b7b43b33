import { amountSaid, type AskedAmount } from './amountSaid';
import type { Size } from './measureWords';
import type { NameMatch } from './nameMatch';
import { isPlural, type Token } from './tokens';
import { isFiller } from './wordLists';

/** How a food and its amount were put, less the number: "3 large samosas" is "2 large samosas". */
export interface Wording {
  words: string;
  /** `g` or `ml` for a hundred of those, a holder's word, or what kind of count there was. */
  measure: string;
  size?: Size;
  /** How many of the measure. */
  times: number;
}

export const keyOf = ({ size, measure, words }: Wording) =>
  `${size?.name ?? ''} ${measure} ${words}`;

/** The words for the food itself, without what it comes with. */
export const leadingWords = (words: string) => words.split(' with ')[0]!.split(' ');

function countOf(quantity: number | undefined, last?: Token) {
  if (quantity === undefined)
    return isPlural(last) ? 'plural' : last?.role === 'holder' ? 'few' : 'bare';
  return quantity < 1 ? 'part' : quantity <= 3 ? 'few' : 'many';
}

/**
 * Given a match, only the words of its name count, finished and spelt right. The stretch may bring
 * a measure that went unsaid, such as the splash of milk in tea.
 */
export function wordingOf(
  tokens: Token[],
  stretch: Pick<AskedAmount, 'from' | 'to' | 'unit' | 'holder'>,
  match?: NameMatch,
): Wording {
  const { from, to } = stretch;
  const said = amountSaid(tokens, from, to);
  const { quantity, unit = stretch.unit } = said;
  let { holder = stretch.holder, size } = said;
  const words: string[] = [];
  let last: Token | undefined;
  for (let at = match?.first ?? from; at <= (match?.last ?? to); at++) {
    const token = tokens[at]!;
    const { role, word } = token;
    // The sticks of "mozzarella sticks" and the thins of "wheat thins" are what was eaten.
    const endsAName = (role === 'holder' || role === 'size') && last && last === tokens[at - 1];
    if (endsAName && word === holder?.word) holder = undefined;
    if (endsAName && role === 'size') size = undefined;
    if (role === 'joiner' && word !== 'and' && word !== 'n') words.push('with');
    if (!endsAName && (role !== 'name' || isFiller(word))) continue;
    const { how, meant = [] } = match?.explained.get(at)?.sense ?? {};
    words.push(...(how === 'completed' || how === 'respelt' ? meant : [word]));
    last = token;
  }
  const times = (quantity ?? 1) * (unit ? (unit.g ?? unit.ml!) / 100 : 1);
  const measure = unit ? (unit.g ? 'g' : 'ml') : (holder?.word ?? countOf(quantity, last));
  return { words: words.join(' '), measure, size: unit ? undefined : size, times };
}
