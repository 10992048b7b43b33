import type { Loggable } from '@tracker/core/food/entries';
import { formatQuantity } from '@tracker/core/format';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { brandToShow } from '@/lib/itemText';

/** "42 kcal per 100 ml", for a food whose weight is known. */
const kcalPerHundredText = ({ kcal, servingAmount, servingUnit }: Loggable) =>
  servingAmount &&
  `${formatQuantity((100 * kcal) / servingAmount, 'kcal', 0)} per 100 ${servingUnit ?? 'g'}`;

/** What the picked food is, and how far its figures can be trusted. */
export function FoodFacts({ food }: { food: Loggable }) {
  const facts = [brandToShow(food), kcalPerHundredText(food)].filter(Boolean).join(' · ');
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="stat">
          {food.name}
        </Text>
        {!!facts && (
          <Text variant="field" tone="accent">
            {facts}
          </Text>
        )}
        {!!food.kcalEstimated && (
          <Text variant="note" tone="warn">
            Calories are estimated from the protein, carbs and fat.
          </Text>
        )}
      </Column>
    </Card>
  );
}
