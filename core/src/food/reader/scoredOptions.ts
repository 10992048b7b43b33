import { addAgreement } from './agreement';
import { addSizeEvidence, addWordingEvidence } from './amountEvidence';
import { saysNoAmount, type AskedAmount } from './amountSaid';
import { askedAmounts } from './askedAmounts';
import { byTypical } from './byTypical';
import { Evidence, fact, type Weights } from './evidence';
import { groupedBy } from './groupedBy';
import { kcalIn, type HelpingOption } from './helpingOption';
import { measureOut } from './measureOut';
import { isInOwnName, isPlain } from './nameFit';
import { matchName, type Nominee } from './nameMatch';
import { bestFirst, type Option } from './option';
import { scoredNames, type ScoredName } from './scoredNames';
import type { Line } from './senses';
import { addTypicalKcal, expectedOf, joinsStrangers, type Expected } from './typical';
import { worthMeasuring } from './worthMeasuring';

const MOST_HELPINGS_OF_A_FOOD = 3;

function helpingEvidence(
  { match, isDefault }: ScoredName,
  asked: AskedAmount,
  { helping, facts, fit }: HelpingOption,
  expected: Expected | undefined,
  weights: Weights,
) {
  const { food } = match;
  const { quantity, measure } = helping;
  const evidence = new Evidence(weights);
  for (const each of facts) evidence.add(each, 1);
  evidence.add(fact`amount.${fit}`, fit !== 'measured');
  addSizeEvidence(evidence, food, helping, asked);
  const isUsual = fit === 'measured' && quantity === 1 && measure === food.portions?.[0];
  const isHelping = isUsual && !asked.holder && !asked.unit;
  evidence.add('plain.usual', isHelping && isPlain(match) && !measure.estimated);
  if (!expected) return evidence;

  // Nothing overrules the player, the everyday list's default or a portion called by name.
  const isOneOfSeveral = expected.wording.measure === 'plural' && measure.kind === 'whole';
  const leavesNoChoice = asked.unit
    ? match.isComplete && isPlain(match) && !food.counterpartId
    : isUsual && saysNoAmount(asked) && !isOneOfSeveral;
  const isStated = isDefault && leavesNoChoice;
  const isCalled = facts.includes('portion.called') && match.isComplete && isInOwnName(match);
  const isBeyondDoubt =
    expected.from !== 'longer' && (food.source === 'own' || isStated || isCalled);
  addTypicalKcal(evidence, food, isBeyondDoubt ? expected.kcal : kcalIn(food, helping), expected);
  return evidence;
}

function optionsFor(line: Line, name: ScoredName, weights: Weights): Option[] {
  const { match, evidence: ofName } = name;
  return askedAmounts(line, match).flatMap((asked) => {
    const ofWording = new Evidence(weights);
    addWordingEvidence(ofWording, line, match, asked);
    const expected = expectedOf(line, match, asked);
    const isChancePair = joinsStrangers(line, match, expected);
    ofWording.add('name.joinsStrangers', isChancePair);
    const listed = measureOut(line, match.food, asked);
    return [...listed, ...(expected ? byTypical(line, match, asked, expected, listed) : [])]
      .map((option): Option => {
        const { helping, fit } = option;
        const ofHelping = helpingEvidence(name, asked, option, expected, weights);
        const evidence: Option['evidence'] = [ofName, ofWording, ofHelping];
        const score = ofName.score + ofWording.score + ofHelping.score;
        const kcal = kcalIn(match.food, helping);
        return { match, asked, helping, fit, kcal, expected, isChancePair, score, evidence };
      })
      .sort(bestFirst)
      .slice(0, MOST_HELPINGS_OF_A_FOOD);
  });
}

/** Scores the nominees in every amount. Gives the options for each stretch of the line, best first. */
export function scoredOptions(line: Line, nominees: Nominee[], weights: Weights): Option[][] {
  const keyOf = (first: number, last: number) => first * line.tokens.length + last;
  const matches = nominees.flatMap((nominee) => matchName(line, nominee) ?? []);
  const names = groupedBy(matches, ({ first, last }) => keyOf(first, last)).map((rivals) =>
    scoredNames(line, rivals, weights),
  );
  const options = worthMeasuring(names, line.tokens.length).flatMap((name) =>
    optionsFor(line, name, weights),
  );
  const stretches = groupedBy(options, ({ asked }) => keyOf(asked.from, asked.to));
  addAgreement(stretches);
  return stretches.map((rivals) => rivals.sort(bestFirst));
}
