import type { ScoredName } from './scoredNames';

/** By how much a name may trail the best way to cut the line, and still win by its amount. */
const FURTHEST_BEHIND = { any: 7, bestOfItsWords: 11 };
const MOST_FOR_THE_SAME_WORDS = 10;
/** So that there are alternatives to show, in the line and for each food of it. */
const FEWEST = { inAll: 8, forLikelyWords: 4 };

/** By token: the highest sum of the names that lie wholly before it, and from it on. */
function bestSums(leaders: ScoredName[], tokens: number) {
  const [before, after] = [new Float64Array(tokens + 1), new Float64Array(tokens + 1)];
  const sorted = [...leaders].sort((a, b) => a.match.first - b.match.first);
  for (const { match, score } of sorted) {
    const sum = before[match.first]! + score;
    for (let at = match.last + 1; before[at]! < sum; at++) before[at] = sum;
  }
  for (const { match, score } of sorted.reverse()) {
    const sum = after[match.last + 1]! + score;
    for (let at = match.first; after[at]! < sum; at--) after[at] = sum;
  }
  return { before, after };
}

/** Measuring a food out costs several times what scoring its name does, so the hopeless are left out. */
export function worthMeasuring(rivals: ScoredName[][], tokens: number): ScoredName[] {
  const { before, after } = bestSums(
    rivals.map(([best]) => best!),
    tokens,
  );
  const behind = ({ match, score }: ScoredName) =>
    after[0]! - before[match.first]! - score - after[match.last + 1]!;
  const enough =
    rivals
      .flat()
      .map(behind)
      .sort((a, b) => a - b)[FEWEST.inAll - 1] ?? Infinity;
  return rivals.flatMap((names) =>
    names.filter((name, rank) => {
      if (name.match.nominee.mine) return true;
      if (rank < FEWEST.forLikelyWords && behind(names[0]!) < FURTHEST_BEHIND.any / 2) return true;
      const furthest = FURTHEST_BEHIND[rank === 0 ? 'bestOfItsWords' : 'any'];
      return rank < MOST_FOR_THE_SAME_WORDS && behind(name) <= Math.max(furthest, enough);
    }),
  );
}
