const ROUND_STEPS = [1, 2, 5, 10];
const MOST_STEPS = 4;

/** Round values, lowest first, that enclose all of `values`. */
export function axisTicks(values: readonly number[]) {
  const least = Math.min(...values);
  const most = Math.max(...values);
  // A flat line needs some room around it too.
  const [low, high] = least === most ? [Math.max(least - 1, 0), most + 1] : [least, most];
  const rough = Math.max((high - low) / MOST_STEPS, 0.1);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * (ROUND_STEPS.find((each) => each * magnitude >= rough) ?? 10);
  const first = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, i) => (first + i) * step);
}
