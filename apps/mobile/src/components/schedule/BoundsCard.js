import { useSelector } from 'react-redux';
import { selectToday } from '../../store/selectors/plan';
import { describeBounds } from '../../text/schedules';
import { DateField } from '../fields/DateField';
import { FoldedCard } from '../common/ListRow';

/** The start and end date of a routine or a step. `unbounded` describes having neither. */
export function BoundsCard({ record, errors, unbounded, onStart, onEnd, children }) {
  const today = useSelector(selectToday);
  const hasError = Boolean(errors.startDate || errors.endDate);
  return (
    <FoldedCard
      title="Start and end dates"
      summary={hasError ? 'Check the dates' : (describeBounds(record, today) ?? unbounded)}
      hasError={hasError}
    >
      <DateField
        label="Start date"
        hint="An earlier start adds days to the Calendar, and a later one takes them out. For a break, pause the routine instead."
        optional
        value={record.startDate}
        error={errors.startDate}
        onChange={onStart}
      />
      <DateField
        label="End date"
        hint={
          record.endDate < today &&
          'Past days keep their steps, unless you apply this change from an earlier day.'
        }
        optional
        value={record.endDate}
        error={errors.endDate}
        onChange={onEnd}
      />
      {children}
    </FoldedCard>
  );
}
