// A kind of schedule is one file. Days are day numbers here (see dates.js). It says:
//
//   fields     The schema of each field that it adds to a schedule.
//   defaults   The fields of a new one.
//   problems   What is wrong with one whose fields are each valid.
//   dueDays    Its due days from `first` to `last`, in any order, as far as the calendar tells.
//   later      If it repeats from its `anchorDate`: the day that is so many repeats after another.
//   interval   If so, the field that says how many days, weeks or months a repeat lasts.
//   anchorMoved    If it names weekdays, which stay: its anchor once the day `from` has become `to`.
//   timesBetween   If it goes by its routine instead: how often that is done without the step.
import { asNeeded } from './asNeeded.js';
import { daily } from './daily.js';
import { everyNDays } from './everyNDays.js';
import { everyNthTime } from './everyNthTime.js';
import { everyNWeeks } from './everyNWeeks.js';
import { monthly } from './monthly.js';
import { timesPerWeek } from './timesPerWeek.js';
import { weekdays } from './weekdays.js';

export const KINDS = {
  daily,
  weekdays,
  timesPerWeek,
  everyNDays,
  everyNWeeks,
  monthly,
  everyNthTime,
  asNeeded,
};
