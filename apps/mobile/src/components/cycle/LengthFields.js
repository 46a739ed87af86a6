import { RANGES } from '@selfcare/records';
import { NumberField } from '../common/NumberField';

export function LengthFields({ lengths, errors, cycleLabel = 'Cycle length', onChange }) {
  const labels = { cycleLength: cycleLabel, periodLength: 'Period length' };
  return Object.entries(labels).map(([field, label]) => (
    <NumberField
      key={field}
      label={label}
      unit="days"
      range={RANGES[field]}
      value={lengths[field]}
      error={errors[field]}
      onChange={(value) => onChange({ ...lengths, [field]: value })}
    />
  ));
}
