import { View } from 'react-native';
import { fillOf, withOpacity, type Hue } from '@/theme/palettes';
import { radius } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface ProgressBarProps {
  /** What a screen reader calls it. */
  label: string;
  value: number;
  max: number;
  /** `onSolid` is for a bar on the accent. */
  hue?: Hue | 'onSolid';
  height?: number;
}

export function ProgressBar({ label, value, max, hue = 'accent', height = 8 }: ProgressBarProps) {
  const palette = usePalette();
  const percent = max > 0 ? Math.min(100, Math.max(0, (100 * value) / max)) : 0;
  const [fill, track] =
    hue === 'onSolid'
      ? [palette.onSolid, withOpacity(palette.onSolid, 0.28)]
      : [fillOf(palette, hue), palette.inset];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={{ height, borderRadius: radius.round, overflow: 'hidden', backgroundColor: track }}
    >
      <View
        style={{ height, width: `${percent}%`, borderRadius: radius.round, backgroundColor: fill }}
      />
    </View>
  );
}
