import { loadDays } from '../../src/store/device/loadDays.js';
import { addTime } from '../../src/store/edits/completions.js';
import { saveDayNote } from '../../src/store/edits/dayNotes.js';
import { setPauses } from '../../src/store/edits/pauses.js';
import { deleteProduct } from '../../src/store/edits/products.js';
import { replaceProduct } from '../../src/store/edits/replaceProduct.js';
import { deleteRoutine } from '../../src/store/edits/routines.js';
import { readLastUses, readProductUse } from '../../src/store/history/productUse.js';
import { readStepHistory } from '../../src/store/history/stepHistory.js';
import { selectProductNamer } from '../../src/store/selectors/productNames.js';
import { selectByKey, selectRecord } from '../../src/store/selectors/records.js';
import { dayAndMonth } from '../../src/text/dates.js';
import { describeChanges } from '../../src/text/history.js';
import { aloneDevice } from './support/aloneDevice.js';
import {
  addProduct,
  addRoutine,
  editStep,
  entriesOn,
  march,
  removeStep,
  sync,
  toggle,
} from './support/person.js';

const named = (device) => device.select(selectProductNamer);
const day = (number) => dayAndMonth(march(number), march(1));

const historyOf = (device, stepId, view) =>
  device.dispatch(readStepHistory(stepId, { count: 10, ...view }));

async function doOn(device, stepId, ...days) {
  for (const when of days) {
    device.goTo(when);
    await toggle(device, stepId);
  }
}

describe("a step's history", () => {
  async function withLoweredDose() {
    const device = await aloneDevice();
    const [brand, generic] = ['Brand', 'Generic'].map((name) => addProduct(device, name));
    const { id, stepIds } = addRoutine(device, [{ title: '10 mg', productIds: [brand] }, 'Water']);
    await doOn(device, stepIds[0], 1, 2);
    device.goTo(3);
    editStep(device, stepIds[0], { title: '5 mg', productIds: [generic] });
    await doOn(device, stepIds[0], 3, 5);
    return { device, id, stepId: stepIds[0] };
  }

  test.each(['unsynced', 'synced and restarted'])(
    'has each day under the title and products of then, %s',
    async (how) => {
      const { device, stepId } = await withLoweredDose();
      if (how !== 'unsynced') await sync(device).then(device.restart);
      const { done, firstDay, lastDay } = await historyOf(device, stepId);
      expect([firstDay, lastDay]).toEqual([march(1), march(5)]);
      expect(
        done.map(({ date, step, productIds }) => [date, step.title, named(device)(productIds)]),
      ).toEqual([
        [march(5), '5 mg', 'Generic'],
        [march(3), '5 mg', 'Generic'],
        [march(2), '10 mg', 'Brand'],
        [march(1), '10 mg', 'Brand'],
      ]);
    },
  );

  test('lists its changes, but not a typo that was corrected from the start', async () => {
    const { device, id, stepId } = await withLoweredDose();
    editStep(device, stepId, { note: 'With food', appliesFrom: 'start' });
    device.dispatch(setPauses({ [id]: { from: march(8), to: march(14) } }));
    device.goTo(20);
    removeStep(device, stepId);
    const { timeline } = await historyOf(device, stepId);
    const context = { today: march(20), nameProducts: named(device) };
    expect(describeChanges(timeline, context).map(({ text, before }) => [text, before])).toEqual([
      [`5 mg from ${day(3)}`, '10 mg'],
      [`Generic from ${day(3)}`, 'Brand'],
      [`Paused from ${day(8)}`, undefined],
      [`No longer paused from ${day(15)}`, undefined],
      [`Removed on ${day(20)}`, undefined],
    ]);
  });

  test('leaves out what was unchecked since the last sync, and has every added time', async () => {
    const { device, stepId } = await withLoweredDose();
    await sync(device);
    for (const date of [1, 5].map(march)) await toggle(device, stepId, date);
    const [entry] = await entriesOn(device, march(3));
    device.dispatch(addTime(entry, { date: march(3), time: '20:30' }));
    const { done, firstDay, lastDay } = await historyOf(device, stepId);
    expect([firstDay, lastDay]).toEqual([march(2), march(3)]);
    expect(done[0].times.map(({ completedAt }) => completedAt.slice(11, 16))).toEqual([
      '12:00',
      '20:30',
    ]);
  });

  test('follows a dose through all its stages', async () => {
    const device = await aloneDevice();
    const rampId = device.services.newId();
    const { stepIds } = addRoutine(device, [
      { title: '20 mg', rampId, startDate: march(1), endDate: march(7) },
      { title: '10 mg', rampId, startDate: march(8) },
    ]);
    await doOn(device, stepIds[0], 7);
    await doOn(device, stepIds[1], 8);
    const { done, timeline } = await historyOf(device, stepIds[1]);
    expect(done.map(({ step }) => step.title)).toEqual(['10 mg', '20 mg']);
    expect(describeChanges(timeline, { today: march(8), nameProducts: named(device) })).toEqual([
      { of: 'title', text: `10 mg from ${day(8)}`, before: '20 mg' },
    ]);
  });

  test('opens on the month of the last time, and reaches back only as far as asked', async () => {
    const device = await aloneDevice();
    const [stepId] = addRoutine(device, ['Trim']).stepIds;
    const dates = ['03-01', '04-10', '06-02', '06-20'].map((date) => `2027-${date}`);
    for (const date of dates) await doOn(device, stepId, `${date}T12:00Z`).then(() => sync(device));
    device.goTo('2027-07-15T12:00Z');
    await sync(device).then(device.restart);
    const shown = async (view) => {
      const { month, done, hasEarlier } = await historyOf(device, stepId, view);
      return [month.from, done.map(({ date }) => date).reverse(), hasEarlier];
    };
    expect(await shown({ count: 1 })).toEqual(['2027-06-01', dates.slice(3), true]);
    expect((await historyOf(device, stepId, { count: 1 })).daysOfMonth).toEqual(dates.slice(2));
    expect(await shown({ count: 3 })).toEqual(['2027-06-01', dates.slice(1), true]);
    expect(await shown({ around: '2027-05-01' })).toEqual(['2027-05-01', dates.slice(0, 2), false]);
    expect(Object.keys(device.select(selectByKey, 'completion'))).toEqual([]);
  });
});

describe("a product's use", () => {
  const useOf = (device, id, page = 0) => device.dispatch(readProductUse(id, page));

  test('is the days on which a step that had it then was checked, with their notes', async () => {
    const device = await aloneDevice();
    const serum = addProduct(device, 'Serum');
    const [stepId] = addRoutine(device, ['Treat']).stepIds;
    await doOn(device, stepId, 1);
    for (const [when, productIds] of [
      [2, [serum]],
      [4, []],
      [6, [serum]],
    ]) {
      device.goTo(when);
      editStep(device, stepId, { productIds });
      await doOn(device, stepId, when, when + 1);
    }
    await device.dispatch(loadDays({ from: march(1), to: march(7) }));
    for (const date of [3, 4].map(march))
      device.dispatch(saveDayNote({ date, text: `On ${date}`, opened: [] }));

    expect(await useOf(device, serum)).toMatchObject({
      firstDay: march(2),
      lastDay: march(7),
      days: [2, 3, 6, 7].map(march),
      notes: [{ date: march(3), text: `On ${march(3)}` }],
    });
    expect(await device.dispatch(readLastUses())).toEqual({ [serum]: march(7) });
  });

  test('comes in pages of months, stays when its step is removed, and goes with its routine', async () => {
    const device = await aloneDevice();
    const oil = addProduct(device, 'Oil');
    const { id, stepIds } = addRoutine(device, [{ title: 'Oil', productIds: [oil] }, 'Comb']);
    await doOn(device, stepIds[0], 1, '2027-10-05T12:00Z');
    removeStep(device, stepIds[0]);
    const pages = [await useOf(device, oil), await useOf(device, oil, 2)];
    expect(pages.map(({ range, days }) => [range.from, range.to, ...days])).toEqual([
      ['2027-08-01', '2027-10-31', '2027-10-05'],
      ['2027-03-01', '2027-04-30', march(1)],
    ]);
    device.dispatch(deleteRoutine(id));
    expect(await useOf(device, oil)).toEqual({ days: [], notes: [] });
  });
});

describe('replacing a product', () => {
  async function withCleanserInFourSteps() {
    const device = await aloneDevice();
    const [oldId, newId] = ['Gel', 'Milk'].map((name) => addProduct(device, name));
    const stepsWith = (...lists) => lists.map((productIds) => ({ title: 'Wash', productIds }));
    const { stepIds } = addRoutine(device, stepsWith([oldId], [oldId]));
    addRoutine(device, stepsWith([oldId], [oldId, newId]), { timeSlot: 'evening' });
    device.goTo(5);
    const shownOn = async (date) =>
      (await entriesOn(device, march(date))).map((entry) => named(device)(entry.productIds));
    return { device, oldId, newId, stepIds, shownOn };
  }
  const BEFORE = ['Gel', 'Gel', 'Gel', 'Gel, Milk'];

  test('swaps it in every step from today, past days keep the old one, and Undo swaps back', async () => {
    const { device, oldId, newId, shownOn } = await withCleanserInFourSteps();
    const status = () => device.select(selectRecord, 'product', { id: oldId }).status;
    const undo = device.dispatch(replaceProduct({ oldId, newId, isFinished: true }));
    await sync(device);
    expect([await shownOn(4), await shownOn(5), status()]).toEqual([
      BEFORE,
      Array(4).fill('Milk'),
      'finished',
    ]);
    device.dispatch(undo);
    await sync(device).then(device.restart);
    expect([await shownOn(4), await shownOn(5), status()]).toEqual([BEFORE, BEFORE, 'using']);
  });

  test('a step that was done today with the old one changes from tomorrow', async () => {
    const { device, oldId, newId, stepIds, shownOn } = await withCleanserInFourSteps();
    await toggle(device, stepIds[0]);
    device.dispatch(replaceProduct({ oldId, newId, keepsToday: true }));
    expect(await shownOn(5)).toEqual(['Gel', 'Milk', 'Milk', 'Milk']);
    expect(await shownOn(6)).toEqual(Array(4).fill('Milk'));
    expect(await device.dispatch(readLastUses())).toEqual({ [oldId]: march(5) });
  });

  test('is refused if the new one has been deleted meanwhile', async () => {
    const { device, oldId, newId } = await withCleanserInFourSteps();
    device.dispatch(deleteProduct(newId));
    expect(() => device.dispatch(replaceProduct({ oldId, newId }))).toThrow('was deleted');
  });
});
