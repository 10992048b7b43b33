import { button, field, press, shown, tap } from './support/controls';
import { followLink } from './support/links';
import { expect, test } from './support/test';

async function addExercise(page, typed, name) {
  await press(page, 'Add exercise');
  await field(page, 'Search exercises').fill(typed);
  await press(page.getByRole('dialog'), name);
}

async function enterSet(page, fields, save = 'Log set') {
  for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
  await press(page, save);
}

function seedBench(account) {
  const at = '2027-03-09T09:00:00Z';
  const sets = [{ exerciseId: 'bench-press', weightKg: 60, reps: 5 }];
  return account.seed('workout', { startedAt: at, endedAt: at, sets }, at);
}

async function benchSixtyFive(page) {
  await press(page, 'Start workout');
  await addExercise(page, 'bench', 'Bench press');
  await expect(field(page, 'Weight')).toHaveValue('60');
  await enterSet(page, { Weight: '65', Reps: '5' });
  await expect(button(page, 'Set 1: 65 kg × 5')).toBeVisible();
  await press(page, 'Finish');
}

test('Acceptance check 4: Personal record', async ({ newAccount, signIn }) => {
  const account = await newAccount();
  await seedBench(account);
  const page = await signIn(account);
  await followLink(page, '/workouts');
  await benchSixtyFive(page);

  await expect(shown(page, 'Personal record: Bench press')).toBeVisible();
  await expect(shown(page, '+55 XP')).toBeVisible();
  expect(await account.me()).toMatchObject({ totalXp: 30 + 55 });
  expect(await account.records('personalRecord')).toContainEqual(
    expect.objectContaining({ exerciseId: 'bench-press', type: 'maxWeight', value: 65 }),
  );

  await press(page, 'Done');
  await tap(page.getByRole('button', { name: /Bench press.*1 record/ }));
  await press(page, 'Delete workout');
  await expect.poll(account.me).toMatchObject({ totalXp: 30 });
  expect(await account.records('personalRecord')).toEqual([]);
  await press(page, 'Undo');
  await expect.poll(account.me).toMatchObject({ totalXp: 85 });

  await tap(page.getByRole('button', { name: /Bench press.*1 record/ }));
  await press(page, 'Edit workout');
  await press(page, 'Set 1: 65 kg × 5');
  await enterSet(page, { Weight: '56' }, 'Save set');
  await press(page, 'Save workout');
  await expect(shown(page, '+30 XP')).toBeVisible();
  await expect(shown(page, '56 kg × 5')).toBeVisible();
  expect(await account.me()).toMatchObject({ totalXp: 60 });
  expect(await account.records('personalRecord')).toEqual([]);
});

test('a workout finished offline gets its record after the sync', async ({
  newAccount,
  signIn,
}) => {
  const account = await newAccount();
  await seedBench(account);
  const page = await signIn(account);
  await followLink(page, '/workouts');
  await expect(shown(page, 'Yesterday')).toBeVisible();
  await page.context().setOffline(true);
  await benchSixtyFive(page);
  await expect(shown(page, 'Records and XP follow once you are back online.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Personal record: Bench press')).toBeVisible();
});

test('a routine is followed in order, in pounds, through a restart', async ({
  newAccount,
  signIn,
}) => {
  const account = await newAccount({ weightUnit: 'lb' });
  const page = await signIn(account);
  await followLink(page, '/workouts');
  await press(page, 'New routine');
  await field(page, 'Name').fill('Legs');
  await press(page, 'Save routine');
  await expect(shown(page, 'A routine needs at least one exercise')).toBeVisible();
  await addExercise(page, 'Sled push', 'Create “Sled push”');
  await tap(page.getByRole('radio', { name: 'Cardio' }));
  await press(page, 'Save exercise');
  await addExercise(page, 'front squats', 'Front squat');
  await press(page, 'Fewer sets of Front squat');
  await press(page, 'Move Front squat up');
  await press(page, 'Save routine');
  await press(page, 'Start Legs');

  await enterSet(page, { Weight: '135', Reps: '101' });
  await expect(shown(page, 'Reps must be between 1 and 100')).toBeVisible();
  await enterSet(page, { Reps: '8' });
  await expect(button(page, 'Set 1: 135 lb × 8')).toBeVisible();
  await page.reload();
  await press(page, 'Set 1: 135 lb × 8');
  await enterSet(page, { Weight: '132,5' }, 'Save set');
  await press(page, 'Log set');
  await expect(shown(page, 'Set 1 · Sled push')).toBeVisible();
  await press(page, 'Log set');
  await expect(shown(page, 'Enter a time or a distance')).toBeVisible();
  await field(page, 'Minutes').fill('2');
  await press(page, 'Finish');
  await press(page, 'Keep going');
  await enterSet(page, { Seconds: '30', Distance: '0.2' });
  await expect(button(page, 'Set 1: 0.2 mi in 2:30')).toBeVisible();
  await press(page, 'Finish');

  await expect(shown(page, '+30 XP')).toBeVisible();
  await expect(shown(page, '132.5 lb × 8')).toHaveCount(2);
  const [routine] = await account.records('routine');
  expect(await account.records('workout')).toMatchObject([
    {
      routineId: routine.id,
      sets: [{ reps: 8 }, { reps: 8 }, { durationSec: 150, distanceM: 322 }],
    },
  ]);

  await press(page, 'Done');
  await press(page, 'Edit Legs');
  await field(page, 'Name').fill('Monday');
  await press(page, 'Save routine');
  await expect(button(page, 'Start Monday')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Legs.*3 sets/ })).toBeVisible();
});

test('a refused workout shows its reason on its row', async ({ newAccount, signIn }) => {
  const account = await newAccount();
  await seedBench(account);
  const page = await signIn(account);
  await followLink(page, '/workouts');
  // As if the app were newer than the server, and knew an exercise that the server does not.
  await page.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData().replace('bench-press', 'unheard-of') }),
  );
  await benchSixtyFive(page);
  await press(page, 'Done');
  await expect(shown(page, 'That exercise does not exist')).toBeVisible();
  await expect(page.getByRole('button', { name: /Bench press/ })).toHaveCount(2);
});
