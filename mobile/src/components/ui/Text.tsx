import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { typeScale } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  center?: boolean;
}

export function Text({ variant = 'body', tone = 'text', center, style, ...rest }: TextProps) {
  const color = usePalette()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typeScale[variant], { color }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
