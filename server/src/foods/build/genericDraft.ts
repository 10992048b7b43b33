import type { FoodDraft } from '../catalogueFood';
import { isPossible, scaled } from '../clean/figures';
import { genericName, namesAMake } from '../clean/genericNames';
import { nameParts, type NameParts } from '../clean/nameParts';
import { stateOf } from '../clean/states';
import { measuredDensity } from '../measures/density';
import { drinkDensity, genericMeasures, publishedUsualAmount } from '../measures/genericMeasures';
import { usualMeasure } from '../measures/usualMeasure';
import { STANDING } from '../search/weights';
import type { GenericRow } from '../sources/sourceRow';
import type { Tally } from './tally';

/** The survey codes a food this way when someone named it and said no more. */
const UNSPECIFIED = /\bNFS\b|\bNS as to (?!form)/;
const SPECIALIST =
  /^baby|^infant|^toddler|as ingredient|for use |\((?:alaska|navajo|apache|hopi|northern plains|shoshone)|school|industrial|imported|unprepared|dry mix|no dressing|mature seeds, raw|weighed with/i;
const FAT_ASSUMED = /with or without fat|NS as to (?:fat|form)|NFS|from dried|\bcooked$/;
const LEAN_CATEGORY =
  /^(?:beans, peas|other .*vegetables|spinach|carrots|broccoli|cabbage|corn$|string beans|onions|tomatoes$)/i;
/** Below USDA's foods, since all of its portions are borrowed. */
const COFID_STANDING = -0.65;

function standingOf(
  { source, name, otherNames, portions, usualAmount }: GenericRow,
  shownName: string,
  branded: boolean,
): number {
  const hasPortion = portions.length > 0 || usualAmount !== null || source === 'cofid';
  if (SPECIALIST.test(name) || !hasPortion) return STANDING.specialist;
  if (branded) return STANDING.referenceProduct;
  if (source === 'cofid') return COFID_STANDING;
  if (source === 'usda-sr-legacy') return STANDING.legacy;
  const unspecified = UNSPECIFIED.test(name) || otherNames.some((other) => /NFS$/.test(other));
  return unspecified && !shownName.includes(',') ? STANDING.unspecified : STANDING.survey;
}

/** The published name may say what the shown one leaves out: that a korma is a curry. */
function partsOf(shownName: string, { name, category }: GenericRow): NameParts {
  const shown = nameParts(shownName, category);
  const [filedUnder] = nameParts(name).heads;
  if (!filedUnder || shown.heads.includes(filedUnder)) return shown;
  return { ...shown, heads: [...shown.heads, filedUnder], words: [...shown.words, filedUnder] };
}

/** Where nobody said, the survey cooks vegetables and beans in fat, which can double their calories. */
function withFatSaid({ name, otherNames, category, figures }: GenericRow) {
  const isAssumed = FAT_ASSUMED.test([name, ...otherNames].join(', '));
  const hasFat = isAssumed && LEAN_CATEGORY.test(category) && (figures.fat ?? 0) > 2.3;
  return hasFat && !/fat added|added fat|fried|avocado/i.test(name) ? `${name}, fat added` : name;
}

export function genericDraft(row: GenericRow, tally: Tally): FoodDraft | void {
  const { kcal } = row.figures;
  const { name, brand, lead } = genericName(withFatSaid(row));
  if (!name) return tally.add('noName');
  if (kcal === null) return tally.add('noCalories');
  if (!isPossible(row.figures)) return tally.add('impossible');

  const parts = partsOf(name, row);
  const density = drinkDensity(row, parts);
  const gramsPerUnit = density ?? 1;
  const toUnit = row.per100ml ? 1 : gramsPerUnit;
  const measures = genericMeasures(row, parts, density);
  const branded = brand !== null || namesAMake(row.name);
  const food: FoodDraft = {
    key: `${row.source}-${row.code}`,
    name,
    brand,
    source: row.source,
    unit: density ? 'ml' : 'g',
    per100: { ...scaled(row.figures, toUnit), kcal: kcal * toUnit },
    kcalEstimated: false,
    parts,
    measures,
    gramsPerMl: density ?? measuredDensity(measures),
    state: stateOf({ text: row.name, parts, figures: row.figures }),
    family: (!branded && lead) || undefined,
    otherNames: [row.name.replace(/\bNS as to[^,]*|\bNFS\b/g, '')],
    relatedNames: row.otherNames.flatMap((other) => other.replace(/,? ?\bNF?S\b.*/, '') || []),
    generic: !branded,
    english: true,
    standing: standingOf(row, name, branded),
  };
  const usualGrams = publishedUsualAmount(row);
  if (usualGrams) food.usual = usualMeasure(food, usualGrams / gramsPerUnit);
  return food;
}
