import { axisTicks } from '@tracker/core/analytics/axis';
import type { ByDate } from '@tracker/core/analytics/daily';
import { formatIn, type ChartUnit } from '@tracker/core/analytics/summaries';
import type { LocalDate } from '@tracker/core/dates';
import { formatNumber } from '@tracker/core/format';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { fillOf, type Hue } from '@/theme/palettes';
import { column } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { DayPicker } from './DayPicker';
import { leftOf, topOf, type Frame } from './frame';
import { Bars, Goals, Trend } from './Marks';

export interface DayChartProps {
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** Consecutive, oldest first; at least one of them has a value. */
  dates: LocalDate[];
  values: ByDate;
  unit: ChartUnit;
  /** Bars start at zero. A trend's axis hugs its values. */
  look: 'bars' | 'trend';
  hue: Hue;
  goalOn?: (date: LocalDate) => number;
}

const HEIGHT = 160;
/** Half a label's height, so that each label sits on its rule. */
const INSET = 8;
/** The screen's gutters, the card's padding and the axis labels. */
const AROUND = 110;

export function DayChart({ summary, dates, values, unit, look, hue, goalOn }: DayChartProps) {
  const palette = usePalette();
  const today = useToday();
  const [tapped, setTapped] = useState<LocalDate>();
  const picked = dates.find((date) => date === tapped);
  const width = Math.min(useWindowDimensions().width, column.maxWidth) - AROUND;
  const pointsOf = (valueOn: (date: LocalDate) => number | undefined) =>
    dates.flatMap((date, x) => {
      const y = valueOn(date);
      return y === undefined ? [] : [{ x, y }];
    });
  const points = pointsOf((date) => values.get(date));
  const goals = goalOn ? pointsOf(goalOn) : [];
  const ticks = axisTicks([
    ...[...points, ...goals].map(({ y }) => y),
    ...(look === 'bars' ? [0] : []),
    ...(unit.name === '%' ? [100] : []),
  ]);
  const frame: Frame = {
    width,
    height: HEIGHT,
    padding: { top: INSET, bottom: INSET, left: INSET / 2, right: INSET / 2 },
    domain: { x: [-0.5, dates.length - 0.5], y: [Math.min(...ticks), Math.max(...ticks)] },
  };
  const Marks = look === 'bars' ? Bars : Trend;

  return (
    <Column gap="sm">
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
              {ticks
                .map((tick) => topOf(tick, frame))
                .map((y) => (
                  <Line
                    key={y}
                    x2={width}
                    y1={y}
                    y2={y}
                    stroke={palette.outline}
                    strokeDasharray="4 6"
                  />
                ))}
              {picked && <Plumb x={leftOf(dates.indexOf(picked), frame)} color={palette.muted} />}
              <Marks points={points} color={fillOf(palette, hue)} frame={frame} />
              {goalOn && <Goals points={goals} color={palette.text} frame={frame} />}
            </Svg>
            <Row spread>
              {[dates[0], dates.at(-1)].map(
                (date, end) => date && <AxisLabel key={end} text={dayLabel(date, today)} />,
              )}
            </Row>
            <DayPicker frame={frame} points={points} onPick={(x) => setTapped(dates[x])} />
          </Column>
        </Row>
      </View>
      {picked && (
        <Text role="status" variant="field" center>
          {dayLabel(picked, today)}:{' '}
          {values.has(picked) ? formatIn(values.get(picked), unit) : 'nothing logged'}
          {goalOn && ` · goal ${formatIn(goalOn(picked), unit)}`}
        </Text>
      )}
    </Column>
  );
}

const Plumb = ({ x, color }: { x: number; color: string }) => (
  <Line x1={x} x2={x} y2={HEIGHT} stroke={color} strokeWidth={1.5} />
);

const AxisLabel = ({ text }: { text: string }) => (
  <Text variant="label" tone="faint" maxFontSizeMultiplier={1.3}>
    {text}
  </Text>
);
