import { typedAmount } from '@tracker/core/amounts';
import { waterGoalDates } from '@tracker/core/analytics/daily';
import { formatCount, formatQuantity } from '@tracker/core/format';
import { streaksOf } from '@tracker/core/game/streaks';
import { waterEntrySchema } from '@tracker/core/water/water';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormError, FormField, useZodForm } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useRecordList } from '@/store/records';
import { useMe } from '@/store/session';
import { showFailure } from '@/store/toast';
import { logWater, useWaterByDate, useWaterXp } from '@/store/water';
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
            onPress={() => logWater(ml).catch(showFailure)}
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
  const byDate = useWaterByDate();
  const goal = useMe().waterGoalMl;
  const drunk = byDate.get(today) ?? 0;
  const streak = streaksOf(waterGoalDates(byDate, goal, useRecordList('pastWaterGoal')), today);
  const xp = useWaterXp(today);
  return (
    <Card>
      <Row gap="lg">
        <WaterRing drunk={drunk} goal={goal} size={104} />
        <Column gap="xs" grow>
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
      <Row>
        <StatTile label="Streak" value={formatCount(streak.current, 'day')} />
        <StatTile label="Best streak" value={formatCount(streak.best, 'day')} />
      </Row>
    </Card>
  );
}
