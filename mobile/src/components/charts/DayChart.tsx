import { axisTicks } from '@tracker/core/analytics/axis';
import type { ByDate } from '@tracker/core/analytics/daily';
import type { LocalDate } from '@tracker/core/dates';
import { formatNumber } from '@tracker/core/format';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { fillOf, type Hue } from '@/theme/palettes';
import { column } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { topOf, type Frame } from './frame';
import { Bars, Trend } from './Marks';

export interface DayChartProps {
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** Consecutive, oldest first; at least one of them has a value. */
  dates: LocalDate[];
  values: ByDate;
  /** Bars start at zero. A trend's axis hugs its values. */
  look: 'bars' | 'trend';
  hue: Hue;
  goal?: number | null;
}

const HEIGHT = 160;
/** Half a label's height, so that each label sits on its rule. */
const INSET = 8;
/** The screen's gutters, the card's padding and the axis labels. */
const AROUND = 110;

export function DayChart({ summary, dates, values, look, hue, goal }: DayChartProps) {
  const palette = usePalette();
  const today = useToday();
  const width = Math.min(useWindowDimensions().width, column.maxWidth) - AROUND;
  const points = dates.flatMap((date, x) => {
    const y = values.get(date);
    return y === undefined ? [] : [{ x, y }];
  });
  const ticks = axisTicks([
    ...points.map(({ y }) => y),
    ...(goal ? [goal] : []),
    ...(look === 'bars' ? [0] : []),
  ]);
  const frame: Frame = {
    width,
    height: HEIGHT,
    padding: { top: INSET, bottom: INSET, left: INSET / 2, right: INSET / 2 },
    domain: { x: [-0.5, dates.length - 0.5], y: [Math.min(...ticks), Math.max(...ticks)] },
  };
  const across = (value: number) => ({
    x1: 0,
    x2: width,
    y1: topOf(value, frame),
    y2: topOf(value, frame),
  });
  const Marks = look === 'bars' ? Bars : Trend;

  return (
    <View accessible role="img" aria-label={summary}>
      <Row gap="sm" align="flex-start">
        <Column
          gap="none"
          align="flex-end"
          style={{ height: HEIGHT, justifyContent: 'space-between' }}
        >
          {[...ticks].reverse().map((tick) => (
            <AxisLabel key={tick} text={formatNumber(tick)} />
          ))}
        </Column>
        <Column gap="xs" grow>
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${width} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            {ticks.map((tick) => (
              <Line key={tick} {...across(tick)} stroke={palette.outline} strokeDasharray="4 6" />
            ))}
            <Marks points={points} color={fillOf(palette, hue)} frame={frame} />
            {!!goal && (
              <Line
                testID="goal-line"
                {...across(goal)}
                stroke={palette.text}
                strokeWidth={1.5}
                strokeDasharray="8 4"
              />
            )}
          </Svg>
          <Row spread>
            {[dates[0], dates.at(-1)].map(
              (date, end) => date && <AxisLabel key={end} text={dayLabel(date, today)} />,
            )}
          </Row>
        </Column>
      </Row>
    </View>
  );
}

const AxisLabel = ({ text }: { text: string }) => (
  <Text variant="label" tone="faint" maxFontSizeMultiplier={1.3}>
    {text}
  </Text>
);
