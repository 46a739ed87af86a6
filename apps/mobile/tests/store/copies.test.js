import { applyRamp, readRamp } from '@selfcare/planner';
import { wouldChangeRhythm } from '../../src/forms/routine/copies.js';
import { inDays, newRamp, reopenRamp, withStageHeld } from '../../src/forms/routine/rampForm.js';
import { callOpenApi, shareRoutine } from '../../src/store/account.js';
import { addSharedRoutine, duplicateRoutine } from '../../src/store/edits/copies.js';
import { setRoutineActive } from '../../src/store/edits/routines.js';
import { selectWholeRoutine } from '../../src/store/selectors/records.js';
import { aloneDevice } from './support/aloneDevice.js';
import { addRoutine, daysShown, editRoutine, march, sync } from './support/person.js';

let device;
beforeEach(async () => (device = await aloneDevice()));

const whole = (id) => device.select(selectWholeRoutine, id);

async function sharedCopy(id) {
  const link = await device.dispatch(shareRoutine(id));
  return device.dispatch(addSharedRoutine(await device.dispatch(callOpenApi('getShare', link.id))));
}

const COPIES = [
  ['a duplicate', (id) => device.dispatch(duplicateRoutine(id))],
  ['a shared copy', sharedCopy],
];

/** The days from 1 March to 30 April on which a routine lists a title, as "3-12" for 12 March. */
async function daysOf(routineId, title) {
  const days = await daysShown(device, march(1), '2027-04-30');
  return days
    .filter(({ morning }) =>
      morning.some((entry) => entry.routineId === routineId && entry.step.title === title),
    )
    .map(({ date }) => date.slice(6).replace('-0', '-'))
    .join(' ');
}

const addRamp = (id, purpose, startDate) =>
  editRoutine(device, id, {}, (steps) =>
    applyRamp(
      steps,
      inDays(newRamp(steps[0], purpose, { startDate, newId: device.services.newId })),
    ),
  );

/** Copies a routine on 10 March, and switches the copy on two days later. */
async function startedCopy(copy, id, options) {
  device.goTo(10);
  const copyId = await copy(id);
  device.goTo(12);
  device.dispatch(setRoutineActive(copyId, true, options));
  await sync(device);
  return copyId;
}

describe.each(COPIES)('%s, switched on on Friday 12 March', (_, copy) => {
  const from = (day, kind, fields) => ({ kind, anchorDate: march(day), ...fields });
  const SCHEDULES = {
    'every 3 weeks': [
      from(1, 'everyNWeeks', { intervalWeeks: 3, staysUntilDone: true }),
      '3-12 4-2 4-23',
      '3-22 4-12',
    ],
    'some days of every 4 weeks': [
      from(1, 'everyNWeeks', { intervalWeeks: 4, daysOn: 2 }),
      '3-12 3-13 4-9 4-10',
      '3-29 3-30 4-26 4-27',
    ],
    'Mon and Thu of every third week': [
      from(1, 'everyNWeeks', { intervalWeeks: 3, weekdays: [1, 4] }),
      '3-15 3-18 4-5 4-8 4-26 4-29',
      '3-22 3-25 4-12 4-15',
    ],
    'the 15th': [from(15, 'monthly', { intervalMonths: 1 }), '3-26 4-26', '3-15 4-15'],
    'the first Sunday': [from(7, 'monthly', { intervalMonths: 1, week: 1 }), '4-4', '4-4'],
    'the last Sunday': [
      from(28, 'monthly', { intervalMonths: 1, week: -1 }),
      '3-28 4-25',
      '3-28 4-25',
    ],
    'a month after the last': [
      from(1, 'monthly', { intervalMonths: 1, fromLastDone: true }),
      '3-12 4-12',
      '3-12 4-12',
    ],
    'every 20th time': [from(1, 'everyNthTime', { intervalTimes: 20 }), '3-31 4-20', '3-31 4-20'],
    'as needed': [from(1, 'asNeeded'), '', ''],
  };

  test.each([
    ['starts each schedule afresh, with its named weekdays', false],
    ["can keep the original's rhythm", true],
  ])('%s', async (__, keepsRhythm) => {
    const steps = Object.entries(SCHEDULES).map(([title, [scheduleOverride]]) => ({
      title,
      scheduleOverride,
    }));
    const copyId = await startedCopy(copy, addRoutine(device, [...steps, 'Daily']).id, {
      keepsRhythm,
    });
    for (const [i, [title, [{ anchorDate, ...fields }, afresh, kept]]] of Object.entries(
      SCHEDULES,
    ).entries()) {
      expect([title, await daysOf(copyId, title)]).toEqual([title, keepsRhythm ? kept : afresh]);
      expect(whole(copyId).steps[i].scheduleOverride).toMatchObject(fields);
    }
  });

  test('keeps its stages, and which step takes the place of which', async () => {
    const peel = { title: 'Peel', scheduleOverride: from(1, 'weekdays', { weekdays: [4] }) };
    const { id, stepIds } = addRoutine(device, ['Retinoid', peel]);
    editRoutine(device, id, {}, ([first, second]) => [first, { ...second, insteadOf: stepIds[0] }]);
    addRamp(id, 'often', march(1));
    const copyId = await startedCopy(copy, id);

    const { steps } = whole(copyId);
    expect(steps.at(-1).insteadOf).toBe(steps[0].id);
    expect(readRamp(steps, steps[0].rampId).stages.map(({ days }) => days)).toEqual([14, 14, null]);
    expect(await daysOf(copyId, 'Retinoid')).toMatch(
      /^3-15 3-22 3-26 3-29 3-31 4-2 4-5 4-7 4-9 4-10 4-11 4-12 4-13 4-14 4-16 /,
    );
  });
});

test.each([
  [true, { kind: 'monthly', intervalMonths: 1 }],
  [false, { kind: 'monthly', intervalMonths: 1, week: 1 }],
  [false, { kind: 'everyNWeeks', intervalWeeks: 1 }],
  [false, { kind: 'everyNDays', intervalDays: 4, fromLastDone: true }],
])('a week later, whether to keep the rhythm is a question: %s for %j', (isAsked, schedule) => {
  const { id } = addRoutine(device, ['A'], {
    defaultSchedule: { ...schedule, anchorDate: march(1) },
  });
  device.goTo(8);
  expect(wouldChangeRhythm(whole(device.dispatch(duplicateRoutine(id))), march(8))).toBe(isAsked);
});

test('stages added to a step that has a past leave that past, and so does holding one', async () => {
  const { id } = addRoutine(device, ['Acid']);
  device.goTo(4);
  addRamp(id, 'often', march(4));
  device.goTo(16);
  editRoutine(device, id, {}, (steps) =>
    applyRamp(steps, inDays(withStageHeld(reopenRamp(steps, steps[0].rampId), 0))),
  );
  await sync(device);
  expect(await daysOf(id, 'Acid')).toMatch(
    /^3-1 3-2 3-3 3-4 3-8 3-11 3-15 3-18 3-22 3-26 3-29 3-31 4-2 4-5 4-7 4-8 4-9 /,
  );
});
