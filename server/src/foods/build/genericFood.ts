import type { CatalogueFood } from '../catalogueFood';
import { isPossible, scaled } from '../clean/figures';
import { genericName, namesAMake } from '../clean/genericNames';
import { densityOf, genericPortions } from '../clean/genericPortions';
import { withFallbackPortion } from '../clean/portions';
import { STANDING } from '../search/weights';
import type { GenericRow } from '../sources/sourceRow';
import type { Tally } from './tally';

/** The survey codes a food this way when someone named it and said no more. */
const UNSPECIFIED = /\bNFS\b|\bNS as to (?!form)/;
const SPECIALIST =
  /^baby|^infant|^toddler|as ingredient|for use |\((?:alaska|navajo|apache|hopi|northern plains|shoshone)|school|industrial|imported|unprepared|dry mix|no dressing|mature seeds, raw/i;

function standingOf(
  { source, name, otherNames, portions, usualAmount }: GenericRow,
  shownName: string,
  branded: boolean,
): number {
  const hasPortion = portions.length > 0 || usualAmount !== null;
  if (SPECIALIST.test(name) || !hasPortion) return STANDING.specialist;
  if (branded) return STANDING.referenceProduct;
  if (source === 'usda-sr-legacy') return STANDING.legacy;
  const unspecified = UNSPECIFIED.test(name) || otherNames.some((other) => /NFS$/.test(other));
  return unspecified && !shownName.includes(',') ? STANDING.unspecified : STANDING.survey;
}

export function genericFood(row: GenericRow, tally: Tally): CatalogueFood | void {
  const { kcal } = row.figures;
  const { name, brand } = genericName(row.name);
  if (!name) return tally.add('noName');
  if (kcal === null) return tally.add('noCalories');
  if (!isPossible(row.figures)) return tally.add('impossible');

  const density = densityOf(row);
  const unit = density ? 'ml' : 'g';
  const branded = brand !== null || namesAMake(row.name);
  return {
    key: `${row.source}-${row.code}`,
    name,
    brand,
    source: row.source,
    unit,
    per100: { ...scaled(row.figures, density ?? 1), kcal: kcal * (density ?? 1) },
    kcalEstimated: false,
    portions: withFallbackPortion(genericPortions(row, kcal, density), unit),
    otherNames: [row.name.replace(/\bNS as to[^,]*|\bNFS\b/g, '')],
    relatedNames: row.otherNames.filter((other) => !/^NS\b/.test(other)),
    generic: !branded,
    english: true,
    standing: standingOf(row, name, branded),
  };
}
