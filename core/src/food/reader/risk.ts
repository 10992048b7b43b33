import type { Cut } from './cutLine';
import { Evidence, fact, type Weights } from './evidence';
import { isBrandAsked } from './nameFit';
import { isPackaged } from './nameMatch';
import { likeness, stepsApart } from './agreement';
import { type Option } from './option';
import type { Line } from './senses';

/** How likely each rival is, out of 1. */
export function chancesOf(rivals: Option[]): number[] {
  const odds = rivals.map(({ score }) => Math.exp(score - rivals[0]!.score));
  const all = odds.reduce((sum, each) => sum + each, 0);
  return odds.map((each) => each / all);
}

const isFarFrom = (kcal: number, other: number) => stepsApart(kcal, other) > Math.LN2;

/** Its score is the log-odds that the chosen option is not what was eaten. */
export function riskOf(line: Line, cut: Cut, unmatched: number[], weights: Weights): Evidence {
  const { chosen, rivals } = cut;
  const chances = chancesOf(rivals);
  const share = (of: (rival: Option) => number) =>
    rivals.reduce((sum, rival, at) => sum + chances[at]! * of(rival), 0);
  const agreeing = share(({ kcal }) => likeness(kcal, chosen.kcal));

  const risk = new Evidence(weights);
  risk.add('rivals.disagree', 3 * Math.sqrt(1.001 - agreeing));
  risk.add('rivals.farOff', 3 * Math.sqrt(share(({ kcal }) => +isFarFrom(kcal, chosen.kcal))));
  risk.add('score.perWord', chosen.score / (2 * chosen.match.explained.size));
  const [before, after] = [line.tokens[cut.from - 1], line.tokens[cut.to + 1]];
  const abuts =
    (cut.from === chosen.match.first && before?.role === 'name') ||
    (cut.to === chosen.match.last && after?.role === 'name');
  risk.add('cut.byNothing', abuts && 2);
  const isNamesake = isPackaged(chosen.match.food) && !isBrandAsked(line, chosen.match);
  if (isNamesake && !chosen.asked.unit) {
    risk.add(fact`namesake.${chosen.helping.measure.kind}`, 2);
    risk.add('namesake.slight', Math.max(0, Math.log(200 / (chosen.kcal + 20))));
  }
  for (const at of unmatched) risk.add(`unmatched.${line.kinds[at] ?? 'amount'}`, 2);
  for (const { features, values } of chosen.evidence) {
    features.forEach((feature, at) => risk.add(feature, values[at]));
  }
  return risk;
}
