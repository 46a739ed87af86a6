import { RANGES } from '@selfcare/records';
import { NumberField } from '../fields/NumberField';

export function LengthFields({
  lengths,
  errors,
  cycleLabel = 'Cycle length',
  cycleRange,
  onChange,
}) {
  const fields = [
    { field: 'cycleLength', label: cycleLabel, range: cycleRange },
    { field: 'periodLength', label: 'Period length', range: RANGES.periodLength },
  ];
  return fields.map(({ field, ...shown }) => (
    <NumberField
      key={field}
      {...shown}
      unit="days"
      value={lengths[field]}
      error={errors[field]}
      onChange={(value) => onChange({ ...lengths, [field]: value })}
    />
  ));
}
