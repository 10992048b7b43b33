import { bestFirst, type Option } from './option';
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

/** The options, none overlapping, whose scores sum highest. */
function bestSequence(line: Line, stretches: Option[][]): Option[] {
  const endingAt = line.tokens.map((): Option[] => []);
  for (const [best] of stretches) endingAt[best!.asked.to]!.push(best!);

  const upTo: { sum: number; last?: Option }[] = [{ sum: 0 }];
  endingAt.forEach((options, at) => {
    let best = upTo[at]!;
    for (const last of options) {
      const sum = upTo[last.asked.from]!.sum + last.score;
      if (sum > best.sum) best = { sum, last };
    }
    upTo.push(best);
  });

  const sequence: Option[] = [];
  for (let { last } = upTo.at(-1)!; last; { last } = upTo[last.asked.from]!) sequence.unshift(last);
  return sequence;
}

/** Cuts a line into foods. A line whose every option is poor still gets the least poor. */
export function cutLine(line: Line, stretches: Option[][]): Cut[] {
  const sequence = bestSequence(line, stretches);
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
