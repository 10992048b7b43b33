import { fact, type Evidence } from './evidence';
import {
  isAlias,
  isEveryday,
  isFamilyAsked,
  isInOwnName,
  isLooselyNamed,
  isOtherFood,
  isRelated,
} from './nameFit';
import { makerOf, wordsOf, type NameMatch } from './nameMatch';
import { ROLE, ROLE_NAMES } from './nameRoles';
import { addProseName } from './proseEvidence';
import { isDetail } from './reading';
import type { Line } from './senses';
import { addBrokenBonds, addTypedWords } from './wordEvidence';
import {
  COOKING_WORDS,
  DENYING_WORDS,
  PROCESSING_WORDS,
  VARIANT_WORDS,
  wordSet,
} from './wordLists';
import { addWordOrder } from './wordOrder';

/** To be without one of these does not make a dish any less. */
const ADDITIVES = wordSet('salt fat sugar skin peel oil');

/** What the food's name says that was not asked for. */
function addUnaskedWords(evidence: Evidence, match: NameMatch, maker: string) {
  const { food, roles, asked } = match;
  const isMakerAsked = [...asked].some((word) => roles.get(word) === ROLE.maker);
  let unasked = 0;
  for (const [word, role] of roles) {
    if (asked.has(word) || role > ROLE.chain) continue;
    if (role >= ROLE.brand) {
      evidence.add('unasked.restOfMaker', role === ROLE.maker && isMakerAsked);
      // The survey puts a product's whole name where the brand goes.
      evidence.add('unasked.ofBrand', food.source === 'usda-survey');
      continue;
    }
    // Makers and chains are wordy, so each further word of theirs matters less.
    const weight = maker === 'generic' ? 1 : 1 / (1 + unasked / 2);
    evidence.add(fact`unasked.${ROLE_NAMES[role]}`, weight);
    evidence.add('unasked.lacksAPart', role === ROLE.denied && !ADDITIVES.has(word));
    if (role === ROLE.denied) continue;
    evidence.add(fact`${maker}.unaskedVariant`, VARIANT_WORDS.has(word));
    evidence.add('unasked.processing', PROCESSING_WORDS.has(word));
    evidence.add('name.saysHowCooked', COOKING_WORDS.has(word));
    if (role < ROLE.plain) unasked++;
  }
  evidence.add(fact`${maker}.exact`, unasked === 0);
  evidence.add(fact`${maker}.unasked`, Math.log1p(unasked));
  evidence.add(fact`${maker}.familyAsked`, isFamilyAsked(match));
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
  const { standing = 0, oddness, relatedName, unaskedFoods } = match.nominee.listed ?? {};
  const maker = makerOf(food);
  evidence.add('any.food', 1);
  evidence.add(fact`any.${maker}`, 1);
  if (line.isProse) addProseName(evidence, line, match);
  evidence.add(fact`${maker}.standing`, standing);
  evidence.add(fact`${maker}.oddness`, oddness);
  evidence.add(
    fact`${maker}.unaskedFoods`,
    !isAlias(match) && food.source !== 'starter' && unaskedFoods,
  );
  // USDA's generic foods are the measure of the others.
  evidence.add(
    fact`source.${food.source}`,
    maker !== 'generic' || !food.source?.startsWith('usda'),
  );
  if (isOtherFood(line, match)) evidence.add(fact`${maker}.otherFood`, 1);
  else if (isLooselyNamed(line, match)) {
    const isInLead = wordsOf(food).lead.some((word) => match.asked.has(word));
    const kinds = [...match.explained.keys()].flatMap((at) => line.kinds[at] ?? []);
    evidence.add('name.onlyDetails', !isInLead && kinds.every(isDetail) && kinds.length);
  }
  // Mozzarella sticks are not sticks of mozzarella.
  const endsInAHolder = line.tokens[match.last]!.role === 'holder' && isInOwnName(match);
  evidence.add(
    'name.endsLikeAnAmount',
    endsInAHolder && match.explained.get(match.last)!.role === ROLE.head,
  );
  evidence.add(
    'unasked.notEaten',
    food.name.includes('not eaten') &&
      !line.tokens.some(({ word }) => DENYING_WORDS.has(word) || word === 'skinless'),
  );
  evidence.add('everyday.exact', isEveryday(match));
  evidence.add('figures.doubtful', food.doubtful);
  evidence.add('figures.none', food.kcal === 0 && food.servingUnit === 'g');
  evidence.add('british.cofid', line.british && food.source === 'cofid');
  evidence.add('name.startsLikeAnAmount', startsLikeAnAmount(line, match, maker));
  if (relatedName && isRelated(match)) {
    evidence.add(isAlias(match) ? 'related.inFull' : 'related.asADetail', 1);
    evidence.add('related.isABrand', /^\p{Lu}/u.test(relatedName));
  }
  addTypedWords(evidence, line, match, maker);
  addBrokenBonds(evidence, line, match);
  addUnaskedWords(evidence, match, maker);
  addWordOrder(evidence, line, match, maker);
}
