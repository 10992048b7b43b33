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

/** Tiles fill a `Row`, which wraps if their figures need the room. */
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
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    gap: 2,
    padding: space.md,
    borderRadius: radius.control,
  },
});
