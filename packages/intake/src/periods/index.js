import { daysBetween, isSamePeriod } from '@selfcare/planner';
import { Unreadable } from '../errors.js';
import { dateReader } from '../files/dates.js';
import { looksLikeJson, parseJson, textOf } from '../files/text.js';
import { clue, drip, flo } from './apps.js';
import { ownList, ownSheet } from './ownList.js';

const LONGEST_PERIOD = 20;

function daysIn(text) {
  if (!looksLikeJson(text)) return drip(text) ?? ownSheet(text) ?? ownList(text);
  const json = parseJson(text);
  const found = clue(json) ?? flo(json);
  if (found) return found;
  if (Array.isArray(json) && json.every((each) => typeof each === 'string'))
    return ownList(json.join('\n'));
  throw new Unreadable(
    'wrong_file',
    json.records
      ? 'This is an export of this app. Bring it in as an export, and its periods come with it.'
      : "This file is not from Clue or Flo. Of Clue's files, choose measurements.json.",
  );
}

/** In "3 Sep to 14 Sep", on one line, the second date is the period's end. */
const isEnd = (day, before) =>
  before?.place === day.place &&
  day.date > before.date &&
  daysBetween(before.date, day.date) <= LONGEST_PERIOD;

/** A period starts ten or more days after the one before it, and not right after a bleeding day. */
function startsAmong(dates) {
  const starts = [];
  [...new Set(dates)].sort().forEach((date, i, sorted) => {
    const goesOn =
      i > 0 && (daysBetween(sorted[i - 1], date) === 1 || isSamePeriod(starts.at(-1), date));
    if (!goesOn) starts.push(date);
  });
  return starts;
}

/**
 * Reads the first days of periods from an export of drip, Clue or Flo, or from a list or a sheet.
 * `starts` has them oldest first. It throws an Unreadable, whose code is `ambiguous_dates` if it
 * needs `dayFirst`.
 */
export function readPeriods(file, { today, dayFirst }) {
  const { source, days, otherDates, leftOut = [] } = daysIn(textOf('periods', file));
  if (source === 'list' && days.length === 0) {
    throw new Unreadable(
      'wrong_file',
      'There are no dates in this. Write each first day on a line, such as 3 Sep 2026.',
    );
  }
  const dateOf = dateReader(otherDates ?? days.map(({ written }) => written), dayFirst);
  const dates = days
    .map(({ written, place }) => ({ place, date: dateOf(written, place) }))
    .filter((day, i, all) => !isEnd(day, all[i - 1]))
    .map(({ date }) => date);
  const starts = startsAmong(dates);
  return {
    starts: starts.filter((start) => start <= today),
    future: starts.filter((start) => start > today),
    source,
    leftOut,
  };
}
