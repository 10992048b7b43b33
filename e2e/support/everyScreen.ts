import { readdirSync } from 'node:fs';
import { expect } from '@playwright/test';
import { tap } from './controls';

/** These show only after a choice made on another screen. */
const REACHED_BY_TAPS = ['/food/serving', '/food/fix', '/workout/active'];

/** Every signed-in route, read from the app's folders so that a new one is not forgotten. */
const routesWith = (ids) =>
  readdirSync('mobile/src/app/(player)', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
    .map((file) => `/${file.replace(/\(tabs\)\/|\/?index(?=\.tsx)|\.tsx/g, '')}`)
    .map((route) => route.replace(/(\w+)\/\[id\]/, (_, area) => `${area}/${ids[area]}`))
    .filter((route) => !route.endsWith('/undefined') && !REACHED_BY_TAPS.includes(route))
    .sort();

/** Opens each screen in turn and calls `inspect` with a name for it, once it has settled. */
export async function visitEveryScreen(page, ids, inspect, open = (route) => page.goto(route)) {
  async function settled(name) {
    await page.getByRole('heading').first().waitFor();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await inspect(name);
  }
  for (const route of routesWith(ids)) {
    await open(route);
    await settled(
      route
        .replace(/[0-9a-f-]{36}/, 'one')
        .slice(1)
        .replaceAll('/', '-') || 'home',
    );
  }
  await open('/food/search');
  await page.getByRole('textbox').fill('peach');
  const peach = page.getByRole('button', { name: /^Peach/ }).first();
  await peach.waitFor();
  await settled('food-results');
  await tap(peach);
  await page.getByRole('button', { name: 'Fix these numbers' }).waitFor();
  await settled('food-serving');
  await tap(page.getByRole('button', { name: 'Fix these numbers' }));
  await settled('food-fix');
  await open('/workouts');
  await tap(page.getByRole('button', { name: /^Start/ }).first());
  await page.waitForURL('**/workout/active');
  await settled('workout-active');
}
