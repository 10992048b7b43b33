import { formatCount, formatQuantity } from '@tracker/core/format';
import { Card } from '@/components/ui/Card';
import { EmptyState, type Action } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';
import { DayChart, type DayChartProps } from './DayChart';

export interface ChartCardProps extends Omit<DayChartProps, 'summary'> {
  title: string;
  unit: string;
  icon: IconName;
  /** Offered when there is nothing to draw. */
  add: Action;
}

function summarise(logged: number[], { look, unit, goal }: ChartCardProps) {
  const sum = logged.reduce((total, value) => total + value, 0);
  const change = (logged.at(-1) ?? 0) - (logged[0] ?? 0);
  const parts =
    look === 'bars'
      ? [
          `Average ${formatQuantity(sum / logged.length, unit, 0)} on ${formatCount(logged.length, 'logged day')}`,
        ]
      : [
          `Latest ${formatQuantity(logged.at(-1), unit, 2)}`,
          logged.length > 1 &&
            `${change < 0 ? 'down' : 'up'} ${formatQuantity(Math.abs(change), unit, 2)}`,
        ];
  return [...parts, goal && `goal ${formatQuantity(goal, unit, 2)} (dashed)`]
    .filter(Boolean)
    .join(' · ');
}

export function ChartCard(props: ChartCardProps) {
  const { title, icon, add, hue, dates, values } = props;
  const logged = dates.flatMap((date) => values.get(date) ?? []);
  const summary = logged.length > 0 && summarise(logged, props);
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
      {summary ? (
        <DayChart {...props} summary={`${title} chart. ${summary}`} />
      ) : (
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
