import { searchWords } from '@tracker/core/food/words';
import { isShouted } from '../clean/casing';
import { brandName, productName } from '../clean/productNames';
import { remembered } from '../clean/remembered';
import type { ProductRow } from '../sources/sourceRow';
import type { PackWords } from './packWords';

const MOST_BRAND_WORDS = 4;

const brandWords = remembered(searchWords);

interface ChosenName {
  name: string;
  brand: string | null;
  otherNames: string[];
}

interface Naming {
  row: ProductRow;
  name: string;
  words: string[];
}

/** "Breton" in "Breton, Sesame Crackers", if a maker's name or another row shows it to be a brand. */
function leadingBrand(
  { name }: Naming,
  namings: Naming[],
  owner: string,
  packWords: PackWords,
): string | undefined {
  const comma = name.indexOf(', ');
  if (comma < 0) return undefined;
  const lead = name.slice(0, comma);
  if (packWords.isMaker(lead)) return lead;
  if (packWords.isFoodName(lead) || (!owner && namings.length === 1)) return undefined;
  const leadWords = searchWords(lead);
  const restWords = searchWords(name.slice(comma));
  if (leadWords.length === 0 || leadWords.length > MOST_BRAND_WORDS) return undefined;

  const ownerWords = brandWords(owner);
  const omitsIt = ({ row, words }: Naming) =>
    row.source === 'usda-branded' &&
    !leadWords.some((word) => words.includes(word)) &&
    restWords.some((word) => words.includes(word));
  return leadWords.every((word) => ownerWords.includes(word)) || namings.some(omitsIt)
    ? lead
    : undefined;
}

function withoutLead(name: string, brand: string): string {
  if (!name.toLowerCase().startsWith(`${brand.toLowerCase()}, `)) return name;
  const rest = productName(name.slice(brand.length + 2));
  return rest.length > 2 ? rest : name;
}

function byMerit(namings: Naming[], brand: string, packWords: PackWords): Naming[] {
  const merit = ({ row, words }: Naming) => {
    const namesThePack = words.some(
      (word) => packWords.has(word) && !brandWords(brand).includes(word),
    );
    const fromMaker = row.source === 'usda-branded';
    return (
      (namesThePack ? 3 : 0) +
      (fromMaker ? 2 : 0) +
      // USDA's rows in capitals have mostly had the name on the pack taken out.
      (fromMaker && !isShouted(row.name) ? 1 : 0) +
      (row.english ? 0 : -2) -
      words.length * 0.1
    );
  };
  return namings
    .map((naming) => ({ naming, merit: merit(naming) }))
    .sort((a, b) => b.merit - a.merit)
    .map(({ naming }) => naming);
}

/** The name and brand to show for one product's rows, which come most trusted first. */
export function chooseName(rows: ProductRow[], packWords: PackWords): ChosenName | undefined {
  const namings = rows
    .map((row) => ({ row, name: productName(row.name) }))
    .filter(({ name }) => name)
    .map(({ row, name }): Naming => ({
      row,
      name,
      words: rows.length > 1 ? searchWords(name) : [],
    }));
  const owners = rows
    .map((row) => brandName(row.owner))
    .filter((owner) => owner && !packWords.makesNoFood(owner));
  const onPack = [
    ...rows.map((row) => brandName(row.brand)),
    ...namings.map((naming) =>
      brandName(leadingBrand(naming, namings, owners.join(' '), packWords) ?? ''),
    ),
  ];
  const brands = [...onPack, ...owners].filter(Boolean);
  const [brand = ''] = brands;

  const [best] = namings.length > 1 ? byMerit(namings, brand, packWords) : namings;
  if (!best) return undefined;
  const name = withoutLead(best.name, brand);
  const known = [...namings.map((naming) => naming.name), ...brands];
  return {
    name,
    brand: brand || null,
    otherNames: known.filter(
      (other) => other.toLowerCase() !== name.toLowerCase() && other !== brand,
    ),
  };
}
