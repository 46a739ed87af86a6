// An entry of its own, so that Today opens without loading moment.
import moment from 'moment';

// Always UTC: local moments miscount from a day that has no midnight.
const FORMAT = 'YYYY-MM-DD';

/** The same day of another month, or that month's last day. */
export const addMonths = (date, months) => moment.utc(date).add(months, 'months').format(FORMAT);

export function monthOf(date) {
  const day = moment.utc(date);
  return { from: day.startOf('month').format(FORMAT), to: day.endOf('month').format(FORMAT) };
}
