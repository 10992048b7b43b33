import { StyleSheet } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { Hue } from '@/theme/palettes';
import { space } from '@/theme/tokens';
import { Button } from './Button';
import { IconSquare } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface EmptyStateProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  /** What to do next. */
  help?: string;
  action?: Action;
}

export function EmptyState({ icon, hue, title, help, action }: EmptyStateProps) {
  return (
    <Column align="center" style={styles.empty}>
      <IconSquare name={icon} hue={hue} size={64} />
      <Column gap="xs" style={styles.words}>
        <Text variant="title" center>
          {title}
        </Text>
        {!!help && (
          <Text tone="muted" center>
            {help}
          </Text>
        )}
      </Column>
      {action && <Button look="wash" compact {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xl, paddingHorizontal: space.lg },
  words: { width: '100%', maxWidth: 320 },
});
