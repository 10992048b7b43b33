import { View } from 'react-native';
import { MIN_TARGET, radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import type { ToggleProps } from './Toggle';

/** Drawn here, because the target of react-native-web's switch is only as tall as its track. */
export function Toggle({ label, value, onChange }: ToggleProps) {
  const styles = useStyles();
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={value}
      onClick={() => onChange(!value)}
      style={{ height: MIN_TARGET, padding: 0, border: 0, background: 'none', cursor: 'pointer' }}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </button>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: palette.faint },
  on: { alignItems: 'flex-end', backgroundColor: palette.solid },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: palette.onSolid },
}));
