import { loggedCycles } from '@selfcare/planner';
import { readRoutines } from '@selfcare/intake';
import { LIMITS } from '@selfcare/records';
import { DRIP, SHELF, STARTS } from '../../../../packages/intake/tests/support/files.js';
import { answersFor, productMatcher, reviewOf } from '../../src/forms/routine/pastedRoutines.js';
import { isList, withTypedStep } from '../../src/forms/routine/routineForm.js';
import { changeCycleSettings, logPeriod } from '../../src/store/edits/cycle.js';
import { openDraft } from '../../src/store/edits/openDraft.js';
import { addListIfClear } from '../../src/store/imports/draftSteps.js';
import { addPeriods, previewPeriods } from '../../src/store/imports/periods.js';
import { addPastedRoutines } from '../../src/store/imports/routines.js';
import { addShelf, previewShelf } from '../../src/store/imports/shelf.js';
import { selectHasUnsynced } from '../../src/store/selectors/account.js';
import { selectCycleSettings } from '../../src/store/selectors/plan.js';
import {
  selectProducts,
  selectRoutines,
  selectWholeRoutine,
} from '../../src/store/selectors/records.js';
import { draftChanged } from '../../src/store/slices/draft.js';
import { aloneDevice } from './support/aloneDevice.js';
import { addProduct, linesFrom, march, sync } from './support/person.js';

let device;
beforeEach(async () => {
  device = await aloneDevice();
  await sync(device);
});

const wholeRoutines = () =>
  device.select(selectRoutines).map(({ id }) => device.select(selectWholeRoutine, id));

function paste(text) {
  const today = march(1);
  const productFor = productMatcher(device.select(selectProducts));
  const review = reviewOf(readRoutines(text, { today }).routines, {
    stored: wholeRoutines(),
    productFor,
    today,
  });
  return device.dispatch(addPastedRoutines(review));
}

async function expectServerTakesAll() {
  await sync(device);
  expect(device.select(selectHasUnsynced)).toBe(false);
}

describe('a pasted routine', () => {
  const TEXT =
    'AM: rinse, SPF 50\nPM:\n- Retinal at 9pm, wait 10 min\n- Peel every 2 weeks instead of retinal';
  const days = () => linesFrom(device, march(1), march(2));

  test('is added once, undone, and added again', async () => {
    const undo = paste(TEXT);
    const planned = ['Rinse, SPF 50, Peel', 'Rinse, SPF 50, Retinal'];
    expect(await days()).toEqual(planned);
    expect(wholeRoutines()[1].steps[1].scheduleOverride.staysUntilDone).toBe(true);
    paste(TEXT);
    expect(await days()).toEqual(planned);

    device.dispatch(undo);
    expect(await days()).toEqual(['', '']);
    paste(TEXT);
    expect(await days()).toEqual(planned);
    await expectServerTakesAll();
  });

  test('with one more step adds only that, to the routine that is there', async () => {
    paste('AM: rinse, SPF 50');
    const undo = paste('AM: rinse, SPF 50, toner on Tuesdays');
    expect([wholeRoutines().length, await days()]).toEqual([
      1,
      ['Rinse, SPF 50', 'Rinse, SPF 50, Toner'],
    ]);
    device.dispatch(undo);
    expect(await days()).toEqual(['Rinse, SPF 50', 'Rinse, SPF 50']);
  });

  test('that gives two routines of one name is not added twice either', () => {
    for (let times = 0; times < 2; times += 1) paste('Skin\nAM: toner\n\nFace\nAM: serum');
    expect(wholeRoutines().map(({ steps }) => steps.length)).toEqual([1, 1]);
  });

  test('is tagged with the products that it names beyond doubt', () => {
    const add = (name, fields) => addProduct(device, name, fields);
    const [gel, , , fernly, bha] = [
      add('Gel cleanser'),
      add('Toner', { status: 'finished' }),
      add('Cream', { brand: 'Solara' }),
      add('Cream', { brand: 'Fernly' }),
      add('2% BHA Liquid'),
    ];
    paste('- Wash with gel cleanser\n- Toner\n- Cream\n- Fernly cream\n- BHA');
    expect(wholeRoutines()[0].steps.map(({ productIds }) => productIds)).toEqual([
      [gel],
      [],
      [],
      [fernly],
      [bha],
    ]);
  });
});

describe("the editor's own field", () => {
  async function pasteInEditor(entry) {
    device.dispatch(openDraft(undefined, {}));
    device.dispatch(draftChanged({ entry }));
    return { wasClear: await device.dispatch(addListIfClear()), ...device.state().draft };
  }

  test.each(['10 - minute walk', '(2) tablets', '5 - HTP', '7:30 stretch', '1. Daily walk\n'])(
    'takes "%s" as typed',
    (text) => {
      expect(isList(text)).toBe(false);
      expect(withTypedStep([], text, () => 'id').steps[0].title).toBe(text.trim());
    },
  );

  test('reads a list, whose steps follow the routine unless they say when', async () => {
    const { wasClear, routine, steps, entry } = await pasteInEditor(
      'PM:\n1. Balm\n2. BHA (Mon/Thu)\nAM: SPF',
    );
    expect([wasClear, entry, routine.timeSlot]).toEqual([true, '', 'evening']);
    expect(
      steps.map((step) => [step.title, step.scheduleOverride?.weekdays, step.timeSlotOverride]),
    ).toEqual([
      ['Balm', undefined, undefined],
      ['BHA', [1, 4], undefined],
      ['SPF', undefined, 'morning'],
    ]);
  });

  test.each(['Balm\nMask 1-2x a week', 'Balm\nAny advice?', '1. Cleanse\n'.repeat(200_000)])(
    'keeps a list that must be looked at: %#',
    async (entry) => {
      expect(await pasteInEditor(entry)).toMatchObject({ wasClear: false, steps: [], entry });
    },
  );

  test('takes a list that fills the routine, and no step more', async () => {
    const { steps } = await pasteInEditor('- Floss\n'.repeat(LIMITS.stepsPerRoutine));
    expect(steps).toHaveLength(LIMITS.stepsPerRoutine);
    expect(withTypedStep(steps, 'One more', () => 'id').error).toMatch(/steps at most/);
    await expect(pasteInEditor('Tone\nBalm')).rejects.toThrow(/steps at most/);
  });
});

describe('periods', () => {
  const starts = () => loggedCycles(device.select(selectCycleSettings)).map(({ start }) => start);
  const preview = () => device.dispatch(previewPeriods(DRIP));

  test('switch tracking on, come in once, and can be undone and added again', async () => {
    const undo = device.dispatch(addPeriods(await preview()));
    expect([starts(), device.select(selectCycleSettings).enabled]).toEqual([STARTS, true]);
    expect(await preview()).toMatchObject({ isEmpty: true, known: 2 });

    device.dispatch(undo);
    expect([starts(), device.select(selectCycleSettings).enabled]).toEqual([[], false]);
    device.dispatch(addPeriods(await preview()));
    expect(starts()).toEqual(STARTS);
    await expectServerTakesAll();
  });

  test('leave alone those that the person logged, even on a day nearby', async () => {
    device.dispatch(changeCycleSettings({ enabled: true }));
    for (const start of ['2026-10-03', '2027-02-20']) device.dispatch(logPeriod(start));
    const undo = device.dispatch(addPeriods(await preview()));
    expect(starts()).toEqual(['2026-09-03', '2026-10-03', '2027-02-20']);
    device.dispatch(undo);
    expect(starts()).toEqual(['2026-10-03', '2027-02-20']);
  });
});

describe('a shelf', () => {
  const shelf = () => device.select(selectProducts).map(({ name, rating }) => [name, rating]);

  test('adds what is not there, changes nothing, and can be undone and added again', async () => {
    addProduct(device, 'gel CLEANSER', { brand: 'Fernly', rating: 1 });
    const all = [
      ['gel CLEANSER', 1],
      ['Curl cream', 5],
      ['Zinc 15 mg', undefined],
    ];
    const undo = device.dispatch(addShelf(await device.dispatch(previewShelf(SHELF))));
    expect(shelf()).toEqual(all);
    expect(await device.dispatch(previewShelf(SHELF))).toMatchObject({ isEmpty: true, known: 3 });

    device.dispatch(undo);
    expect(shelf()).toEqual(all.slice(0, 1));
    device.dispatch(addShelf(await device.dispatch(previewShelf(SHELF))));
    expect(shelf()).toEqual(all);
    await expectServerTakesAll();
  });

  test('that would not fit is refused whole', async () => {
    const names = Array.from({ length: LIMITS.products + 1 }, (_, i) => `Oil ${i}`);
    await expect(device.dispatch(previewShelf(['Name', ...names].join('\n')))).rejects.toThrow(
      /5000 at most/,
    );
  });
});

test('one tap settles the steps that are unsure for one reason, and "Not a step" only its own', () => {
  const today = march(1);
  const text = 'Wash day (1-2x a week)\n- Shampoo\n- Oil at night\n\nToodle pip';
  const reviewed = (answers) =>
    reviewOf(readRoutines(text, { today, answers }).routines, {
      stored: [],
      productFor() {},
      today,
    });
  const rowsFor = (answers) => reviewed(answers).flatMap(({ rows }) => rows);
  const originOf = (title) => rowsFor().find(({ step }) => step.title === title).origin;
  const [shampoo, goodbye] = ['Shampoo', 'Toodle pip'].map(originOf);
  expect(goodbye.mayBeNoStep).toBe(true);

  const answers = {
    ...answersFor(reviewed(), shampoo, shampoo.readings[1]),
    ...answersFor(reviewed(), goodbye, null),
  };
  const twice = { kind: 'timesPerWeek', timesPerWeek: 2 };
  expect(
    rowsFor(answers).map(({ step, origin }) => [step.title, step.unsure, origin.reading]),
  ).toEqual([
    ['Shampoo', undefined, { schedule: twice, times: [{}] }],
    ['Oil', undefined, { schedule: twice, times: [{ slot: 'evening' }] }],
  ]);
});
