import type { WritableKind } from '@tracker/core/sync/kinds';
import type { Write } from '@tracker/core/sync/protocol';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { localDateOf, localTimeOf } from '@/lib/localDate';
import { goBack } from '@/lib/navigation';
import { discardRefused, retryRefused, useSyncStatus } from '@/store/sync';

const KIND_NAMES: Record<string, string> = {
  ownFood: 'Own food',
  namedPortion: 'Portion',
  foodEntry: 'Food entry',
  codeToLookUp: 'Barcode to look up',
  mealTemplate: 'Meal template',
  waterEntry: 'Water entry',
  weightEntry: 'Weight entry',
  habit: 'Habit',
  habitCheck: 'Habit check',
  exercise: 'Exercise',
  routine: 'Routine',
  workout: 'Workout',
  reminder: 'Reminder',
} satisfies Record<WritableKind, string>;

function titleOf({ kind, op, record }: Write) {
  const name = record.name ?? record.label ?? record.date;
  return `${KIND_NAMES[kind] ?? 'Record'}${op === 'delete' ? ' deletion' : ''}${name ? `: ${name}` : ''}`;
}

async function discard(write: Write) {
  const agreed = await confirm({
    title: 'Discard this change?',
    message: `${titleOf(write)} is only on this device. Discarding it cannot be undone.`,
    confirmLabel: 'Discard change',
    destructive: true,
  });
  if (agreed) await discardRefused(write.id);
}

/** Writes of any kind that the server refused, each with its reason. */
export function RefusedScreen() {
  const refused = useSyncStatus((status) => status.refused);
  const today = useToday();
  return (
    <Screen title="Refused changes" scroll={false}>
      <ScreenList
        data={refused}
        keyExtractor={({ write }) => write.id}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-circle-outline"
            hue="good"
            title="Nothing to review"
            help="A change that the server refuses waits here, with the reason."
            action={{ label: 'Done', onPress: goBack }}
          />
        }
        renderItem={({ item: { write, refusal } }) => (
          <Card>
            <Column gap="xs">
              <Text variant="strong">{titleOf(write)}</Text>
              <Text variant="note" tone="muted">
                {`${dayLabel(localDateOf(write.at), today)}, ${localTimeOf(write.at)}`}
              </Text>
              <Text tone="bad">{refusal}</Text>
            </Column>
            <Row>
              <Button
                grow
                compact
                look="wash"
                label="Try again"
                onPress={() => retryRefused(write.id)}
              />
              <Button grow compact look="outline" label="Discard" onPress={() => discard(write)} />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
