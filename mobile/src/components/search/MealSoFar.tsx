import type { DiaryMeal } from '@tracker/core/food/entries';
import { totalNutrients } from '@tracker/core/food/nutrients';
import { nutrientFigure } from '@/components/food/NutrientStrip';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MEAL_NAMES } from '@/lib/mealNames';
import { kcalLeftText, kcalText } from '@/lib/nutrientText';
import { useEntries } from '@/store/diary';
import { useMe } from '@/store/session';

/** What the meal has come to, and what is left of its day. */
export function MealSoFar({ date, meal }: DiaryMeal) {
  const day = useEntries(date);
  const eaten = totalNutrients(day.filter((entry) => entry.meal === meal));
  const left = useMe().calorieGoal - totalNutrients(day).kcal;
  const protein = nutrientFigure(eaten, 'protein') + (eaten.protein === null ? '' : ' g');
  return (
    <Row role="region" aria-label="So far" gap="none" spread wrap>
      <Text variant="note" tone="muted">
        <Text variant="chip">{`${MEAL_NAMES[meal]} `}</Text>
        {`${kcalText(eaten.kcal)} · ${protein} protein`}
      </Text>
      <Text variant="note" tone={left < 0 ? 'warn' : 'muted'}>
        {kcalLeftText(left)}
      </Text>
    </Row>
  );
}
