// The ways in which a food's name can fit the words that it was matched to.
import { isPackaged, wordsOf, type NameMatch } from './nameMatch';
import { namingWords, ROLE } from './nameRoles';
import type { Line } from './senses';
import { isPlural } from './tokens';
import { KIND_WORDS } from './wordLists';

export const isRelated = ({ explained }: NameMatch) =>
  [...explained.values()].some(({ role }) => role === ROLE.related);

/** Its publisher lists it under the very name that was typed, and not just with some such detail. */
export function isAlias({ nominee, explained }: NameMatch) {
  const name = nominee.listed?.relatedName;
  return (
    name !== undefined && (/^\p{Lu}/u.test(name) || namingWords(name).length >= explained.size)
  );
}

/** Its name says nothing that was not asked for. */
export const isExact = ({ food, asked }: NameMatch) =>
  wordsOf(food).telling.every((word) => asked.has(word));

/** Some of what it is went unasked. */
export const hasUnaskedLead = ({ food, asked }: NameMatch) =>
  wordsOf(food).lead.some((word) => !asked.has(word));

export const isInOwnName = ({ explained }: NameMatch) =>
  [...explained.values()].every(({ role }) => role < ROLE.otherName);

/** The food of someone who says just these words. */
export const isPlain = (match: NameMatch) =>
  (match.nominee.listed?.standing ?? 0) > 0 && isExact(match) && isInOwnName(match);

/** An everyday food, named in full. */
export const isEveryday = (match: NameMatch) =>
  match.food.source === 'starter' &&
  isExact(match) &&
  isInOwnName(match) &&
  [...match.explained.values()].every(({ sense }) => sense.cost <= 0.1);

/** As opposed to a food that only has those words: a jam sandwich is no jam. */
export function isWhatWasAsked({ food, asked }: NameMatch) {
  const { family, lead, otherHead = '' } = wordsOf(food);
  return (
    family.every((word) => asked.has(word) || KIND_WORDS.has(word)) ||
    asked.has(lead.at(-1) ?? '') ||
    asked.has(otherHead)
  );
}

export const isFamilyAsked = ({ food, asked }: NameMatch) =>
  wordsOf(food).family.every((word) => asked.has(word));

/** Stricter, since a kind's noun does not always go without saying: cream is no cream cheese. */
export function isHeadAsked({ food, asked }: NameMatch) {
  const { family, lead } = wordsOf(food);
  return asked.has(lead.at(-1) ?? '') || asked.has(family.at(-1) ?? '');
}

export const isOfBrand = (role: number) => role >= ROLE.brand && role <= ROLE.chain;

/** "Pizza" does not ask for Pizza Hut, but "hut" and "taco bell" ask for theirs. */
export function isBrandAsked({ kinds }: Line, { explained, roles, asked }: NameMatch) {
  const places = [...explained].filter(([, { role }]) => isOfBrand(role)).map(([at]) => at);
  if (places.some((at) => kinds[at] === 'rare' || kinds[at] === 'ordinary')) return true;
  return (
    places.length > 1 ||
    (places.length > 0 && [...roles].every(([word, role]) => !isOfBrand(role) || asked.has(word)))
  );
}

/** Two words are enough to imply a third: grilled cheese, chicken noodle. */
function lacksOnlyItsKind({ food, asked }: NameMatch) {
  const said = wordsOf(food).lead.slice(0, -1);
  return !isPackaged(food) && said.length > 1 && said.every((word) => asked.has(word));
}

export const isLooselyNamed = (line: Line, match: NameMatch) =>
  !isWhatWasAsked(match) &&
  !lacksOnlyItsKind(match) &&
  !isAlias(match) &&
  !isBrandAsked(line, match);

/** Few foods have such a word, so it vouches for those that do. */
export const hasRareWord = ({ kinds }: Line, { explained }: NameMatch) =>
  [...explained].some(
    ([at, { sense, role }]) =>
      kinds[at] === 'rare' && sense.how === 'typed' && role < ROLE.otherName,
  );

/** A food was named, and this one only has its words: pizza rolls for "pizza". */
export function isOtherFood(line: Line, match: NameMatch) {
  const { food, explained, last } = match;
  if (!isLooselyNamed(line, match)) return false;
  if (isPackaged(food)) return line.kinds[last] === 'food';
  const isThing = (at: number) =>
    line.kinds[at] === 'food' ||
    isPlural(line.tokens[at]) ||
    explained.get(at)!.sense.how === 'respelt';
  // A cheese danish is a Danish pastry.
  const isShortForIt = !isThing(last) && explained.get(last)!.role === ROLE.modifier;
  return [...explained.keys()].some(isThing) && !isShortForIt && !hasRareWord(line, match);
}
