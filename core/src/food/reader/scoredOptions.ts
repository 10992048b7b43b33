import { addAgreement } from './agreement';
import { addSizeEvidence, addWordingEvidence } from './amountEvidence';
import { askedAmounts } from './askedAmounts';
import { Evidence, fact, type Weights } from './evidence';
import { kcalIn } from './helpingOption';
import { measureOut } from './measureOut';
import { addNameEvidence } from './nameEvidence';
import {
  isBrandAsked,
  isExact,
  isInOwnName,
  isWhatWasAsked,
  makerOf,
  matchName,
  type NameMatch,
  type Nominee,
} from './nameMatch';
import { bestFirst, type Option } from './option';
import { styleOf, type Line } from './senses';

/** Only the best-named foods for some words are measured out. */
const MOST_FOODS_MEASURED = 10;
const MOST_HELPINGS_OF_A_FOOD = 3;

function groupedBy<Item>(items: Item[], keyOf: (item: Item) => number): Item[][] {
  const groups = new Map<number, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}

/** The food of someone who says just these words. */
const isPlain = (match: NameMatch) =>
  (match.nominee.listed?.standing ?? 0) > 0 && isExact(match) && isInOwnName(match);

function optionsFor(line: Line, match: NameMatch, ofName: Evidence, weights: Weights): Option[] {
  return askedAmounts(line, match).flatMap((asked) => {
    const ofWording = new Evidence(weights);
    addWordingEvidence(ofWording, line, match, asked);
    return measureOut(line, match.food, asked)
      .map(({ helping, facts, fit }): Option => {
        const ofHelping = new Evidence(weights);
        for (const each of facts) ofHelping.add(each, 1);
        ofHelping.add(fact`amount.${fit}`, fit !== 'measured');
        addSizeEvidence(ofHelping, match.food, helping, asked);
        const isUsual =
          fit === 'measured' &&
          helping.quantity === 1 &&
          helping.measure === match.food.portions?.[0];
        ofHelping.add(
          'plain.usual',
          isUsual && isPlain(match) && !helping.measure.estimated && !asked.holder && !asked.unit,
        );
        const score = ofName.score + ofWording.score + ofHelping.score;
        const kcal = kcalIn(match.food, helping);
        return {
          match,
          asked,
          helping,
          fit,
          kcal,
          score,
          evidence: [ofName, ofWording, ofHelping],
        };
      })
      .sort(bestFirst)
      .slice(0, MOST_HELPINGS_OF_A_FOOD);
  });
}

const isName = (kind?: string) => kind !== undefined && kind !== 'filler';

/** A Baconator is one chain's, but a mushroom omelette is anyone's. */
const hasNameOfItsOwn = ({ kinds }: Line, { explained }: NameMatch) =>
  [...explained.keys()].some((at) => kinds[at] !== 'food' && kinds[at] !== 'describing');

/** The options of the foods that answer to the same words. */
function optionsOfRivals(line: Line, matches: NameMatch[], weights: Weights): Option[] {
  const complete = matches.filter(({ isComplete }) => isComplete);
  const hasGeneric = complete.some(
    (match) => makerOf(match.food) === 'generic' && isWhatWasAsked(match),
  );
  const hasPlain = complete.some(isPlain);
  const hasExact = complete.some(
    (match) => match.food.source === 'usda-survey' && isExact(match) && isInOwnName(match),
  );
  const hasProduct = complete.some(({ food }) => makerOf(food) === 'product');
  return matches
    .map((match) => {
      const evidence = new Evidence(weights);
      const maker = makerOf(match.food);
      addNameEvidence(evidence, line, match);
      evidence.add('any.besidePlain', hasPlain && !isExact(match));
      evidence.add(
        'generic.besideExact',
        hasExact && maker === 'generic' && !isExact(match) && match.food.source !== 'starter',
      );
      evidence.add(
        fact`${styleOf(line)}.plain.followsAName`,
        hasPlain && isName(line.kinds[match.first - 1]),
      );
      evidence.add(
        fact`${styleOf(line)}.plain.precedesAName`,
        hasPlain && isName(line.kinds[match.last + 1]),
      );
      if (maker !== 'generic') {
        const isAsked = isBrandAsked(line, match);
        evidence.add(fact`${maker}.brandAsked`, isAsked);
        evidence.add(fact`${maker}.besideGeneric`, hasGeneric && !isAsked);
        evidence.add(
          'menu.notAskedFor',
          maker === 'menu' && !isAsked && !hasNameOfItsOwn(line, match),
        );
        evidence.add('menu.besideProduct', maker === 'menu' && hasProduct && !isAsked);
      }
      return { match, evidence, score: evidence.score };
    })
    .sort(bestFirst)
    .filter(({ match }, rank) => rank < MOST_FOODS_MEASURED || match.nominee.mine)
    .flatMap(({ match, evidence }) => optionsFor(line, match, evidence, weights));
}

/** Scores the nominees in every amount. Gives the options for each stretch of the line, best first. */
export function scoredOptions(line: Line, nominees: Nominee[], weights: Weights): Option[][] {
  const keyOf = (first: number, last: number) => first * line.tokens.length + last;
  const matches = nominees.flatMap((nominee) => matchName(line, nominee) ?? []);
  const stretches = groupedBy(matches, ({ first, last }) => keyOf(first, last)).flatMap((rivals) =>
    groupedBy(optionsOfRivals(line, rivals, weights), ({ asked }) => keyOf(asked.from, asked.to)),
  );
  addAgreement(stretches);
  return stretches.map((rivals) => rivals.sort(bestFirst));
}
