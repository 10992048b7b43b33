import { Segmented } from '@/components/ui/Segmented';

const PERIODS = [7, 30, 90].map((days) => ({ value: days, label: `${days} days` }));

export const PeriodSwitcher = (props: { value: number; onChange: (days: number) => void }) => (
  <Segmented label="Period" options={PERIODS} {...props} />
);
