import { distance } from '../measures/measure';
import type { Lender, LikeFood } from './lenders';

/** Amounts within this of each other, about 1.7 times, count as agreeing. */
const AGREEING = 0.55;
/** Foods this little alike have hardly a word in common, so more of them must agree. */
const FAINT_LIKENESS = 0.12;

// Cubed, so that one near twin outvotes several distant cousins.
const voteOf = ({ likeness }: LikeFood) => likeness * likeness * likeness;

const votesOf = (likes: LikeFood[]) => likes.reduce((sum, like) => sum + voteOf(like), 0);

/** The share of the like foods for which `holds`; 0 if there are none. */
export function shareOf(likes: LikeFood[], holds: (lender: Lender) => unknown): number {
  let ayes = 0;
  for (const like of likes) if (holds(like.lender)) ayes += voteOf(like);
  return ayes && ayes / votesOf(likes);
}

/**
 * The like food with the middle value, provided that `leastShare` of them have a value and that
 * most of those are near it.
 */
export function middleLender(
  likes: LikeFood[],
  valueOf: (lender: Lender) => number | null | undefined,
  leastShare: number,
): Lender | undefined {
  const voters: { lender: Lender; value: number; vote: number }[] = [];
  let cast = 0;
  for (const like of likes) {
    const value = valueOf(like.lender);
    if (!value) continue;
    voters.push({ lender: like.lender, value, vote: voteOf(like) });
    cast += voteOf(like);
  }
  const isFaint = (likes[0]?.likeness ?? 0) < FAINT_LIKENESS;
  if (voters.length < (isFaint ? 2 : 1) || cast < leastShare * votesOf(likes)) return;

  let below = 0;
  voters.sort((a, b) => a.value - b.value);
  const middle = voters.find(({ vote }) => (below += vote) >= cast / 2)!;
  const leastAgreeing = isFaint ? 0.75 : 0.5;
  const agreeing = voters.filter(({ value }) => distance(value, middle.value) < AGREEING);
  return agreeing.reduce((sum, { vote }) => sum + vote, 0) >= cast * leastAgreeing
    ? middle.lender
    : undefined;
}
