import { addDays, isCalendarDate } from '@selfcare/planner';
import { addMonths, monthOf } from '@selfcare/planner/months';
import { monthAndYear } from '../text/dates.js';

/** The usual ranges of a report, as `{ label, from, to }`. The first is the default. */
export function usualRanges(today) {
  const lastMonth = monthOf(addMonths(today, -1));
  const since = (day) => ({ from: addDays(day, 1), to: today });
  return [
    { label: 'Last 30 days', ...since(addDays(today, -30)) },
    { label: monthAndYear(lastMonth.from), ...lastMonth },
    { label: 'Last 3 months', ...since(addMonths(today, -3)) },
    { label: 'Last 12 months', ...since(addMonths(today, -12)) },
  ];
}

function dateError(label, date, today) {
  if (!isCalendarDate(date ?? '')) return `Choose the ${label}.`;
  return date > today && `The ${label} must not be after today.`;
}

export function reportErrors({ from, to, routineIds, withNotes, withPeriods }, today) {
  const errors = {
    from: dateError('first day', from, today),
    to:
      dateError('last day', to, today) ||
      (isCalendarDate(from ?? '') && to < from && 'The last day must not be before the first.'),
    routineIds:
      routineIds?.length === 0 && !withNotes && !withPeriods && 'Choose at least one routine.',
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}
