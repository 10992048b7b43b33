import { Switch } from 'react-native';
import { usePalette } from '@/theme/usePalette';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps) {
  const palette = usePalette();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: palette.solid, false: palette.faint }}
      thumbColor="white"
    />
  );
}
