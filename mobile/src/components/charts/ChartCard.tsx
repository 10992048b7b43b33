import { describeAverage, describeGoals, describeTrend } from '@tracker/core/analytics/summaries';
import { Card } from '@/components/ui/Card';
import { EmptyState, type Action } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';
import { DayChart, type DayChartProps } from './DayChart';

interface ChartCardProps extends Omit<DayChartProps, 'summary'> {
  title: string;
  icon: IconName;
  /** False while the period's records are still being read. */
  isLoaded: boolean;
  /** What the days that have a bar are called. */
  counted?: string;
  /** Offered when there is nothing to draw. */
  add: Action;
}

export function ChartCard(props: ChartCardProps) {
  const { title, icon, isLoaded, counted = 'logged day', add } = props;
  const { hue, dates, values, look, unit, goalOn } = props;
  const logged = dates.flatMap((date) => values.get(date) ?? []);
  const summary =
    isLoaded &&
    logged.length > 0 &&
    [
      look === 'bars' ? describeAverage(logged, unit, counted) : describeTrend(logged, unit),
      ...(goalOn ? [describeGoals(dates.map(goalOn), unit)] : []),
    ].join(' · ');
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="strong">
          {title}
        </Text>
        {summary && (
          <Text variant="note" tone="muted">
            {summary}
          </Text>
        )}
      </Column>
      {!isLoaded && <Spinner />}
      {summary && <DayChart {...props} summary={`${title} chart. ${summary}`} />}
      {isLoaded && !summary && (
        <EmptyState
          icon={icon}
          hue={hue}
          title={`Nothing in the last ${dates.length} days`}
          action={add}
        />
      )}
    </Card>
  );
}
