import Papa from 'papaparse';
import { addTime } from '../../src/store/edits/completions.js';
import { changeCycleSettings, logPeriod } from '../../src/store/edits/cycle.js';
import { saveDayNote } from '../../src/store/edits/dayNotes.js';
import { collectReport } from '../../src/store/history/report.js';
import { checkpointReached } from '../../src/store/slices/sync.js';
import { dateWithYear, dayAndMonth, timeOfDay } from '../../src/text/dates.js';
import { reportCsv } from '../../src/text/print/reportCsv.js';
import { MAY_LACK, reportPage } from '../../src/text/print/reportPage.js';
import { aloneDevice, OFFLINE } from './support/aloneDevice.js';
import {
  addProduct,
  addRoutine,
  editStep,
  entriesOn,
  march,
  removeStep,
  toggle,
} from './support/person.js';

const MARCH = { from: march(1), to: march(31) };
const reportOf = (device, choices) => device.dispatch(collectReport({ ...MARCH, ...choices }));

const rowsOf = (report) =>
  Papa.parse(reportCsv(report, 'en'), { skipEmptyLines: true }).data.slice(1);
const wordsOn = (report) => reportPage(report).body.replace(/<[^>]*>/g, '');

/** A dose that is lowered on 3 March, beside skincare, a note and a period. */
async function withMedicine() {
  const device = await aloneDevice();
  const productIds = [addProduct(device, 'Prednisolone')];
  const steps = [{ title: '10 mg', note: 'With food', productIds }, 'Gel'];
  const fields = { name: 'Steroid', category: 'medications', timeSlot: 'evening' };
  const { id, stepIds } = addRoutine(device, steps, fields);
  const [dose, gel] = stepIds;
  const [cleanse] = addRoutine(device, ['Cleanse']).stepIds;
  device.goTo('2027-03-01T21:30Z');
  for (const stepId of [dose, gel, cleanse]) await toggle(device, stepId);
  device.goTo('2027-03-03T00:20Z');
  await toggle(device, dose, march(2));
  editStep(device, dose, { title: '5 mg' });
  removeStep(device, gel);
  device.goTo(5);
  await toggle(device, dose, march(3));
  const entry = (await entriesOn(device, march(3))).find(({ stepId }) => stepId === dose);
  device.dispatch(addTime(entry, { date: march(3), time: '14:10' }));
  device.dispatch(saveDayNote({ date: march(4), text: 'Dizzy', opened: [] }));
  device.dispatch(changeCycleSettings({ enabled: true }));
  device.dispatch(logPeriod(march(2)));
  return { device, id, dose };
}

test('a report has what the chosen routines did by day, with the titles and times of then', async () => {
  const { device, id } = await withMedicine();
  const done = (day, at, title, product = 'Prednisolone') => [
    march(day),
    at,
    'Done',
    'Steroid',
    title,
    product,
    '',
  ];
  const report = await reportOf(device, { routineIds: [id] });
  expect(rowsOf(report)).toEqual([
    done(1, '2027-03-01 21:30', '10 mg'),
    done(1, '2027-03-01 21:30', 'Gel', ''),
    done(2, '2027-03-03 00:20', '10 mg'),
    done(3, '2027-03-03 14:10', '5 mg'),
    done(3, '', '5 mg'),
  ]);
  expect(wordsOn(report)).toMatch(/next day[^]*10 mg/);
  expect(wordsOn(report)).not.toMatch(/Cleanse|Skincare/);
  const oneDay = await reportOf(device, { from: march(2), to: march(2) });
  expect(rowsOf(oneDay)).toEqual([done(2, '2027-03-03 00:20', '10 mg')]);
});

test('its list gives the time of a step that has one', async () => {
  const device = await aloneDevice();
  addRoutine(device, [{ title: 'Antibiotic', reminderTime: '15:00' }]);
  expect(wordsOn(await reportOf(device))).toContain(`Antibiotic, ${timeOfDay('15:00')}`);
});

test("its list is today's, in words, and says what is planned to change", async () => {
  const { device, dose } = await withMedicine();
  const scheduleOverride = { kind: 'everyNDays', intervalDays: 2, anchorDate: march(6) };
  editStep(device, dose, { title: '2 mg', scheduleOverride, appliesFrom: 'tomorrow' });
  const [list] = wordsOn(await reportOf(device)).split('What was done');
  const tomorrow = dayAndMonth(march(6), march(5));
  expect(list).toContain(`Routines on ${dateWithYear(march(5))}`);
  expect(list).toContain(
    `5 mg\nEvening · DailyPlanned: 2 mg from ${tomorrow}Planned: Every other day from ${tomorrow}`,
  );
  expect(list).not.toMatch(/Gel|10 mg/);
});

test('notes and period dates are in it only when they are chosen', async () => {
  const { device } = await withMedicine();
  const found = async (choices) => {
    const report = await reportOf(device, choices);
    return [wordsOn(report), reportCsv(report)].map(
      (text) => text.match(/Dizzy|With food|Period started/g) ?? [],
    );
  };
  expect(await found()).toEqual([[], []]);
  expect(await found({ withNotes: true })).toEqual([['With food', 'Dizzy'], ['Dizzy']]);
  expect(await found({ withPeriods: true })).toEqual([['Period started'], ['Period started']]);
});

test('offline it is still made, and page and file both say what may be missing', async () => {
  const { device } = await withMedicine();
  const warnings = async () => {
    const report = await reportOf(device);
    expect(report.days).toHaveLength(3);
    return [wordsOn(report), reportCsv(report)].map((text) =>
      Object.keys(MAY_LACK).find((gap) => text.includes(MAY_LACK[gap])),
    );
  };
  expect(await warnings()).toEqual([undefined, undefined]);
  device.api.sync = () => Promise.reject(OFFLINE);
  expect(await warnings()).toEqual(['latest', 'latest']);
  device.dispatch(checkpointReached({ hasHistory: false }));
  expect(await warnings()).toEqual(['history', 'history']);
});

test('a range with nothing in it says so', async () => {
  const { device } = await withMedicine();
  const report = await reportOf(device, { from: '2027-01-01', to: '2027-01-31' });
  expect(wordsOn(report)).toContain('Nothing was recorded on these days.');
  expect(rowsOf(report)).toEqual([]);
});

describe('what a person typed stays text', () => {
  async function reportWith(text) {
    const device = await aloneDevice();
    const productIds = [addProduct(device, text)];
    const { stepIds } = addRoutine(device, [{ title: text, note: text, productIds }], {
      name: text,
    });
    await toggle(device, stepIds[0]);
    device.dispatch(saveDayNote({ date: march(1), text: `${text}\n${text}`, opened: [] }));
    return { ...(await reportOf(device, { withNotes: true })), name: text };
  }

  test('on the page', async () => {
    const { body } = reportPage(await reportWith('<img src="x"> & </td>'));
    expect(body).not.toContain('<img');
    expect(body.split('&lt;img src=&quot;x&quot;&gt; &amp; &lt;/td&gt;')).toHaveLength(11);
  });

  test.each(['=1+1', '+SUM(A1)', '-5 mg', '@home', '1/2', '007'])(
    'in a spreadsheet: %s',
    async (text) => {
      const [done, note] = rowsOf(await reportWith(text));
      expect([...done.slice(3, 6), note[6]]).toEqual([
        ...Array(3).fill(`'${text}`),
        `'${text}\n${text}`,
      ]);
    },
  );

  test('in a spreadsheet: a time or a price gets an apostrophe, and a dose none', async () => {
    const titleOf = async (text) => rowsOf(await reportWith(text))[0][4];
    for (const text of ['8 am', '5 €']) expect(await titleOf(text)).toBe(`'${text}`);
    expect(await titleOf('5 mg')).toBe('5 mg');
  });

  test("with its accents, quotes and commas, and the separator of the person's language", async () => {
    const text = 'Crème "riche", 5;5';
    const report = await reportWith(text);
    for (const [locale, delimiter] of Object.entries({ en: ',', de: ';' })) {
      const file = reportCsv(report, locale);
      expect(file.startsWith(`\ufeff"Day"${delimiter}"Done at"`)).toBe(true);
      expect(Papa.parse(file, { delimiter }).data[1].slice(3, 6)).toEqual([text, text, text]);
    }
  });
});
