import { Evidence, fact, type Weights } from './evidence';
import { addNameEvidence } from './nameEvidence';
import {
  hasRareWord,
  isAlias,
  isBrandAsked,
  isExact,
  isHeadAsked,
  isInOwnName,
  isLooselyNamed,
  isPlain,
  isRelated,
  isWhatWasAsked,
} from './nameFit';
import { isPackaged, makerOf, type NameMatch } from './nameMatch';
import { bestFirst } from './option';
import { styleOf, type Line } from './senses';

export interface ScoredName {
  match: NameMatch;
  evidence: Evidence;
  score: number;
  /** The everyday list has it for these words, or as a variety where no food goes by them alone. */
  isDefault: boolean;
}

const isName = (kind?: string) => kind !== undefined && kind !== 'filler';

/** A Baconator is one chain's, but a mushroom omelette is anyone's. */
const hasNameOfItsOwn = ({ kinds }: Line, { explained }: NameMatch) =>
  [...explained.keys()].some((at) => kinds[at] !== 'food' && kinds[at] !== 'describing');

/** What else answers to the same words. */
function fieldOf(line: Line, matches: NameMatch[]) {
  const complete = matches.filter(({ isComplete }) => isComplete);
  const generic = complete.filter(({ food }) => !isPackaged(food));
  const hasOwnName = complete.some(
    (match) =>
      isInOwnName(match) &&
      (isPackaged(match.food)
        ? hasRareWord(line, match) || isBrandAsked(line, match)
        : isWhatWasAsked(match)),
  );
  return {
    hasOwnName,
    // A packet that shares a slip of the thumb is no likelier for it.
    hasGeneric:
      matches.some((match) => isPlain(match) && match.first === match.last) ||
      generic.some((match) =>
        isInOwnName(match) ? !isLooselyNamed(line, match) : isAlias(match) && !hasOwnName,
      ),
    hasPlain: complete.some(isPlain),
    hasExact: complete.some(
      (match) => match.food.source === 'usda-survey' && isExact(match) && isInOwnName(match),
    ),
    hasOnlyVarieties: !generic.some((match) => isExact(match) && isInOwnName(match)),
    hasTheFood: generic.some(isHeadAsked),
    hasProduct: complete.some(({ food }) => makerOf(food) === 'product'),
  };
}
type Field = ReturnType<typeof fieldOf>;

function addRivalry(evidence: Evidence, line: Line, match: NameMatch, field: Field) {
  const { food, first, last } = match;
  const maker = makerOf(food);
  evidence.add(fact`${maker}.besideTheFood`, field.hasTheFood && !isHeadAsked(match));
  evidence.add('related.besideOwnName', field.hasOwnName && isRelated(match));
  if (field.hasPlain) {
    evidence.add('any.besidePlain', !isExact(match));
    evidence.add(fact`${styleOf(line)}.plain.followsAName`, isName(line.kinds[first - 1]));
    evidence.add(fact`${styleOf(line)}.plain.precedesAName`, isName(line.kinds[last + 1]));
  }
  if (maker === 'generic') {
    evidence.add(
      'generic.besideExact',
      field.hasExact && !isExact(match) && food.source !== 'starter',
    );
  } else if (isBrandAsked(line, match)) {
    evidence.add(fact`${maker}.brandAsked`, 1);
  } else {
    evidence.add(fact`${maker}.besideGeneric`, field.hasGeneric);
    evidence.add('menu.notAskedFor', maker === 'menu' && !hasNameOfItsOwn(line, match));
    evidence.add('menu.besideProduct', maker === 'menu' && field.hasProduct);
  }
}

/** Scores the names of foods that answer to the same words, best first. */
export function scoredNames(line: Line, matches: NameMatch[], weights: Weights): ScoredName[] {
  const field = fieldOf(line, matches);
  const isUnspecific = field.hasOnlyVarieties && !line.kinds[matches[0]!.first - 1];
  return matches
    .map((match) => {
      const evidence = new Evidence(weights);
      const isListed = match.food.source === 'starter';
      const isVariety = isListed && isUnspecific && isInOwnName(match) && isHeadAsked(match);
      addNameEvidence(evidence, line, match);
      addRivalry(evidence, line, match, field);
      evidence.add('everyday.variety', isVariety);
      const isDefault = isVariety || (isListed && isPlain(match));
      return { match, evidence, score: evidence.score, isDefault };
    })
    .sort(bestFirst);
}
