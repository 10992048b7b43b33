import { freshName } from './support/account';
import { tab, tap } from './support/controls';
import { enterCode, expect, test } from './support/test';

test('Acceptance check 1: New account', async ({ page, server }) => {
  await enterCode(page, server, 'ari@example.com');
  await tap(page.getByRole('button', { name: 'Continue' }));
  await expect(page.getByLabel('Goal weight (optional)')).toBeVisible();
  await tap(page.getByRole('button', { name: 'Continue' }));
  await page.getByLabel('Username').fill('ari_9');
  await tap(page.getByRole('button', { name: 'Start tracking' }));

  await expect(page.getByText('Level 1', { exact: true })).toBeVisible();
  await expect(page.getByText('0 XP', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Streak: 0 days')).toBeVisible();

  await page.setViewportSize({ width: 320, height: 568 });
  for (const name of ['Search food', 'Scan barcode']) {
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }

  await tap(tab(page, 'Diary'));
  for (const name of ['Breakfast', 'Lunch', 'Dinner', 'Snack']) {
    await expect(page.getByRole('region', { name })).toContainText(`${name}0 kcal`);
  }
  // Hidden outright, the tab that was left is out of a keyboard's reach too.
  await expect(page.getByLabel('Streak: 0 days')).toBeHidden();
});

test('sign-up names each mistake at its field and keeps what was typed', async ({
  page,
  server,
  newAccount,
  newPage,
}) => {
  const rival = await newAccount();
  const username = freshName();
  const next = page.getByRole('button', { name: 'Continue' });
  await page.goto('/');
  await page.getByLabel('Email').fill(username);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await page.getByLabel('Email').fill(` ${username}@Example.com `);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Look for the code in the terminal')).toBeVisible();
  const code = await server.codeFor(`${username}@example.com`);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByLabel('Calorie goal').fill('20');
  await tap(next);
  await expect(page.getByRole('alert')).toContainText('between 500 and 10,000 kcal');
  await page.getByLabel('Calorie goal').fill('2,400');
  await tap(next);
  await tap(page.getByRole('radio', { name: 'Pounds (lb)' }));
  await page.getByLabel('Goal weight (optional)').fill('30');
  await tap(next);
  await expect(page.getByRole('alert')).toContainText('44.1 to 881.8 lb');
  await page.getByLabel('Goal weight (optional)').fill('150,5');
  await tap(page.getByRole('button', { name: 'Back' }));
  await expect(page.getByLabel('Calorie goal')).toHaveValue('2,400');
  await tap(next);
  await expect(page.getByLabel('Goal weight (optional)')).toHaveValue('150,5');
  await tap(next);

  await page.getByLabel('Username').fill(rival.username.toUpperCase());
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('taken');
  await page.getByLabel('Username').fill(username);
  const saved = page.waitForResponse((answer) => answer.request().method() === 'PATCH');
  await page.keyboard.press('Enter');
  expect(await (await saved).json()).toMatchObject({
    username,
    calorieGoal: 2400,
    proteinGoal: 120,
    weightUnit: 'lb',
    goalWeightKg: expect.closeTo(68.27, 1),
  });
  await expect(page.getByText('Level 1', { exact: true })).toBeVisible();

  await test.step('a second tab says why it cannot start, and starts once the first is closed', async () => {
    const second = await newPage(page.context());
    await second.goto('/');
    await expect(second.getByText('Open in another tab')).toBeVisible();

    await page.close();
    await tap(second.getByRole('button', { name: 'Try again' }));
    await expect(second.getByText('Level 1', { exact: true })).toBeVisible();
  });
});
