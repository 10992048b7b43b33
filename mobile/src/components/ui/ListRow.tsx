import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { Hue } from '@/theme/palettes';
import { space } from '@/theme/tokens';
import { Icon, IconSquare } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  hue?: Hue;
  /** In place of the icon square. */
  leading?: ReactNode;
  /** A figure at the right, in the accent. */
  value?: string;
  /** Controls at the right, in place of the chevron. They lie beside the row's own target. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  'aria-label'?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, detail, icon, hue, leading, value, trailing, onPress } = props;
  const content = (
    <>
      {leading ?? (icon && <IconSquare name={icon} hue={hue} />)}
      <View style={styles.words}>
        <Text variant="row">{title}</Text>
        {!!detail && (
          <Text variant="note" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="strong" tone="accent">
          {value}
        </Text>
      )}
      {onPress && !trailing && <Icon name="chevron-forward" size={18} tone="faint" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={props['aria-label']} onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
});
