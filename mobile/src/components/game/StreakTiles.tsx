import { formatCount, UNKNOWN } from '@tracker/core/format';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';

interface StreakTilesProps {
  /** Null while the history is being read. */
  current: number | null;
  best: number | null;
  children?: ReactNode;
}

export const inDays = (days: number | null) => (days === null ? UNKNOWN : formatCount(days, 'day'));

export const StreakTiles = ({ current, best, children }: StreakTilesProps) => (
  <Row gap="sm" wrap>
    <StatTile label="Streak" value={inDays(current)} />
    <StatTile label="Best streak" value={inDays(best)} />
    {children}
  </Row>
);
