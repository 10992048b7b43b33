import { G } from 'react-native-svg';
// By file: the package's index would load two dozen kinds of chart when the first one is drawn.
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';
import { withOpacity } from '@/theme/palettes';

interface MarksProps {
  points: { x: number; y: number }[];
  color: string;
  frame: {
    width: number;
    height: number;
    padding: Record<'top' | 'bottom' | 'left' | 'right', number>;
    domain: Record<'x' | 'y', [number, number]>;
  };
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
      data={points}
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
      {points.length <= MOST_DOTS && (
        <VictoryScatter
          {...inChart}
          {...frame}
          data={points}
          size={3.5}
          style={{ data: { fill: color } }}
        />
      )}
    </>
  );
}
