import { RANGES } from '@selfcare/records';
import { useState } from 'react';
import { NumberField } from '../fields/NumberField';
import { SwitchRow } from '../fields/Switch';

const LONGEST = RANGES.patternDays.maximum;
const RANGE = RANGES.daysOn;

const isRun = (days) => Number.isInteger(days) && days >= RANGE.minimum && days <= RANGE.maximum;

const rule = (name, most) => `${name} must be a whole number from 1 to ${most}.`;

/** The schedule holds days on and the whole interval; people think in days on and days off. */
function runsOf({ daysOn, intervalDays }, lastDaysOn) {
  const on = daysOn ?? (lastDaysOn < intervalDays ? lastDaysOn : 1);
  return { on, off: isRun(intervalDays - on) ? intervalDays - on : 1 };
}

/** Days on and days off, such as 21 and 7, behind a switch. */
export function RunFields({ schedule, isOn, onSwitch, onChange }) {
  const [{ on, off }, setRuns] = useState(runsOf(schedule));
  const mostOff = isRun(on) ? LONGEST - on : RANGE.maximum;

  function change(runs) {
    setRuns(runs);
    const intervalDays = isRun(runs.on) && isRun(runs.off) ? runs.on + runs.off : null;
    onChange({ ...schedule, daysOn: runs.on, intervalDays });
  }

  function toggle(turnsOn) {
    onSwitch(turnsOn);
    if (turnsOn) change(runsOf(schedule, isRun(on) ? on : 1));
    else onChange({ ...schedule, daysOn: null });
  }

  return (
    <>
      <SwitchRow
        label="Days on, days off"
        description="Such as 21 days on, then 7 off"
        value={isOn}
        onChange={toggle}
      />
      {isOn && (
        <>
          <NumberField
            label="Days on"
            range={RANGE}
            value={on}
            error={!isRun(on) && rule('Days on', RANGE.maximum)}
            onChange={(days) => change({ on: days, off })}
          />
          <NumberField
            label="Days off"
            range={RANGE}
            value={off}
            error={!(isRun(off) && off <= mostOff) && rule('Days off', mostOff)}
            onChange={(days) => change({ on, off: days })}
          />
        </>
      )}
    </>
  );
}
