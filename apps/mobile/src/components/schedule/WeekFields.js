import { RANGES } from '@selfcare/records';
import { Choice } from '../fields/Chips';
import { NumberField } from '../fields/NumberField';
import { WeekdayPicker } from './WeekdayPicker';

const DAYS = {
  one: { label: 'One day', fields: { weekdays: null, daysOn: null } },
  chosen: { label: 'Days of the week', fields: { weekdays: [], daysOn: null } },
  run: { label: 'Days in a row', fields: { weekdays: null, daysOn: 2 } },
};

const OPTIONS = Object.entries(DAYS).map(([value, { label }]) => ({ value, label }));

/** On which days an every-few-weeks pattern is due, each time that it comes round. */
export function WeekFields({ schedule, errors, onChange }) {
  const { weekdays, daysOn } = schedule;
  const days = weekdays ? 'chosen' : daysOn == null ? 'one' : 'run';
  const change = (fields) => onChange({ ...schedule, ...fields });
  return (
    <>
      <Choice
        label="Which days"
        options={OPTIONS}
        value={days}
        onChange={(chosen) => chosen !== days && change(DAYS[chosen].fields)}
      />
      {weekdays && (
        <WeekdayPicker
          value={weekdays}
          error={errors.weekdays}
          onChange={(chosen) => change({ weekdays: chosen })}
        />
      )}
      {daysOn != null && (
        <NumberField
          label="Days on"
          range={RANGES.daysOn}
          value={daysOn}
          error={errors.daysOn}
          onChange={(count) => change({ daysOn: count })}
        />
      )}
    </>
  );
}
