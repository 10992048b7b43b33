import { Platform, Switch } from 'react-native';
import type { Hue } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  hue?: Hue;
  value: boolean;
  onChange: (value: boolean) => void;
  /** What a tap beside the switch does. */
  onPress?: () => void;
}

export function SwitchRow({ value, onChange, onPress, ...row }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      {...row}
      onPress={onPress}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: palette.solid, false: palette.faint }}
          thumbColor="white"
          {...Platform.select({ web: { activeThumbColor: 'white', style: { height: 26 } } })}
        />
      }
    />
  );
}
