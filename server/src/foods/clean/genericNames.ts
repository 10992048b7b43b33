import { LONGEST_FOOD_NAME } from '@tracker/core/food/food';
import { searchWords } from '@tracker/core/food/words';
import { isShouted, withoutShouting } from './casing';
import { brandName } from './productNames';
import { plainText, shortened, tidied } from './text';

const anyOf = (patterns: string[], flags = 'i') => new RegExp(`^(?:${patterns.join('|')})$`, flags);

/** Parts of a published description that tell a diarist nothing. */
const JARGON = anyOf([
  'NFS',
  'NS .*',
  'not further specified',
  'broilers? or fryers',
  'variety meats and by-products',
  'all (?:grades|types|classes|areas|(?:commercial )?varieties)',
  'mixed species',
  'year round average',
  'mature seeds',
  'trimmed to .* fat',
  'composite of .*',
  'dry heat|moist heat',
  'commercial(?:ly prepared)?',
  'ready-to-(?:serve|eat)',
  'regular pack',
  'solids and liquids?',
  'drained(?: solids)?',
  'domestic(?:ated)?',
  'imported',
  'fluid',
  'choice|select|retail parts|with ca prop.*',
  '(?:un)?enriched',
  'as ingredient.*',
  'with(?:out)? added (?:vitamin|ascorbic).*',
  'average|retail|reheated|as purchased|whole contents|old|eating|infusion',
  '(?:flesh|kernel) only|flesh and (?:skin|seeds|pips)',
  '(?:un)?fortified|pasteurised|non-dairy alternative to milk',
]);

const REWORDINGS: [RegExp, string][] = [
  [/\((?:includes?|may |not previously|formerly)[^)]*\)/gi, ''],
  [/\bNS as to (?:fresh|regular|white|beef)[^,]*, [^,]* or [^,]*/g, ''],
  [/,? \bNFS\b/g, ''],
  [/\bseparable /g, ''],
  [
    /\bcooked, (?=boiled|braised|broiled|roasted|grilled|baked|stewed|steamed|simmered|fried|pan-)/g,
    '',
  ],
  [/\bskin \/ coating/g, 'skin and coating'],
  [/(?<!lean) \/ /g, ' or '],
  [/ \(?(?:in|ex)cluding carrots, broccoli, and(?:\/or)? dark[- ]green leafy\)?/g, ''],
  [/;/g, ','],
  // The survey's own typos, which would otherwise pass for everyday words.
  [/\bBlub(?=err)/, 'Blueb'],
  [/\bChesn(?=ut)/, 'Chestn'],
  [/^Cake or cupcake/, 'Cake'],
  [/^Crab, cake/, 'Crab cake'],
  [/^Beverages, carbonated,/, 'Soft drink,'],
  [/^Baby Toddler (\w)/, 'Baby food, $1'],
  [/^Babyfood/, 'Baby food'],
  [/^Ice creams/, 'Ice cream'],
  [/^Soft drink, (?=cola|root beer|ginger ale|cream soda)/, ''],
  [/^Coffee, (?=(?:Iced )?(?:Latte|Cappuccino|Cafe|macchiato|espresso))/i, ''],
  [/^Cereals ready-to-eat/, 'Cereal'],
  [/^(Pork|Lamb), fresh,/, '$1,'],
  [/ in unsalted water| and (?:own brand equivalents|similar products)/, ''],
  [/, dried, (?=boiled|cooked)/, ', '],
  [/, dried, raw/, ', dry'],
  [/from takeaway fish and chip shops/, 'takeaway'],
  [/^Breakfast cereal/, 'Cereal'],
  [/^Eggs, chicken(?:, whole)?/, 'Eggs'],
  [/^Cream, fresh,/, 'Cream,'],
  [/^Soup, ([^,]+), cream of/, 'Soup, cream of $1'],
  [/^Pakora\/bhajia, ([^,]+)/, '$1 pakora (bhaji)'],
  // A curry with a name of its own: chicken korma.
  [/^Curry, (?=(?:chicken|lamb|beef|prawn|fish) (?!and|with))/, ''],
  [/^Squash, (?:summer|winter), (?!all )/, 'Squash, '],
];

/** Food groups that USDA files foods under: "Fish, cod" is cod. */
const FOOD_GROUP = anyOf([
  'fish|crustaceans|mollusks|game meat|nuts|seeds|spices|snacks|candies|cereals|melons',
  '(?:alcoholic )?beverages?|fast foods?|restaurant|leavening agents|sweeteners|desserts',
]);

/** Heads that people say last: "Soup, tomato" is tomato soup. */
const SAID_LAST = anyOf([
  'cheese|soup|bread|pie|cake|cookies?|crackers?|muffins?|rolls?|sauce|oil|syrups?|vinegar|tea',
  'beans|rice|flour|wine|mushrooms?|peppers?|lettuce|cabbage|squash|puddings?|gravy|sausage',
  'ice creams?|sugars?|salad dressing|bagels?|tortillas?|pickles|olives|doughnuts?|waffles?',
  'cereal|crisp|cobbler|strudel|chips|biscuits?|noodles|pancakes|souffle|dip|icing|frostings?',
  'curry|bhaji|casserole|stew|risotto|pilau|lasagne|cannelloni|omelette|quiche|flan|tarts?|pasty',
  'crumble|scones?|buns|bread rolls|sausages|burger|rissoles|samosas|fishcakes|chutney|dressing',
  'mousse|roulade|sponge pudding',
]);

/** Starts of parts that say how a food is, not which it is. */
const STATE =
  /^(?:raw|cooked|fresh|frozen|canned|dry|dried|baked|boiled|with|without|made|from|no|not|or|and|for|in|as|other|prepared|home|ready|regular|plain|reduced|low|fat|light|diet|instant|hot|iced|table|meatless|homemade|takeaway|grilled)\b/i;

const lowerFirst = (text: string) => text.charAt(0).toLowerCase() + text.slice(1);

function withoutFoodGroup(parts: string[]): string[] {
  const [head = '', kind = ''] = parts;
  const isGrouped =
    kind &&
    FOOD_GROUP.test(head) &&
    !STATE.test(kind) &&
    !/^(?:stick|white|hard|cake|patty)/.test(kind);
  return isGrouped ? withoutFoodGroup(parts.slice(1)) : parts;
}

function inSpokenOrder(parts: string[]): string[] {
  const [head = '', kind, ...rest] = parts;
  if (kind === undefined) return parts;
  if (
    !SAID_LAST.test(head) ||
    STATE.test(kind) ||
    kind.split(' ').length > 3 ||
    / or |[\d(]/.test(kind)
  )
    return parts;

  const noun = head.replace(/^salad /i, '');
  const kindWords = searchWords(kind);
  const alreadySaid = searchWords(noun).every((word) => kindWords.includes(word));
  return [alreadySaid ? kind : `${kind} ${lowerFirst(noun)}`, ...rest];
}

/** "Big Mac (McDonalds)", but not the people whose food it is, as in "Frybread (Navajo)". */
const BRACKETED_MAKE =
  / \((?!Alaska|Navajo|Apache|Hopi|Northern|Shoshone|Southwest)([A-Z][^),]*)\)$/;

const isMake = (part: string) =>
  part.length > 2 && part !== 'UHT' && isShouted(part.replace(/^Mc|'s$/g, ''));

interface GenericName {
  name: string;
  /** SR Legacy puts it in capitals. */
  brand: string | null;
  /** What the publisher files it under: the "Rice" of "Rice, brown". */
  lead: string;
}

/** A food table's description as a person would write it. */
export function genericName(description: string): GenericName {
  const reworded = REWORDINGS.reduce(
    (text, [pattern, wording]) => text.replace(pattern, wording),
    plainText(description),
  );
  const [inBrackets = '', bracketedMake] = BRACKETED_MAKE.exec(reworded) ?? [];
  const parts = tidied(reworded.replace(inBrackets, ''))
    .split(/, (?![^(]*\))/)
    .filter((part, at) => at === 0 || !JARGON.test(part));

  const others = parts.filter((part) => part !== parts.find(isMake));
  const isNamed = others.some((part) => !FOOD_GROUP.test(part));
  const make = bracketedMake ?? (isNamed ? parts.find(isMake) : undefined);
  const ungrouped = withoutFoodGroup(isNamed ? others : parts);
  const name = inSpokenOrder(ungrouped).join(', ');
  return {
    name: shortened(withoutShouting(name), LONGEST_FOOD_NAME),
    brand: (make && brandName(make)) || null,
    lead: shortened(withoutShouting(ungrouped[0] ?? ''), LONGEST_FOOD_NAME),
  };
}

/** Whether a description names a make anywhere, as in "Candies, SNICKERS Bar". */
export const namesAMake = (description: string) =>
  /\b(?!NFS|BBQ|USDA|UHT|ABV)[A-Z][A-Z'&-]{2,}/.test(description);
