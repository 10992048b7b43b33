import AxeBuilder from '@axe-core/playwright';
import { visitEveryScreen } from './support/everyScreen';
import { followLink } from './support/links';
import { liveIn } from './support/livedIn';
import { expect, test, TODAY } from './support/test';

const CONTROLS =
  'button, input, [role=button], [role=radio], [role=checkbox], [role=tab], [role=switch], [role=link]';

/** Controls that are too small for a thumb, or that run off the side of the screen. */
const misfits = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .map((control) => ({
          name: control.ariaLabel ?? control.textContent,
          box: control.getBoundingClientRect(),
        }))
        .filter(({ box }) => box.left >= 0 && box.left < innerWidth)
        .filter(({ box }) => box.width < 43.5 || box.height < 43.5 || box.right > innerWidth + 0.5)
        .map(({ name, box }) => `${name} is ${box.width}×${box.height} at ${box.left}`),
    );

async function audit(page, name) {
  // Left alone, the builder would send all of axe to the page again for each audit.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft([...serious, ...(await misfits(page))], name).toEqual([]);
}

test.beforeEach(async ({ page, context, setClock }) => {
  test.slow();
  await context.clearPermissions();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.5074, longitude: -0.163 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await setClock(`${TODAY}T12:30:00Z`);
});

test('every screen is accessible when full, light and 320 points wide', async ({
  newAccount,
  signIn,
  page,
}) => {
  const account = await newAccount({ goalWeightKg: 78 });
  const ids = await liveIn(account, newAccount, TODAY);
  await page.setViewportSize({ width: 320, height: 568 });
  await visitEveryScreen(await signIn(account), ids, (name) => audit(page, name));
});

test('every screen is accessible when empty and dark', async ({ newAccount, signIn, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/');
  await page.getByLabel('Email').waitFor();
  await audit(page, 'sign-in');
  await signIn(await newAccount());
  // The test above launches the app at each address.
  await visitEveryScreen(
    page,
    {},
    (name) => audit(page, name),
    (route) => followLink(page, route),
  );
});
