import { use, type ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { column } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';
import { Text, TextGrowth } from './Text';

/** A little over the mean width of Barlow's small letters and digits, as a share of their size. */
const LETTER_WIDTH = 0.54;

interface LongWordProps extends ComponentProps<typeof Text> {
  variant: keyof typeof typeScale;
  /** The points of the screen's width that gutters and icons take. */
  besides: number;
  children: string;
}

/** A username, say. With large text it grows only as far as its line holds it whole. */
export function LongWord({ besides, ...text }: LongWordProps) {
  const room = Math.min(useWindowDimensions().width, column.maxWidth) - besides;
  const width = text.children.length * LETTER_WIDTH * typeScale[text.variant].fontSize;
  const growth = Math.min(Math.max(1, room / width), use(TextGrowth));
  return <Text {...text} maxFontSizeMultiplier={growth} />;
}
