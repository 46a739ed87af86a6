import { samplesOf, storedValues } from '../../upgrade/samples.js';
import { expect, test as base } from '../support/fixtures.js';
import { storeAsFormat1, storedText } from '../support/storage.js';

const { recordedDays, NOW, readSample, sampleDatabase } = samplesOf('1.0.0');

const test = base.extend({
  start: NOW,
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async database({}, provide) {
    const { location, remove } = await sampleDatabase();
    await provide(location);
    await remove();
  },
});

function stepsIn1_0_0(view, date) {
  const { lines } = recordedDays(view).find((day) => day.date === date);
  // As `listed` has them: up to the first comma.
  const titleIn = (line) => line.split(' | ')[4].split(', ')[0];
  return lines.map((line) => (line.endsWith('done') ? '✓ ' : '') + titleIn(line));
}

test('a browser that ran 1.0.0 opens signed in, with its days, drafts and unsynced edits', async ({
  world,
}) => {
  const app = await world.openBrowser({ path: '/health', viewport: { width: 390, height: 2400 } });
  const sample = readSample('device');
  await storeAsFormat1(app, [
    ...storedValues(sample),
    ['session', JSON.stringify(sample.keychain)],
  ]);
  await app.page.route('**/sync', (route) => route.abort());

  await app.page.goto('/today');
  await expect(app.button('Continue editing')).toHaveCount(2);
  for (const date of ['2027-01-15', '2027-03-11', '2027-05-05']) {
    await app.expectDay(date, stepsIn1_0_0('device', date));
  }
  expect(await storedText(app)).not.toMatch('addedOn');

  await app.page.unroute('**/sync');
  await app.sync();
  await app.expectSteps(stepsIn1_0_0('merged', '2027-05-05'));
});
