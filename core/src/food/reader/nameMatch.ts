import type { Loggable } from '../entries';
import type { KnownFood } from '../knownFoods';
import { nameRoles, namingWords, ROLE, type Role, type Roles } from './nameRoles';
import { once } from './once';
import type { Candidate } from './reading';
import type { Line, Sense } from './senses';
import { DENYING_WORDS, PLAIN_WORDS, UNCOOKED_WORDS } from './wordLists';

/** A food put forward for the tokens from `first` to `last`. */
export interface Nominee {
  food: Loggable;
  first: number;
  last: number;
  otherWords: string[];
  /** What the catalogue says of it, if it put the food forward. */
  listed?: Candidate;
  mine?: KnownFood;
}

export interface NameMatch extends Pick<Nominee, 'food' | 'first' | 'last'> {
  nominee: Nominee;
  roles: Roles;
  /** How each token is accounted for, by its place. */
  explained: Map<number, { sense: Sense; role: Role }>;
  /** The food's words that were asked for. */
  asked: Set<string>;
  /** It has every word, under a name of its own and with no great guess. */
  isComplete: boolean;
}

/** Entries saved by release 0.1.0 do not say. */
export const isPackaged = (food: Loggable) => food.packaged ?? Boolean(food.brand || food.barcode);

export const makerOf = (food: Loggable) =>
  food.source === 'menustat' ? 'menu' : isPackaged(food) ? 'product' : 'generic';

const leadOf = (name: string) =>
  namingWords(name.replace(/(?:[,(]| (?:with|in|on|from|for) ).*/i, '')).filter(
    (word, at, all) => at === 0 || at < all.length - 1 || !PLAIN_WORDS.has(word),
  );

function analyse(food: Loggable) {
  const { name, brand, source, state, family } = food;
  const roles = nameRoles({ name, brand, source, state, generic: !isPackaged(food) });
  const inOrder = [...roles.keys()];
  const lead = leadOf(name);
  return {
    roles,
    inOrder,
    telling: inOrder.filter((word) => roles.get(word)! < ROLE.plain),
    head: inOrder.find((word) => roles.get(word) === ROLE.head),
    /** Words of which the name says "one or other". */
    choices: isPackaged(food) ? [] : (name.match(/\w+ or \w+/g) ?? []).map(namingWords),
    /** Its name denies something, in wording that does not show what. */
    deniesFreely: isPackaged(food)
      ? inOrder.some((word) => DENYING_WORDS.has(word))
      : name.includes('not eaten'),
    /** What the food is, before anything is said about it. */
    lead,
    /** The omelet of "Egg omelet or scrambled egg". */
    otherHead: namingWords(/^\w+ (\w+) or \w+ \w/.exec(name)?.[1] ?? '')[0],
    /** What it is a variety of. */
    family: family ? leadOf(family) : lead,
  };
}

export const wordsOf = once(analyse);

const WHOLE_GRAIN = /whole[ -]?(?:wheat|grain|meal)/i;

/** Pairs typed words with the food's, the most direct first. Both ends must find one. */
export function matchName(line: Line, nominee: Nominee): NameMatch | undefined {
  const { first, last, otherWords, listed } = nominee;
  const { roles, inOrder, choices, deniesFreely } = wordsOf(nominee.food);
  // "Pot pie" and "7 up" start with an amount's word, but "slice bread" is not "Bread slices".
  if (!line.kinds[first] && nominee.food.source !== 'menustat') {
    const alone = line.senses[first]!.filter(({ places }) => places.length === 1);
    const place = Math.max(...alone.map(({ meant }) => inOrder.indexOf(meant[0]!)));
    const next = line.tokens[first + 1];
    if (place >= 0 && !inOrder[place + 1]?.startsWith(next?.word ?? '')) return undefined;
  }
  const roleOf = (word: string) =>
    roles.get(word) ??
    (otherWords.includes(word)
      ? ROLE.otherName
      : listed?.relatedWords.includes(word)
        ? ROLE.related
        : NaN);

  const fitting = [];
  for (let at = first; at <= last; at++) {
    const isWhole = line.tokens[at]!.word === 'whole' && !WHOLE_GRAIN.test(line.text);
    // A whole pizza is not one of whole wheat.
    if (isWhole && WHOLE_GRAIN.test(nominee.food.name)) continue;
    const isAmount = !line.kinds[at] || (isWhole && nominee.food.source !== 'starter');
    for (const sense of line.senses[at]!) {
      const role = Math.max(...sense.meant.map(roleOf)) as Role;
      if (Number.isNaN(role) || sense.places.at(-1)! > last) continue;
      // "No bun" is not answered by a bun.
      if (line.tokens[at]!.isDenied && role !== ROLE.denied && role !== ROLE.plain && !deniesFreely)
        continue;
      // Nor is a count the "2%" of some other name.
      if (isAmount && sense.how === 'typed' && role >= ROLE.otherName) continue;
      fitting.push({ sense, role, cost: sense.cost + Math.max(0, role - ROLE.implied) });
    }
  }

  const explained: NameMatch['explained'] = new Map();
  const asked = new Set<string>();
  // A word is used once, unless a sentence repeats it or the brand has it too: "taco bell soft taco".
  const isSpent = (word: string) =>
    !line.isProse && asked.has(word) && !nominee.food.brand?.toLowerCase().includes(word);
  for (const fit of fitting.sort((a, b) => a.cost - b.cost)) {
    const { places, meant } = fit.sense;
    const open = places.filter((at) => !explained.has(at)).length;
    // A synonym may repeat typed words, or add some: black coffee, red bell pepper.
    const rewords = fit.sense.how === 'synonym' && places.length > 1;
    if (!rewords && (open === 0 || meant.every(isSpent))) continue;
    for (const at of places) if (!explained.has(at)) explained.set(at, fit);
    for (const word of meant) asked.add(word);
  }
  if ([...asked].some((word) => UNCOOKED_WORDS.has(word)) && nominee.food.state) {
    for (const word of UNCOOKED_WORDS) asked.add(word);
  }
  // To ask for one of "tenders or strips" is to ask for both.
  for (const pair of first < last ? choices : [])
    if (pair.some((word) => asked.has(word))) pair.forEach((word) => asked.add(word));
  if (!explained.has(first) || !explained.has(last)) return undefined;

  let isComplete = true;
  for (let at = first; at <= last; at++) {
    const { sense, role = ROLE.related } = explained.get(at) ?? {};
    if (line.kinds[at] && (role === ROLE.related || sense!.cost > 0.5)) isComplete = false;
  }
  return { nominee, food: nominee.food, first, last, roles, explained, asked, isComplete };
}

export const isNamedInThePlural = ({ name }: Loggable) => /^[^,(]*[^su]s(?:$|,)/.test(name);
