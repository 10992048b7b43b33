import { formatCount } from '@tracker/core/format';
import { MOST_TARGET_SETS } from '@tracker/core/workouts/workouts';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

interface RoutineItemProps {
  name: string;
  targetSets: number;
  onTargetSets: (targetSets: number) => void;
  /** Left out at either end of the list. */
  onUp?: () => void;
  onDown?: () => void;
  onRemove: () => void;
}

export function RoutineItem({
  name,
  targetSets,
  onTargetSets,
  onUp,
  onDown,
  onRemove,
}: RoutineItemProps) {
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row gap="xs">
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <IconButton icon="close" tone="muted" label={`Remove ${name}`} onPress={onRemove} />
      </Row>
      <Row spread wrap gap="xs">
        <Row gap="xs">
          <IconButton
            look="wash"
            icon="remove"
            repeatable
            label={`Fewer sets of ${name}`}
            disabled={targetSets <= 1}
            onPress={() => onTargetSets(targetSets - 1)}
          />
          <Text variant="row" center aria-live="polite" style={styles.count}>
            {formatCount(targetSets, 'set')}
          </Text>
          <IconButton
            look="wash"
            icon="add"
            repeatable
            label={`More sets of ${name}`}
            disabled={targetSets >= MOST_TARGET_SETS}
            onPress={() => onTargetSets(targetSets + 1)}
          />
        </Row>
        <Row gap="none">
          <IconButton
            icon="arrow-up"
            label={`Move ${name} up`}
            disabled={!onUp}
            onPress={() => onUp?.()}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${name} down`}
            disabled={!onDown}
            onPress={() => onDown?.()}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.xs, paddingRight: space.sm },
  name: { flex: 1 },
  count: { minWidth: 60 },
});
