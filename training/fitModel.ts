import { cutLine } from '@tracker/core/food/reader/cutLine';
import type { Evidence, Weights } from '@tracker/core/food/reader/evidence';
import { phraseAround, unmatchedBy } from '@tracker/core/food/reader/leftOver';
import type { Model } from '@tracker/core/food/reader/model';
import { catalogueNominees } from '@tracker/core/food/reader/nominees';
import { riskOf } from '@tracker/core/food/reader/risk';
import { scoredOptions } from '@tracker/core/food/reader/scoredOptions';
import type { CatalogueReader } from '../server/src/foods/file/catalogueReader';
import { LineFinder } from '../server/src/foods/reading/lineFinder';
import { TypicalCalories } from '../server/src/foods/reading/typicalCalories';
import { answersTo, asLogged, foodsUnder, isRightEnough } from './answers';
import { calorieTable } from './calorieTable';
import { Fit } from './fit';
import { joined } from './joined';
import { verdictOn } from './judge';
import type { LabelledLine } from './labels';
import { mistyped } from './mistyped';
import { boundsOf, PRIOR } from './prior';

/** Which readings are tried, and which agree, depends on the weights, so a rough fit comes first. */
const ONE_EXAMPLE_IN = [6, 1];
const JOINED_LINES = 1000;
/** Each is read with the typical calories of the others, or its own label would give the answer away. */
const FOLDS = 10;
/** The share of foods that the risk asks about. */
const ASKED_SHARE = 0.12;
/** A question is worth a tap where it prevents a far miss, and hardly for one within a label's noise. */
const COUNTS_AS = { right: 1, wrong: 1, far: 4 };

async function exampleOf(finder: LineFinder, { line: text, foods }: LabelledLine) {
  const { line, candidates } = await finder.findAll(text);
  const nominees = catalogueNominees(line, candidates);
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

function fitRisk(examples: Example[], score: Weights) {
  const fit = new Fit();
  const seen: Evidence[] = [];
  for (const { line, foods, scored } of examples.filter(({ line }) => !line.isProse)) {
    const cuts = cutLine(line, scored(score), score);
    for (const cut of cuts.filter(({ chosen }) => chosen.fit !== 'unknown')) {
      const { first, last } = phraseAround(line, cut.chosen, cut.from, cut.to);
      const facts = riskOf(line, cut, unmatchedBy(line, cut.chosen, first, last), new Map());
      const sequence = (foods.length === 1 ? cuts : [cut]).map(({ chosen }) => chosen);
      const labelled = foodsUnder(line, cut.chosen, foods);
      const isRight = isRightEnough(line, labelled, sequence);
      for (let times = COUNTS_AS[verdictOn(labelled, sequence.map(asLogged))]; times > 0; times--) {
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
  catalogue: CatalogueReader,
  allFoods: LabelledLine[],
  allMeals: LabelledLine[],
): Promise<Model> {
  const examples = [];
  for (let fold = 0; fold < FOLDS; fold++) {
    const isIn = (_: unknown, at: number) => at % FOLDS === fold;
    const others = [allFoods, allMeals].flatMap((all) => all.filter((_, at) => !isIn(_, at)));
    const finder = new LineFinder(catalogue, new TypicalCalories(calorieTable(others)));
    const foods = allFoods.filter(isIn);
    const meals = allMeals.filter(isIn);
    const made = [...mistyped(foods), ...joined([...foods, ...meals], JOINED_LINES / FOLDS)];
    for (const labelled of [...foods, ...made, ...meals]) {
      examples.push(await exampleOf(finder, labelled));
    }
  }
  const score = fitScore(examples);
  return { score, ...fitRisk(examples, score) };
}
