import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import type { IconName } from '@/theme/icons';
import { fillOf, washOf, type Hue, type Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For icons over the camera or a map, where the theme does not apply. */
  color?: string;
}

/** Icons are decoration: the control around one carries the spoken label. */
export function Icon({ name, size = 20, tone = 'text', color }: IconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}

interface IconSquareProps {
  name: IconName;
  hue?: Hue;
  size?: number;
}

export function IconSquare({ name, hue = 'accent', size = 40 }: IconSquareProps) {
  const palette = usePalette();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: washOf(palette, hue),
      }}
    >
      <Icon name={name} size={size / 2} color={fillOf(palette, hue)} />
    </View>
  );
}
