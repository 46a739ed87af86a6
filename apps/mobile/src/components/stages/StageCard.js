import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { hasErrors } from '../../forms/errors';
import { lengthRange, STAGE_SCHEDULES } from '../../forms/routine/rampForm';
import { titleOf } from '../../forms/routine/routineForm';
import { selectToday } from '../../store/selectors/plan';
import { describeBounds, describeFrequency } from '../../text/schedules';
import { dotted, plural } from '../../text/words';
import { Button } from '../common/Button';
import { Choice } from '../fields/Chips';
import { Field } from '../fields/Field';
import { FoldedCard } from '../common/ListRow';
import { NumberField } from '../fields/NumberField';
import { TextField } from '../fields/TextField';

const UNITS = [
  { value: 'days', label: 'days' },
  { value: 'weeks', label: 'weeks' },
];
const LAST_UNITS = [...UNITS, { value: null, label: 'No end' }];

const describe = (schedule) => (schedule ? describeFrequency(schedule) : 'Same as routine');

const isAlike = (schedule, choice) =>
  isEqual(
    schedule,
    choice && { ...choice, ...(schedule?.anchorDate && { anchorDate: schedule.anchorDate }) },
  );

function describeLength({ length, unit }) {
  if (!unit) return 'from then on';
  return Number.isInteger(length) ? `for ${plural(length, unit.slice(0, -1))}` : '';
}

/** One stage of a ramp, folded to a line that says it. */
export function StageCard({
  stage,
  number,
  isLast,
  startsOpen,
  dates,
  errors,
  onChange,
  onRemove,
}) {
  const today = useSelector(selectToday);
  // A schedule that the step had before stays on offer.
  const [choices] = useState(() => {
    const usual = [...STAGE_SCHEDULES, null];
    return usual.some((choice) => isAlike(stage.schedule, choice))
      ? usual
      : [...usual, stage.schedule];
  });
  const ofStage = (name) => `${name} of stage ${number}`;
  return (
    <FoldedCard
      title={`${describe(stage.schedule)} ${describeLength(stage)}`}
      summary={dotted(`Stage ${number}: ${titleOf(stage)}`, dates && describeBounds(dates, today))}
      hasError={hasErrors(errors)}
      startsOpen={startsOpen}
    >
      <TextField
        label={ofStage('Title')}
        value={stage.title}
        error={errors.title}
        onChange={(title) => onChange({ title })}
      />
      <Field label="How often">
        <Choice
          label={ofStage('Schedule')}
          options={choices.map((choice, value) => ({ value, label: describe(choice) }))}
          value={choices.findIndex((choice) => isAlike(stage.schedule, choice))}
          onChange={(index) => onChange({ schedule: choices[index] })}
        />
      </Field>
      {stage.unit && (
        <NumberField
          label="For"
          name={ofStage('Length')}
          range={lengthRange(stage.unit)}
          value={stage.length}
          error={errors.days}
          onChange={(length) => onChange({ length })}
        />
      )}
      <Choice
        label={ofStage('Unit')}
        options={isLast ? LAST_UNITS : UNITS}
        value={stage.unit}
        onChange={(unit) => onChange({ unit })}
      />
      {onRemove && <Button label={`Remove stage ${number}`} tone="plain" onPress={onRemove} />}
    </FoldedCard>
  );
}
