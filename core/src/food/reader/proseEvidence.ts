// In a sentence, many words that could name a food are only praise, an aside or part of another.
import type { AskedAmount } from './amountSaid';
import { fact, type Evidence } from './evidence';
import { hasUnaskedLead, isAlias, isWhatWasAsked } from './nameFit';
import { makerOf, type NameMatch } from './nameMatch';
import type { Line } from './senses';
import { isAmountWord } from './tokens';

/** In characters. The longer a sentence, the likelier that all its foods have amounts. */
const SHORT_SENTENCE = 70;

export function addProseName(evidence: Evidence, { kinds, tokens, text }: Line, match: NameMatch) {
  const maker = makerOf(match.food);
  const isProperName = (at: number) =>
    kinds[at] === 'rare' || /\p{Lu}/u.test(text[tokens[at]!.start]!);
  const before =
    tokens[match.first - (/^(?:an?|the)$/.test(tokens[match.first - 1]?.word ?? '') ? 2 : 1)];
  evidence.add(fact`prose.${maker}`, 1);
  evidence.add('prose.isWhereItCameFrom', before?.word === 'from' && hasUnaskedLead(match));
  evidence.add(
    'prose.namesake',
    maker !== 'generic' && ![...match.explained.keys()].some(isProperName),
  );
}

export function addProseAmount(
  evidence: Evidence,
  line: Line,
  match: NameMatch,
  asked: AskedAmount,
) {
  const { food, explained, first } = match;
  evidence.add('prose.countedAmongWeighed', line.isWeighed && !asked.unit);
  evidence.add('prose.amountOfAnother', line.kinds.slice(asked.from, first).includes('food'));
  if (asked.counted || asked.unit || asked.holder || asked.size) return;

  // "A nice crunch" has no real amount.
  const isUncommon = makerOf(food) === 'generic' && food.source !== 'starter' && !isAlias(match);
  evidence.add('prose.article.loose', explained.size === 1 && isUncommon && hasUnaskedLead(match));
  evidence.add('prose.ingredientWords', line.tokens[first]!.isIngredient && explained.size);
}

export function addProseWithoutAmount(evidence: Evidence, line: Line, match: NameMatch) {
  const { tokens, isWeighed, firstAmount, text } = line;
  const { food, explained, first, last } = match;
  const isLater = first > firstAmount;
  evidence.add('prose.ingredientWords', tokens[first]!.isIngredient && explained.size);
  evidence.add('amount.missingAmongWeighed', isWeighed && explained.size);
  evidence.add('prose.noAmount.loose', !isWhatWasAsked(match) && !isAlias(match));
  evidence.add('prose.noAmount.later', isLater);
  evidence.add('prose.noAmount.wordy', Math.log(text.length / SHORT_SENTENCE));
  evidence.add('prose.noAmount.beforeAnAmount', isLater && tokens.slice(last).some(isAmountWord));
  evidence.add(fact`prose.noAmount.${makerOf(food)}`, 1);
}
