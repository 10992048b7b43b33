import { seededRandom } from '../simulation/support/random';
import type { LabelledLine } from './labels';

/** Lists made of single foods, so that a rare food is as welcome in a meal as a common one. */
export function joined(lines: LabelledLine[], count: number): LabelledLine[] {
  const random = seededRandom(3);
  return Array.from({ length: count }, () => {
    const [first, second] = [random.pick(lines)!, random.pick(lines)!];
    const lead = first.line + random.pick([', ', ' and ', ' + ']);
    const foods = second.foods.map((food) => ({
      ...food,
      start: lead.length,
      end: lead.length + food.end,
    }));
    return { line: lead + second.line, foods: [...first.foods, ...foods], group: 'meal' };
  });
}
