import { usualRanges } from '../../forms/reportForm';
import { Card } from '../common/Card';
import { Choice } from '../fields/Chips';
import { DateField } from '../fields/DateField';

export function RangeCard({ from, to, today, errors, onChange }) {
  const ranges = usualRanges(today);
  return (
    <Card>
      <Choice
        label="Days"
        layout="pairs"
        options={ranges.map(({ label }, value) => ({ value, label }))}
        value={ranges.findIndex((range) => range.from === from && range.to === to)}
        onChange={(index) => onChange({ from: ranges[index].from, to: ranges[index].to })}
      />
      <DateField
        label="First day"
        max={today}
        value={from}
        error={errors.from}
        onChange={(date) => onChange({ from: date })}
      />
      <DateField
        label="Last day"
        max={today}
        value={to}
        error={errors.to}
        onChange={(date) => onChange({ to: date })}
      />
    </Card>
  );
}
