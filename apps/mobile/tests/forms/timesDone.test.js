import { timeOf } from '../../src/forms/timesDone.js';

test.each([
  ['2027-03-27', '12:00', '13:00'],
  ['2027-03-28', '00:59', '01:59'],
  ['2027-03-28', '01:00', '03:00'],
  ['2027-03-29', '12:00', '14:00'],
])('a check with no offset, on %s at %s UTC, reads %s in Berlin', (date, utc, time) => {
  const settings = { timeZone: 'Europe/Berlin', nightEnds: '04:00' };
  expect(timeOf({ date, completedAt: `${date}T${utc}:00Z` }, settings)).toBe(time);
});
