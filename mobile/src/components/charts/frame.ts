/** A chart's drawing area, under the names that Victory gives its parts. */
export interface Frame {
  width: number;
  height: number;
  padding: Record<'top' | 'bottom' | 'left' | 'right', number>;
  domain: Record<'x' | 'y', [number, number]>;
}

const shareOf = (value: number, [least, most]: [number, number]) =>
  (value - least) / (most - least);

export const leftOf = (x: number, { width, padding, domain }: Frame) =>
  padding.left + shareOf(x, domain.x) * (width - padding.left - padding.right);

export const topOf = (y: number, { height, padding, domain }: Frame) =>
  padding.top + (1 - shareOf(y, domain.y)) * (height - padding.top - padding.bottom);
