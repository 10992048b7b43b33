import { foldedWords, singular } from '@tracker/core/food/words';
import { IN_ENGLISH } from './glossary';
import { wordSet } from './text';

/** Words that say how a food was cooked, or that it was not. */
export const PREPARATIONS = wordSet(`
  raw uncooked unprepared dry dried cooked prepared boiled steamed baked roasted grilled broiled
  fried stewed braised simmered poached microwaved casseroled barbecued heated`);

/** Words that may end a name and yet are not what the food is. */
const NO_NOUNS = new Set([
  ...PREPARATIONS,
  ...wordSet(`
    fresh frozen canned plain regular original classic natural organic homemade takeaway
    restaurant whole sliced diced chopped lean light fat free salted unsalted sweetened unsweetened
    flavor flavored style type food only mini small medium large size white red green brown bio`),
]);

/** Where the food itself ends and what comes with it begins. */
const AFTER_THE_HEAD = wordSet(`
  with without in on from for no not made de du d au aux avec sans en con sin al di mit ohne`);

const EMPTY_WORDS = new Set([
  ...AFTER_THE_HEAD,
  ...wordSet(
    'and or of the to by des la le les et und oz fl lb lbs ml cl kg gr ct pk count pack ounce',
  ),
]);

const PART_BREAK = /, | - | \(/;

export interface NameParts {
  /** In the singular and in order. */
  words: string[];
  /** What each part of the name says that the food is: "Chicken, breast" has two. */
  heads: string[];
  /** The first head that is in the plural, which shows that the food comes in pieces. */
  counted: string | undefined;
  /** The publisher's, or empty. */
  category: string;
}

/** The noun of a phrase: the last in English, and the first in French and its kin. */
const headOf = (spellings: string[]) =>
  spellings.find((word) => IN_ENGLISH.has(singular(word))) ??
  spellings.findLast((word) => !NO_NOUNS.has(singular(word)));

function plainWord(spelling: string): string {
  const word = singular(spelling);
  return IN_ENGLISH.get(word) ?? word;
}

export function nameParts(name: string, category = ''): NameParts {
  const parts: NameParts = { words: [], heads: [], counted: undefined, category };
  for (const part of name.split(PART_BREAK)) {
    const earlier = parts.words.length;
    const lead: string[] = [];
    let isPastHead = false;
    for (const spelling of foldedWords(part)) {
      isPastHead ||=
        (AFTER_THE_HEAD.has(spelling) && (earlier > 0 || headOf(lead) !== undefined)) ||
        // "Chicken or turkey salad" has one head, and "Egg omelet or scrambled egg" two.
        (spelling === 'or' && lead.length > 1);
      if (spelling.length < 2 || spelling < 'a' || EMPTY_WORDS.has(spelling)) continue;
      parts.words.push(plainWord(spelling));
      if (!isPastHead) lead.push(spelling);
    }
    const head = headOf(lead);
    if (!head) continue;
    const noun = plainWord(head);
    // "Chocolate cookies, chocolate" names a flavour twice.
    if (parts.words.indexOf(noun) < earlier) continue;
    parts.heads.push(noun);
    if (singular(head) !== head) parts.counted ??= noun;
  }
  return parts;
}
