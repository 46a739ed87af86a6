// A kind of schedule is one file, which says:
//
//   fields     The schema of each field that it adds to a schedule.
//   defaults   The fields of a new one.
//   problems   What is wrong with one whose fields are each valid.
//   pattern    Its due days, as day numbers: each of `bases`, and whole multiples of `every` days
//              before and after it, from `first` on if it has a beginning.
import { daily } from './daily.js';
import { everyNDays } from './everyNDays.js';
import { timesPerWeek } from './timesPerWeek.js';
import { weekdays } from './weekdays.js';

export const KINDS = { daily, weekdays, timesPerWeek, everyNDays };
