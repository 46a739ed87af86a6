// What saving a draft writes. Only the fields that the person changed are written, so whatever
// another device did to the others meanwhile stays.
import { isInTurn } from '@selfcare/planner';
import { changedFields } from '@selfcare/records';
import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { firstDayOfDates, hasMovedStart } from '../../forms/routine/appliesFrom.js';
import { selectLive, selectRecord } from '../selectors/records.js';
import { backdate, create, remove, update } from './commit.js';
import { positioned } from './positions.js';

const DATE_FIELDS = ['startDate', 'endDate', 'defaultSchedule', 'scheduleOverride', 'takesTurns'];

const earlier = (date, other) => (other < date ? other : date);

const fieldWrites = (type, identity, values, days) =>
  [
    [omit(values, DATE_FIELDS), days.first],
    [pick(values, DATE_FIELDS), days.firstOfDates],
  ]
    .filter(([some]) => !isEmpty(some))
    .map(([some, firstDay]) => update(type, identity, some, firstDay));

function tagWrites(state, { id: stepId, routineId }, { before = [], after = [] }, firstDay) {
  const tagOf = (productId) => ({ stepId, productId, routineId });
  const added = after.filter((id) => !before.includes(id)).map(tagOf);
  const removed = before.filter((id) => !after.includes(id)).map(tagOf);
  return [
    ...added.map((tag) => create('stepProduct', tag, firstDay)),
    ...removed
      .filter((tag) => selectLive(state, 'stepProduct', tag))
      .map((tag) => remove('stepProduct', tag, firstDay)),
  ];
}

function newStepWrites(state, { productIds, ...step }, days) {
  const firstDay = days.first && earlier(days.first, step.startDate);
  return [
    create('step', step, firstDay),
    ...tagWrites(state, step, { after: productIds }, firstDay),
  ];
}

// The dates in a turn or a ramp only make sense together. Changing one step writes them for all, so
// that two devices' changes never mix.
const GROUPS = [
  { groupOf: isInTurn, fields: ['scheduleOverride', 'takesTurns'] },
  { groupOf: ({ rampId }) => rampId, fields: ['startDate', 'endDate', 'rampId'] },
];

/** The fields to write of a stored step: those that changed, and those that go with them. */
function valuesOf(step, steps, changesOf) {
  const { productIds, ...values } = changesOf(step);
  for (const { groupOf, fields } of GROUPS) {
    const group = steps.filter((each) => groupOf(each) && groupOf(each) === groupOf(step));
    if (!group.some((each) => fields.some((field) => field in changesOf(each)))) continue;
    for (const field of fields) values[field] = step[field] ?? null;
  }
  if ('scheduleOverride' in values) values.takesTurns = Boolean(step.takesTurns);
  return values;
}

function storedStepWrites(state, original, { productIds, ...step }, values, days) {
  const isBackdated = step.startDate && hasMovedStart(original, step);
  return [
    ...fieldWrites('step', step, values, days),
    ...(isBackdated ? [backdate('step', step, earlier(days.first, step.startDate))] : []),
    ...tagWrites(state, step, { before: original.productIds, after: productIds }, days.first),
  ];
}

/** The writes that turn a draft's `original` into its `routine` and `steps`, from `firstDay` on. */
export function draftWrites(state, draft, firstDay) {
  const { original, routine, steps } = draft;
  const isStored = Boolean(selectRecord(state, 'routine', routine));
  const days = isStored ? { first: firstDay, firstOfDates: firstDayOfDates(draft, firstDay) } : {};
  const originals = new Map((isStored ? original.steps : []).map((step) => [step.id, step]));
  const placed = positioned(steps, ({ id }) => originals.has(id)).map((step) => ({
    ...step,
    routineId: routine.id,
  }));
  const originalOf = ({ id }) => originals.get(id) ?? {};
  const changesOf = (step) => changedFields(originalOf(step), step);
  const kept = new Set(steps.map(({ id }) => id));

  return [
    ...(isStored
      ? fieldWrites('routine', routine, changedFields(original.routine, routine), days)
      : [create('routine', routine)]),
    ...placed.flatMap((step) =>
      selectRecord(state, 'step', step)
        ? storedStepWrites(state, originalOf(step), step, valuesOf(step, placed, changesOf), days)
        : newStepWrites(state, step, days),
    ),
    ...[...originals.values()]
      .filter((step) => !kept.has(step.id) && selectLive(state, 'step', step))
      .map((step) => remove('step', step, days.first)),
  ];
}
