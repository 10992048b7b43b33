import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useToday';
import { localDateNow } from '@/lib/localDate';
import { toggleCheck } from '@/store/habitChecks';
import type { TrackedHabit } from '@/store/habits';
import { useRecordsOn } from '@/store/records';
import { MIN_TARGET } from '@/theme/tokens';

export function HabitToggle({ habit }: { habit: TrackedHabit }) {
  const isDone =
    useRecordsOn('habitCheck', useToday(), ({ habitId }) => habitId === habit.id).length > 0;
  return (
    <Touchable
      role="checkbox"
      aria-label={`${habit.name} done today`}
      aria-checked={isDone}
      onPress={() => toggleCheck(habit.id, localDateNow())}
      style={styles.toggle}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={34}
        tone={isDone ? 'good' : 'faint'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
});
