import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const active = name === current;
          const tone = active ? 'accent' : 'faint';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={active ? icon : `${icon}-outline`} size={22} tone={tone} />
              <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.outline, backgroundColor: palette.card },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
