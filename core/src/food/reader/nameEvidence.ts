import { fact, type Evidence } from './evidence';
import { isEveryday, isWhatWasAsked, makerOf, wordsOf, type NameMatch } from './nameMatch';
import { ROLE, ROLE_NAMES } from './nameRoles';
import type { Line } from './senses';
import { isBoundary } from './tokens';
import { COOKING_WORDS, PROCESSING_WORDS, UNCOOKED_WORDS, VARIANT_WORDS } from './wordLists';

const JOINS_FOODS = / (?:and|&|'?n'?|with|on|in) /i;

const isOfBrand = (role: number) => role >= ROLE.brand && role <= ROLE.chain;

/** "Pizza" does not ask for Pizza Hut, but "hut" and "taco bell" ask for theirs. */
export function isBrandAsked({ kinds }: Line, { explained, roles, asked }: NameMatch) {
  const places = [...explained].filter(([, { role }]) => isOfBrand(role)).map(([at]) => at);
  if (places.some((at) => kinds[at] === 'rare' || kinds[at] === 'ordinary')) return true;
  return (
    places.length > 1 ||
    (places.length > 0 && [...roles].every(([word, role]) => !isOfBrand(role) || asked.has(word)))
  );
}

/** What the food makes of each typed word. */
function addTypedWords(evidence: Evidence, line: Line, match: NameMatch, maker: string) {
  const { tokens, kinds } = line;
  const style = line.isProse ? 'prose' : 'list';
  let namesAFood = false;
  let isOnlyBrand = true;
  for (let at = match.first; at <= match.last; at++) {
    const token = tokens[at]!;
    const kind = kinds[at] ?? token.role;
    const { sense, role } = match.explained.get(at) ?? {};
    if (!sense || role === undefined) {
      const joiner = token.word === 'and' || token.word === 'with' ? token.word : kind;
      evidence.add(fact`${style}.skips.${joiner}`, 1);
      if (token.role !== 'joiner') continue;
      const name = JOINS_FOODS.test(match.food.name) ? 'joinedToo' : 'unjoined';
      evidence.add(fact`${maker}.${name}`, 1);
      continue;
    }
    namesAFood ||= kind === 'food' || kind === 'rare';
    isOnlyBrand &&= role === ROLE.maker || role === ROLE.chain || !kinds[at];
    evidence.add(fact`explains.${kind}`, 1);
    evidence.add(fact`${maker}.explains.${kind}`, 1);
    evidence.add(fact`prose.explains.${kind}`, line.isProse);
    evidence.add(fact`as.${ROLE_NAMES[role]}`, !UNCOOKED_WORDS.has(token.word));
    if (role >= ROLE.brand && role !== ROLE.implied)
      evidence.add(fact`as.${ROLE_NAMES[role]}.${kind}`, 1);
    evidence.add('name.deniesWrongly', Boolean(token.isDenied) !== (role === ROLE.denied));
    if (sense.how === 'typed') continue;
    evidence.add(fact`by.${sense.how}`, 1 / sense.places.length);
    evidence.add(fact`by.${sense.how}.${kind}`, 1);
    evidence.add(fact`by.${sense.how}.${maker}`, 1);
    evidence.add(fact`by.${sense.how}.cost`, sense.cost / sense.places.length);
  }
  const [before, after] = [kinds[match.first - 1], kinds[match.last + 1]];
  evidence.add(fact`${style}.noFoodWord`, !namesAFood);
  evidence.add(fact`${maker}.onlyBrand`, isOnlyBrand);
  if (before) evidence.add(fact`${style}.follows.${before}`, 1);
  // Plantain chips may be chips, but they are not tortilla chips.
  const replaces = before && wordsOf(match.food).lead.some((word) => !match.asked.has(word));
  evidence.add('name.replacesAWord', Boolean(replaces));
  if (after) evidence.add(fact`${style}.precedes.${after}`, 1);
  evidence.add(fact`${maker}.precedesAName`, after === 'food' || after === 'describing');
}

/** What the food's name says that was not asked for. */
function addUnaskedWords(evidence: Evidence, { food, roles, asked }: NameMatch, maker: string) {
  let unasked = 0;
  for (const [word, role] of roles) {
    if (asked.has(word) || role >= ROLE.brand) continue;
    evidence.add(fact`unasked.${ROLE_NAMES[role]}`, 1);
    if (role === ROLE.denied) continue;
    evidence.add('unasked.variant', VARIANT_WORDS.has(word));
    evidence.add('unasked.processing', PROCESSING_WORDS.has(word));
    evidence.add('name.saysHowCooked', COOKING_WORDS.has(word));
    if (role < ROLE.plain) unasked++;
  }
  const { family } = wordsOf(food);
  evidence.add(fact`${maker}.exact`, unasked === 0);
  evidence.add(fact`${maker}.unasked`, Math.log1p(unasked));
  evidence.add(
    fact`${maker}.familyAsked`,
    family.every((word) => asked.has(word)),
  );
  evidence.add(fact`${maker}.familyUnasked`, !family.some((word) => asked.has(word)));
}

/** An English name ends in what the food is: chocolate milk is not milk chocolate. */
function addWordOrder(evidence: Evidence, line: Line, match: NameMatch, maker: string) {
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
  evidence.add(fact`${maker}.endAsked`, match.asked.has(lead.at(-1) ?? ''));
  evidence.add(fact`${maker}.inLead`, lead.includes(typedHead));
}

/** "Pound cake" and "4 cheese pizza" are names, but "4 sausages" are four, whatever a packet says. */
function startsLikeAnAmount(
  { tokens, kinds }: Line,
  { first, last, roles }: NameMatch,
  maker: string,
) {
  const { role, value = 0, word } = tokens[first]!;
  if (role !== 'number')
    return !kinds[first] && role !== 'size' && maker === 'generic' && roles.has(word);
  return (
    value > 2 &&
    last > first + 1 &&
    tokens[last]!.word === tokens[last]!.spelling &&
    Boolean(kinds[first + 1])
  );
}

export function addNameEvidence(evidence: Evidence, line: Line, match: NameMatch): void {
  const { food } = match;
  const { standing = 0, oddness, strayFood } = match.nominee.listed ?? {};
  const maker = makerOf(food);
  evidence.add('any.food', 1);
  evidence.add(fact`any.${maker}`, 1);
  evidence.add(fact`prose.${maker}`, line.isProse);
  evidence.add(fact`${maker}.standing`, standing);
  evidence.add(fact`${maker}.oddness`, oddness);
  evidence.add(fact`${maker}.strayFood`, maker !== 'generic' && strayFood);
  // USDA's generic foods are the measure of the others.
  evidence.add(
    fact`source.${food.source}`,
    maker !== 'generic' || !food.source?.startsWith('usda'),
  );
  evidence.add(
    'generic.otherFood',
    maker === 'generic' && match.roles.has([...match.asked].at(-1)!) && !isWhatWasAsked(match),
  );
  evidence.add('everyday.exact', isEveryday(match));
  evidence.add('figures.doubtful', food.doubtful);
  evidence.add('figures.none', food.kcal === 0 && food.servingUnit === 'g');
  evidence.add('british.cofid', line.british && food.source === 'cofid');
  evidence.add('name.startsLikeAnAmount', startsLikeAnAmount(line, match, maker));
  addTypedWords(evidence, line, match, maker);
  addUnaskedWords(evidence, match, maker);
  addWordOrder(evidence, line, match, maker);
}
