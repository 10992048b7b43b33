import { askedAmounts, type AskedAmount } from './askedAmounts';
import { Evidence, type Weights } from './evidence';
import { helpingOptions, kcalIn, type HelpingOption } from './helpingOptions';
import { addNameEvidence } from './nameEvidence';
import { isPackaged, matchName, type NameMatch, type Nominee } from './nameMatch';
import type { Line } from './senses';
import { isArticle } from './tokens';

/** One food in one amount, for one stretch of a line. */
export interface Option extends Omit<HelpingOption, 'facts'> {
  match: NameMatch;
  asked: AskedAmount;
  kcal: number;
  /** Of the name, of the amount's words, and of this helping. */
  evidence: [Evidence, Evidence, Evidence];
  score: number;
  /** What this player is known to mean by these words. */
  isHabit?: boolean;
}

const MOST_HELPINGS_OF_A_FOOD = 4;
/** How many of the best foods have a say in what the calories should be. */
export const VOTERS = 10;

/** Whether the amount's words, and any word for raw or cooked, suit this food. */
function addWordingEvidence(evidence: Evidence, line: Line, match: NameMatch, asked: AskedAmount) {
  const { tokens, kinds } = line;
  let amountWords = 0;
  for (let at = asked.from; at <= asked.to; at++) {
    const token = tokens[at]!;
    const side = at < match.first ? 'before' : at > match.last ? 'after' : 'inside';
    if (side !== 'inside' && kinds[at]) evidence.add(`amount.${side}.past.${kinds[at]}`, 1);
    if (match.explained.has(at) || kinds[at] || token.role === 'joiner') continue;
    if (side === 'inside' && (token.role === 'grammar' || token.role === 'comma')) continue;
    const role = isArticle(token) ? 'article' : token.word === 'of' ? 'of' : token.role;
    evidence.add(`amount.${side}.${role}`, 1);
    amountWords++;
  }
  evidence.add('amount.twice', asked.given > 1);
  evidence.add('amount.beforeAName', asked.to > match.last && Boolean(kinds[asked.to + 1]));
  if (amountWords === 0) {
    const before = tokens[asked.from - 1];
    const lead = before?.word === 'with' ? 'with' : (before?.role ?? 'break');
    evidence.add(`${line.isProse ? 'prose.' : ''}noAmount.after.${lead}`, 1);
  }

  const { state = 'ready', counterpartId } = match.food;
  const form = state === 'ready' && counterpartId ? 'cooked' : state;
  const sort = asked.unit?.g ? 'weighed' : asked.unit ? 'spooned' : 'counted';
  evidence.add(
    `state.${form}.for.${asked.state ?? sort}`,
    form !== 'ready' || Boolean(asked.state),
  );
  evidence.add(`packaged.${sort}`, isPackaged(match.food));
}

const beyond = (value: number, limit: number) => Math.max(0, Math.log(value / limit));

/** People seldom eat thousands of calories of one food, or name a dish and mean a spoonful. */
function addSizeEvidence(evidence: Evidence, kcal: number, weight: number, asked: AskedAmount) {
  if (asked.unit) return;
  evidence.add('kcal.high', beyond(kcal, 600));
  evidence.add('weight.high', beyond(weight, 500));
  const isOneHelping = !asked.holder && (asked.quantity ?? 1) === 1;
  const sort = isOneHelping ? 'helping' : 'count';
  evidence.add(`${sort}.kcal.low`, beyond(150, kcal + 20));
  evidence.add(`${sort}.weight.low`, weight > 0 && beyond(25, weight));
  evidence.add(`${sort}.kcal`, Math.log1p(kcal / 150));
}

function optionsFor(line: Line, match: NameMatch, weights: Weights): Option[] {
  const ofName = new Evidence(weights);
  addNameEvidence(ofName, line, match);
  return askedAmounts(line, match).flatMap((asked) => {
    const ofWording = new Evidence(weights);
    addWordingEvidence(ofWording, line, match, asked);
    return helpingOptions(line, match.food, asked)
      .map(({ helping, facts, fit }): Option => {
        const kcal = kcalIn(match.food, helping);
        const ofHelping = new Evidence(weights);
        for (const fact of facts) ofHelping.add(fact, 1);
        addSizeEvidence(ofHelping, kcal, helping.quantity * (helping.measure.amount ?? 0), asked);
        const score = ofName.score + ofWording.score + ofHelping.score;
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

export const bestFirst = (a: Option, b: Option) => b.score - a.score;

/** 1 for the same calories, a half for a third more or less, and next to nothing for double. */
export const likeness = (kcal: number, other: number) =>
  Math.exp(-8 * Math.log((kcal + 15) / (other + 15)) ** 2);

export const kcalPer100 = ({ match: { food } }: Option) =>
  food.servingAmount ? (100 * food.kcal) / food.servingAmount : NaN;

/** The best option of each food, given options that are best first. */
export function bestOfEachFood(options: Option[]): Option[] {
  const seen = new Set<object>();
  return options.filter(({ match }) => seen.size < seen.add(match.food).size);
}

/** Favours the calories that the other good readings of the same words share. */
function addAgreement(rivals: Option[]) {
  const best = bestOfEachFood(rivals.sort(bestFirst)).slice(0, VOTERS);
  const voters = best.map((voter) => ({
    voter,
    say: Math.exp((voter.score - best[0]!.score) / 3),
    density: kcalPer100(voter),
  }));
  for (const option of rivals) {
    const density = kcalPer100(option);
    let [all, onKcal, onDensity] = [0.3, 0, 0];
    for (const { voter, say, density: theirs } of voters) {
      if (voter.match.food === option.match.food) continue;
      all += say;
      if (voter.fit !== 'unknown') onKcal += say * likeness(option.kcal, voter.kcal);
      onDensity += say * (likeness(density, theirs) || 0);
    }
    const evidence = option.evidence[2];
    option.score -= evidence.score;
    evidence.add(option.asked.unit ? 'agrees.measured' : 'agrees.kcal', onKcal / all);
    evidence.add(
      isPackaged(option.match.food) ? 'agrees.product' : 'agrees.generic',
      onDensity / all,
    );
    option.score += evidence.score;
  }
}

/** Scores every nominee in every amount. Gives the options for each stretch of the line. */
export function scoredOptions(line: Line, nominees: Nominee[], weights: Weights): Option[][] {
  const stretches = new Map<string, Option[]>();
  for (const nominee of nominees) {
    const match = matchName(line, nominee);
    for (const option of match ? optionsFor(line, match, weights) : []) {
      const key = `${option.asked.from} ${nominee.first} ${nominee.last} ${option.asked.to}`;
      const rivals = stretches.get(key) ?? [];
      stretches.set(key, rivals);
      rivals.push(option);
    }
  }
  stretches.forEach(addAgreement);
  return [...stretches.values()].map((rivals) => rivals.sort(bestFirst));
}
