import { fact } from './evidence';
import { makerOf } from './nameMatch';
import { bestFirst, bestOfEachFood, type Option } from './option';

/** How many of the best foods have a say. */
const VOTERS = 10;

const logOf = (kcal: number) => Math.log(kcal + 15);
const closeness = (log: number, other: number) => Math.exp(-8 * (log - other) ** 2) || 0;

/** 1 for the same calories, a half for a third more or less, and next to nothing for double. */
export const likeness = (kcal: number, other: number) => closeness(logOf(kcal), logOf(other));

const figuresOf = ({ match: { food }, kcal, helping }: Option) => ({
  kcal: logOf(kcal),
  density: logOf((100 * food.kcal) / (food.servingAmount ?? NaN)),
  weight: Math.log(helping.quantity * (helping.measure.amount ?? NaN)),
});

/** Favours the figures that the other good readings of the same words share. */
export function addAgreement(rivals: Option[]) {
  const best = bestOfEachFood(rivals.sort(bestFirst)).slice(0, VOTERS);
  const voters = best.map((voter) => ({
    ...figuresOf(voter),
    food: voter.match.food,
    say: Math.exp((voter.score - best[0]!.score) / 4),
    isMeasured: voter.fit === 'measured',
  }));
  for (const option of rivals) {
    const own = figuresOf(option);
    // A lone voter is no consensus.
    let [all, onKcal, onDensity, onWeight] = [0.3, 0, 0, 0];
    for (const voter of voters) {
      if (voter.food === option.match.food) continue;
      all += voter.say;
      onDensity += voter.say * closeness(own.density, voter.density);
      if (!voter.isMeasured) continue;
      onKcal += voter.say * closeness(own.kcal, voter.kcal);
      onWeight += voter.say * closeness(own.weight, voter.weight);
    }
    const evidence = option.evidence[2];
    option.score -= evidence.score;
    evidence.add(option.asked.unit ? 'agrees.measured' : 'agrees.kcal', onKcal / all);
    evidence.add('agrees.weight', !option.asked.unit && onWeight / all);
    evidence.add(fact`agrees.${makerOf(option.match.food)}`, onDensity / all);
    option.score += evidence.score;
  }
}
