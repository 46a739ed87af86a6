import { isCalendarDate } from '@selfcare/planner';
import { useSelector } from 'react-redux';
import { lastDayOf } from '../../forms/productForm';
import { typedNumber } from '../../forms/typedNumber';
import { selectToday } from '../../store/selectors/plan';
import { dayAndMonth } from '../../text/dates';
import { dotted } from '../../text/words';
import { Button } from '../common/Button';
import { DateField } from '../fields/DateField';
import { FoldedCard } from '../common/ListRow';
import { TextField } from '../fields/TextField';

const FIELDS = ['openedOn', 'monthsAfterOpening', 'useBy'];

/** `problems` are all that is wrong with the product, and `errors` those of them that show. */
export function ProductDatesCard({ product, problems, errors, onChange }) {
  const today = useSelector(selectToday);
  const { openedOn, monthsAfterOpening, useBy } = product;
  const lastDay = !FIELDS.some((name) => problems[name]) && lastDayOf(product);
  const until = lastDay && `Use by ${dayAndMonth(lastDay, today)}`;
  const opened = isCalendarDate(openedOn ?? '') && `Opened ${dayAndMonth(openedOn, today)}`;
  return (
    <FoldedCard
      title="Dates"
      summary={dotted(opened, until) || 'When you opened it, and how long it keeps'}
      hasError={FIELDS.some((name) => errors[name])}
    >
      <DateField
        label="Opened on"
        optional
        value={openedOn}
        error={errors.openedOn}
        onChange={(date) => onChange({ openedOn: date })}
      />
      {openedOn !== today && (
        <Button
          label="I opened it today"
          tone="plain"
          onPress={() => onChange({ openedOn: today })}
        />
      )}
      <TextField
        label="Months it keeps once open"
        hint="Often beside a small open jar on the pack: 12M is 12 months."
        inputMode="numeric"
        value={String(monthsAfterOpening ?? '')}
        error={errors.monthsAfterOpening}
        onChange={(text) =>
          onChange({ monthsAfterOpening: text.trim() ? typedNumber(text) : null })
        }
      />
      <DateField
        label="Use-by date"
        optional
        hint="If the pack has one. With months too, the earlier day counts."
        value={useBy}
        error={errors.useBy}
        onChange={(date) => onChange({ useBy: date })}
      />
    </FoldedCard>
  );
}
