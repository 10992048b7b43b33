import type { Loggable } from '../entries';
import type { Helping } from '../helpings';
import { isCanned, saysNoAmount, type AskedAmount } from './amountSaid';
import { fact, type Evidence } from './evidence';
import { kcalIn } from './helpingOption';
import { isWhatWasAsked } from './nameFit';
import { makerOf, type NameMatch } from './nameMatch';
import { isInWrongState } from './option';
import { addProseAmount, addProseWithoutAmount } from './proseEvidence';
import { isDetail } from './reading';
import { styleOf, type Line } from './senses';
import { isAmountWord, isArticle, isBoundary, type Token } from './tokens';

/** What leads to a food with no amount: "made with milk" seldom adds a glass of it. */
function leadTo({ tokens, kinds }: Line, from: number) {
  if (tokens[from]!.isIngredient) return 'making';
  let at = from - 1;
  while (isDetail(kinds[at])) at--;
  const { role = 'break', word } = tokens[at] ?? {};
  if (word === 'some') return word;
  if (word === 'the' || word === 'my') return 'the';
  if (role === 'joiner' && tokens[at - 1]?.asides) return 'wordy';
  if (role !== 'joiner') return role;
  return word === 'with' || word === 'and' || word === 'or' ? word : role;
}

function isLoneWeight(tokens: Token[], from: number) {
  const at = tokens[from]?.role === 'comma' ? from + 1 : from;
  return (
    tokens[at]?.role === 'number' && tokens[at + 1]?.role === 'unit' && isBoundary(tokens[at + 2])
  );
}

/** A glass or a pint of something that is no drink. */
export const poursASolid = ({ holder, unit }: AskedAmount, { servingUnit }: Loggable) =>
  servingUnit !== 'ml' && ((holder?.family === 'vessel' && !holder.g) || unit?.name === 'pint');

/** Whether the amount's words, and any word for raw or cooked, suit this food. */
export function addWordingEvidence(
  evidence: Evidence,
  line: Line,
  match: NameMatch,
  asked: AskedAmount,
) {
  const { tokens, kinds } = line;
  let hasAmount = false;
  for (let at = asked.from; at <= asked.to; at++) {
    const token = tokens[at]!;
    const side = at < match.first ? 'before' : at > match.last ? 'after' : 'inside';
    if (side !== 'inside' && kinds[at]) evidence.add(fact`amount.${side}.past.${kinds[at]}`, 1);
    if (match.explained.has(at) || !isAmountWord(token)) continue;
    if (token.role === 'holder' && !asked.holder) continue;
    evidence.add(fact`amount.${side}.${isArticle(token) ? 'article' : token.role}`, 1);
    hasAmount = true;
  }
  const isWholePhrase =
    !kinds[asked.from - 1] && !kinds[asked.to + 1] && !kinds[match.first - 1] && match.isComplete;
  evidence.add(
    fact`${styleOf(line)}.wholePhrase.${hasAmount ? 'counted' : 'uncounted'}`,
    isWholePhrase,
  );
  evidence.add('size.ofAWeight', Boolean(asked.size && asked.unit?.g));
  evidence.add('amount.twice', asked.given > 1);
  evidence.add('amount.beforeAName', asked.to > match.last && Boolean(kinds[asked.to + 1]));
  // In dictation, "wings 10 grapes" counts the grapes.
  const endsInACount = tokens[asked.to]!.role === 'number' && asked.to === match.last + 1;
  evidence.add('count.beforeAName', endsInACount && Boolean(kinds[asked.to + 1]));
  const isOnBothSides =
    asked.from < match.first &&
    tokens
      .slice(match.last + 1, asked.to + 1)
      .some(({ role }) => role === 'number' || role === 'size');
  evidence.add(
    'amount.takesTheNextOne',
    isOnBothSides && !isBoundary(tokens[asked.to + 1]) && !line.isProse,
  );
  evidence.add('amount.strandsAWeight', !asked.unit && isLoneWeight(tokens, asked.to + 1));
  if (!hasAmount)
    evidence.add(fact`${styleOf(line)}.noAmount.after.${leadTo(line, asked.from)}`, 1);
  if (line.isProse)
    (hasAmount ? addProseAmount : addProseWithoutAmount)(evidence, line, match, asked);

  const { state = 'ready', counterpartId } = match.food;
  const form = state === 'ready' && counterpartId ? 'cooked' : state;
  const sort = asked.unit?.g ? 'weighed' : asked.unit ? 'spooned' : 'counted';
  if (form !== 'ready' && !asked.state) evidence.add(fact`${form}.for.${sort}`, 1);
  evidence.add('state.wrong', isInWrongState({ asked, match }));
  const hasCookedForm = state === 'raw' || (state === 'dry' && counterpartId !== undefined);
  evidence.add(
    'state.uncookedAsAsked',
    asked.state === 'uncooked' && hasCookedForm && isWhatWasAsked(match),
  );
  evidence.add(
    'state.cookedUnsaid',
    asked.state === 'cooked' && form === 'cooked' && tokens[match.first - 1]?.word === 'cooked',
  );
  evidence.add('holder.canned', isCanned(asked) && match.roles.has('canned'));
  evidence.add(fact`${makerOf(match.food)}.${sort}`, 1);
  if (state !== 'ready' && !asked.state) evidence.add(fact`${makerOf(match.food)}.${state}`, 1);
  evidence.add('amount.poursASolid', poursASolid(asked, match.food));
  // Packets seldom say that they are dry, but nothing cooked in water is this rich.
  const isRich = (match.food.carbs ?? 0) / (match.food.servingAmount ?? Infinity) > 0.55;
  evidence.add('rich.for.cooked', isRich && asked.state === 'cooked');
}

const beyond = (value: number, limit: number) => Math.max(0, Math.log(value / limit));

/** Foods of one sort are eaten in like amounts. With each, its usual weight. */
function sortOf({ kcal, protein, servingAmount, servingUnit }: Loggable): [string, number] {
  const density = kcal / (servingAmount ?? 1);
  if (density > 3.3) return ['dense', 40];
  if (servingUnit === 'ml') return density > 1.2 ? ['strong', 60] : ['drink', 300];
  const isMain = (protein ?? 0) / (servingAmount ?? 1) > 0.05 && density < 2.5;
  return isMain ? ['main', 200] : density < 2 ? ['light', 150] : ['rich', 90];
}

/** People seldom eat thousands of calories of one food, or name a dish and mean a spoonful. */
export function addSizeEvidence(
  evidence: Evidence,
  food: Loggable,
  helping: Helping,
  asked: AskedAmount,
) {
  if (asked.unit) return;
  const kcal = kcalIn(food, helping);
  const weight = helping.quantity * (helping.measure.amount ?? 0);
  const isOneHelping = saysNoAmount(asked);
  const typed = isOneHelping ? 'helping' : (asked.quantity ?? 1) < 1 ? 'part' : 'count';
  evidence.add(fact`${typed}.kcal.high`, beyond(kcal, 600));
  const trust = makerOf(food) === 'generic' && !helping.measure.estimated ? 'published' : 'other';
  // Some foods really are had by the spoonful.
  const most = trust === 'published' ? 1 : Infinity;
  evidence.add(fact`${typed}.${trust}.kcal.low`, Math.min(most, beyond(150, kcal + 20)));
  evidence.add(fact`${typed}.kcal`, Math.log1p(kcal / 150) - Math.LN2);
  evidence.add(fact`${typed}.weight.high`, beyond(weight, 500));
  if (!isOneHelping || weight === 0) return;
  const [sort, usual] = sortOf(food);
  evidence.add(fact`helping.${trust}.${sort}.light`, Math.min(most, beyond(usual, weight)));
  evidence.add(fact`helping.${sort}.heavy`, beyond(weight, usual));
}
