import { View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { MIN_TARGET, radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** Drawn here, since the system's switch is under 44 points tall and counts a double tap twice. */
export function Toggle({ label, value, onChange }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => {
        haptics.tick();
        return onChange(!value);
      }}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: MIN_TARGET, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: palette.faint },
  on: { alignItems: 'flex-end', backgroundColor: palette.solid },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: palette.onSolid },
}));
