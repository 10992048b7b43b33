import { formatCount } from '@tracker/core/format';
import type { RunningExercise } from '@tracker/core/workouts/running';
import type { Exercise } from '@tracker/core/workouts/workouts';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeSet } from '@/lib/workoutWords';
import { useMe } from '@/store/session';
import { washOf } from '@/theme/palettes';
import { MIN_TARGET, radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';

interface RunningExerciseCardProps extends RunningExercise {
  exercise: Exercise;
  /** The set that the fields are for, if it is one of this exercise's. */
  openSet: number | null;
  /** With no index, the next set. */
  onOpen: (index?: number) => void;
  onRemove: () => Promise<void>;
}

export function RunningExerciseCard(props: RunningExerciseCardProps) {
  const { exercise, sets, targetSets, openSet, onOpen, onRemove } = props;
  const styles = useStyles();
  const unit = useMe().weightUnit;
  const markers = Array.from(
    { length: Math.max(targetSets, sets.length + 1) },
    (_, index) => sets[index],
  );
  return (
    <Card
      role="group"
      aria-label={exercise.name}
      style={[styles.card, openSet !== null && styles.openCard]}
    >
      <Row gap="xs" style={styles.heading}>
        <Touchable onPress={() => onOpen()} style={styles.name}>
          <Text variant="strong">{exercise.name}</Text>
          <Text variant="note" tone="muted">
            {targetSets > 0
              ? `${sets.length} of ${formatCount(targetSets, 'set')}`
              : formatCount(sets.length, 'set')}
          </Text>
        </Touchable>
        <IconButton
          icon="close"
          tone="muted"
          label={`Remove ${exercise.name}`}
          onPress={onRemove}
        />
      </Row>
      <Row wrap align="flex-start">
        {markers.map((set, index) => (
          <Touchable
            key={index}
            aria-label={`Set ${index + 1}: ${set ? describeSet(set, unit) : 'not logged'}`}
            onPress={() => onOpen(set && index)}
            style={styles.set}
          >
            <View style={[styles.marker, set && styles.logged, index === openSet && styles.open]}>
              {set ? (
                <Icon name="checkmark" tone="good" />
              ) : (
                <Text variant="field" tone={index === openSet ? 'accent' : 'muted'}>
                  {index + 1}
                </Text>
              )}
            </View>
            {set && <Text variant="label">{describeSet(set, unit)}</Text>}
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.sm, paddingTop: space.sm, borderWidth: 2 },
  openCard: { borderColor: palette.solid },
  heading: { marginRight: -space.sm },
  name: { flex: 1, minHeight: MIN_TARGET, justifyContent: 'center' },
  set: { minWidth: MIN_TARGET, minHeight: MIN_TARGET, alignItems: 'center', gap: space.xs },
  marker: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.inset,
  },
  logged: { backgroundColor: washOf(palette, 'good') },
  open: { borderWidth: 2, borderColor: palette.solid },
}));
