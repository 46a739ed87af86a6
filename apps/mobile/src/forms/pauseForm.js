import { isCalendarDate } from '@selfcare/planner';
import pickBy from 'lodash/pickBy.js';

/** By field, what is wrong with a pause of the routines with these `ids`. It may begin in the past only on `keptFrom`. */
export function pauseErrors({ pause: { from, to }, ids }, { today, keptFrom }) {
  const isFromRight = isCalendarDate(from ?? '') && (from >= today || from === keptFrom);
  const isToRight = !to || (isCalendarDate(to) && to >= today && !(to < from));
  return pickBy({
    from: !isFromRight && 'Choose today or a later day.',
    to: !isToRight && 'Choose a day that is not before today, or before the first day.',
    ids: ids.length === 0 && 'Choose at least one routine.',
  });
}
