import { applyTurn, readTurn } from '@selfcare/planner';
import { LIMITS } from '@selfcare/records';
import { commit, RefusedEdit } from '../../src/store/edits/commit.js';
import { deleteProduct, saveProduct } from '../../src/store/edits/products.js';
import {
  deleteRoutine,
  duplicateRoutine,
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
const waiting = () => device.select(selectOutbox).waiting;
const copyOf = (id) => whole(device.dispatch(duplicateRoutine(id)));

beforeEach(async () => (device = await aloneDevice()));

describe('a duplicate', () => {
  test('is off, and has the steps and tags but no completions', async () => {
    const productIds = [addProduct(device, 'Serum'), addProduct(device, 'Cream')];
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

  test('keeps a turn, and adds nothing to the past when it is switched on', async () => {
    const { id, stepIds } = addRoutine(device, ['A', 'B']);
    const parts = stepIds.map((stepId) => ({ stepId, days: 2 }));
    editRoutine(device, id, {}, (steps) => applyTurn(steps, { startDate: march(1), parts }));
    device.goTo(7);
    const { routine, steps } = copyOf(id);
    device.dispatch(setRoutineActive(routine.id, true));
    expect(readTurn(steps).parts).toEqual(steps.map((step) => ({ stepId: step.id, days: 2 })));
    expect(await titlesOn(device, march(6))).toEqual(['A']);
    expect(await titlesOn(device, march(7))).toEqual(['B', 'B']);
  });

  test.each([
    ['x'.repeat(60), 'x'.repeat(53)],
    [`${'x'.repeat(50)}👩‍👩‍👧‍👦xxx`, 'x'.repeat(50)],
    ['🧴'.repeat(60), '🧴'.repeat(53)],
  ])('D6: shortens a name of 60 characters between whole ones (%#)', async (name, kept) => {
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

  test('brings back a routine that was deleted behind an open editor, as edited', async () => {
    const { id } = addRoutine(device, ['A']);
    device.goTo(4);
    const original = whole(id);
    device.dispatch(deleteRoutine(id));
    expect(await plannedInMarch(device, 5)).toEqual([]);
    device.dispatch(
      saveRoutine({ original, ...original, routine: { ...original.routine, isActive: false } }),
    );
    await sync(device);
    expect(await plannedInMarch(device, 5)).toEqual([1, 2, 3]);
  });

  test('a routine that is gone cannot be switched or copied, and deleting it again is nothing', async () => {
    const { id } = addRoutine(device, ['A']);
    device.dispatch(deleteRoutine(id));
    await sync(device);
    expect(() => device.dispatch(setRoutineActive(id, true))).toThrow(RefusedEdit);
    expect(() => copyOf(id)).toThrow(RefusedEdit);
    device.dispatch(deleteRoutine(id));
    expect(waiting()).toEqual([]);
  });
});

describe('limits', () => {
  function fill(type, count, id) {
    const model = device.select(selectRecord, type, { id });
    const copy = () => ({ type, record: { ...model, id: device.services.newId() } });
    device.dispatch(commit(Array.from({ length: count - 1 }, copy)));
  }

  test('routines: one more is refused, until one is deleted', () => {
    const { id } = addRoutine(device, []);
    fill('routine', LIMITS.routines, id);
    expect(() => addRoutine(device, [])).toThrow('1000 routines');
    editRoutine(device, id, { name: 'Still editable' });
    const original = whole(id);
    device.dispatch(deleteRoutine(id));
    addRoutine(device, []);
    expect(() => device.dispatch(saveRoutine({ original, ...original }))).toThrow('1000 routines');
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
  test('a deleted product is untagged from today, and only its name stays for the past', async () => {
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
    expect(device.storedText()).not.toMatch('Stings');
  });

  test('a rating can be cleared', () => {
    const id = addProduct(device, 'Serum', { rating: 4 });
    device.dispatch(saveProduct({ id, rating: null }));
    expect(device.select(selectProducts)).toMatchObject([{ name: 'Serum', rating: null }]);
  });
});
