import { parseAmount } from '@tracker/core/amounts';
import { nounFor } from '@tracker/core/food/portionLabels';
import { remembered } from '../clean/remembered';
import { plainText, tidied } from '../clean/text';
import type { Wording } from './measure';

const LONGEST_NOUN = 36;

type Rewordings = [RegExp, string][];

const SPELLINGS: Rewordings = [
  [/(\d)(?=[a-z]{2})/g, '$1 '],
  [/[\d.,]+ ?(?:g|gr|grm|gm|grams?|ml|mlt|cl|mg)\b\.?/g, ''],
  [/\b(?:oza|fl\.? ?oz|fluid ounces?)\b\.?/g, 'fl oz'],
  [/\b(?:onz|ounces?|oz\d?|z)\b\.?/g, 'oz'],
  [/\b(?:tablespoons?|tbsp[\ds]?|tbs|tbl|tbp)\b\.?/g, 'tbsp'],
  [/\b(?:teaspoons?|tsp[\ds]?)\b\.?/g, 'tsp'],
  [/\bpc(?:'?s)?\b\.?/g, 'piece'],
  [/\bpkg\b\.?/g, 'package'],
  [/\bpt\b\.?/g, 'pint'],
  [/\bfloweret/g, 'floret'],
  [/(?<=\d )(?:each|ea|unit)\b(?! [a-z])/g, 'item'],
  [
    /\b(?:about|approx(?:imately)?|abt|per serving|amount|nlea|nfs|any (?:size|cut)|(?:excluding|without) refuse|ns as to.*|each|single serving(?= \w)|fast food)\b\.?/g,
    '',
  ],
];

/** The survey's sizes and shapes, in the words that people use. */
const PLAIN_WORDS: Rewordings = [
  [/\bpouch\/regular size/, 'packet'],
  [/\blarge\/king size/, 'large packet'],
  [/\bfun\/snack size/, 'fun size packet'],
  [/\bsharing\/movie theater size/, 'sharing bag'],
  [/\bprepackaged single serving/, 'packet'],
  [/\b100 calorie package/, 'mini package'],
  [/\blarge rectangular piece/, 'whole'],
  [/\bpiece\/slice|\b(?:wedge|section)\/slice/, 'slice'],
  [/\bpiece, (\S+) pizza/, '$1 slice'],
  [/\bfull circle/, 'whole'],
  [/\bhalf circle/, 'half'],
  [/\bextra-large/, 'extra large'],
  [/\b(personal|medium)(?:\/regular\/sandwich)? size/, '$1'],
  [/\bbun-size or griller/, 'medium'],
  [/\bbun length\/jumbo|\bhalf smoke/, 'large'],
  [/\bbreakfast size/, 'small'],
  [/\b(?:cocktail(?: or |\/))?miniature(?:\/bite size)?|\bchild\/senior|\bsnack\/mini/, 'mini'],
  [/\b(?:small(?: or |\/)(?:regular|medium)|regular(?: or small| or 6")?)(?: size)?/, 'medium'],
  [/\b(mini|small|medium|large) or (?:thin\/very thin|thin|thick|medium|bite size)/, '$1'],
  [/([a-z]) ?\/[a-z/]+/g, '$1'],
  [/^(\S+) (?!extra)([a-z]+),? ((?:extra )?(?:mini|small|medium|large))$/, '$1 $3 $2'],
  [/\bslice,? (thin|thick)$/, '$1 slice'],
  [/\bsandwich thin$/, 'thin roll'],
  [/, without shell| (?:item|each)(?= [a-z])/, ''],
  // A maker's name, as in "1 McDonald's Big Mac".
  [/ [a-z]+'s (?=[a-z])/g, ' '],
  [/(?<=\d)(?: th)? of(?: an?| the)? /, ' '],
  // A later number belongs to another measure: "1 can 12 fl oz".
  [/(?<=[a-z],?) [\d#.].*/, ''],
  [/\bmedium slice,?$/, 'slice'],
  [/ (?:of|or|with|per|from|as|yields?)$/, ''],
];

const reworded = (text: string, rewordings: Rewordings) =>
  rewordings.reduce((changed, [from, to]) => changed.replace(from, to), text);

const COUNT = String.raw`\d+ \d\/\d|\d+\/\d+|\d*\.?\d+`;
const COUNT_AND_THING = new RegExp(`^(${COUNT}) ?([a-z].*)$`);
const LATER_COUNT = new RegExp(
  String.raw`(?<![\d.#-])(${COUNT})(?:-(\d+))? +((?:[a-z]{3,} ?){1,3}|cup)(?=$|[),|])`,
  'g',
);
/** Measures that may hide a count: "1 oz (19 halves)", "1 serving 3 pancakes". */
const HIDES_A_COUNT = /^(?:oz|cup|serving|portion|package|item)\b/;
const NOT_COUNTED = /\b(?:serving|inch|dia|long|thick|year|month|calorie|per|heaping|with|milk)/;

function wordingOf(count = '', thing = ''): Wording | undefined {
  const reading = parseAmount(count);
  if (!('value' in reading) || reading.value === 0 || thing.length < 2 || thing === 'of') return;
  const [noun = ''] = thing.length <= LONGEST_NOUN ? [thing] : thing.split(',');
  // "1/8 slice" is a slice that is an eighth.
  const isOneCut = reading.value < 0.3 && /^(?:slice|piece)/.test(noun);
  if (noun.length <= LONGEST_NOUN)
    return { count: isOneCut ? 1 : reading.value, noun: nounFor(1, noun) };
}

function hiddenWording(text: string): Wording | undefined {
  if (/yield(?! \()|makes|\bfor\b|\b(?:with|and|seasoning)\b/.test(text)) return;
  for (const [, count, upTo, thing = ''] of text.matchAll(LATER_COUNT)) {
    if (NOT_COUNTED.test(thing)) continue;
    const middle = upTo ? String(Math.round((Number(count) + Number(upTo)) / 2)) : count;
    return wordingOf(middle, thing.replace(/^whole /, '').trim());
  }
}

/**
 * The ways in which a published measure names one amount: "0.5 CUP (120g) | ABOUT" is 1/2 cup,
 * and "1 oz (19 halves)" is both 1 oz and 19 halves.
 */
export const readWordings = remembered((published): Wording[] => {
  const text = plainText(published)
    .toLowerCase()
    .replace(/^[\d.,]+ ?(?:g|ml) \((.*)\)$/, '$1');
  const spelt = tidied(reworded(text, SPELLINGS)).replace(/^per /, '');
  const bare = tidied(
    spelt.replace(/\([^)]*\)?|[|;)].*/g, '').replace(/^1 serving,? (?=[\d.])/, ''),
  );
  const plain = tidied(reworded(bare, PLAIN_WORDS));
  const [, count, thing] = COUNT_AND_THING.exec(plain) ?? [];
  const main = wordingOf(count, thing);

  const [, one, other] = /^(can|bottle) or (can|bottle)$/.exec(main?.noun ?? '') ?? [];
  if (main && one && other) return [one, other].map((noun) => ({ ...main, noun }));
  if (main && !HIDES_A_COUNT.test(main.noun)) return [main];
  const hidden = hiddenWording(spelt.replace(/^[\d./ ]+/, ''));
  if (!main || !hidden) return [main ?? hidden].filter((wording) => wording !== undefined);
  return /^(?:serving|portion)/.test(main.noun) ? [hidden] : [main, hidden];
});
