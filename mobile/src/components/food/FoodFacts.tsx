import type { Loggable } from '@tracker/core/food/entries';
import { brandLine } from '@tracker/core/food/sources';
import { formatQuantity } from '@tracker/core/format';
import { dotted } from '@tracker/core/text';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { brandToShow } from '@/lib/itemText';

/** "42 kcal per 100 ml", for a food whose weight is known. */
const kcalPerHundredText = ({ kcal, servingAmount, servingUnit }: Loggable) =>
  servingAmount &&
  `${formatQuantity((100 * kcal) / servingAmount, 'kcal', 0)} per 100 ${servingUnit ?? 'g'}`;

function warningAbout({ doubtful, menuYear, kcalEstimated }: Loggable) {
  if (doubtful) return `These numbers look unusual: check the ${menuYear ? 'menu' : 'packet'}.`;
  return kcalEstimated && 'Calories are estimated, not read from a label.';
}

/** What the picked food is, and how far its figures can be trusted. */
export function FoodFacts({ food, children }: { food: Loggable; children?: ReactNode }) {
  const maker = food.menuYear ? brandLine(food) : brandToShow(food);
  const facts = dotted(maker, kcalPerHundredText(food));
  const warning = warningAbout(food);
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
        {!!warning && (
          <Text variant="note" tone="warn">
            {warning}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}
