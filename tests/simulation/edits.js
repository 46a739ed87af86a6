import { addDays, cycleOn, entriesOf } from '@selfcare/planner';
import { CATEGORIES, TIME_SLOTS } from '@selfcare/records';
import isEqual from 'lodash/isEqual.js';
import { movesFor } from '../../apps/mobile/src/forms/exceptions.js';
import { toggleDone } from '../../apps/mobile/src/store/edits/completions.js';
import {
  changeCycleSettings,
  eraseCycleData,
  logPeriod,
  setCyclePaused,
  setRunsOn,
} from '../../apps/mobile/src/store/edits/cycle.js';
import { bringBack, moveStep } from '../../apps/mobile/src/store/edits/moves.js';
import { setPauses } from '../../apps/mobile/src/store/edits/pauses.js';
import {
  deleteProduct,
  restoreProduct,
  saveProduct,
} from '../../apps/mobile/src/store/edits/products.js';
import { deleteRoutine, restoreRoutine } from '../../apps/mobile/src/store/edits/routines.js';
import { plannedDaysSelector } from '../../apps/mobile/src/store/selectors/days.js';
import {
  selectDeletedProducts,
  selectDeletedRoutines,
} from '../../apps/mobile/src/store/selectors/deleted.js';
import { selectCycleSettings } from '../../apps/mobile/src/store/selectors/plan.js';
import {
  selectAllTags,
  selectLive,
  selectProducts,
  selectRoutines,
  selectTags,
  selectWholeRoutine,
} from '../../apps/mobile/src/store/selectors/records.js';
import { readClock } from '../../apps/mobile/src/store/slices/clock.js';
import {
  addProduct,
  addRoutine,
  editRoutine,
  editStep,
  newStep,
  removeStep,
} from '../../apps/mobile/tests/store/support/person.js';
import { ALWAYS, IN_THE_END } from './model.js';

// Before every simulated device's today, even one whose clock is a year behind.
const LONG_AGO = ['2026-01-05', '2026-01-20'];

const NEW_ROUTINE = {
  category: 'skincare',
  timeSlot: 'morning',
  defaultSchedule: { kind: 'daily' },
  isActive: true,
  reminderTime: null,
  startDate: LONG_AGO[0],
  endDate: null,
  pause: null,
};
const NEW_STEP = { note: null, waitSeconds: null, scheduleOverride: null, timeSlotOverride: null };

// Each edit returns what the person meant by it, for the model: writes, some with `firstValues`.

const made = (name, firstValues, firstDay = ALWAYS) => ({
  name,
  field: 'isLive',
  value: true,
  firstDay,
  firstValues: { ...firstValues, isLive: false },
});

const setLive = (name, value, firstDay = ALWAYS) => ({ ...made(name, {}, firstDay), value });

const changed = (type, seen, fields, firstDay = ALWAYS) =>
  Object.entries(fields)
    .filter(([field, value]) => !isEqual(seen[field] || null, value || null))
    .map(([field, value]) => ({ name: `${type}/${seen.id}`, field, value, firstDay }));

const tagName = ({ stepId, productId }) => `stepProduct/${stepId}/${productId}`;

export function makeRoutine(device, titles) {
  const fields = { ...NEW_ROUTINE, name: titles[0] };
  const { id, stepIds } = addRoutine(device, titles, fields);
  return [
    made(`routine/${id}`, fields),
    ...stepIds.map((stepId, i) =>
      made(`step/${stepId}`, { ...NEW_STEP, routineId: id, title: titles[i] }),
    ),
  ];
}

function valuesFrom(random, recentDay) {
  const text = random.id().slice(0, 13);
  const orNull = (value) => (random.chance(0.3) ? null : value);
  const schedule = random.pick([
    { kind: 'daily' },
    { kind: 'weekdays', weekdays: [random.between(0, 3), random.between(4, 6)] },
    { kind: 'everyNDays', intervalDays: 2, anchorDate: recentDay },
  ]);
  const someOf = (fields) =>
    Object.fromEntries([0, 1].map(() => random.pick(Object.entries(fields))));
  return {
    text,
    ofRoutine: someOf({
      name: text,
      category: random.pick(CATEGORIES),
      timeSlot: random.pick(TIME_SLOTS),
      defaultSchedule: schedule,
      isActive: random.chance(0.6),
      reminderTime: `1${random.between(0, 9)}:00`,
      endDate: orNull(addDays(recentDay, 6)),
    }),
    ofStep: someOf({
      title: text,
      note: orNull(text),
      waitSeconds: orNull(random.between(1, 600)),
      scheduleOverride: orNull(schedule),
      timeSlotOverride: orNull(random.pick(TIME_SLOTS)),
    }),
    ofProduct: someOf({ name: text, rating: orNull(random.between(1, 5)), notes: orNull(text) }),
  };
}

function routineEdits(device, random, { routine, step, product, recentDay }) {
  const today = device.dispatch(readClock());
  const { text, ofRoutine, ofStep } = valuesFrom(random, recentDay);
  const [appliesFrom, firstDay] = random.pick([
    ['today', today],
    ['today', today],
    ['tomorrow', addDays(today, 1)],
    ['start', ALWAYS],
    [recentDay, recentDay],
  ]);

  function changeRoutine() {
    editRoutine(device, routine.id, { ...ofRoutine, appliesFrom });
    return changed('routine', routine, ofRoutine, firstDay);
  }
  function changeStep() {
    editStep(device, step.id, { ...ofStep, appliesFrom });
    return changed('step', step, ofStep, firstDay);
  }
  function addOrRemoveStep() {
    if (random.chance(0.4)) {
      removeStep(device, step.id, appliesFrom);
      return [setLive(`step/${step.id}`, false, firstDay)];
    }
    const added = newStep(device, text);
    editRoutine(device, routine.id, { appliesFrom }, (steps) => [...steps, added]);
    return [
      made(`step/${added.id}`, { ...NEW_STEP, routineId: routine.id, title: text }, firstDay),
    ];
  }
  function tagOrUntag() {
    if (!product) return [];
    const others = step.productIds.filter((id) => id !== product.id);
    const isTagging = others.length === step.productIds.length;
    editStep(device, step.id, {
      productIds: isTagging ? [...others, product.id] : others,
      appliesFrom,
    });
    return [setLive(tagName({ stepId: step.id, productId: product.id }), isTagging, firstDay)];
  }
  function checkOrUncheck() {
    const check = { stepId: step.id, routineId: routine.id, date: recentDay };
    const isChecking = !device.select(selectLive, 'completion', check);
    device.dispatch(toggleDone(check));
    return [setLive(`completion/${step.id}/${recentDay}`, isChecking)];
  }
  function pauseOrResume() {
    const pause = random.chance(0.4) ? null : { from: recentDay, to: addDays(recentDay, 4) };
    device.dispatch(setPauses({ [routine.id]: pause }));
    return [{ name: `routine/${routine.id}`, field: 'pause', value: pause, firstDay: today }];
  }
  function deleteOrRestore() {
    const deleted = random.pick(device.select(selectDeletedRoutines));
    if (!deleted && random.chance(0.6)) return [];
    device.dispatch(deleted ? restoreRoutine(deleted.id) : deleteRoutine(routine.id));
    return [setLive(`routine/${(deleted ?? routine).id}`, Boolean(deleted))];
  }
  const common = [changeRoutine, changeStep, checkOrUncheck];
  return [...common, ...common, addOrRemoveStep, tagOrUntag, pauseOrResume, deleteOrRestore];
}

/** Skips or moves a step that a day lists, or brings back one that has left it. */
function editMoves(device, random, { recentDay: date }) {
  const shown = plannedDaysSelector({ from: date, to: date }, { instead: { keepsMoved: true } });
  const entry = random.pick(device.select(shown)?.flatMap(entriesOf) ?? []);
  if (!entry) return [];
  const goesTo = (move, value) => ({
    name: `move/${move.stepId}/${move.date}`,
    field: 'goesTo',
    value,
    firstDay: ALWAYS,
    firstValues: {},
  });
  if (entry.left) {
    device.dispatch(bringBack(entry.left));
    return [goesTo(entry.left, null)];
  }
  const to = random.pick([null, addDays(date, -1), addDays(date, 1), addDays(date, 2)]);
  const { put, dropped } = movesFor(entry, date, to);
  device.dispatch(moveStep(entry, date, to));
  return [
    ...put.map((move) => goesTo(move, to ?? 'nowhere')),
    ...dropped.map((move) => goesTo(move, null)),
  ];
}

function editProduct(device, random, { product, recentDay }) {
  const { text, ofProduct } = valuesFrom(random, recentDay);
  const deleted = random.pick(device.select(selectDeletedProducts));
  const tagsOf = (select, { id }) => device.select(select).filter((tag) => tag.productId === id);
  if (deleted) {
    const tags = tagsOf(selectAllTags, deleted).filter(
      (tag) => tag.deletedAt === deleted.deletedAt,
    );
    device.dispatch(restoreProduct(deleted.id));
    // Each tag is back from whichever day it was last untagged, by any device.
    const back = tags.map((tag) => ({
      ...setLive(tagName(tag), true),
      latestFirstDay: IN_THE_END,
    }));
    return [setLive(`product/${deleted.id}`, true), ...back];
  }
  if (!product)
    return [made(`product/${addProduct(device, text)}`, { name: text, rating: null, notes: null })];
  if (random.chance(0.8)) {
    device.dispatch(saveProduct({ ...product, ...ofProduct }));
    return changed('product', product, ofProduct);
  }
  const [today, tags] = [device.dispatch(readClock()), tagsOf(selectTags, product)];
  device.dispatch(deleteProduct(product.id));
  return [
    setLive(`product/${product.id}`, false),
    ...tags.map((tag) => setLive(tagName(tag), false, today)),
  ];
}

/** Of cycle data, only that every device ends up with the same is checked. */
function editCycle(device, random, recentDay) {
  const irregular = random.chance(0.3);
  const change = changeCycleSettings({
    enabled: random.chance(0.7),
    irregular,
    cycleLength: random.between(21, irregular ? 90 : 40),
  });
  const settings = device.select(selectCycleSettings);
  const cycle = cycleOn(settings, recentDay);
  const choices = [
    change,
    ...LONG_AGO.map(logPeriod),
    ...(cycle ? [setRunsOn(cycle, !cycle.runsOn)] : []),
    setCyclePaused(!settings?.paused, recentDay),
    eraseCycleData(),
  ];
  device.dispatch(settings ? random.pick(choices) : change);
  return [];
}

/** Makes one random edit, and returns its writes. `recentDay` is today, or a few days before. */
export function randomEdit(device, random, recentDay) {
  const id = random.pick(device.select(selectRoutines))?.id;
  const { routine, steps = [] } = device.select(selectWholeRoutine, id) ?? {};
  const step = random.pick(steps);
  if (!step || random.chance(0.02)) return makeRoutine(device, [random.id().slice(0, 13)]);
  const subjects = {
    routine,
    step,
    product: random.pick(device.select(selectProducts)),
    recentDay,
  };
  return random.pick([
    ...routineEdits(device, random, subjects),
    () => editMoves(device, random, subjects),
    () => editMoves(device, random, subjects),
    () => editProduct(device, random, subjects),
    () => editCycle(device, random, recentDay),
  ])();
}
