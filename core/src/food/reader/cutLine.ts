import type { Weights } from './evidence';
import { junctionOf, REACH } from './junction';
import { isKnownName } from './knownNames';
import { hasUnaskedLead } from './nameFit';
import { bestFirst, type Option } from './option';
import { isDetail } from './reading';
import type { Line } from './senses';

/** The option chosen for one food, and all that could take its place. */
export interface Cut {
  chosen: Option;
  /** The tokens between its neighbours. */
  from: number;
  to: number;
  /** Best first, the chosen one included. */
  rivals: Option[];
}

/** Of the paths that end at one token. */
const PATHS_KEPT = 3;

interface Path {
  sum: number;
  last?: Option;
  before?: Path;
}

const better = (one: Path, other: Path) => (other.sum > one.sum ? other : one);

/** A phrase that plainly names a food of its own is offered its best option, however poor. */
function worthOf(line: Line, { score, asked, match }: Option) {
  const { tokens, kinds, isProse } = line;
  const hasAmount =
    asked.from < match.first || asked.to > match.last || tokens[asked.from - 1]?.word === 'some';
  const isPhrase = !kinds[match.first - 1] && !kinds[asked.to + 1] && match.isComplete;
  if (score > 0 || !isPhrase || (isProse && tokens[match.first]!.isIngredient)) return score;
  const isVague =
    hasUnaskedLead(match) && !asked.unit && !asked.holder && kinds[match.last] !== 'rare';
  // In a sentence, one word alone may be only a figure of speech.
  const isKnown =
    (!isProse || match.first < match.last) && isKnownName(line, match.first, match.last);
  const namesAFood = !isDetail(kinds[match.last]) && (!isProse || (hasAmount && !isVague));
  return isKnown || namesAFood ? 0.01 : score;
}

/** The options, none overlapping, whose scores sum highest: dynamic programming over the tokens. */
function bestSequence(line: Line, stretches: Option[][], weights: Weights): Option[] {
  const endingAt = line.tokens.map((): Option[] => []);
  for (const [best] of stretches) endingAt[best!.asked.to]!.push(best!);

  const upTo: Path[] = [{ sum: 0 }];
  const pathsTo: Path[][] = [];
  for (const options of endingAt) {
    const paths = options.map((last) => {
      const near = Math.max(0, last.asked.from - REACH - 1);
      const worth = worthOf(line, last);
      const joinedTo = (before: Path): Path => {
        const junction = before.last ? junctionOf(line, before.last, last, weights).score : 0;
        return { sum: before.sum + junction + worth, last, before };
      };
      return [upTo[near]!, ...pathsTo.slice(near, last.asked.from).flat()]
        .map(joinedTo)
        .reduce(better);
    });
    pathsTo.push(paths.sort((a, b) => b.sum - a.sum).slice(0, PATHS_KEPT));
    upTo.push(paths.reduce(better, upTo.at(-1)!));
  }

  const sequence: Option[] = [];
  for (let path = upTo.at(-1); path?.last; path = path.before) sequence.unshift(path.last);
  return sequence;
}

/** Cuts a line into foods. A line whose every option is poor still gets the least poor. */
export function cutLine(line: Line, stretches: Option[][], weights: Weights): Cut[] {
  const sequence = bestSequence(line, stretches, weights);
  if (sequence.length === 0) sequence.push(...stretches.flat().sort(bestFirst).slice(0, 1));
  return sequence.map((chosen, at) => {
    const from = (sequence[at - 1]?.asked.to ?? -1) + 1;
    const to = (sequence[at + 1]?.asked.from ?? line.tokens.length) - 1;
    const couldReplace = ({ asked, match }: Option) =>
      asked.from >= from &&
      asked.to <= to &&
      (sequence.length === 1 ||
        (match.first <= chosen.asked.to && match.last >= chosen.asked.from));
    const others = stretches.filter(([best]) => couldReplace(best!)).flat();
    const rivals = [chosen, ...others.filter((other) => other !== chosen).sort(bestFirst)];
    return { chosen, from, to, rivals };
  });
}
