import { RANGES } from '@selfcare/records';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { keepingPlace } from '../../forms/routineForm';
import { selectToday } from '../../store/selectors/plan';
import { DateField } from '../common/DateField';
import { NumberField } from '../common/NumberField';
import { SwitchRow } from '../common/Switch';

const LONGEST = RANGES.intervalDays.maximum;
const RUN_RANGE = { minimum: 1, maximum: LONGEST - 1 };
const isRun = (days) =>
  Number.isInteger(days) && days >= RUN_RANGE.minimum && days <= RUN_RANGE.maximum;

const runsOf = ({ daysOn, intervalDays }) => ({
  on: daysOn ?? 1,
  off: Number.isInteger(intervalDays) ? Math.max(1, intervalDays - (daysOn ?? 1)) : 1,
});

/** The schedule holds days on and the whole interval; people think in days on and days off. */
function RunFields({ schedule, onChange }) {
  const [runs, setRuns] = useState(runsOf(schedule));
  const { on, off } = runs;
  const mostOff = isRun(on) ? LONGEST - on : RUN_RANGE.maximum;
  const rule = (name, most) => `${name} must be a whole number from 1 to ${most}.`;

  function change(next) {
    setRuns(next);
    onChange({
      daysOn: next.on,
      intervalDays: isRun(next.on) && isRun(next.off) ? next.on + next.off : null,
    });
  }

  return (
    <>
      <NumberField
        label="Days on"
        range={RUN_RANGE}
        value={on}
        error={!isRun(on) && rule('Days on', RUN_RANGE.maximum)}
        onChange={(days) => change({ on: days, off })}
      />
      <NumberField
        label="Days off"
        range={RUN_RANGE}
        value={off}
        error={!(isRun(off) && off <= mostOff) && rule('Days off', mostOff)}
        onChange={(days) => change({ on, off: days })}
      />
    </>
  );
}

/** `isRunning` says that this pattern is saved, so that today must keep its place in it. */
export function IntervalFields({ schedule, errors, isRunning, onChange }) {
  const today = useSelector(selectToday);
  // The pattern as it was when its first day was last chosen.
  const [placed, setPlaced] = useState(schedule);
  const [hasRuns, setHasRuns] = useState(schedule.daysOn > 1);

  const [lastDaysOn, setLastDaysOn] = useState(null);

  const changeLength = (fields) =>
    onChange(isRunning ? keepingPlace(placed, fields, today) : fields);

  function place(anchorDate) {
    setPlaced({ ...schedule, anchorDate });
    onChange({ anchorDate });
  }

  function switchRuns(isOn) {
    setHasRuns(isOn);
    setLastDaysOn(schedule.daysOn);
    const { minimum, maximum } = RANGES.intervalDays;
    const intervalDays = Math.min(
      maximum,
      Math.max(minimum, Number(schedule.intervalDays) || minimum),
    );
    changeLength({
      daysOn: isOn && isRun(lastDaysOn) && lastDaysOn < intervalDays ? lastDaysOn : null,
      intervalDays,
    });
  }

  return (
    <>
      {hasRuns ? (
        <RunFields schedule={schedule} onChange={changeLength} />
      ) : (
        <NumberField
          label="Repeat interval"
          unit="days"
          range={RANGES.intervalDays}
          value={schedule.intervalDays}
          error={errors.intervalDays}
          onChange={(intervalDays) => changeLength({ intervalDays })}
        />
      )}
      <SwitchRow
        label="Days on, days off"
        description="Such as 21 days on, then 7 off"
        value={hasRuns}
        onChange={switchRuns}
      />
      <DateField
        label="First day"
        value={schedule.anchorDate}
        error={errors.anchorDate}
        onChange={place}
      />
    </>
  );
}
