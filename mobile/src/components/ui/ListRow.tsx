import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { Hue } from '@/theme/palettes';
import { space } from '@/theme/tokens';
import { Icon, IconSquare } from './Icon';
import { Text } from './Text';
import { WholeWords } from './WholeWords';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** For a title that must stay on one line, such as a username. */
  unbroken?: boolean;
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

const ICON_ROOM = 52;
const CHEVRON_ROOM = 30;
const AROUND_WORDS = 4 * space.lg + ICON_ROOM + CHEVRON_ROOM;
/** Left less than this, the words take the line, and what is beside them goes below. */
const LEAST_FOR_WORDS = 90;

export function ListRow(props: ListRowProps) {
  const { title, detail, icon, hue, leading, value, trailing, unbroken, onPress } = props;
  const { fontScale } = useWindowDimensions();
  const mark = leading ?? (icon && <IconSquare name={icon} hue={hue} />);
  const roomWith = (more: number) => !unbroken && { flexBasis: more + LEAST_FOR_WORDS * fontScale };
  const content = (
    <>
      {mark}
      <View style={styles.body}>
        <View style={[styles.words, roomWith(0)]}>
          <WholeWords variant="row" numberOfLines={unbroken ? 1 : undefined} besides={AROUND_WORDS}>
            {title}
          </WholeWords>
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
      </View>
      {onPress && !trailing && <Icon name="chevron-forward" size={18} tone="faint" />}
    </>
  );
  const main = [styles.main, roomWith(mark ? ICON_ROOM : 0)];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={props['aria-label']} onPress={onPress} style={main}>
          {content}
        </Touchable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const line = { flexDirection: 'row', alignItems: 'center' } as const;
const elastic = { flexGrow: 1, flexShrink: 1 };

const styles = StyleSheet.create({
  row: {
    ...line,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
  main: { ...line, ...elastic, minHeight: 56, gap: space.md, paddingVertical: 10 },
  body: { ...line, ...elastic, flexWrap: 'wrap', columnGap: space.md },
  words: { ...elastic, gap: 2 },
  trailing: { ...line, gap: space.sm, paddingVertical: 6 },
});
