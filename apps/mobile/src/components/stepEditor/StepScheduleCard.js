import { useNavigation } from '@react-navigation/native';
import { isInTurn, isPattern } from '@selfcare/planner';
import { useState } from 'react';
import { canBePlanned } from '../../forms/routine/routineForm';
import { newSchedule } from '../../forms/routine/scheduleForm';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { Choice } from '../fields/Chips';
import { Hint } from '../common/Text';
import { SchedulePicker } from '../schedule/SchedulePicker';
import { SchedulePreview } from '../schedule/SchedulePreview';

const SOURCES = [
  { value: false, label: 'Same as routine' },
  { value: true, label: 'Custom' },
];

const SET_BY_TURN = {
  why: 'This step takes turns, so the turn sets its days.',
  action: 'Change the turn',
  route: 'Turns',
};
const SET_BY_RAMP = {
  why: 'This step is one of several stages, which set its days.',
  action: 'Change the stages',
  route: 'Ramp',
};

function SetElsewhere({ why, action, route, stepId }) {
  const navigation = useNavigation();
  return (
    <>
      <Hint>{why}</Hint>
      <Button
        label={action}
        tone="outline"
        onPress={() => navigation.navigate(route, stepId && { stepId })}
      />
    </>
  );
}

function OwnSchedule({ routine, schedule, onChange, ...picker }) {
  const [lastOwn, setLastOwn] = useState(null);

  function choose(isCustom) {
    setLastOwn(schedule ?? lastOwn);
    // The routine's weekdays are a handy start. A copied pattern would bring folded options along unseen.
    const first = isPattern(routine.defaultSchedule)
      ? newSchedule('daily', picker.firstDay)
      : routine.defaultSchedule;
    onChange(isCustom ? (schedule ?? lastOwn ?? first) : null);
  }

  return (
    <>
      <Choice
        label="Schedule"
        layout="pairs"
        options={SOURCES}
        value={Boolean(schedule)}
        onChange={choose}
      />
      {schedule && (
        <>
          <Divider />
          <SchedulePicker isOfStep schedule={schedule} {...picker} onChange={onChange} />
        </>
      )}
    </>
  );
}

export function StepScheduleCard({ routine, steps, step, ...picker }) {
  const elsewhere = isInTurn(step)
    ? SET_BY_TURN
    : step.rampId && { ...SET_BY_RAMP, stepId: step.id };
  return (
    <Card>
      {elsewhere ? (
        <SetElsewhere {...elsewhere} />
      ) : (
        <OwnSchedule routine={routine} schedule={step.scheduleOverride} {...picker} />
      )}
      {canBePlanned(routine, step) && (
        <SchedulePreview routine={routine} steps={steps} step={step} />
      )}
    </Card>
  );
}
