import type { LocalDate } from '@tracker/core/dates';
import { totalNutrients } from '@tracker/core/food/nutrients';
import { CalorieBudget } from '@/components/food/CalorieBudget';
import { NutrientStrip } from '@/components/food/NutrientStrip';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useEntries } from '@/store/diary';

const WITHOUT_GOALS = ['fiber', 'sugar', 'sodium'] as const;

export function DaySummary({ date }: { date: LocalDate }) {
  const totals = totalNutrients(useEntries(date));
  return (
    <Card role="region" aria-label="Day total">
      <CalorieBudget totals={totals} />
      <NutrientStrip figures={totals} only={WITHOUT_GOALS} roomy />
      {totals.partial.length > 0 && (
        <Text variant="note" tone="muted">
          + means at least: some foods do not state that figure.
        </Text>
      )}
    </Card>
  );
}
