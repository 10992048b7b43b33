import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';

const SHORTCUTS = [
  { label: 'Workout', spoken: 'Add a workout', href: '/workouts' },
  { label: 'Weight', spoken: 'Add your weight', href: '/weight' },
  { label: 'Meal', spoken: 'Add a saved meal', href: '/templates' },
] as const;

export function QuickAdd() {
  return (
    <Row role="group" aria-label="Quick add" gap="sm" wrap>
      {SHORTCUTS.map(({ label, spoken, href }) => (
        <Button
          key={label}
          compact
          look="wash"
          icon="add"
          label={label}
          aria-label={spoken}
          onPress={() => router.navigate(href)}
          style={styles.shortcut}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1 } });
