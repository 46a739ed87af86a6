// What the app makes of the routines that the intake package read from a pasted text.
import { effectiveSchedule, effectiveSlot, isInTurn } from '@selfcare/planner';
import { LIMITS, withStepIds } from '@selfcare/records';
import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import omit from 'lodash/omit.js';
import { isInUse } from '../../text/products.js';
import { folded } from '../../text/search.js';

export const LONGEST_PASTE = 20_000;

const wordsOf = (text) => ` ${(folded(text).match(/[\p{L}\d]+(?:\.\d+)?/gu) ?? []).join(' ')} `;

/**
 * Makes `(step)`, which gives the product in use that the step names: the one with the longest
 * name in its words, or else the only one whose name has the step's title.
 */
export function productMatcher(products) {
  const inUse = products.filter(isInUse).map((product) => ({
    product,
    name: wordsOf(product.name),
    brand: wordsOf(product.brand ?? ''),
  }));
  return ({ title, note = '' }) => {
    const [own, all] = [wordsOf(title), wordsOf(`${title} ${note}`)];
    const fit = ({ name, brand }) =>
      name.length + (brand.trim() && all.includes(brand) ? LIMITS.productName : 0);
    const named = inUse.filter(({ name }) => name.trim() && all.includes(name));
    const best = named.length > 0 && fit(maxBy(named, fit));
    const found = best
      ? named.filter((each) => fit(each) === best)
      : inUse.filter(({ name, brand }) => own.trim() && (brand.trimEnd() + name).includes(own));
    return found.length === 1 ? found[0].product : null;
  };
}

const timingOf = (routine, step) => [
  folded(step.title),
  effectiveSlot(routine, step),
  omit(effectiveSchedule(routine, step), 'anchorDate', 'staysUntilDone'),
];

/**
 * The routines as the review shows them, each with a row for each step. One with the name of a
 * routine that is on `joins` that one, and a step that it has already `isThere`. `stored` lists the
 * account's `{ routine, steps }`, and `untagged` the origins whose product the person turned down.
 */
export function reviewOf(read, { stored, productFor, untagged = [], today }) {
  return read.map(({ routine, steps, origins }) => {
    const namesakes = stored.filter(
      (each) =>
        each.routine.isActive &&
        !(each.routine.endDate < today) &&
        folded(each.routine.name) === folded(routine.name),
    );
    const same = namesakes.find(
      (each) => each.steps.length + steps.length <= LIMITS.stepsPerRoutine,
    );
    const held = namesakes.flatMap((each) =>
      each.steps
        .filter(({ endDate }) => !(endDate < today))
        .map((step) => timingOf(each.routine, step)),
    );
    const rows = steps.map((step, i) => ({
      step,
      origin: origins[i],
      match: productFor(step),
      isTagged: !untagged.includes(origins[i].id),
      isThere: held.some((timing) => isEqual(timing, timingOf(routine, step))),
    }));
    return { routine, rows, joins: same?.routine };
  });
}

/** The steps of a reviewed routine that are not there yet, as the editor holds steps. */
export function asNewSteps({ rows }, newId) {
  const rampIdFor = memoize(() => newId());
  const steps = withStepIds(
    rows.map(({ step: { unsure, position, ...step }, match, isTagged }) => ({
      ...step,
      ...(step.rampId && { rampId: rampIdFor(step.rampId) }),
      productIds: match && isTagged ? [match.id] : [],
    })),
    () => newId(),
  );
  const skipped = new Set(steps.filter((_, i) => rows[i].isThere).map(({ id }) => id));
  return steps
    .map((step) => (skipped.has(step.insteadOf) ? omit(step, 'insteadOf') : step))
    .filter(({ id }) => !skipped.has(id));
}

/** The same for a routine that exists. A step follows it, unless the text says when. */
export function stepsForRoutine({ routine, steps }, pasted, newId) {
  let hasTurn = steps.some(isInTurn);
  return pasted.flatMap((each) => {
    const rows = each.rows.filter(({ isThere }) => !isThere);
    const added = asNewSteps(each, newId).map(({ takesTurns, ...step }, i) => {
      const { namesDays, namesTime } = rows[i].origin;
      const schedule = effectiveSchedule(each.routine, step);
      const isAsRoutine = schedule.kind === 'daily' && routine.defaultSchedule.kind === 'daily';
      const { timeSlot } = each.routine;
      return {
        ...omit(step, 'scheduleOverride'),
        ...((namesDays || each.joins) && !isAsRoutine && { scheduleOverride: schedule }),
        ...(namesTime && timeSlot !== routine.timeSlot && { timeSlotOverride: timeSlot }),
        // A routine has one turn. The steps of a second keep their days, as plain patterns.
        ...(takesTurns && !hasTurn && { takesTurns }),
      };
    });
    hasTurn ||= added.some(isInTurn);
    return added;
  });
}

export const rowsIn = (routines) => routines.flatMap(({ rows }) => rows);

/**
 * The answers that one tap gives: for its step, and for the others that are unsure for the same
 * reason. Those keep their own times of day, unless the tap changed the step's. Null leaves it out.
 */
export function answersFor(routines, asked, reading) {
  const keepsTimes = reading && isEqual(reading.times, asked.reading.times);
  const alike = rowsIn(routines)
    .filter(({ step, origin }) => reading && step.unsure && origin.questionId === asked.questionId)
    .map(({ origin }) => [
      origin.id,
      keepsTimes ? { ...reading, times: origin.reading.times } : reading,
    ]);
  return { ...Object.fromEntries(alike), [asked.id]: reading };
}
