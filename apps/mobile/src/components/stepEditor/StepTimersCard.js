import { RANGES } from '@selfcare/records';
import { useState } from 'react';
import { describeTimers } from '../../text/timers';
import { Choice } from '../fields/Chips';
import { FoldedCard } from '../common/ListRow';
import { NumberField } from '../fields/NumberField';
import { SwitchRow } from '../fields/Switch';

const UNITS = { seconds: 1, minutes: 60 };
const UNIT_OPTIONS = Object.keys(UNITS).map((value) => ({ value, label: value }));

function Timer({ label, description, name, usual, seconds, error, onChange }) {
  const [unit, setUnit] = useState(seconds % UNITS.minutes ? 'seconds' : 'minutes');
  const range = { minimum: 1, maximum: RANGES.timerSeconds.maximum / UNITS[unit] };
  // Text that is not a number stays as it was typed.
  const count = Number.isInteger(seconds) ? Math.round(seconds / UNITS[unit]) : seconds;
  const set = (typed, of = unit) =>
    onChange(Number.isInteger(typed) ? typed * UNITS[of] : (typed ?? ''));

  function toggle(isOn) {
    setUnit('minutes');
    onChange(isOn ? usual * UNITS.minutes : null);
  }

  function changeUnit(chosen) {
    setUnit(chosen);
    set(count, chosen);
  }

  return (
    <>
      <SwitchRow {...{ label, description }} value={seconds != null} onChange={toggle} />
      {seconds != null && (
        <>
          <NumberField
            label={name}
            unit={unit}
            value={count}
            range={range}
            error={error && `${name} must be a whole number from 1 to ${range.maximum}.`}
            onChange={set}
          />
          <Choice label={`${name} in`} options={UNIT_OPTIONS} value={unit} onChange={changeUnit} />
        </>
      )}
    </>
  );
}

export function StepTimersCard({ step, errors, onChange }) {
  const hasError = Boolean(errors.durationSeconds || errors.waitSeconds);
  return (
    <FoldedCard
      title="Timer and wait"
      summary={(!hasError && describeTimers(step)) || 'None'}
      hasError={hasError}
    >
      <Timer
        label="Time this step"
        description="A mask, or two minutes of brushing"
        name="Duration"
        usual={2}
        seconds={step.durationSeconds}
        error={errors.durationSeconds}
        onChange={(durationSeconds) => onChange({ durationSeconds })}
      />
      <Timer
        label="Wait after it"
        description="The countdown starts when you check the step"
        name="Wait"
        usual={10}
        seconds={step.waitSeconds}
        error={errors.waitSeconds}
        onChange={(waitSeconds) => onChange({ waitSeconds })}
      />
    </FoldedCard>
  );
}
