import { samplesOf } from '../../upgrade/samples.js';
import { CLUE, SHELF } from '../../../packages/intake/tests/support/files.js';
import { expect, test } from '../support/fixtures.js';

const { readSample, NOW } = samplesOf('1.0.0');

async function chooseFile(app, text, encoding) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Choose a file'),
  ]);
  await chooser.setFiles({
    name: 'data',
    mimeType: 'text/plain',
    buffer: Buffer.from(text, encoding),
  });
}

test('one paste and three taps turn the empty Today into a morning and an evening', async ({
  world,
}) => {
  const app = await world.signedIn();
  const TEXT = 'AM: rinse → SPF 50\nPM:\n1. BHA (Mon/Thu)\n2. Clay mask 1-2x a week\n\nAny advice?';
  await app.tap('Paste a routine');
  await expect(app.field('Your routine')).toBeFocused();
  await app.page.keyboard.insertText(TEXT);
  await expect(app.text(/^Any advice\?$/)).toBeVisible();

  await test.step('nothing is saved while a step is unsure', async () => {
    await app.tap('Add 2 routines');
    await expect(app.text('Choose one before you add this')).toBeVisible();
    expect(await app.account.stored('routine')).toEqual([]);
  });

  await app.tap('Twice a week');
  await app.tap('Add 2 routines');
  for (const title of ['Rinse', 'SPF 50', 'BHA', 'Clay mask'])
    await expect(app.step(title)).toBeVisible();

  await app.tap('Undo');
  await app.tap('Paste a routine');
  await app.field('Your routine').fill('AM: rinse → SPF 50\n\nToodle pip');
  await app.tap('Not a step');
  await expect(app.page.getByRole('group', { name: 'Is Toodle pip a step?' })).toBeHidden();
  await app.tap(/^SPF 50/);
  await app.tap('Leave this step out');
  await app.tap(/^Rinse/);
  await app.checkbox('Evening').click();
  await app.tap('Done');
  await app.tap('Add 2 routines');
  await expect(app.page.getByRole('checkbox')).toHaveCount(2);
  await expect(app.step('Rinse')).toHaveCount(2);
});

test('periods, a shelf and an export come in from files, each once, with Undo', async ({
  world,
}) => {
  await world.travelTo(new Date(NOW).toISOString());
  const app = await world.signedIn();
  await app.tab('Settings');
  await app.tap(/^Bring it in/);

  await app.tap(/^Periods/);
  await chooseFile(app, CLUE.slice(0, -20));
  await expect(app.text('cut off or damaged')).toBeVisible();
  await chooseFile(app, '03/09/2026\n01/10/2026');
  for (const name of ['It is 3 September', 'Add 2 periods', 'Undo', 'Add 2 periods', 'Done'])
    await app.tap(name);
  await app.tap(/^Periods/);
  await chooseFile(app, CLUE);
  await expect(app.heading('No new periods')).toBeVisible();

  for (const name of ['Back', /^Products/]) await app.tap(name);
  await chooseFile(app, `\ufeff${SHELF}`, 'utf16le');
  await expect(app.text('L’Été')).toBeVisible();
  for (const name of ['Add 3 products', 'Done', /^An export/]) await app.tap(name);

  await chooseFile(app, JSON.stringify(readSample('export')));
  await expect(app.text('Morning skincare')).toBeVisible();
  for (const name of ['Add this export', 'Undo', 'Add this export', 'Done', 'Back'])
    await app.tap(name);
  await app.tab('Today');
  await expect(app.text('Morning skincare').first()).toBeVisible();
  await expect
    .poll(async () => (await app.account.stored('completion')).length)
    .toBe(readSample('export').records.completion.filter(({ deletedAt }) => !deletedAt).length);
});
