import { useNavigation } from '@react-navigation/native';
import { isInTurn } from '@selfcare/planner';
import { useState } from 'react';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { Choice } from '../common/Chips';
import { Hint } from '../common/Text';
import { SchedulePicker } from '../schedule/SchedulePicker';
import { SchedulePreview } from '../schedule/SchedulePreview';

const SOURCES = [
  { value: false, label: 'Same as routine' },
  { value: true, label: 'Custom' },
];

export function StepScheduleCard({ routine, step, hasPreview, onChange, ...picker }) {
  const navigation = useNavigation();
  const { scheduleOverride } = step;
  const [lastOwn, setLastOwn] = useState(routine.defaultSchedule);

  function choose(isCustom) {
    setLastOwn(scheduleOverride ?? lastOwn);
    onChange(isCustom ? (scheduleOverride ?? lastOwn) : null);
  }

  return (
    <Card>
      {isInTurn(step) ? (
        <>
          <Hint>This step takes turns, so the turn sets its days.</Hint>
          <Button
            label="Change the turn"
            tone="outline"
            onPress={() => navigation.navigate('Turns')}
          />
        </>
      ) : (
        <>
          <Choice
            label="Schedule"
            layout="pairs"
            options={SOURCES}
            value={Boolean(scheduleOverride)}
            onChange={choose}
          />
          {scheduleOverride && (
            <>
              <Divider />
              <SchedulePicker schedule={scheduleOverride} {...picker} onChange={onChange} />
            </>
          )}
        </>
      )}
      {hasPreview && <SchedulePreview routine={routine} step={step} />}
    </Card>
  );
}
