import type { IconName } from '@/theme/icons';
import type { Hue } from '@/theme/palettes';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  hue?: Hue;
  value: boolean;
  onChange: (value: boolean) => unknown;
  /** What a tap beside the switch does. */
  onPress?: () => void;
}

export function SwitchRow({ value, onChange, onPress, ...row }: SwitchRowProps) {
  return (
    <ListRow
      {...row}
      onPress={onPress}
      trailing={<Toggle label={row.title} value={value} onChange={onChange} />}
    />
  );
}
