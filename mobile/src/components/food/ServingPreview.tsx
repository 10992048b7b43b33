import type { LocalDate } from '@tracker/core/dates';
import type { MealItem } from '@tracker/core/food/entries';
import { scaleNutrients, totalNutrients } from '@tracker/core/food/nutrients';
import { describeAmount } from '@tracker/core/food/portionLabels';
import { UNKNOWN } from '@tracker/core/format';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { kcalLeftText, kcalText } from '@/lib/nutrientText';
import { useEntries } from '@/store/diary';
import { useMe } from '@/store/session';
import { NutrientStrip } from './NutrientStrip';

interface ServingPreviewProps {
  item: MealItem | undefined;
  /** Absent where the food does not go into the diary. */
  date?: LocalDate;
  /** The id that `item` is saved under, so that it is not counted twice. */
  entryId: string;
}

function LeftOfDay({ date, entryId, kcal }: { date: LocalDate; entryId: string; kcal: number }) {
  const others = useEntries(date, ({ id }) => id !== entryId);
  const left = useMe().calorieGoal - totalNutrients(others).kcal - kcal;
  const day = date === useToday() ? 'today' : 'that day';
  return (
    <Text variant="field" tone={left < 0 ? 'warn' : 'muted'}>
      {`${kcalLeftText(left)} ${day}`}
    </Text>
  );
}

export function ServingPreview({ item, date, entryId }: ServingPreviewProps) {
  const figures = item && scaleNutrients(item, item.servings);
  return (
    <Card role="region" aria-label="Preview">
      <Column gap="none">
        <Row spread wrap align="baseline" gap="xs">
          <Text variant="hero" tone="accent">
            {figures ? kcalText(figures.kcal) : UNKNOWN}
          </Text>
          {!!date && <LeftOfDay date={date} entryId={entryId} kcal={figures?.kcal ?? 0} />}
        </Row>
        <Text variant="note" tone="muted">
          {item ? describeAmount(item) : 'Enter an amount'}
        </Text>
      </Column>
      <NutrientStrip figures={figures} roomy />
    </Card>
  );
}
