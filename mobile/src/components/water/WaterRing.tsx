import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/theme/usePalette';

export function WaterRing({ drunk, goal, size }: Record<'drunk' | 'goal' | 'size', number>) {
  const palette = usePalette();
  const share = Math.min(drunk / goal, 1);
  const middle = size / 2;
  const ring = { cx: middle, cy: middle, r: size * 0.44, strokeWidth: size * 0.12, fill: 'none' };
  const length = 2 * Math.PI * ring.r;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Water goal"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(share * 100)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.fromTop}>
        <Circle {...ring} stroke={palette.inset} />
        {share > 0 && (
          <Circle
            {...ring}
            stroke={palette.solid}
            strokeLinecap="round"
            strokeDasharray={[share * length, length]}
          />
        )}
      </Svg>
      <Icon name={share === 1 ? 'checkmark' : 'water'} size={size * 0.36} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
