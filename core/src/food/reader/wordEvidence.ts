import { ignoredDenial } from './denials';
import { fact, type Evidence } from './evidence';
import { hasUnaskedLead, isOfBrand } from './nameFit';
import type { NameMatch } from './nameMatch';
import { ROLE, ROLE_NAMES } from './nameRoles';
import { styleOf, type Line } from './senses';
import { isPlural } from './tokens';
import { HOT_DRINKS, SLIMMING_WORDS, UNCOOKED_WORDS } from './wordLists';

const JOINS_FOODS = / (?:and|&|'?n'?|with|on|in) /i;

/** What the food makes of each typed word. */
export function addTypedWords(evidence: Evidence, line: Line, match: NameMatch, maker: string) {
  const { tokens, kinds } = line;
  const style = styleOf(line);
  const relatedName = match.nominee.listed?.relatedName;
  let namesAFood = false;
  let isOnlyBrand = true;
  let isJoined = false;
  for (let at = match.first; at <= match.last; at++) {
    const token = tokens[at]!;
    const kind = kinds[at] ?? token.role;
    const { sense, role } = match.explained.get(at) ?? {};
    if (!sense || role === undefined) {
      const joiner = token.word === 'and' || token.word === 'with' ? token.word : kind;
      evidence.add(fact`${style}.skips.${joiner}`, 1);
      evidence.add(fact`${style}.skips.bonded`, kinds[at] && line.bonds[at]);
      evidence.add('product.spansAComma', token.role === 'comma' && maker === 'product');
      if (token.role !== 'joiner') continue;
      isJoined = true;
      evidence.add('product.spansWith', token.word === 'with' && maker === 'product');
      // The survey's "tea with milk" is half milk.
      evidence.add(
        'name.takesWhatIsStirredIn',
        token.word === 'with' && HOT_DRINKS.has(tokens[at - 1]!.word) && !match.nominee.mine,
      );
      const name = JOINS_FOODS.test(match.food.name) ? 'joinedToo' : 'unjoined';
      evidence.add(fact`${maker}.${name}`, 1);
      continue;
    }
    // A food that only describes the next is in the singular.
    const describesAFood = kind === 'food' && at < match.last && kinds[at + 1] === 'food';
    evidence.add('name.pluralWithin', describesAFood && isPlural(token) && !isOfBrand(role));
    const isHearsay = role >= ROLE.otherName && !relatedName && match.food.source !== 'starter';
    evidence.add('describing.inOtherName', kind === 'describing' && isHearsay);
    namesAFood ||= kind === 'food' || kind === 'rare';
    isOnlyBrand &&= role === ROLE.maker || role === ROLE.chain || !kinds[at];
    evidence.add(fact`explains.${kind}`, 1);
    evidence.add(fact`${maker}.explains.${kinds[at] ? 'name' : 'amount'}`, 1);
    evidence.add(fact`prose.explains.${kind}`, line.isProse);
    evidence.add(fact`as.${ROLE_NAMES[role]}`, !UNCOOKED_WORDS.has(token.word));
    evidence.add(
      'prose.brandInLowerCase',
      line.isProse && isOfBrand(role) && /\p{Ll}/u.test(line.text[token.start]!),
    );
    evidence.add(
      token.isDenied ? 'name.deniesToo' : 'name.deniesWrongly',
      token.isDenied || role === ROLE.denied,
    );
    if (sense.how === 'typed') continue;
    evidence.add(fact`by.${sense.how}`, 1 / sense.places.length);
    evidence.add(fact`by.${sense.how}.${kind}`, kind === 'food' || kind === 'rare');
    evidence.add(fact`by.${sense.how}.packaged`, maker !== 'generic');
    evidence.add(fact`by.${sense.how}.cost`, sense.cost / sense.places.length);
  }
  evidence.add(
    'name.hasWhatWasDenied',
    match.food.source !== 'starter' && ignoredDenial(line, match) !== undefined,
  );
  const around = tokens.slice(Math.max(0, match.first - 1), match.last + 2);
  evidence.add(
    'name.isNotSlimmed',
    around.some(({ word }) => SLIMMING_WORDS.has(word) && !match.asked.has(word)),
  );
  const [before, after] = [kinds[match.first - 1], kinds[match.last + 1]];
  evidence.add(fact`${style}.noFoodWord`, !namesAFood);
  // Dictated foods should not run together into somebody's ready meal.
  evidence.add(
    fact`${maker}.joinsUnjoined`,
    !isJoined && JOINS_FOODS.test(match.food.name) && match.explained.size - 1,
  );
  evidence.add(fact`${maker}.onlyBrand`, isOnlyBrand);
  if (before) evidence.add(fact`${style}.follows.${before}`, 1);
  // Plantain chips may be chips, but they are not tortilla chips.
  evidence.add('name.replacesAWord', before && hasUnaskedLead(match));
  if (after) evidence.add(fact`${style}.precedes.${after}`, 1);
  evidence.add(fact`${maker}.precedesAName`, after === 'food' || after === 'describing');
}

/** Where the name begins or ends between words that the catalogue's names have together. */
export function addBrokenBonds(
  evidence: Evidence,
  { bonds, tokens }: Line,
  { first, last }: NameMatch,
) {
  const stepOver = (at: number) => (tokens[at]?.role === 'joiner' ? 2 : 1);
  const [before, after] = [first - stepOver(first - 1), last + stepOver(last + 1)];
  const sortOf = (outside: number, inside: number, side: string) =>
    tokens[outside]?.role !== 'name' ? 'amount' : Math.abs(outside - inside) > 1 ? 'joined' : side;
  evidence.add(fact`breaks.${sortOf(before, first, 'before')}`, bonds[before]);
  evidence.add(fact`breaks.${sortOf(after, last, 'after')}`, bonds[last]);
}
