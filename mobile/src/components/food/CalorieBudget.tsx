import type { NutrientTotals } from '@tracker/core/food/nutrients';
import { formatNumber } from '@tracker/core/format';
import { useWindowDimensions } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { kcalLeftText, NUTRIENT_NAMES } from '@/lib/nutrientText';
import { useMe } from '@/store/session';
import { nutrientFigure } from './NutrientStrip';

const MACROS = [
  { key: 'protein', goal: 'proteinGoal', hue: 'good' },
  { key: 'carbs', goal: 'carbGoal', hue: 'second' },
  { key: 'fat', goal: 'fatGoal', hue: 'warn' },
] as const;

/** A day's calories and macros against the player's goals. */
export function CalorieBudget({ totals }: { totals: NutrientTotals }) {
  const me = useMe();
  const macroColumn = { flexGrow: 1, flexBasis: 70 * useWindowDimensions().fontScale };
  const left = me.calorieGoal - totals.kcal;
  return (
    <Column gap="sm">
      <Row spread wrap align="baseline" gap="none">
        <Text variant="figure" tone="accent">
          {formatNumber(totals.kcal)}
          <Text variant="field" tone="muted">{` / ${formatNumber(me.calorieGoal)} kcal`}</Text>
        </Text>
        <Text variant="field" tone={left < 0 ? 'warn' : 'text'}>
          {kcalLeftText(left).replace(' kcal', '')}
        </Text>
      </Row>
      <ProgressBar label="Calories" value={totals.kcal} max={me.calorieGoal} />
      <Row align="flex-end" wrap>
        {MACROS.map(({ key, goal, hue }) => (
          <Column key={key} gap="xs" style={macroColumn}>
            <Text variant="label" tone="muted">
              {`${NUTRIENT_NAMES[key]}\n`}
              <Text variant="chip">{nutrientFigure(totals, key)}</Text>
              {` / ${formatNumber(me[goal])} g`}
            </Text>
            <ProgressBar
              label={NUTRIENT_NAMES[key]}
              value={totals[key] ?? 0}
              max={me[goal]}
              hue={hue}
              height={4}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}
