// What saving a draft writes. Only the fields that the person changed are written, so whatever
// another device did to the others meanwhile stays.
import { isInTurn } from '@selfcare/planner';
import { changedFields } from '@selfcare/records';
import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { firstDayOfDates } from '../../forms/appliesFrom.js';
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

function storedStepWrites(state, original, { productIds, ...step }, days, hasTurnChanged) {
  const values = changedFields(original, step);
  // A turn's schedules only fit each other, so another device's turn must replace all or none.
  if ('scheduleOverride' in values || (hasTurnChanged && isInTurn(step))) {
    values.scheduleOverride = step.scheduleOverride;
    values.takesTurns = Boolean(step.takesTurns);
  }
  return [
    ...fieldWrites('step', step, values, days),
    ...(values.startDate ? [backdate('step', step, earlier(days.first, values.startDate))] : []),
    ...tagWrites(state, step, { before: original.productIds, after: productIds }, days.first),
  ];
}

/** The writes that turn a draft's `original` into its `routine` and `steps`, from `firstDay` on. */
export function draftWrites(state, draft, firstDay) {
  const { original, routine, steps } = draft;
  const isStored = Boolean(selectRecord(state, 'routine', routine));
  const days = isStored ? { first: firstDay, firstOfDates: firstDayOfDates(draft, firstDay) } : {};
  const originals = new Map((isStored ? original.steps : []).map((step) => [step.id, step]));
  const hasTurnChanged = steps
    .filter(isInTurn)
    .some((step) => 'scheduleOverride' in changedFields(originals.get(step.id) ?? {}, step));
  const kept = new Set(steps.map(({ id }) => id));

  return [
    ...(isStored
      ? fieldWrites('routine', routine, changedFields(original.routine, routine), days)
      : [create('routine', routine)]),
    ...positioned(steps, ({ id }) => originals.has(id))
      .map((step) => ({ ...step, routineId: routine.id }))
      .flatMap((step) =>
        selectRecord(state, 'step', step)
          ? storedStepWrites(state, originals.get(step.id) ?? {}, step, days, hasTurnChanged)
          : newStepWrites(state, step, days),
      ),
    ...[...originals.values()]
      .filter((step) => !kept.has(step.id) && selectLive(state, 'step', step))
      .map((step) => remove('step', step, days.first)),
  ];
}
