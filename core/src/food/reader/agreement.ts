import { fact } from './evidence';
import { isWhatWasAsked } from './nameFit';
import { makerOf } from './nameMatch';
import { bestFirst, bestOfEachFood, type Option } from './option';

/** How many of the best foods have a say. */
const VOTERS = 10;
/** A lone voter is no consensus. */
const DOUBT = 0.3;

const logOf = (kcal: number) => Math.log(kcal + 15);
const closeness = (log: number, other: number) => Math.exp(-8 * (log - other) ** 2) || 0;

/** 1 for the same calories, a half for a third more or less, and next to nothing for double. */
export const likeness = (kcal: number, other: number) => closeness(logOf(kcal), logOf(other));

/** The logarithm of their ratio, in which a few calories count for little. */
export const stepsApart = (kcal: number, other: number) => Math.abs(logOf(kcal) - logOf(other));

const figuresOf = ({ match: { food }, kcal, helping }: Option) => ({
  kcal: logOf(kcal),
  density: logOf((100 * food.kcal) / (food.servingAmount ?? NaN)),
  weight: Math.log(helping.quantity * (helping.measure.amount ?? NaN)),
});

function votersOf(rivals: Option[]) {
  const best = bestOfEachFood(rivals.sort(bestFirst)).slice(0, VOTERS);
  return best.map((option) => ({
    option,
    figures: figuresOf(option),
    say: Math.exp((option.score - best[0]!.score) / 4),
  }));
}
type Voter = ReturnType<typeof votersOf>[number];

/** The shares of the vote that are cast by other foods, and that agree with each of its figures. */
function votesOn(option: Option, voters: Voter[]) {
  const own = figuresOf(option);
  let [cast, kcal, density, weight] = [0, 0, 0, 0];
  for (const { option: voter, figures, say } of voters) {
    if (voter.match.food === option.match.food) continue;
    cast += say;
    density += say * closeness(own.density, figures.density);
    if (voter.fit !== 'measured') continue;
    kcal += say * closeness(own.kcal, figures.kcal);
    weight += say * closeness(own.weight, figures.weight);
  }
  const all = (cast + DOUBT) / 2;
  return { cast: cast / all, kcal: kcal / all, density: density / all, weight: weight / all };
}

const isLonger = ({ match: one }: Option, { match: other }: Option) =>
  one.first <= other.first &&
  one.last >= other.last &&
  one.last - one.first > other.last - other.first;

/**
 * Favours the figures that the other good readings of the same words share. The readings of more
 * words tell whether those matter: strawberry jam is much like any jam, but kettle corn is no corn.
 */
export function addAgreement(stretches: Option[][]) {
  const electorates = stretches.map(votersOf);
  const complete = electorates
    .map((voters) =>
      voters.filter(
        ({ option: { match, isChancePair } }) =>
          match.isComplete && isWhatWasAsked(match) && !isChancePair,
      ),
    )
    .filter((voters) => voters.length > 0);
  stretches.forEach((rivals, at) => {
    const [longer = []] = complete
      .filter(([voter]) => isLonger(voter!.option, rivals[0]!))
      .sort(([a], [b]) => bestFirst(a!.option, b!.option));
    for (const option of rivals) {
      const { match, asked, evidence } = option;
      const maker = makerOf(match.food);
      const votes = votesOn(option, electorates[at]!);
      option.score -= evidence[2].score;
      evidence[2].add(fact`${maker}.agrees.${asked.unit ? 'measured' : 'kcal'}`, votes.kcal);
      evidence[2].add('agrees.weight', !asked.unit && votes.weight);
      evidence[2].add(fact`${maker}.agrees.density`, votes.density);
      evidence[2].add('agrees.cast', votes.cast);
      if (longer[0]?.option.match.last === match.last) {
        const { cast, density, kcal } = votesOn(option, longer);
        evidence[2].add('shortened.otherDensity', cast - density);
        evidence[2].add('shortened.otherKcal', cast - kcal);
        evidence[2].add('shortened.alike', density);
      } else evidence[2].add('shortened.atTheEnd', longer.length > 0);
      option.score += evidence[2].score;
    }
  });
}
