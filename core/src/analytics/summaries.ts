import { formatCount, formatQuantity, roundTo } from '../format';

/** What a chart's values are in, and to how many places they are shown. */
export interface ChartUnit {
  name: string;
  decimals: number;
}

export const whole = (name: string): ChartUnit => ({ name, decimals: 0 });

export const formatIn = (value: number | undefined, { name, decimals }: ChartUnit) =>
  formatQuantity(value, name, decimals).replace(' %', '%');

export function describeAverage(values: readonly number[], unit: ChartUnit, counted: string) {
  const sum = values.reduce((total, value) => total + value, 0);
  return `Average ${formatIn(sum / values.length, unit)} on ${formatCount(values.length, counted)}`;
}

export function describeTrend(values: readonly number[], unit: ChartUnit) {
  const latest = `Latest ${formatIn(values.at(-1), unit)}`;
  if (values.length < 2) return latest;
  const change = roundTo((values.at(-1) ?? 0) - (values[0] ?? 0), unit.decimals);
  if (change === 0) return `${latest} · no change`;
  return `${latest} · ${change < 0 ? 'down' : 'up'} ${formatIn(Math.abs(change), unit)}`;
}

export const describeGoals = (goals: readonly number[], unit: ChartUnit) =>
  `goal ${new Set(goals).size > 1 ? 'now ' : ''}${formatIn(goals.at(-1), unit)} (dashed)`;
