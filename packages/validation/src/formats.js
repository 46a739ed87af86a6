import { isCalendarDate } from '@selfcare/planner';

const INSTANT = /^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;

const isInstant = (text) =>
  INSTANT.test(text) && isCalendarDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));

export const FORMATS = { 'calendar-date': isCalendarDate, instant: isInstant };
