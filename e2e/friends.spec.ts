import { press, shown, tab, tap } from './support/controls';
import { followLink } from './support/links';
import { expect, test } from './support/test';

const meals = (date, count) =>
  Array.from({ length: count }, () => ({
    date,
    meal: 'lunch',
    name: 'Stew',
    servings: 1,
    kcal: 300,
  }));

test('Acceptance check 9: Nudge limit and deep link', async ({ newAccount, signIn, newPage }) => {
  const [a, b] = [await newAccount(), await newAccount()];
  const pageA = await signIn(a);
  await tap(tab(pageA, 'Friends'));
  await pageA.getByLabel('Search by username').fill(b.username);
  await press(pageA, `Add ${b.username}`);
  await expect(shown(pageA, 'Cancel request')).toBeVisible();

  const pageB = await signIn(b, await newPage());
  await tap(pageB.getByRole('button', { name: /Friend request/ }));
  await press(pageB, `Accept ${a.username}`);
  await expect(pageB.getByRole('heading', { name: 'Your friends' })).toBeVisible();

  await tap(pageA.getByRole('button', { name: new RegExp(`^${b.username}`) }));
  await press(pageA, 'Nudge');
  await expect(shown(pageA, `You nudged ${b.username}`)).toBeVisible();
  await press(pageA, 'Nudge');
  await expect(shown(pageA, /^Already nudged. Try again in 12 hours/)).toBeVisible();

  await tap(pageB.getByRole('button', { name: new RegExp(`^${a.username} nudged you`) }));
  await expect(pageB.getByRole('heading', { name: a.username })).toBeVisible();
  await expect(pageB).toHaveURL(`/player/${a.id}`);
});

test('claims pay, a level-up shows, and friends see it in the feed and on the board', async ({
  newAccount,
  signIn,
  newPage,
  setClock,
}) => {
  await setClock('2027-03-13T09:00:00Z');
  const [a, b] = [await newAccount(), await newAccount()];
  await a.call('POST', '/friends/requests', { username: b.username });
  await b.call('POST', '/friends/requests', { username: a.username });
  await a.seed('foodEntry', meals('2027-03-12', 8), '2027-03-12T09:00:00Z');
  await a.seed('foodEntry', meals('2027-03-13', 8));
  const page = await signIn(a);

  await press(page, 'Claim the daily reward');
  await expect(shown(page, 'Claimed. Come back tomorrow.')).toBeVisible();
  await tap(page.getByRole('button', { name: /^Claim: Log \d foods/ }));
  await expect(shown(page, 'Level up! You reached level 2')).toBeVisible();

  const friendsPage = await signIn(b, await newPage());
  await followLink(friendsPage, '/feed');
  await expect(shown(friendsPage, `${a.username} reached level 2`)).toBeVisible();
  await followLink(friendsPage, '/leaderboard');
  await tap(friendsPage.getByRole('radio', { name: 'Friends' }));
  await expect(friendsPage.getByRole('button', { name: `Rank 1, ${a.username}` })).toBeVisible();
  await expect(
    friendsPage.getByRole('button', { name: `Rank 2, ${b.username} (you), 0 XP` }),
  ).toHaveCount(2);

  await friendsPage.context().setOffline(true);
  await expect(shown(friendsPage, 'Needs connection')).toBeVisible();
});
