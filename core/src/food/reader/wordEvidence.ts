import { fact, type Evidence } from './evidence';
import { isOfBrand, wordsOf, type NameMatch } from './nameMatch';
import { ROLE, ROLE_NAMES } from './nameRoles';
import { styleOf, type Line } from './senses';
import { isBoundary } from './tokens';
import { HOT_DRINKS, UNCOOKED_WORDS } from './wordLists';

const JOINS_FOODS = / (?:and|&|'?n'?|with|on|in) /i;

/** What the food makes of each typed word. */
export function addTypedWords(evidence: Evidence, line: Line, match: NameMatch, maker: string) {
  const { tokens, kinds } = line;
  const style = styleOf(line);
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
      evidence.add('product.spansAComma', token.role === 'comma' && maker === 'product');
      if (token.role !== 'joiner') continue;
      isJoined = true;
      // The survey's "tea with milk" is half milk.
      evidence.add(
        'name.takesWhatIsStirredIn',
        token.word === 'with' && HOT_DRINKS.has(tokens[at - 1]!.word) && !match.nominee.mine,
      );
      const name = JOINS_FOODS.test(match.food.name) ? 'joinedToo' : 'unjoined';
      evidence.add(fact`${maker}.${name}`, 1);
      continue;
    }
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
    evidence.add('name.deniesWrongly', Boolean(token.isDenied) !== (role === ROLE.denied));
    if (sense.how === 'typed') continue;
    evidence.add(fact`by.${sense.how}`, 1 / sense.places.length);
    evidence.add(fact`by.${sense.how}.${kind}`, kind === 'food' || kind === 'rare');
    evidence.add(fact`by.${sense.how}.packaged`, maker !== 'generic');
    evidence.add(fact`by.${sense.how}.cost`, sense.cost / sense.places.length);
  }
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
  const replaces = before && wordsOf(match.food).lead.some((word) => !match.asked.has(word));
  evidence.add('name.replacesAWord', Boolean(replaces));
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

/** An English name ends in what the food is: chocolate milk is not milk chocolate. */
export function addWordOrder(evidence: Evidence, line: Line, match: NameMatch, maker: string) {
  const { inOrder, lead } = wordsOf(match.food);
  let before = -1;
  let typedHead = '';
  let isLead = true;
  for (let at = match.first; at <= match.last; at++) {
    const token = line.tokens[at]!;
    isLead &&= !isBoundary(token) || token.word === 'and';
    const word = match.explained.get(at)?.sense.meant.at(-1);
    if (word && isLead && (line.kinds[at] !== 'describing' || !typedHead)) typedHead = word;
    const place = word && !UNCOOKED_WORDS.has(word) ? inOrder.indexOf(word) : -1;
    if (place < 0) continue;
    evidence.add(fact`${maker}.inOrder`, before >= 0 && place === before + 1);
    evidence.add(fact`${maker}.outOfOrder`, place < before);
    before = place;
  }
  evidence.add(fact`endsOn.${ROLE_NAMES[match.roles.get(typedHead) ?? ROLE.related]}`, 1);
  evidence.add(fact`${maker}.endsAlike`, typedHead === lead.at(-1));
  evidence.add(
    'name.reversed',
    lead.includes(typedHead) &&
      typedHead !== lead.at(-1) &&
      match.asked.has(lead.at(-1)!) &&
      !wordsOf(match.food).choices[0],
  );
  evidence.add(fact`${maker}.inLead`, lead.includes(typedHead));
}
