import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TABS = [
  { name: 'index', label: 'Home', icon: 'home' },
  { name: 'diary', label: 'Diary', icon: 'nutrition' },
  { name: 'workouts', label: 'Workouts', icon: 'barbell' },
  { name: 'progress', label: 'Progress', icon: 'analytics' },
  { name: 'friends', label: 'Friends', icon: 'people' },
] as const;

interface TabBarProps {
  current: string | undefined;
  onChoose: (name: string) => void;
}

export function TabBar({ current, onChoose }: TabBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab key={tab.name} tab={tab} active={tab.name === current} onChoose={onChoose} />
        ))}
      </View>
    </View>
  );
}

interface TabProps extends Pick<TabBarProps, 'onChoose'> {
  tab: (typeof TABS)[number];
  active: boolean;
}

const Tab = memo(function Tab({ tab: { name, label, icon }, active, onChoose }: TabProps) {
  const styles = useStyles();
  const tone = active ? 'accent' : 'faint';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={active}
      onPress={() => onChoose(name)}
      style={styles.tab}
    >
      <Icon name={active ? icon : `${icon}-outline`} size={22} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.outline, backgroundColor: palette.card },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
