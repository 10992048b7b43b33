import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { goBack } from '@/lib/navigation';
import { column, MIN_TARGET, space } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen: a title at the left and no way back. */
  tab?: boolean;
  /** One control at the right. */
  action?: ReactNode;
  /** Where Back leads after a link or a reload. Home, unless given. */
  backTo?: Href;
  /** Replaces what Back does, and Android's back button with it. */
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, tab, action, backTo, onBack }: ScreenHeaderProps) {
  useAndroidBack(onBack);
  return (
    <View style={[styles.header, tab && styles.tabHeader]}>
      {!tab && (
        <View style={styles.side}>
          <IconButton icon="arrow-back" label="Back" onPress={onBack ?? (() => goBack(backTo))} />
        </View>
      )}
      <View style={styles.titles}>
        <Text role="heading" variant={tab ? 'heading' : 'title'} center={!tab} numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="note" tone="muted" center={!tab} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.end]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...column,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  tabHeader: { paddingLeft: space.lg },
  // Equal sides keep the title centred until it needs their room.
  side: { flexGrow: 1, flexShrink: 0, flexBasis: 'auto', minWidth: MIN_TARGET },
  end: { flexDirection: 'row', justifyContent: 'flex-end' },
  titles: { flexShrink: 1 },
});
