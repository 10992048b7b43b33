import { button, field, heading, press, shown, tab, tap } from './support/controls';
import { row, searchFor } from './support/food';
import { followLink } from './support/links';
import { HURRIED_TAPS, tapHurriedly, tapInQuickTurn } from './support/taps';
import { expect, test } from './support/test';

test.use({ hasOwnWindow: true, hasTouch: true });

const hurry = (page, name) => tapHurriedly(button(page, name));
const holds = (account, kind) => expect.poll(() => account.records(kind));

test('a double tap logs once', async ({ player }) => {
  const { page } = player;

  await test.step('a double tap logs a food once, and only when it was on Save or +', async () => {
    await press(page, 'Scan barcode');
    await field(page, 'Barcode digits').fill('5901234123457');
    await hurry(page, 'Look up');
    await press(page, 'Fix these numbers');
    await field(page, 'Calories').fill('110');
    await hurry(page, 'Save');
    await expect(heading(page, 'Choose a serving')).toBeVisible();
    await holds(player, 'ownFood').toHaveLength(1);
    expect(await player.records('foodEntry')).toEqual([]);

    await hurry(page, 'Save');
    await expect(row(page, 'Vanilla skyr yogurt')).toHaveCount(1);
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Diary');

    await searchFor(page, 'banana');
    await tapHurriedly(button(row(page, 'Banana'), /^Add /));
    await press(page, 'Back');
    await expect(row(page, 'Banana')).toHaveCount(1);
    await holds(player, 'foodEntry').toHaveLength(2);
  });

  await test.step('a double tap invents no set, and keeps the finished workout', async () => {
    const sets = button(page, /^Set \d: 60 kg/);
    await tap(tab(page, 'Workouts'));
    await hurry(page, 'Start workout');
    await hurry(page, 'Add exercise');
    await field(page, 'Search exercises').fill('bench');
    await hurry(page.getByRole('dialog'), 'Bench press');
    await field(page, 'Weight').fill('60');
    await field(page, 'Reps').fill('5');
    await press(page, 'Log set');
    await hurry(page, 'Log set');
    await expect(sets).toHaveCount(2);

    await tap(sets.first());
    await field(page, 'Reps').fill('8');
    await hurry(page, 'Save set');
    await expect(sets).toHaveCount(2);
    await tap(sets.last());
    await hurry(page, 'Delete set');
    await expect(sets).toHaveCount(1);

    await hurry(page, 'Finish');
    await expect(button(page, 'Done')).toBeVisible();
    await holds(player, 'workout').toMatchObject([{ sets: [{ weightKg: 60, reps: 8 }] }]);
  });
});

test('water counts every quick glass, but a double tap saves, undoes or archives once', async ({
  newAccount,
  signIn,
}) => {
  const account = await newAccount();
  const [habit] = await account.seed('habit', { name: 'Stretch', icon: 'leaf' });
  const page = await signIn(account);
  await followLink(page, '/water');
  await hurry(page, 'Add 250 ml');
  await tapInQuickTurn(button(page, 'Add 500 ml'), button(page, 'Add 250 ml'));
  await holds(account, 'waterEntry').toHaveLength(HURRIED_TAPS + 2);
  await hurry(page, 'Undo last');
  await expect(shown(page, /^500 ml to go/)).toBeVisible();
  await field(page, 'Custom amount').fill('330');
  await hurry(page, 'Add the custom amount');
  await expect(shown(page, /^170 ml to go/)).toBeVisible();
  await expect(field(page, 'Custom amount')).toHaveAttribute('aria-invalid', 'false');

  await followLink(page, '/weight');
  await field(page, 'Weight').fill('80');
  await hurry(page, 'Save weight');
  await holds(account, 'weightEntry').toHaveLength(1);
  await expect(field(page, 'Weight')).toHaveAttribute('aria-invalid', 'false');

  await followLink(page, `/habits/${habit.id}`);
  await hurry(page, 'Archive habit');
  await expect(button(page, 'Restore habit')).toBeVisible();
  await holds(account, 'habit').toMatchObject([{ archived: true }]);
});

test('a double tap accepts one friend, keeps a request and deletes no account', async ({
  newAccount,
  signIn,
}) => {
  const [account, stranger] = [await newAccount(), await newAccount()];
  for (const asker of [await newAccount(), await newAccount()]) {
    await asker.call('POST', '/friends/requests', { username: account.username });
  }
  const page = await signIn(account);
  await tapInQuickTurn(tab(page, 'Workouts'), tab(page, 'Friends'));
  const accept = button(page, /^Accept /);
  await expect(accept).toHaveCount(2);
  await tapHurriedly(accept.first());
  await expect(heading(page, 'Your friends')).toBeVisible();
  await expect(accept).toHaveCount(1);

  await field(page, 'Search by username').fill(stranger.username);
  await hurry(page, `Add ${stranger.username}`);
  await expect(button(page, `Cancel the request to ${stranger.username}`)).toBeEnabled();

  await followLink(page, '/settings');
  await hurry(page, 'Delete account');
  await expect(button(page, 'Delete everything')).toBeVisible();
  expect(await account.me()).toMatchObject({ id: account.id });
});
