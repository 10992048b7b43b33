import { tap } from './support/controls';
import { followLink } from './support/links';
import { expect, test } from './support/test';

test('Acceptance check 10: Weekday reminder', async ({ newAccount, signIn, setClock }) => {
  await setClock('2031-03-02T20:00:00Z');
  const page = await signIn(await newAccount());
  await tap(page.getByRole('button', { name: 'Reminders' }));
  await tap(page.getByRole('button', { name: 'Add reminder' }));
  await tap(page.getByRole('radio', { name: 'Water' }));
  await page.getByLabel('Time', { exact: true }).fill('08:00');
  await tap(page.getByRole('checkbox', { name: 'Monday' }));
  await tap(page.getByRole('checkbox', { name: 'Wednesday' }));
  await tap(page.getByRole('button', { name: 'Save reminder' }));
  await expect(page.getByText('08:00 · Mon, Wed')).toBeVisible();
  const notice = page.getByRole('alert').getByRole('button', { name: 'Drink water' });
  await expect(notice).toBeHidden();

  await setClock('2031-03-03T08:00:00Z');
  await tap(notice);
  await expect(page).toHaveURL('/water');
});

test('reminders are kept as they were set', async ({ newAccount, signIn, setClock }) => {
  await setClock('2031-03-02T20:00:00Z');
  const player = await newAccount();
  await player.seed('reminder', { type: 'food', time: '12:30', weekdays: [6], enabled: false });
  const page = await signIn(player);

  await test.step('a reminder that is off is edited, deleted and brought back', async () => {
    const row = page.getByRole('button', { name: /^Log food/ });
    await tap(page.getByRole('button', { name: 'Reminders' }));
    await tap(row);
    await page.getByLabel('Time', { exact: true }).fill('19:15');
    await tap(page.getByRole('button', { name: 'Save reminder' }));
    await expect(row).toContainText('19:15 · Sat');

    await tap(row);
    await tap(page.getByRole('button', { name: 'Delete reminder' }));
    await expect(page.getByText('No reminders yet')).toBeVisible();
    await tap(page.getByRole('button', { name: 'Undo' }));
    await expect(row).toBeVisible();
    await expect
      .poll(() => player.records('reminder'))
      .toMatchObject([{ time: '19:15', enabled: false }]);
  });

  await test.step('a one-time reminder must lie ahead, and then switches itself off', async () => {
    const save = page.getByRole('button', { name: 'Save reminder' });
    await followLink(page, '/reminders/edit');
    await tap(page.getByRole('radio', { name: 'Custom' }));
    await tap(page.getByRole('radio', { name: 'Once' }));
    await tap(save);
    await expect(page.getByText('A custom reminder needs a label')).toBeVisible();
    await expect(page.getByText('That time has passed')).toBeVisible();

    await page.getByLabel('Label').fill('Book a swim');
    await tap(page.getByRole('button', { name: 'Date,' }));
    await tap(page.getByRole('button', { name: 'Monday 3 March 2031' }));
    await tap(save);
    await expect(page.getByRole('switch', { name: 'Book a swim' })).toBeChecked();

    await setClock('2031-03-03T08:00:00Z');
    await expect(page.getByRole('alert').filter({ hasText: 'Book a swim' })).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Book a swim' })).not.toBeChecked();
    await expect
      .poll(() => player.records('reminder'))
      .toMatchObject([{ type: 'food' }, { type: 'custom', enabled: false }]);
  });
});
