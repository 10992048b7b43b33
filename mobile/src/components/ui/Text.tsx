import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { typeScale } from '@/theme/typography';
import { themedStyles } from '@/theme/usePalette';

/** How many times its size the system's setting may make text. */
export const FULL_GROWTH = 2;
export const TextGrowth = createContext(FULL_GROWTH);

/** For parts that never scroll away, which at full size would leave no room for the rest. */
export const Unscrolled = ({ children }: { children: ReactNode }) => (
  <TextGrowth value={1.3}>{children}</TextGrowth>
);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  center?: boolean;
}

export function Text({ variant = 'body', tone = 'text', center, style, ...rest }: TextProps) {
  const color = useTones()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={use(TextGrowth)}
      style={[styles[variant], color, center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, center: { textAlign: 'center' } });

const useTones = themedStyles(
  ({ text, muted, faint, accent, second, good, warn, bad, onSolid }) => ({
    text: { color: text },
    muted: { color: muted },
    faint: { color: faint },
    accent: { color: accent },
    second: { color: second },
    good: { color: good },
    warn: { color: warn },
    bad: { color: bad },
    onSolid: { color: onSolid },
  }),
);
