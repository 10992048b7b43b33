import { readBarcode } from '../barcode';
import { fromCatalogue } from '../entries';
import { hasUsualAmount, usualHelping } from '../helpings';
import { foodKey } from '../eatenFoods';
import type { KnownFoods } from '../knownFoods';
import type { Findings, LinePart, Proposal } from './reading';

/** The products for a line that is a barcode, or undefined if it is none. */
export function barcodePart(text: string, known: KnownFoods, findings?: Findings) {
  const code = readBarcode(text);
  if (code.kind === 'invalid') return undefined;
  const listed = findings?.candidates.map(({ food }) => fromCatalogue(food)) ?? [];
  const remembered = 'keys' in code ? known.withBarcode(code.keys)?.food : undefined;

  const proposals = new Map<string, Proposal>();
  for (const found of remembered ? [...listed, remembered] : listed) {
    const mine = known.find(found);
    const food = known.withOwnPortions(mine?.food.source === 'own' ? mine.food : found);
    if (proposals.has(foodKey(food))) continue;
    proposals.set(foodKey(food), {
      food,
      helping: usualHelping(food, mine?.last),
      question: mine?.last || hasUsualAmount(food) ? null : 'How much?',
      unmatched: [],
      respelt: [],
      isMine: mine !== undefined,
    });
  }
  const words = text.trim();
  return { words, name: words, proposals: [...proposals.values()] } satisfies LinePart;
}
