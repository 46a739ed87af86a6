// The stages of a ramp are stored as several steps, but to the person they are one.
import { applyRamp } from '@selfcare/planner';
import { blueprintOf } from '@selfcare/records';
import { movesFor, nextAfter, restFor } from '../../src/forms/exceptions.js';
import { stepsToAdd } from '../../src/forms/stepsToAdd.js';
import { addTime } from '../../src/store/edits/completions.js';
import { addSharedRoutine } from '../../src/store/edits/copies.js';
import { findNearestOpen, restStep } from '../../src/store/edits/moves.js';
import { setRoutineActive } from '../../src/store/edits/routines.js';
import { selectLastDoneBefore } from '../../src/store/selectors/checks.js';
import { selectPlanInput } from '../../src/store/selectors/plan.js';
import {
  selectRoutines,
  selectStepsByRoutine,
  selectWholeRoutine,
} from '../../src/store/selectors/records.js';
import { aloneDevice } from './support/aloneDevice.js';
import {
  addRoutine,
  daysShown,
  editRoutine,
  entriesOn,
  linesFrom,
  march,
  sync,
  toggle,
} from './support/person.js';

let device, routine, steps;
const lines = async (first, last) => (await linesFrom(device, march(first), march(last))).join('|');

async function entryOn(day) {
  device.goTo(day);
  return (await entriesOn(device, march(day)))[0];
}

// Every 3 days: "30" on 1, 4 and 7 March, "20" on 10 and 13, and "10" on 16 and 19.
beforeEach(async () => {
  device = await aloneDevice();
  const { id, stepIds } = addRoutine(device, ['30']);
  const stages = ['30', '20', '10'].map((title, i) => ({
    stepId: stepIds[i] ?? device.services.newId(),
    title,
    schedule: { kind: 'everyNDays', intervalDays: 3 },
    days: 7,
  }));
  const ramp = { id: device.services.newId(), startDate: march(1), stages };
  editRoutine(device, id, {}, (before) => applyRamp(before, ramp));
  ({ routine, steps } = device.select(selectWholeRoutine, id));
});

test('the last time and the next time may lie in another stage', async () => {
  const entry = await entryOn(7);
  const skip = movesFor(entry, march(7), null);
  expect(nextAfter(device.select(selectPlanInput), entry, march(7), skip)).toBe(march(10));
  await toggle(device, entry.stepId);
  await sync(device);
  device.goTo(10);
  await device.restart();
  const { step } = await entryOn(10);
  expect(device.select(selectLastDoneBefore, { step, date: march(10) })).toBe(march(7));
});

test("+ offers only that day's stage, and none if the day has it", async () => {
  const offered = (await daysShown(device, march(6), march(23))).map((day) =>
    stepsToAdd(day, {
      routines: device.select(selectRoutines),
      stepsByRoutine: device.select(selectStepsByRoutine),
      today: march(23),
    }).map(({ step, hasEnded }) => step.title + (hasEnded ? ' ended' : '')),
  );
  expect(offered.join('|')).toBe('30||20|20||20|20||20|10||10|10||10|10|10 ended|10 ended');
});

test("a dose can stand for the stage before's last one, and is listed once", async () => {
  device.goTo(8);
  await lines(8, 8);
  const standsFor = await device.dispatch(findNearestOpen(steps[1], march(8)));
  device.dispatch(addTime({ routine, step: steps[1] }, { date: march(8), standsFor }));
  expect(await lines(7, 10)).toBe('|20||20');
});

test("a rest moves the later stages' days too", async () => {
  const entry = await entryOn(4);
  const rest = restFor(device.select(selectPlanInput), entry, march(4), () => false);
  device.dispatch(restStep(rest, march(4)));
  expect(await lines(4, 11)).toBe('|30|||20|||20');
});

test('a copy that is shared in the second stage begins with the first', async () => {
  const snapshot = blueprintOf(routine, steps);
  device.dispatch(setRoutineActive(routine.id, false));
  device.goTo(11);
  const share = { id: device.services.newId(), snapshot, sharedOn: march(10) };
  const copyId = device.dispatch(addSharedRoutine(share));
  device.goTo(12);
  device.dispatch(setRoutineActive(copyId, true));
  expect(await lines(12, 21)).toBe('30|||30|||30|||20');
});
