import { applyTurn, entriesOf } from '@selfcare/planner';
import { createRandom } from '../../../../tests/support/random.js';
import { restFor } from '../../src/forms/exceptions.js';
import { addTime, changeTime, removeTime } from '../../src/store/edits/completions.js';
import {
  bringBack,
  endRest,
  findNearestOpen,
  moveStep,
  restStep,
} from '../../src/store/edits/moves.js';
import { setPauses } from '../../src/store/edits/pauses.js';
import { refreshReminders } from '../../src/store/reminders/refresh.js';
import { selectIsDone, selectTimesDone } from '../../src/store/selectors/checks.js';
import { plannedDaysSelector } from '../../src/store/selectors/days.js';
import { selectClockSettings, selectPlanInput } from '../../src/store/selectors/plan.js';
import { selectAllOf, selectWholeRoutine } from '../../src/store/selectors/records.js';
import { describeTimes } from '../../src/text/days.js';
import { aloneDevice } from './support/aloneDevice.js';
import {
  addRoutine,
  editRoutine,
  entriesOn,
  isDone,
  linesFrom,
  march,
  openDay,
  plannedInMarch,
  sync,
  toggle,
} from './support/person.js';

let device;
beforeEach(async () => (device = await aloneDevice()));

const lines = async (first, last) => (await linesFrom(device, march(first), march(last))).join('|');
const every = (intervalDays, day, more) => ({
  kind: 'everyNDays',
  intervalDays,
  anchorDate: march(day),
  ...more,
});
const SUNDAYS = { kind: 'weekdays', weekdays: [0] };

const entryOn = async (day, title) =>
  (await entriesOn(device, march(day))).find(({ step }) => step.title === title);

async function restOn(day, title) {
  device.goTo(day);
  const entry = await entryOn(day, title);
  const isChecked = ({ stepId }) => device.select(selectIsDone, { stepId, date: march(day) });
  return restFor(device.select(selectPlanInput), entry, march(day), isChecked);
}

function choiceOf({ id }) {
  const { routine, steps } = device.select(selectWholeRoutine, id);
  return { routine, step: steps[0] };
}

describe('a rest', () => {
  function addTurn() {
    const { id, stepIds } = addRoutine(device, ['E', 'R', 'M']);
    const parts = stepIds.map((stepId, i) => ({ stepId, days: i === 2 ? 2 : 1 }));
    editRoutine(device, id, {}, (steps) => applyTurn(steps, { startDate: march(1), parts }));
  }

  test('moves the turn from tomorrow, and Undo or Bring back puts all of it back', async () => {
    addTurn();
    const rest = await restOn(2, 'R');
    const undo = device.dispatch(restStep(rest, march(2)));
    expect(await lines(1, 7)).toBe('E||R|M|M|E|R');
    device.dispatch(undo);
    expect(await lines(1, 7)).toBe('E|R|M|M|E|R|M');

    device.dispatch(restStep(rest, march(2)));
    device.dispatch(endRest(device.select(selectAllOf, 'move')[0]));
    expect(await lines(1, 7)).toBe('E|R|M|M|E|R|M');
  });

  test('twice running moves the turn by two days', async () => {
    addTurn();
    for (const day of [2, 3]) device.dispatch(restStep(await restOn(day, 'R'), march(day)));
    expect(await lines(1, 7)).toBe('E|||R|M|M|E');
  });

  test('brings back no step whose place it had taken', async () => {
    const { id, stepIds } = addRoutine(device, [
      'Retinal',
      { title: 'Peel', scheduleOverride: every(3, 2) },
    ]);
    editRoutine(device, id, {}, ([retinal, peel]) => [retinal, { ...peel, insteadOf: stepIds[0] }]);
    device.dispatch(restStep(await restOn(2, 'Peel'), march(2)));
    expect(await lines(1, 4)).toBe('Retinal||Peel|Retinal');
  });

  test("from the routine's own pattern takes all that follows it, unless some is done", async () => {
    const daily = { title: 'Comb', scheduleOverride: { kind: 'daily' } };
    const { stepIds } = addRoutine(device, ['Wash', 'Dry', daily], {
      defaultSchedule: every(3, 1),
    });
    await toggle(device, stepIds[0]);
    expect(await restOn(1, 'Dry')).toBeNull();
    device.dispatch(restStep(await restOn(4, 'Dry'), march(4)));
    expect(await lines(4, 5)).toBe('Comb|Wash, Dry, Comb');
  });

  test.each([
    { category: 'medications', defaultSchedule: every(28, 1, { daysOn: 21 }) },
    { category: 'supplements', defaultSchedule: every(2, 1) },
    { defaultSchedule: { kind: 'weekdays', weekdays: [1] } },
    { defaultSchedule: every(4, 1, { fromLastDone: true }) },
  ])('is not offered with %j', async (fields) => {
    addRoutine(device, ['A'], fields);
    await sync(device);
    expect(await restOn(1, 'A')).toBeNull();
  });
});

test.each([
  ['the open one just before', [], 8, march(7)],
  ['the next, if that is nearer', [], 12, march(14)],
  ['the next, if the one before is done', [7], 8, march(14)],
])('an added step can stand for %s', async (_, done, today, expected) => {
  const mask = addRoutine(device, ['Mask'], { defaultSchedule: SUNDAYS });
  device.goTo(today);
  for (const day of done) await toggle(device, mask.stepIds[0], march(day));
  await sync(device);
  await device.restart();
  const nearest = await device.dispatch(findNearestOpen(choiceOf(mask).step, march(today)));
  expect(nearest.date).toBe(expected);
});

describe('the times of a step', () => {
  let choice;
  const date = march(1);
  const timesDone = () => device.select(selectTimesDone, { stepId: choice.step.id, date });
  const said = () =>
    describeTimes(timesDone(), device.select(selectClockSettings)).replace(/\s/g, ' ');
  const add = (time) => device.dispatch(addTime(choice, { date, time }));

  beforeEach(async () => {
    const fields = { timeSlot: 'evening', defaultSchedule: { kind: 'asNeeded' } };
    choice = choiceOf(addRoutine(device, ['Painkiller'], fields));
    device.goTo(2);
    await openDay(device, date);
  });

  test('can be changed and removed one at a time, and the check stays until the last', () => {
    for (const time of ['20:30', '00:20', '14:10']) add(time);
    expect(said()).toMatch(/^(14|2):10.*(20|8):30.*(0|12):20/);
    device.dispatch(changeTime(timesDone()[1], { time: '21:15', slot: 'evening' }));
    for (const first of [/:15.*:20/, /^\d+:20\D*$/, /^$/]) {
      device.dispatch(removeTime(timesDone()[0]));
      expect(said()).toMatch(first);
    }
    expect(timesDone()).toEqual([]);
  });

  test('stay as the clock showed them after a flight', async () => {
    add('08:00');
    device.timeZone = 'America/Los_Angeles';
    await device.restart();
    expect(said()).toMatch(/^0?8:00/);
  });

  test('are not made up for a day that was checked later', () => {
    add(undefined);
    expect([timesDone().length, said()]).toEqual([1, '']);
  });
});

test('past days keep their pauses, and reminders follow a pause, a skip and their Undo', async () => {
  const { id } = addRoutine(device, ['A'], { reminderEnabled: true, reminderTime: '21:00' });
  const ringing = async () => {
    await device.dispatch(refreshReminders());
    return device.reminders.map(({ at }) => new Date(at).getUTCDate());
  };
  device.dispatch(setPauses({ [id]: { from: march(2), to: march(3) } }));
  device.goTo(5);
  device.dispatch(setPauses({ [id]: { from: march(6), to: null } }));
  device.goTo(8);
  device.dispatch(setPauses({ [id]: null }));
  const undo = device.dispatch(setPauses({ [id]: { from: march(10), to: march(13) } }));
  device.dispatch(moveStep(await entryOn(8, 'A'), march(8), null));
  expect(await plannedInMarch(device, 14)).toEqual([1, 4, 5, 9, 14]);
  expect(await ringing()).toEqual([9, 14]);
  device.dispatch(undo);
  expect(await ringing()).toEqual([9, 10, 11, 12, 13, 14]);
});

test('a move that reaches over the loaded days shows on both, after a restart', async () => {
  addRoutine(device, ['Mask'], { defaultSchedule: SUNDAYS });
  device.dispatch(moveStep(await entryOn(7, 'Mask'), march(7), march(24)));
  device.dispatch(moveStep(await entryOn(28, 'Mask'), march(28), march(3)));
  await sync(device);
  device.goTo(24);
  await device.restart();
  expect(await lines(24, 28)).toBe('Mask||||');
  expect(await lines(3, 7)).toBe('Mask||||');
});

test.each([1, 2, 3, 4, 5, 6])(
  'whatever is skipped, moved, added or paused, it does as it says and hides no check, seed %i',
  async (seed) => {
    const random = createRandom(seed);
    const steps = [
      'A',
      { title: 'B', scheduleOverride: every(2, 1) },
      { title: 'C', scheduleOverride: SUNDAYS },
    ];
    const { id, stepIds } = addRoutine(device, steps);
    device.goTo(9);
    const anyDate = () => march(random.between(3, 9));
    const idsOn = async (date) => (await entriesOn(device, date)).map(({ stepId }) => stepId);

    for (let action = 0; action < 50; action += 1) {
      const [date, to] = [anyDate(), random.pick([null, anyDate(), anyDate()])];
      const entry = random.pick(await entriesOn(device, date));
      const move = random.pick(device.select(selectAllOf, 'move'));
      if (random.chance(0.15)) await toggle(device, random.pick(stepIds), date);
      else if (random.chance(0.05))
        device.dispatch(setPauses({ [id]: { from: march(9), to: march(9) } }));
      else if (move && random.chance(0.15)) device.dispatch(bringBack(move));
      else if (
        entry &&
        to !== date &&
        to !== march(9) &&
        !(await isDone(device, entry.stepId, date))
      ) {
        device.dispatch(moveStep(entry, date, to));
        expect(await idsOn(date)).not.toContain(entry.stepId);
        if (to) expect(await idsOn(to)).toContain(entry.stepId);
      }
      const listed = await idsOn(date);
      expect(new Set(listed).size).toBe(listed.length);
      for (const stepId of stepIds)
        if (await isDone(device, stepId, date)) expect(listed).toContain(stepId);
    }
  },
);

test.each([null, march(2)])(
  'a step that was just unchecked can leave its day for %s',
  async (to) => {
    const { stepIds } = addRoutine(device, ['Mask'], { defaultSchedule: every(3, 1) });
    const day = { from: march(1), to: march(1) };
    const selectOnShow = plannedDaysSelector(day, {
      instead: { keepsMoved: true },
      viewedSince: 0,
    });
    await toggle(device, stepIds[0]);
    await toggle(device, stepIds[0]);
    device.dispatch(moveStep(await entryOn(1, 'Mask'), march(1), to));
    expect(entriesOf(device.select(selectOnShow)[0])).toMatchObject([{ left: { to } }]);
  },
);
