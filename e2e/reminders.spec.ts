import { followLink } from './support/links';
import { expect, test } from './support/test';

test('Acceptance check 10: Weekday reminder', async ({ newAccount, signIn, setClock }) => {
  await setClock('2031-03-02T20:00:00Z');
  const page = await signIn(await newAccount());
  await page.getByRole('button', { name: 'Reminders' }).click();
  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByRole('radio', { name: 'Water' }).click();
  await page.getByLabel('Time', { exact: true }).fill('08:00');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await page.getByRole('button', { name: 'Save reminder' }).click();
  await expect(page.getByText('08:00 · Mon, Wed')).toBeVisible();
  const notice = page.getByRole('alert').getByRole('button', { name: 'Drink water' });
  await expect(notice).toBeHidden();

  await setClock('2031-03-03T08:00:00Z');
  await notice.click();
  await expect(page).toHaveURL('/water');
});

test('reminders are kept as they were set', async ({ newAccount, signIn, setClock }) => {
  await setClock('2031-03-02T20:00:00Z');
  const player = await newAccount();
  await player.seed('reminder', { type: 'food', time: '12:30', weekdays: [6], enabled: false });
  const page = await signIn(player);

  await test.step('a reminder that is off is edited, deleted and brought back', async () => {
    const row = page.getByRole('button', { name: /^Log food/ });
    await page.getByRole('button', { name: 'Reminders' }).click();
    await row.click();
    await page.getByLabel('Time', { exact: true }).fill('19:15');
    await page.getByRole('button', { name: 'Save reminder' }).click();
    await expect(row).toContainText('19:15 · Sat');

    await row.click();
    await page.getByRole('button', { name: 'Delete reminder' }).click();
    await expect(page.getByText('No reminders yet')).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(row).toBeVisible();
    await expect
      .poll(() => player.records('reminder'))
      .toMatchObject([{ time: '19:15', enabled: false }]);
  });

  await test.step('a one-time reminder must lie ahead, and then switches itself off', async () => {
    const save = page.getByRole('button', { name: 'Save reminder' });
    await followLink(page, '/reminders/edit');
    await page.getByRole('radio', { name: 'Custom' }).click();
    await page.getByRole('radio', { name: 'Once' }).click();
    await save.click();
    await expect(page.getByText('A custom reminder needs a label')).toBeVisible();
    await expect(page.getByText('That time has passed')).toBeVisible();

    await page.getByLabel('Label').fill('Book a swim');
    await page.getByRole('button', { name: 'Date,' }).click();
    await page.getByRole('button', { name: 'Monday 3 March 2031' }).click();
    await save.click();
    await expect(page.getByRole('switch', { name: 'Book a swim' })).toBeChecked();

    await setClock('2031-03-03T08:00:00Z');
    await expect(page.getByRole('alert').filter({ hasText: 'Book a swim' })).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Book a swim' })).not.toBeChecked();
    await expect
      .poll(() => player.records('reminder'))
      .toMatchObject([{ type: 'food' }, { type: 'custom', enabled: false }]);
  });
});
