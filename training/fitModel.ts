import { cutLine } from '@tracker/core/food/reader/cutLine';
import type { Weights } from '@tracker/core/food/reader/evidence';
import { phraseAround, unmatchedBy } from '@tracker/core/food/reader/leftOver';
import type { Model } from '@tracker/core/food/reader/model';
import { catalogueNominees } from '@tracker/core/food/reader/nominees';
import { scoredOptions } from '@tracker/core/food/reader/scoredOptions';
import { riskOf } from '@tracker/core/food/reader/risk';
import type { LineFinder } from '../server/src/foods/reading/lineFinder';
import { answersTo, asLogged, foodsUnder } from './answers';
import { Fit } from './fit';
import { verdictOn } from './judge';
import type { LabelledLine } from './labels';
import { mistyped } from './mistyped';
import { ceilingOf, PRIOR } from './prior';

/** Which readings are tried, and which agree, depends on the weights, so a rough fit comes first. */
const EXAMPLES_PER_ROUND = [1 / 6, 1];
/** The share of one-food lines that the risk alone asks about. */
const ASKED_SHARE = 0.07;
const FAR_WRONG_COUNTS_AS = 3;

export function fitModel(finder: LineFinder, foods: LabelledLine[], meals: LabelledLine[]): Model {
  const examples = [...foods, ...mistyped(foods), ...meals].map((labelled) => {
    const { line, findings } = finder.findAll(labelled.line);
    const nominees = catalogueNominees(line, findings.candidates);
    return { ...labelled, line, score: (by: Weights) => scoredOptions(line, nominees, by) };
  });

  let score: Weights = PRIOR;
  for (const share of EXAMPLES_PER_ROUND) {
    const fit = new Fit();
    for (const each of examples.filter((_, at) => at % (1 / share) === 0)) {
      fit.add(answersTo(each.line, each.score(score), each.foods, score));
    }
    score = fit.solve({
      prior: PRIOR,
      ceilingOf,
      pullOf: () => 2,
      fewestUses: 8,
    });
  }

  const fit = new Fit();
  const risks = examples.flatMap(({ line, foods, score: scored }) => {
    const cuts = line.isProse ? [] : cutLine(line, scored(score), score);
    return cuts.flatMap((cut) => {
      if (cut.chosen.fit === 'unknown') return [];
      const together = foods.length === 1 ? cuts : [cut];
      const logged = together.map(({ chosen }) => asLogged(chosen));
      const verdict = verdictOn(foodsUnder(line, cut.chosen, foods), logged);
      const { first, last } = phraseAround(line, cut.chosen, cut.from, cut.to);
      const facts = riskOf(line, cut, unmatchedBy(line, cut.chosen, first, last), new Map());
      for (let times = verdict === 'far' ? FAR_WRONG_COUNTS_AS : 1; times > 0; times--) {
        fit.add([
          { evidence: [], isRight: verdict === 'right', harm: 0 },
          { evidence: [facts], isRight: verdict !== 'right', harm: 0 },
        ]);
      }
      return facts;
    });
  });
  const risk = fit.solve({
    prior: new Map([['any.food', -3]]),
    pullOf: () => +(process.env.PR ?? 8),
    fewestUses: 20,
  });
  const highestFirst = risks
    .map(({ features, values }) =>
      features.reduce((sum, name, at) => sum + (risk.get(name) ?? 0) * values[at]!, 0),
    )
    .sort((a, b) => b - a);
  const askAbove = highestFirst[Math.floor(ASKED_SHARE * risks.length)]!;
  return { score, risk, askAbove: Math.round(askAbove * 100) / 100 };
}
