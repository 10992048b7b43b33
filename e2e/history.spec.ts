import { datesUpTo } from '@tracker/core/dates';
import { button, field, press, shown, tap } from './support/controls';
import { followLink } from './support/links';
import { expect, test } from './support/test';

test('screens reach a history that a launch leaves on disk', async ({ newAccount, signIn }) => {
  const account = await newAccount({ waterGoalMl: 2000 });
  const dates = datesUpTo('2025-03-01', 60);
  const seedEach = (kind, record) => account.seed(kind, dates.map(record));
  await seedEach('weightEntry', (date, day) => ({ date, weightKg: 100 + day }));
  await seedEach('waterEntry', (date) => ({ date, amountMl: 1500 }));
  await seedEach('waterEntry', (date, day) => ({ date, amountMl: day === 17 ? 499 : 500 }));
  const [sled] = await account.seed('exercise', { name: 'Sled push', kind: 'strength' });
  const [, second] = await seedEach('workout', (date, day) => {
    const at = `${date}T09:00:00Z`;
    const sets = [{ exerciseId: day < 2 ? sled.id : 'dip', weightKg: 40 + day, reps: 5 }];
    return { startedAt: at, endedAt: at, sets };
  });
  const page = await signIn(account);
  async function scrollTo(text, rows) {
    await expect(async () => {
      await rows.last().scrollIntoViewIfNeeded();
      expect(await shown(page, text).count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100] });
  }

  await page.goto(`/workout/${second.id}`);
  await expect(shown(page, 'Personal record: Sled push')).toBeVisible();
  await followLink(page, '/water');
  await expect(page.getByRole('group', { name: 'Best streak: 42 days' })).toBeVisible();
  await followLink(page, '/weight');
  await expect(button(page, /\d kg$/).first()).toContainText('159 kg');
  await scrollTo('100 kg', button(page, /\d kg$/));

  await page.goto('/workout/exercises');
  await tap(shown(page, 'Sled push'));
  await expect(shown(page, 'It cannot be deleted')).toBeVisible();

  await page.goto('/workouts');
  await press(page, 'Start workout');
  await press(page, 'Add exercise');
  await field(page, 'Search exercises').fill('sled');
  await press(page.getByRole('dialog'), 'Sled push');
  await expect(field(page, 'Weight')).toHaveValue('41');
  await followLink(page, '/workouts');
  await scrollTo('Sled push', button(page, /1 set/));
});
