import { expect, test } from '../support/fixtures.js';
import { routine } from '../support/records.js';

async function sharedLink(world) {
  const changes = routine('Skin', ['Cleanse']);
  const owner = await world.createAccount({ changes });
  const { id } = await owner.createShare(changes[0].record.id);
  return { path: `/s/${id}`, revoke: () => owner.revokeShare(id) };
}

test('a link shows its routine before sign-up, and Add leads there and back, across a reload', async ({
  world,
}) => {
  const { path } = await sharedLink(world);
  const app = await world.openBrowser({ path });
  await expect(app.text('Shared by Ana')).toBeVisible();
  await expect(app.text('Cleanse')).toBeVisible();
  await app.tap('Add to my routines');
  await expect(app.page).toHaveURL(`${path}/add`);
  await app.page.reload();
  await app.signUp('bo@example.com');
  await app.tap('Add to my routines');
  await expect(app.toggle('Active')).not.toBeChecked();

  await app.tap('Back');
  await app.tab('Settings');
  await app.tap(/^Sign out/);
  await app.signIn('bo@example.com');
  await expect(app.page).toHaveURL('/today');
});

test('a dead link says so before sign-up, and promises nothing', async ({ world }) => {
  const { path, revoke } = await sharedLink(world);
  await revoke();
  const app = await world.openBrowser({ path });
  await expect(app.heading('This routine is no longer available.')).toBeVisible();
  await expect(app.button('Add to my routines')).toBeHidden();
  await app.tap('Back');
  await expect(app.button('Sign in')).toBeVisible();
});

test('the privacy page opens by its address, and from Welcome, Settings and the Paywall', async ({
  world,
}) => {
  const app = await world.openBrowser({ path: '/privacy' });
  async function readAndGoBack() {
    await expect(app.text('A browser may keep deleted data in its own files')).toBeVisible();
    await expect(app.page).toHaveURL('/privacy');
    await app.tap('Back');
  }
  await readAndGoBack();

  for (const goOn of [
    () => expect(app.button('Terms of use')).toBeHidden(),
    () => app.signUp('bo@example.com').then(() => app.tab('Settings')),
    () => app.tap(/^Subscription/),
  ]) {
    await goOn();
    await app.tap('Privacy policy');
    await readAndGoBack();
  }
});

test("the host's own policy and terms open beside the app", async ({ world }) => {
  const app = await world.openBrowser({
    async before(context) {
      await context.route('**/own/*', (route) => route.fulfill({ body: 'Our own page' }));
      await context.route('**/legal', (route) => {
        const { origin } = new URL(route.request().url());
        const data = { privacyUrl: `${origin}/own/privacy`, termsUrl: `${origin}/own/terms` };
        return route.fulfill({ json: { success: true, data } });
      });
    },
  });
  for (const [name, path] of [
    ['Terms of use', '/own/terms'],
    ['Privacy policy', '/own/privacy'],
  ]) {
    const opened = app.page.context().waitForEvent('page');
    await app.tap(name);
    await expect(await opened).toHaveURL(path);
  }
});
