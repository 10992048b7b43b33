import { typedAmount } from '@tracker/core/amounts';
import { formatQuantity } from '@tracker/core/format';
import { waterEntrySchema } from '@tracker/core/water/water';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { StreakTiles } from '@/components/game/StreakTiles';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormError, FormField, useZodForm } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useMe } from '@/store/session';
import { logWater, useWaterOn, useWaterStreaks, useWaterXp } from '@/store/water';
import { WaterLog } from './WaterLog';
import { WaterRing } from './WaterRing';

const customAmountForm = z.object({
  amountMl: typedAmount(waterEntrySchema.shape.amountMl, { whole: true }),
});

export function WaterScreen() {
  return (
    <Screen title="Water">
      <WaterToday />
      <Row>
        {[250, 500].map((ml) => (
          <Button
            key={ml}
            grow
            label={`+${ml} ml`}
            aria-label={`Add ${ml} ml`}
            repeatable
            onPress={() => logWater(ml)}
          />
        ))}
      </Row>
      <CustomAmount />
      <WaterLog />
    </Screen>
  );
}

function CustomAmount() {
  const form = useZodForm(customAmountForm, { amountMl: '' }, ({ amountMl }, { reset }) =>
    logWater(amountMl).then(() => reset()),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="amountMl"
        label="Custom amount"
        suffix="ml"
        inputMode="numeric"
        onSubmitEditing={form.submit}
        trailing={
          <Button
            look="wash"
            label="Add"
            aria-label="Add the custom amount"
            onPress={form.submit}
          />
        }
      />
      <FormError control={form.control} />
    </>
  );
}

function WaterToday() {
  const today = useToday();
  const { drunk, goal } = useWaterOn(today);
  const nextGoal = useMe().waterGoalMl;
  const streaks = useWaterStreaks(today);
  const { fontScale } = useWindowDimensions();
  const xp = useWaterXp(today);
  return (
    <Card>
      <Row gap="lg" wrap>
        <WaterRing drunk={drunk} goal={goal} size={104} />
        <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale }}>
          <Text variant="figure" tone="accent">
            {formatQuantity(drunk, 'ml')}
          </Text>
          <Text tone="muted">of {formatQuantity(goal, 'ml')}</Text>
          <Text aria-live="polite" variant="field" tone={drunk >= goal ? 'good' : 'text'}>
            {drunk >= goal
              ? `Goal reached${xp ? ` · +${xp} XP` : ''}`
              : `${formatQuantity(goal - drunk, 'ml')} to go`}
          </Text>
        </Column>
      </Row>
      {nextGoal !== goal && (
        <Text variant="note" tone="muted">
          Your new goal of {formatQuantity(nextGoal, 'ml')} starts tomorrow.
        </Text>
      )}
      <StreakTiles {...streaks} />
    </Card>
  );
}
