import { button, field, press, region, shown } from './support/controls';
import { row, searchFor } from './support/food';
import { holdBack } from './support/holdBack';
import { endWaits } from './support/steadyBrowser';
import { expect, test } from './support/test';

/** Runs in the page, where each key is due before the app's pause however long the last one took. */
async function typeBriskly(input: HTMLElement, text: string) {
  input.focus();
  for (const key of text) {
    const nextKey = new Promise((due) => setTimeout(due, 20));
    document.execCommand('insertText', false, key);
    await nextKey;
  }
}

test('search keeps up with the typing, and with what was logged', async ({ player, faults }) => {
  const { page } = player;

  await test.step('a slow search can be cancelled, a late answer is dropped, and the list pages', async () => {
    const release = await holdBack(page, /q=chi$/);
    await Promise.all([page.waitForRequest(/q=chi$/), searchFor(page, 'chi')]);
    await endWaits(page);
    await expect(page.getByRole('progressbar', { name: 'Searching' })).toBeVisible();
    await press(page, 'Cancel search');
    await expect(shown(page, 'Search cancelled')).toBeVisible();

    await press(page, 'Try again');
    await field(page, 'Search foods').fill('chicken');
    await expect(page.getByRole('group').first()).toContainText(/chicken/i);
    const forChicken = await page.getByRole('group').first().innerText();
    release();
    await page.unrouteAll({ behavior: 'wait' });
    await expect(page.getByRole('group', { name: /chips|chili/i })).toHaveCount(0);
    expect(await page.getByRole('group').first().innerText()).toBe(forChicken);

    // Tapped in the same instant as the next key, the + of the earlier text does nothing.
    await button(page.getByRole('group').first(), /^Add /).evaluate((add: HTMLElement) =>
      addEventListener('input', () => setTimeout(() => add.click()), { once: true }),
    );
    const asked: (string | null)[] = [];
    await page.route('**/foods/read?*', (route) => {
      asked.push(new URL(route.request().url()).searchParams.get('q'));
      return route.fulfill({ status: 500 });
    });
    await field(page, 'Search foods').evaluate(typeBriskly, ' noodle soup');
    await expect.poll(() => asked.at(-1)).toBe('chicken noodle soup');
    await expect(shown(page, 'The server is not working')).toBeVisible();
    await expect(shown(page, 'Needs connection')).toHaveCount(0);
    await expect(page.getByRole('group')).toHaveCount(0);
    await expect(region(page, 'So far')).toContainText(' 0 kcal');
    expect(asked.length).toBeLessThan(' noodle soup'.length);
    await page.unrouteAll({ behavior: 'wait' });

    const pagesAnswered: string[] = [];
    page.on('response', (answer) => pagesAnswered.push(answer.url()));
    await field(page, 'Search foods').fill('c');
    await press(page, 'More results');
    await expect(async () => {
      await page.getByRole('group').last().hover();
      expect(pagesAnswered).toContainEqual(expect.stringMatching(/q=c&page=2/));
    }).toPass({ intervals: [200] });
    expect(faults.splice(0).filter((fault) => !fault.includes('status of 500'))).toEqual([]);
    await press(page, 'Back');
  });

  await test.step('search puts a logged food first, treats any text as text, and undoes a quick add', async () => {
    const search = field(page, 'Search foods');
    const first = page.getByRole('group').first();
    await searchFor(page, 'skyr');
    await press(page, 'Add Vanilla skyr yogurt');
    await expect(row(page, 'Vanilla skyr yogurt').getByLabel('Added')).toBeVisible();
    // The words are left selected, so the next food is typed straight over them.
    await page.keyboard.type('yog');
    await expect(search).toHaveValue('yog');
    await expect(row(page, 'Yogurt, plain')).toBeVisible();
    await expect(first).toContainText('Vanilla skyr yogurt');
    await expect(row(page, 'Vanilla skyr yogurt')).toHaveCount(1);
    await press(page, 'Undo');
    await expect(row(page, 'Vanilla skyr yogurt').getByLabel('Added')).toHaveCount(0);

    for (const text of ['"', '*', 'AND', 'NEAR(', '%', '🍑', '7up', '2% milk', '5 hour energy']) {
      const answered = page.waitForResponse(
        (to) => new URL(to.url()).searchParams.get('q') === text,
      );
      await search.fill(text);
      expect((await answered).status()).toBe(200);
    }
    await search.fill('   ');
    await expect(shown(page, 'What did you eat?')).toBeVisible();

    await search.fill('150g rice');
    await expect(first).toContainText('· 150 g');
    await search.fill('0 49000 00634 6');
    await expect(first).toContainText('Classic cola');
    await search.fill('bananna');
    await expect(shown(page, '‘bananna’ read as ‘banana’')).toBeVisible();

    // An unsure row cannot log, and its question costs one tap more.
    await search.fill('zzqxv rice');
    const unsure = page.getByRole('group').filter({ hasText: 'No match for ‘zzqxv’' }).first();
    await expect(unsure).toBeVisible();
    await expect(button(unsure, /^Add /)).toHaveCount(0);
    await press(unsure, /^Check /);
    await expect(region(page, 'Or did you mean')).toBeVisible();
    await press(page, 'Save and add more');
    await expect
      .poll(() => player.records('foodEntry'))
      .toMatchObject([{ name: expect.stringMatching(/rice/i) }]);

    await search.fill('zzqxv');
    await press(page, 'Enter it manually');
    await expect(field(page, 'Name')).toHaveValue('Zzqxv');
  });
});
