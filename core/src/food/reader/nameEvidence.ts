import { fact, type Evidence } from './evidence';
import {
  isBrandAsked,
  isEveryday,
  isRelated,
  isWhatWasAsked,
  makerOf,
  wordsOf,
  type NameMatch,
} from './nameMatch';
import { ROLE, ROLE_NAMES } from './nameRoles';
import type { Line } from './senses';
import { addBrokenBonds, addTypedWords, addWordOrder } from './wordEvidence';
import { COOKING_WORDS, PROCESSING_WORDS, VARIANT_WORDS, wordSet } from './wordLists';

/** To be without one of these does not make a dish any less. */
const ADDITIVES = wordSet('salt fat sugar skin peel oil');

/** What the food's name says that was not asked for. */
function addUnaskedWords(evidence: Evidence, { food, roles, asked }: NameMatch, maker: string) {
  let unasked = 0;
  for (const [word, role] of roles) {
    if (asked.has(word) || role > ROLE.chain) continue;
    if (role >= ROLE.brand) {
      // The survey puts a product's whole name where the brand goes.
      evidence.add('unasked.ofBrand', food.source === 'usda-survey');
      continue;
    }
    evidence.add(fact`unasked.${ROLE_NAMES[role]}`, 1);
    evidence.add('unasked.lacksAPart', role === ROLE.denied && !ADDITIVES.has(word));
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
  const { standing = 0, oddness, relatedName } = match.nominee.listed ?? {};
  const maker = makerOf(food);
  evidence.add('any.food', 1);
  evidence.add(fact`any.${maker}`, 1);
  evidence.add(fact`prose.${maker}`, line.isProse);
  evidence.add(fact`${maker}.standing`, standing);
  evidence.add(fact`${maker}.oddness`, oddness);
  // USDA's generic foods are the measure of the others.
  evidence.add(
    fact`source.${food.source}`,
    maker !== 'generic' || !food.source?.startsWith('usda'),
  );
  if (!isWhatWasAsked(match) && !relatedName && !isBrandAsked(line, match)) {
    const kinds = [...match.explained.keys()].map((at) => line.kinds[at]);
    const isInLead = wordsOf(food).lead.some((word) => match.asked.has(word));
    if (kinds.includes('food')) evidence.add(fact`${maker}.otherFood`, 1);
    else evidence.add('name.onlyDetails', !isInLead && !kinds.includes('rare'));
  }
  // Mozzarella sticks are not sticks of mozzarella.
  const endsInAHolder = line.tokens[match.last]!.role === 'holder';
  evidence.add(
    'name.endsLikeAnAmount',
    endsInAHolder && match.explained.get(match.last)!.role === ROLE.head,
  );
  evidence.add('everyday.exact', isEveryday(match));
  evidence.add('figures.doubtful', food.doubtful);
  evidence.add('figures.none', food.kcal === 0 && food.servingUnit === 'g');
  evidence.add('british.cofid', line.british && food.source === 'cofid');
  evidence.add('name.startsLikeAnAmount', startsLikeAnAmount(line, match, maker));
  if (relatedName && isRelated(match)) {
    evidence.add('related.inFull', 1);
    evidence.add('related.isABrand', /^\p{Lu}/u.test(relatedName));
  }
  addTypedWords(evidence, line, match, maker);
  addBrokenBonds(evidence, line, match);
  addUnaskedWords(evidence, match, maker);
  addWordOrder(evidence, line, match, maker);
}
