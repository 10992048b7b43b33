import { LONGEST_BRAND } from '@tracker/core/food/food';
import { searchWords } from '@tracker/core/food/words';
import { withoutShouting } from './casing';
import { remembered } from './remembered';
import { plainText, shortened, tidied } from './text';

const LONGEST_SHOWN_NAME = 120;

const NUMBER = String.raw`(?:\d+(?:[.,]\d+)?|\.\d+)`;
const PACK_UNIT = String.raw`fl\.? ?oz|fluid ounces?|fo|oz|ounces?|lbs?|pounds?|kg|gr?|grm|grams?|ml|cl|l|lt|liters?|litres?|gal|gallons?|qt|quarts?|pints?|ct|count|pk|packs?|ea|pcs?`;
const CONTAINER = String.raw`bags?|bottles?|box(?:es)?|cans?|canisters?|cartons?|cups?|jars?|jugs?|packs?|packages?|pouch(?:es)?|trays?|tubs?`;
// "1X14.3 OZ", "12-15 oz", "6 ct Box", but not the "20 g" of "20 g protein" or a "1/4 lb" burger.
const PACK_SIZE = new RegExp(
  String.raw`(?<![\p{L}\d/.])(?!1/[234] ?(?:lb|pound))x?(?:${NUMBER} ?[x/-] ?)*${NUMBER}[ -]?(?:${PACK_UNIT})(?![\p{L}\d'])(?! (?:of )?prot)\.?(?: (?:plastic |glass |peg )?(?:${CONTAINER})\b)?`,
  'giu',
);
const TRAILING_CONTAINER = new RegExp(String.raw`[ ,](?:bag|bottle|box|can|carton|jar)s?$`, 'i');

const ITEM_NUMBER = /^\d{5,} +(?=\p{L})/u;
const SAID_TWICE = /^(.{4,40}) \1$/i;

function withoutPackSize(name: string): string {
  if (!/\d/.test(name)) return name;
  const rest = tidied(name.replace(PACK_SIZE, ''));
  return rest === name ? name : tidied(rest.replace(TRAILING_CONTAINER, '')) || name;
}

/** "SWEET RELISH, SWEET" says nothing after its comma. */
function withoutRepeats(name: string): string {
  if (!name.includes(', ')) return name;
  const said = new Set<string>();
  const isNew = (word: string) => said.size < said.add(word).size && word !== 'and';
  return name
    .split(', ')
    .filter((part) => searchWords(part).filter(isNew).length > 0)
    .join(', ');
}

/** A published product name as a person would write it; empty if it has no letters. */
export function productName(published: string): string {
  const text = plainText(published).replace(ITEM_NUMBER, '').replace(SAID_TWICE, '$1');
  const name = withoutRepeats(withoutPackSize(text));
  return /\p{L}|\d{4}/u.test(name) ? shortened(withoutShouting(name), LONGEST_SHOWN_NAME) : '';
}

const LEGAL_FORM =
  /[ ,]+(?:inc(?:orporated)?|l\.?l\.?c|l\.?l?\.?p|ltd|limited|corp(?:oration)?|co|company|gmbh|plc|pty|s\.?a\.?s?|s\.?p\.?a|s\.?r\.?l|[bn]\.?v|ag)(?![\p{L}'-]).*$/iu;
const TRADE_WORDS =
  /[ ,]+(?:&|and|of|north america|america|u\.?s\.?a?\.?|sales|operations|brands|consumer|holdings?|group|enterprises|industries|international|products|stores|super ?markets?|food markets|division|div|distribut\w+|manufacturing|mfg)$/i;
/** A GS1 location number after the name, or a firm that is known only by its number. */
export const FIRM_NUMBER = /\d{7,}.*/;
const NO_BRAND =
  /^(?:n\/?a|none|null|unknown|not a branded item|enriched macaroni product|no brand.*|gs1 .*)$/i;

/** The name that people know a company by: "The Kroger Co." is Kroger. */
export const brandName = remembered((published) => {
  let brand = tidied(
    plainText(published)
      .replace(/\(.*|\s\/.*/, '')
      .replace(FIRM_NUMBER, ''),
  );
  if (NO_BRAND.test(brand)) return '';
  brand = tidied(brand.replace(LEGAL_FORM, '').replace(/^the /i, ''));
  while (TRADE_WORDS.test(brand)) brand = brand.replace(TRADE_WORDS, '');
  // "Tyson Foods" is Tyson, but "Best Foods" is not Best.
  brand = brand.replace(
    /(?<!^(?:best|whole|good|real|fine))(?: (?:fine|quality|natural|&|and))? foods?$/i,
    '',
  );
  return shortened(withoutShouting(brand), LONGEST_BRAND);
});
