import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useToday';
import { haptics } from '@/lib/haptics';
import { localDateOf } from '@/lib/localDate';
import type { TrackedHabit } from '@/store/habits';
import { put, remove, saveRecords } from '@/store/records';
import { showFailure } from '@/store/toast';
import { MIN_TARGET } from '@/theme/tokens';

export function HabitToggle({ habit }: { habit: TrackedHabit }) {
  const isDone = habit.checked.has(useToday());
  function toggle() {
    const check = { habitId: habit.id, date: localDateOf(Date.now()) };
    haptics.tick();
    saveRecords([isDone ? remove('habitCheck', check) : put('habitCheck', check)]).catch(
      showFailure,
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={`${habit.name} done today`}
      aria-checked={isDone}
      onPress={toggle}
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
