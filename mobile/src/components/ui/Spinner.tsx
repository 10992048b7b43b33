import { ActivityIndicator } from 'react-native';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export function Spinner({ label = 'Loading', inline }: { label?: string; inline?: boolean }) {
  return (
    <ActivityIndicator
      aria-label={label}
      color={usePalette().solid}
      size={inline ? 'small' : 'large'}
      style={!inline && { padding: space.xxl }}
    />
  );
}
