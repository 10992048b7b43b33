import { G, Path } from 'react-native-svg';
// By file: the package's index would load two dozen kinds of chart when the first one is drawn.
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { withOpacity } from '@/theme/palettes';
import { leftOf, topOf, type Frame } from './frame';

interface MarksProps {
  points: { x: number; y: number }[];
  color: string;
  frame: Frame;
}

const WIDEST_BAR = 32;
const MOST_DOTS = 31;

// Drawn straight into the chart's own Svg: VictoryChart would lay the data out several times over.
const inChart = { standalone: false, groupComponent: <G /> };

export function Bars({ points, color, frame }: MarksProps) {
  const [first, last] = frame.domain.x;
  const barWidth = Math.min((0.7 * frame.width) / (last - first), WIDEST_BAR);
  return (
    <VictoryBar
      {...inChart}
      {...frame}
      // A rounded bar of no height would still leave a mark.
      data={points.filter(({ y }) => y > 0)}
      barWidth={barWidth}
      cornerRadius={{ top: barWidth >= 16 ? 4 : 0 }}
      style={{ data: { fill: color } }}
    />
  );
}

export function Trend({ points, color, frame }: MarksProps) {
  return (
    <>
      {points.length > 1 && (
        <VictoryArea
          {...inChart}
          {...frame}
          data={points}
          y0={() => frame.domain.y[0]}
          interpolation="monotoneX"
          style={{ data: { stroke: color, strokeWidth: 2, fill: withOpacity(color, 0.12) } }}
        />
      )}
      {points.length <= MOST_DOTS && <Dots points={points} color={color} frame={frame} />}
    </>
  );
}

/** Each day's goal across that day, stepping where it was changed. */
export function Goals({ points, color, frame }: MarksProps) {
  const steps = points.map(({ x, y }) => `V${topOf(y, frame)}H${leftOf(x + 0.5, frame)}`);
  const d = `M0 ${topOf(points[0]?.y ?? 0, frame)}${steps.join('')}`;
  return (
    <Path
      testID="goal-line"
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={1.5}
      strokeDasharray="8 4"
    />
  );
}

/** One path of round-capped points, where VictoryScatter would render a component for each. */
function Dots({ points, color, frame }: MarksProps) {
  const d = points.map(({ x, y }) => `M${leftOf(x, frame)} ${topOf(y, frame)}h0.01`).join('');
  return <Path d={d} stroke={color} strokeWidth={7} strokeLinecap="round" />;
}
