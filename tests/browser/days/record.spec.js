import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures.js';
import { check, retitled, routine, taggedProduct } from '../support/records.js';

const product = (name, fields) => taggedProduct({ record: {} }, name, fields)[0];

/** Counts taps, where a filled field is one. */
function tapCounter() {
  const taps = async (...actions) => {
    for (const action of actions) await action();
    taps.count += actions.length;
  };
  return Object.assign(taps, { count: 0 });
}

/** Prints as the browser would, and gives the page's text and its number of sheets. */
async function printed(app, button) {
  const { page } = app;
  await page.evaluate(() => {
    window.isPrinting = false;
    window.print = () => (window.isPrinting = true);
  });
  await app.tap(button);
  await page.waitForFunction(() => window.isPrinting);
  await page.emulateMedia({ media: 'print' });
  const text = await page.locator('body').innerText();
  const pdf = await page.pdf({ format: 'Letter' });
  await page.emulateMedia({ media: null });
  return { text, sheets: pdf.toString('latin1').match(/\/Type \/Page\b/g).length };
}

test('seven steps are tagged in 17 taps, and a search tags its match', async ({ world }) => {
  const titles = ['Cleanse', 'Tone', 'Treat', 'Eyes', 'Moisturise', 'Oil', 'Lips'];
  const shelf = [
    ...['Aloe', 'Argan', 'Avocado'].map((name) => product(name, { status: 'finished' })),
    ...['Gentle cleanser', 'Niacinamide 10%'].map((name) => product(name)),
    ...[...'BCDEFGHIJ'].map((letter) => product(`Sample ${letter}`)),
  ];
  const app = await world.signedIn({ changes: [...routine('Skin', titles), ...shelf] });
  const taps = tapCounter();
  const typed = (title, name) => [
    () => app.field(`Product for ${title}`).fill(name),
    () => app.page.keyboard.press('Enter'),
  ];
  await taps(
    () => app.tap('Cleanse'),
    () => app.tap(/^Tag products/),
    () => app.checkbox(/^Gentle cleanser Suggested/).click(),
    ...typed('Treat', 'niacin'),
    ...['Tone', 'Eyes', 'Moisturise', 'Oil', 'Lips'].flatMap((title) =>
      typed(title, `My ${title}`),
    ),
    () => app.tap('Save products'),
  );
  expect(taps.count).toBeLessThanOrEqual(17);
  await app.tap('Back');
  for (const row of ['Cleanse Gentle cleanser', 'Treat Niacinamide 10%', 'Lips My Lips'])
    await expect(app.button(row)).toBeVisible();
  await expect.poll(async () => (await app.account.stored('stepProduct')).length).toBe(7);
  expect(await app.account.stored('product')).toHaveLength(shelf.length + 5);

  await app.tap('More for Tone');
  await app.tap(/^Edit step/);
  await app.tap(/^Products/);
  const offered = app.page.getByRole('group', { name: 'Products of Tone' }).getByRole('checkbox');
  await expect(offered).toHaveCount(shelf.length + 5);
  await expect(offered.last()).toHaveAccessibleName('Avocado Finished');
  await app.field('Find or add a product').pressSequentially('sample\n');
  await expect(app.text('Several products match')).toBeVisible();
  await app.field('Find or add a product').fill('');
  await app.field('Find or add a product').pressSequentially('niacin\n');
  await expect(app.checkbox('Niacinamide 10%')).toBeChecked();
});

test('a cleanser in four steps tells when it was started, and is replaced once', async ({
  world,
}) => {
  const [morning, evening] = [
    routine('Morning', ['Wash', 'Rinse']),
    routine('Evening', ['First wash', 'Second wash'], { timeSlot: 'evening' }),
  ];
  const steps = [...morning, ...evening].filter(({ type }) => type === 'step');
  const [gel, tag] = taggedProduct(steps[0], 'Gel', { rating: 2 });
  const tags = steps.map(({ record }) => ({
    ...tag,
    record: { ...tag.record, stepId: record.id },
  }));
  const checks = [check(steps[2], '2027-01-12', '21:00'), check(steps[0], '2027-02-27', '07:30')];
  const app = await world.signedIn({
    changes: [...morning, ...evening, gel, ...tags, ...checks, product('Balm', { rating: 5 })],
  });
  const shelved = app.page.getByRole('button', { name: /^(Gel|Balm|Milk) / });

  await app.tab('Shelf');
  await app.tap(/^Sort/);
  await app.tap('By last use');
  await expect(shelved).toHaveText([/Gel.*Last used Saturday/, /Balm/]);
  await app.tap(/^Gel/);
  await expect(app.text('First used').locator('..')).toHaveText('First used12 January');
  await app.tap('Edit');
  await app.tap(/^Dates/);
  await app.field('Opened on').fill('2026-12-20');
  await app.field('Months it keeps once open').fill('3');
  await app.tap('Save product');
  await app.tap('Back');
  await expect(app.button(/^Gel/)).toContainText('Use by 20 March');

  await app.tap(/^Gel/);
  await app.tap('Replace');
  await app.field('Find or add the new product').pressSequentially('Milk\n');
  await app.tap('Replace from today');
  await expect(app.text('No step yet')).toBeVisible();
  await app.tap('Back');
  await app.tap(/^Sort/);
  await app.tap('By rating');
  await expect(shelved).toHaveText([/Balm/, /Gel/, /Milk/]);
  await app.tap(/^Show/);
  await app.tap('Finished');
  await expect(shelved).toHaveText([/Gel/]);

  await app.tab('Today');
  await expect(app.text(/^Milk$/)).toHaveCount(4);
  await app.page.goto('/calendar/2027-02-28');
  await expect(app.text(/^Gel$/)).toHaveCount(4);
});

test('offline and after the trial, March goes on paper and in a file, with notes only if chosen', async ({
  world,
}) => {
  const pills = routine('Steroid', ['5 mg'], { category: 'medications' });
  const longest = Array.from({ length: 24 }, (_, i) => `${i} Crème`.padEnd(80, ' légère'));
  const app = await world.signedIn({
    changes: [
      ...pills,
      ...retitled(pills[1], '10 mg', '2027-03-03'),
      ...['02-28', '03-02', '03-03'].map((day) => check(pills[1], `2027-${day}`, '07:05')),
      ...routine('Skin', longest),
    ],
  });
  await world.travelTo('2027-04-02T09:00:00Z');
  await app.page.goto('/calendar/2027-03-02');
  await app.tap('Add a note');
  await app.field('Tuesday 2 March').fill('Étourdie <b>all day</b>');
  await app.tap('Save note');
  await expect(app.button(/2 March.*has a note/)).toBeVisible();
  await app.page.context().setOffline(true);
  await app.tap('More for 10 mg');
  await app.tap(/^History/);
  await expect(app.text('5 mg from 3 March')).toBeVisible();
  await app.tap('Back');

  await app.tab('Settings');
  await app.tap(/^Report/);
  await app.radio('March 2027').click();
  await app.tap(/^Routines All/);
  await app.tap('Medicines and supplements');
  const { text } = await printed(app, 'Print or save as PDF');
  expect(text).toMatch(/^Self-care record\s+Ana · 1 March 2027 to 31 March 2027/);
  expect(text).toMatch(/without a connection[^]*5 mg\s+Morning · Daily/);
  expect(text).toMatch(/2 Mar 2027\s+0?7:05\s+10 mg[^]*3 Mar 2027\s+0?7:05\s+5 mg/);
  expect(text).not.toMatch(/Feb|Crème|Étourdie|Save as CSV/);

  await app.toggle('Include my notes').click();
  const [file] = await Promise.all([app.page.waitForEvent('download'), app.tap('Save as CSV')]);
  expect(file.suggestedFilename()).toBe('self-care-record.csv');
  expect(await readFile(await file.path(), 'utf8')).toContain(
    '"2027-03-02","2027-03-02 07:05","Done","Steroid","10 mg",,\r\n"2027-03-02",,"Note",,,,"Étourdie <b>all day</b>"',
  );
  await app.tap('Back');
  await expect(app.page.locator('.printed')).toHaveCount(0);

  await app.openRoutine('Skin');
  expect(await printed(app, 'Print this week')).toEqual({
    text: expect.stringContaining(longest.at(-1).trim()),
    sheets: 1,
  });
  await app.tap('Back');
  await app.tab('Calendar');
  await app.tap(/^Your notes/);
  await app.field('Search your notes').fill('etourdie');
  await expect(app.button(/^Tuesday 2 March Étourdie/)).toBeVisible();
  await app.field('Search your notes').fill('rash');
  await expect(app.heading('No note matches')).toBeVisible();
});
