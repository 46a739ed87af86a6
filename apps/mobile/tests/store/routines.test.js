import { applyTurn, readTurn } from '@selfcare/planner';
import { LIMITS } from '@selfcare/records';
import { commit, create, NotAllowed } from '../../src/store/edits/commit.js';
import { duplicateRoutine } from '../../src/store/edits/copies.js';
import { deleteProduct, saveProduct } from '../../src/store/edits/products.js';
import {
  deleteRoutine,
  restoreRoutine,
  saveRoutine,
  setRoutineActive,
} from '../../src/store/edits/routines.js';
import { selectOutbox } from '../../src/store/selectors/account.js';
import {
  selectProducts,
  selectProductUses,
  selectRecord,
  selectWholeRoutine,
} from '../../src/store/selectors/records.js';
import { aloneDevice } from './support/aloneDevice.js';
import {
  addProduct,
  addRoutine,
  editRoutine,
  editStep,
  entriesOn,
  isDone,
  march,
  newStep,
  plannedInMarch,
  sync,
  titlesOn,
  toggle,
} from './support/person.js';

let device;
const whole = (id) => device.select(selectWholeRoutine, id);
const waiting = () =>
  device
    .select(selectOutbox)
    .waiting.map(({ change }) => change)
    .filter(({ type }) => type !== 'edit');
const copyOf = (id) => whole(device.dispatch(duplicateRoutine(id)));

beforeEach(async () => (device = await aloneDevice()));

describe('a duplicate', () => {
  test('is off, and has the steps and tags but no completions', async () => {
    const productIds = [addProduct(device, 'Cream'), addProduct(device, 'Serum')];
    const { id, stepIds } = addRoutine(device, ['A', { title: 'B', productIds }, 'C']);
    await toggle(device, stepIds[0]);
    const { routine, steps } = copyOf(id);
    await sync(device);

    expect(routine).toMatchObject({ name: 'Skincare (copy)', isActive: false });
    expect(steps.map((step) => [step.title, step.productIds])).toEqual([
      ['A', []],
      ['B', productIds],
      ['C', []],
    ]);
    expect(await isDone(device, steps[0].id, march(1))).toBe(false);
    expect(whole(id).steps.map((step) => step.id)).toEqual(stepIds);
  });

  test.each([
    ['at its first step', false, ['B', 'A']],
    ['in step with the original', true, ['B', 'B']],
  ])('starts a turn %s, and adds nothing to the past', async (_, keepsRhythm, titles) => {
    const { id, stepIds } = addRoutine(device, ['A', 'B']);
    const parts = stepIds.map((stepId) => ({ stepId, days: 2 }));
    editRoutine(device, id, {}, (steps) => applyTurn(steps, { startDate: march(1), parts }));
    device.goTo(6);
    const { routine, steps } = copyOf(id);
    device.goTo(7);
    device.dispatch(setRoutineActive(routine.id, true, { keepsRhythm }));
    expect(readTurn(steps).parts).toEqual(steps.map((step) => ({ stepId: step.id, days: 2 })));
    expect(await titlesOn(device, march(6))).toEqual(['A']);
    expect(await titlesOn(device, march(7))).toEqual(titles);
  });

  test('of an ended taper starts with its first dose on the day that it is switched on', async () => {
    const dose = (title, first) => ({ title, startDate: march(first), endDate: march(first + 1) });
    const { id } = addRoutine(device, [dose('20 mg', 1), dose('10 mg', 3)], { endDate: march(4) });
    device.goTo(10);
    const copyId = copyOf(id).routine.id;
    device.goTo(12);
    editRoutine(device, copyId, { name: 'Second course' });
    device.goTo(13);
    device.dispatch(setRoutineActive(copyId, true));
    await sync(device);
    expect(await plannedInMarch(device, 20)).toEqual([1, 2, 3, 4, 13, 14, 15, 16]);
    expect(await titlesOn(device, march(14))).toEqual(['20 mg']);

    device.goTo(14);
    device.dispatch(setRoutineActive(copyId, false));
    device.goTo(16);
    device.dispatch(setRoutineActive(copyId, true));
    expect(await plannedInMarch(device, 20)).toEqual([1, 2, 3, 4, 13, 16]);
  });

  test('keeps named weekdays, and a start date that the person chose', async () => {
    const { id } = addRoutine(device, ['Mask'], {
      defaultSchedule: { kind: 'weekdays', weekdays: [0] },
      isActive: false,
    });
    device.goTo(3);
    const { routine } = copyOf(id);
    expect(routine.startDate).toBe(march(3));
    editRoutine(device, routine.id, { startDate: march(10) });
    device.goTo(5);
    device.dispatch(setRoutineActive(routine.id, true));
    expect(await plannedInMarch(device, 21)).toEqual([14, 21]);
  });

  test.each([
    ['x'.repeat(60), 'x'.repeat(53)],
    [`${'x'.repeat(50)}👩‍👩‍👧‍👦xxx`, 'x'.repeat(50)],
    ['🧴'.repeat(60), '🧴'.repeat(53)],
  ])('shortens a name of 60 characters between whole ones (%#)', async (name, kept) => {
    expect(copyOf(addRoutine(device, ['A'], { name }).id).routine.name).toBe(`${kept} (copy)`);
    await sync(device);
  });
});

describe('saving', () => {
  test('queues only what changed', async () => {
    const { id, stepIds } = addRoutine(device, ['A', 'B', 'C']);
    await sync(device);
    editRoutine(device, id, { endDate: null });
    expect(waiting()).toEqual([]);
    editRoutine(device, id, {}, ([a, b, c]) => [a, c, b]);
    expect(waiting().map(({ record }) => record.id)).toEqual([stepIds[1]]);
    expect(await titlesOn(device, march(1))).toEqual(['A', 'C', 'B']);
  });

  test('keeps what changed behind an open editor', () => {
    const { id, stepIds } = addRoutine(device, ['A']);
    const original = whole(id);
    editStep(device, stepIds[0], { title: 'From elsewhere' });
    editRoutine(device, id, { timeSlot: 'evening' });
    device.dispatch(
      saveRoutine({ original, ...original, routine: { ...original.routine, name: 'New' } }),
    );
    expect(whole(id)).toMatchObject({
      routine: { name: 'New', timeSlot: 'evening' },
      steps: [{ title: 'From elsewhere' }],
    });
  });

  test('keeps its edit inside a routine that was deleted behind the editor', async () => {
    const { id } = addRoutine(device, ['A']);
    device.goTo(4);
    const original = whole(id);
    device.dispatch(deleteRoutine(id));
    expect(await plannedInMarch(device, 5)).toEqual([]);
    device.dispatch(
      saveRoutine({ original, ...original, routine: { ...original.routine, isActive: false } }),
    );
    await sync(device);
    expect(await plannedInMarch(device, 5)).toEqual([]);
    device.dispatch(restoreRoutine(id));
    expect(await plannedInMarch(device, 5)).toEqual([1, 2, 3]);
  });

  test('a routine that is gone cannot be switched or copied, and deleting it again is nothing', async () => {
    const { id } = addRoutine(device, ['A']);
    device.dispatch(deleteRoutine(id));
    await sync(device);
    expect(() => device.dispatch(setRoutineActive(id, true))).toThrow(NotAllowed);
    expect(() => copyOf(id)).toThrow(NotAllowed);
    device.dispatch(deleteRoutine(id));
    expect(waiting()).toEqual([]);
  });
});

describe('limits', () => {
  function fill(type, count, id) {
    const model = device.select(selectRecord, type, { id });
    const copy = () => create(type, { ...model, id: device.services.newId() });
    device.dispatch(commit(Array.from({ length: count - 1 }, copy)));
  }

  test('routines: one more is refused, until one is deleted', () => {
    const { id } = addRoutine(device, []);
    fill('routine', LIMITS.routines, id);
    expect(() => addRoutine(device, [])).toThrow('1000 routines');
    editRoutine(device, id, { name: 'Still editable' });
    device.dispatch(deleteRoutine(id));
    addRoutine(device, []);
    expect(() => device.dispatch(restoreRoutine(id))).toThrow('1000 routines');
  });

  test('steps', () => {
    const { id } = addRoutine(device, Array(LIMITS.stepsPerRoutine).fill('A'));
    const oneMore = (steps) => [...steps, newStep(device, 'B')];
    expect(() => editRoutine(device, id, {}, oneMore)).toThrow('200 steps');
  });

  test('products', () => {
    fill('product', LIMITS.products, addProduct(device, 'Serum'));
    expect(() => addProduct(device, 'Cream')).toThrow('5000 products');
  });
});

describe('products', () => {
  test('a deleted product is untagged from today, and earlier days still show it', async () => {
    const id = addProduct(device, 'Serum', { rating: 4, notes: 'Stings a little' });
    const routine = addRoutine(device, [{ title: 'A', productIds: [id] }]);
    expect(device.select(selectProductUses, id)).toMatchObject([{ step: { title: 'A' } }]);
    device.goTo(3);
    device.dispatch(deleteProduct(id));
    await sync(device);
    await device.restart();

    expect(device.select(selectProducts)).toEqual([]);
    expect(whole(routine.id).steps[0].productIds).toEqual([]);
    expect((await entriesOn(device, march(3)))[0].productIds).toEqual([]);
    expect((await entriesOn(device, march(2)))[0].productIds).toEqual([id]);
    expect(device.select(selectRecord, 'product', { id }).name).toBe('Serum');
  });

  test('a rating can be cleared', () => {
    const id = addProduct(device, 'Serum', { rating: 4 });
    device.dispatch(saveProduct({ id, rating: null }));
    expect(device.select(selectProducts)).toMatchObject([{ name: 'Serum', rating: null }]);
  });
});
