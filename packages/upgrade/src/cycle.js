// What release 1.0.0 did differently about the cycle.
import { daysBetween, lengthsOf } from '@selfcare/planner';
import {
  changesToEdit,
  ERASURE,
  isLive,
  nameOf,
  stamped,
  toInstant,
  updatedMs,
} from '@selfcare/records';
import max from 'lodash/max.js';

const settingsIn = (byName) => byName.get(nameOf('cycleSettings', {}))?.record;

/** The latest start that was logged, if any. `byName` is a Map of the account's changes. */
export function latestStart(byName) {
  const start = settingsIn(byName)?.lastPeriodStart;
  const periods = [...byName.values()].filter(({ type }) => type === 'period');
  return max([
    ...periods.filter(({ record }) => isLive(record)).map(({ record }) => record.start),
    ...(start && !byName.has(nameOf('period', { start })) ? [start] : []),
  ]);
}

function estimateOn(start, byName) {
  const settings = settingsIn(byName);
  const record = { start, ...lengthsOf(settings), estimated: true };
  const after = (name) => (byName.has(name) ? updatedMs(byName.get(name).record) : 0) + 1;
  // The earliest stamp that works, so that an erasure on another device removes this period too.
  const made = Math.max(after(ERASURE), after(nameOf('period', record)));
  const stamps = {
    '*': toInstant(made),
    estimated: toInstant(Math.max(made, updatedMs(settings))),
  };
  return stamped('period', record, stamps);
}

/**
 * The settings' `expectedStarts` were the days to which late periods had been put off. One counted
 * while it lay a whole cycle after the latest start. Returns those as estimated periods, and the
 * deletion of each one in `converted`, a list of changes, that no longer counts.
 */
export function estimatedPeriods(byName, converted) {
  const [settings, latest] = [settingsIn(byName), latestStart(byName)];
  const starts = (isLive(settings) && latest ? (settings.expectedStarts ?? []) : []).filter(
    (start) => daysBetween(latest, start) >= lengthsOf(settings).cycleLength,
  );
  const earlier = converted.filter(({ record }) => record.estimated);
  const deletionOf = (change) => {
    const at = toInstant(Math.max(...[settings, change.record].map(updatedMs)) + 1);
    return changesToEdit(change, { deletedAt: at }, { at });
  };
  // If the settings are gone, the cycle data was erased, and these estimates with it.
  const isOver = ({ record }) =>
    settings && !starts.includes(record.start) && !byName.has(nameOf('period', record));
  return [
    ...starts.map(
      (start) => earlier.find(({ record }) => record.start === start) ?? estimateOn(start, byName),
    ),
    ...earlier.filter(isOver).flatMap(deletionOf),
  ];
}
