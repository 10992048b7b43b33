import { capitalised } from '../../text';
import { LONGEST_FOOD_NAME } from '../food';
import { isRelated } from './nameFit';
import type { NameMatch } from './nameMatch';
import { namingWords } from './nameRoles';

/** Someone who had havarti should not find only "Brick cheese" in the diary. */
export function shownName(match: NameMatch) {
  const { nominee, explained } = match;
  const { name, source } = match.food;
  const related = isRelated(match)
    ? nominee.listed?.relatedName
    : [...explained.values()].find(({ sense }) => sense.narrower)?.sense.narrower;
  if (!related || source === 'own' || name.toLowerCase().includes(related)) return name;
  const both =
    namingWords(related).length >= explained.size
      ? `${capitalised(related)} (${name})`
      : `${name} (${related})`;
  return both.length > LONGEST_FOOD_NAME ? name : both;
}
