/* eslint-disable @typescript-eslint/no-require-imports -- An import would run before Home shows. */

/** Lets Home be drawn first, and taps through between two screens. */
const PAUSE_MS = 50;

/** The router would compile each screen's libraries during the tap that first opens it. */
const LOADERS: (() => unknown)[] = [
  () => require('@/components/food/FoodSearch'),
  () => require('@/components/food/ServingPicker'),
  () => require('@/components/diary/FoodDiary'),
  () => require('@/components/water/WaterScreen'),
  () => require('@/components/habits/HabitDetail'),
  () => require('@/components/weight/WeightScreen'),
  () => require('@/components/workouts/WorkoutsScreen'),
];

/** Runs the everyday screens' modules one at a time. Gives a function that stops it. */
export function preloadScreens() {
  const waiting = [...LOADERS];
  let timer = setTimeout(function loadNext() {
    waiting.shift()?.();
    if (waiting.length > 0) timer = setTimeout(loadNext, PAUSE_MS);
  }, PAUSE_MS);
  return () => clearTimeout(timer);
}
