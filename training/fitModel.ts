import { cutLine } from '@tracker/core/food/reader/cutLine';
import type { Evidence, Weights } from '@tracker/core/food/reader/evidence';
import { phraseAround, unmatchedBy } from '@tracker/core/food/reader/leftOver';
import type { Model } from '@tracker/core/food/reader/model';
import { catalogueNominees } from '@tracker/core/food/reader/nominees';
import { riskOf } from '@tracker/core/food/reader/risk';
import { scoredOptions } from '@tracker/core/food/reader/scoredOptions';
import type { LineFinder } from '../server/src/foods/reading/lineFinder';
import { answersTo, asLogged, foodsUnder } from './answers';
import { Fit } from './fit';
import { joined } from './joined';
import { verdictOn } from './judge';
import type { LabelledFood, LabelledLine } from './labels';
import { mistyped } from './mistyped';
import { boundsOf, PRIOR } from './prior';

/** Which readings are tried, and which agree, depends on the weights, so a rough fit comes first. */
const ONE_EXAMPLE_IN = [6, 1];
const JOINED_LINES = 400;
/** The share of foods that the risk asks about. */
const ASKED_SHARE = 0.1;
/** A question is worth a tap where it prevents a far miss, and hardly for one within a label's noise. */
const COUNTS_AS = { right: 1, wrong: 1, far: 4 };
const LABEL_NOISE = 1.2;

async function exampleOf(finder: LineFinder, { line: text, foods }: LabelledLine) {
  const { line, findings } = await finder.findAll(text);
  const nominees = catalogueNominees(line, findings.candidates);
  return { line, foods, scored: (weights: Weights) => scoredOptions(line, nominees, weights) };
}
type Example = Awaited<ReturnType<typeof exampleOf>>;

function fitScore(examples: Example[]): Weights {
  let weights: Weights = PRIOR;
  for (const step of ONE_EXAMPLE_IN) {
    const fit = new Fit();
    for (const { line, foods, scored } of examples.filter((_, at) => at % step === 0)) {
      fit.add(answersTo(line, scored(weights), foods, weights));
    }
    weights = fit.solve({ prior: PRIOR, boundsOf, luck: 0.3, pull: 2.5, fewestUses: 8 });
  }
  return weights;
}

const widened = ({ kcal: [least, most], ...food }: LabelledFood): LabelledFood => ({
  ...food,
  kcal: [least / LABEL_NOISE, most * LABEL_NOISE],
});

function fitRisk(examples: Example[], score: Weights) {
  const fit = new Fit();
  const seen: Evidence[] = [];
  for (const { line, foods, scored } of examples.filter(({ line }) => !line.isProse)) {
    const cuts = cutLine(line, scored(score), score);
    for (const cut of cuts.filter(({ chosen }) => chosen.fit !== 'unknown')) {
      const { first, last } = phraseAround(line, cut.chosen, cut.from, cut.to);
      const facts = riskOf(line, cut, unmatchedBy(line, cut.chosen, first, last), new Map());
      const logged = (foods.length === 1 ? cuts : [cut]).map(({ chosen }) => asLogged(chosen));
      const labelled = foodsUnder(line, cut.chosen, foods);
      const isRight = verdictOn(labelled.map(widened), logged) === 'right';
      for (let times = COUNTS_AS[verdictOn(labelled, logged)]; times > 0; times--) {
        fit.add([
          { evidence: [], isRight, harm: 0 },
          { evidence: [facts], isRight: !isRight, harm: 0 },
        ]);
      }
      seen.push(facts);
    }
  }
  const risk = fit.solve({ prior: new Map([['any.food', -3]]), pull: 25, fewestUses: 30 });
  const riskIn = ({ features, values }: Evidence) =>
    features.reduce((sum, name, at) => sum + (risk.get(name) ?? 0) * values[at]!, 0);
  const askAbove = seen.map(riskIn).sort((a, b) => b - a)[Math.floor(ASKED_SHARE * seen.length)]!;
  return { risk, askAbove: Math.round(askAbove * 100) / 100 };
}

export async function fitModel(
  finder: LineFinder,
  foods: LabelledLine[],
  meals: LabelledLine[],
): Promise<Model> {
  const examples = [];
  for (const labelled of [...foods, ...mistyped(foods), ...joined(foods, JOINED_LINES), ...meals]) {
    examples.push(await exampleOf(finder, labelled));
  }
  const score = fitScore(examples);
  return { score, ...fitRisk(examples, score) };
}
