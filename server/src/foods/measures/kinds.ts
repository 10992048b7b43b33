import type { PortionKind, ServingUnit } from '@tracker/core/food/food';
import { searchWords } from '@tracker/core/food/words';
import type { NameParts } from '../clean/nameParts';
import { remembered } from '../clean/remembered';
import { wordSet } from '../clean/text';
import type { Measure, Wording } from './measure';

/** As US labels round them. */
export const ML_IN: Record<string, number> = {
  tsp: 5,
  tbsp: 15,
  'fl oz': 30,
  cup: 240,
  pint: 473,
  quart: 946,
  liter: 1000,
  gallon: 3785,
};

const SIZES = wordSet(
  'mini small medium large extra jumbo big tiny thin thick size bite personal individual whole',
);

const NOUNS_OF_KIND: [PortionKind, Set<string>][] = [
  ['weight', wordSet('oz lb pound')],
  ['volume', new Set(Object.keys(ML_IN))],
  ['slice', wordSet('slice rasher')],
  [
    'container',
    wordSet(`
      can bottle bag pot packet package pack pouch box jar tub tin carton container tray envelope
      sachet sleeve tube glass mug bowl plate loaf block bunch kit pan drink`),
  ],
  [
    'serving',
    wordSet(`
      serving portion order meal scoop handful shot jigger splash pinch dash drop spray recipe`),
  ],
  ['piece', wordSet('half quarter floret cube chunk wedge section sprig pat ring square')],
];

/** What publishers write for "one of it". */
const ONE_OF_IT = wordSet(`
  item fruit nut kernel seed berry bean pod ear head melon link sausage fillet steak chop sandwich submarine sub bar clove
  spear stalk fish bird`);

const MEASURING_START = /^(?:(?:level|heaping|rounded) )?(fl oz|oz|lb|tsp|tbsp|cup|pint|quart)\b/;

const kindOfNoun = (noun: string) => NOUNS_OF_KIND.find(([, nouns]) => nouns.has(noun))?.[0];

/** What a measure counts: the "bag" of "small bag", and nothing for a bare "large". */
export const thingIn = remembered((noun): string => {
  const measuring = MEASURING_START.exec(noun)?.[1];
  if (measuring) return measuring;
  const [lead = ''] = noun.split(/,| (?:of|with|without|in|on|from|for|or) /);
  const words = searchWords(lead).filter((word) => !SIZES.has(word));
  const [first = ''] = words;
  const leads =
    first === 'piece' || (kindOfNoun(first) && !/^(?:half|pan|pot|square)$/.test(first));
  return leads ? first : (words.at(-1) ?? '');
});

export const hasSize = ({ noun }: Wording) =>
  /\b(?:mini|small|large|jumbo|tiny|thin|thick|size|personal|individual|baby|sharing)\b/.test(noun);

export const sizeIn = ({ noun }: Wording) =>
  /\b(?:extra )?(?:mini|small|medium|large)\b/.exec(noun)?.[0];

export const isMiniature = ({ words }: NameParts) =>
  words.includes('mini') || words.includes('miniature');

export const hasWhole = (measures: Measure[]) => measures.some(({ kind }) => kind === 'whole');

interface Measured {
  parts: NameParts;
  unit: ServingUnit;
  /** A packet counts the thing inside it, under whatever name: Oreo's "3 cookies". */
  isPacket: boolean;
}

export function kindOf({ count, noun }: Wording, { parts, unit, isPacket }: Measured): PortionKind {
  const thing = thingIn(noun);
  if (!thing) return unit === 'ml' ? 'container' : 'whole';
  const kind = kindOfNoun(thing);
  const isNamed =
    parts.heads.some((head) => head === thing || (!kind && head.endsWith(thing))) ||
    (parts.words.length < 3 && parts.words.includes(thing));
  if (thing === 'cup') {
    // Peanut butter cups are counted, and a pudding cup is no measuring cup.
    if (isNamed && Number.isInteger(count)) return 'whole';
    return MEASURING_START.test(noun) ? 'volume' : 'container';
  }
  if (kind) return isNamed && (kind === 'piece' || /bowl|loaf/.test(thing)) ? 'whole' : kind;
  if (thing === 'piece') return 'piece';
  return isNamed || isPacket || ONE_OF_IT.has(thing) ? 'whole' : 'piece';
}

/** Says what each of a food's measures is. */
export function withKinds(wordings: (Wording & { amount: number })[], food: Measured): Measure[] {
  const measures = wordings.map(({ count, noun, amount }): Measure => {
    return { count, noun, amount, kind: kindOf({ count, noun }, food) };
  });
  const { heads, counted } = food.parts;
  const isCutUp = !counted && heads.some((head) => /^pizza$|(?:^|cheese)cake$|^pie$/.test(head));
  const withPiecesNamed = measures.map((measure): Measure => {
    if (thingIn(measure.noun) !== 'piece') return measure;
    if (isCutUp) return { ...measure, kind: 'slice', noun: measure.noun.replace('piece', 'slice') };
    // A piece of "Chicken nuggets" is a nugget.
    return counted && !hasWhole(measures) ? { ...measure, kind: 'whole' } : measure;
  });
  if (!isMiniature(food.parts)) return withPiecesNamed;
  return withPiecesNamed.map((one) =>
    one.kind === 'whole' && !sizeIn(one) && one.noun !== 'item'
      ? { ...one, noun: `mini ${one.noun}` }
      : one,
  );
}
