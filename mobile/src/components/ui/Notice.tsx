import { StyleSheet } from 'react-native';
import { useIsCramped } from '@/hooks/useIsCramped';
import type { IconName } from '@/theme/icons';
import { washOf } from '@/theme/palettes';
import { MIN_TARGET, radius, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import type { Action } from './EmptyState';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  info: { hue: 'accent', symbol: 'information-circle' },
  success: { hue: 'good', symbol: 'checkmark-circle' },
  warning: { hue: 'warn', symbol: 'warning' },
  error: { hue: 'bad', symbol: 'alert-circle' },
} as const;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
}

export function Notice({ kind = 'info', icon, title, message, action }: NoticeProps) {
  const { hue, symbol } = KINDS[kind];
  const backgroundColor = washOf(usePalette(), hue);
  const isCramped = useIsCramped();
  const button = action && (
    <Touchable onPress={action.onPress} style={[styles.action, !isCramped && styles.beside]}>
      <Text variant="field" tone={hue} center={!isCramped}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Row
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? symbol} tone={hue} />
      <Column gap="none" grow style={styles.words}>
        {!!title && <Text variant="field">{title}</Text>}
        <Text variant="note">{message}</Text>
        {isCramped && button}
      </Column>
      {!isCramped && button}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderRadius: radius.control },
  words: { paddingVertical: space.md },
  action: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center' },
  beside: { maxWidth: '40%' },
});
