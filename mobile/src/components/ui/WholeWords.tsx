import { use, type ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { column } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';
import { Text, TextGrowth } from './Text';

/** A little over the mean width of Barlow's small letters and digits, as a share of their size. */
const LETTER_WIDTH = 0.54;

interface WholeWordsProps extends ComponentProps<typeof Text> {
  variant: keyof typeof typeScale;
  /** The points of the screen's width that gutters and icons take. */
  besides: number;
  children: string;
}

/** Grows with large text only as far as a line holds its longest word, such as a username. */
export function WholeWords({ besides, ...text }: WholeWordsProps) {
  const room = Math.min(useWindowDimensions().width, column.maxWidth) - besides;
  const letters = Math.max(1, ...text.children.split(' ').map((word) => word.length));
  const width = letters * LETTER_WIDTH * typeScale[text.variant].fontSize;
  const growth = Math.min(Math.max(1, room / width), use(TextGrowth));
  return <Text {...text} maxFontSizeMultiplier={growth} />;
}
