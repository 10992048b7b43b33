import { StyleSheet, View } from 'react-native';
import { washOf, type Hue } from '@/theme/palettes';
import { radius, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  hue?: Hue;
}

/** Tiles share a `Row` equally. */
export function StatTile({ label, value, hue = 'accent' }: StatTileProps) {
  const backgroundColor = washOf(usePalette(), hue);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor }]}
    >
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="stat" tone={hue}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', gap: 2, padding: space.md, borderRadius: radius.control },
});
