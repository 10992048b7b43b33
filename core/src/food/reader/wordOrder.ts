import { fact, type Evidence } from './evidence';
import { isAlias } from './nameFit';
import { wordsOf, type NameMatch } from './nameMatch';
import { ROLE, ROLE_NAMES } from './nameRoles';
import type { Line } from './senses';
import { isBoundary } from './tokens';
import { KIND_WORDS, UNCOOKED_WORDS } from './wordLists';

const meantAt = ({ explained }: NameMatch, at: number) => explained.get(at)?.sense.meant.at(-1);

/** What was typed before any "with", "on" or comma: its last token, its words, and what it names. */
function typedLead({ tokens, kinds }: Line, match: NameMatch) {
  const words: string[] = [];
  let [end, head] = [match.first, ''];
  for (; end <= match.last && (!isBoundary(tokens[end]) || tokens[end]!.word === 'and'); end++) {
    const word = meantAt(match, end);
    if (word) words.push(word);
    if (word && (kinds[end] !== 'describing' || !head)) head = word;
  }
  return { last: end - 1, words, head };
}

/** Returns whether any word comes earlier in the name than the one typed before it. */
function addNeighbours(evidence: Evidence, match: NameMatch, maker: string) {
  const { inOrder } = wordsOf(match.food);
  let [before, isReordered] = [-1, false];
  for (let at = match.first; at <= match.last; at++) {
    const word = meantAt(match, at);
    const place = word && !UNCOOKED_WORDS.has(word) ? inOrder.indexOf(word) : -1;
    if (place < 0) continue;
    evidence.add(fact`${maker}.inOrder`, before >= 0 && place === before + 1);
    evidence.add(fact`${maker}.outOfOrder`, place < before);
    isReordered ||= place < before;
    before = place;
  }
  return isReordered;
}

/** An English name ends in what the food is: chocolate milk is not milk chocolate. */
export function addWordOrder(evidence: Evidence, line: Line, match: NameMatch, maker: string) {
  const { lead, choices } = wordsOf(match.food);
  const head = lead.at(-1)!;
  const typed = typedLead(line, match);
  const role = match.roles.get(typed.head);
  const isInLead = lead.includes(typed.head);
  const endsInAFood = line.kinds[typed.last] === 'food';
  const isReordered = addNeighbours(evidence, match, maker);
  evidence.add(fact`endsOn.${ROLE_NAMES[role ?? ROLE.related]}`, 1);
  evidence.add(fact`${maker}.endsAlike`, typed.head === head);
  evidence.add(fact`${maker}.inLead`, isInLead);
  evidence.add('name.skipsWhatItIs', endsInAFood && !match.explained.has(typed.last));
  if (typed.head === head || !match.asked.has(head)) return;

  evidence.add('name.reversed', isReordered && isInLead && !choices[0]);
  if (typed.last < match.last) {
    // A hamburger on a bun is no hamburger bun.
    const comesWith = /^(?:with|on|in)$/.test(line.tokens[typed.last + 1]!.word);
    evidence.add('name.isWhatCameWithIt', comesWith && !typed.words.includes(head));
  } else if (maker === 'generic' && endsInAFood && !KIND_WORDS.has(typed.head)) {
    // Nor is a hamburger bun a hamburger on one.
    const isAside = (role ?? ROLE.addition) === ROLE.addition;
    evidence.add('name.endsInAnother', isAside && !isAlias(match));
  }
}
