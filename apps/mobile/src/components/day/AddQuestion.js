import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isTimeOfDay } from '../../forms/timesDone';
import { selectToday } from '../../store/selectors/plan';
import { dayName, weekdayAndFullDate } from '../../text/dates';
import { Button } from '../common/Button';
import { DateField } from '../fields/DateField';
import { Hint, Text } from '../common/Text';

/** Asks at what time a step was done on a past day, and whether it stands for the `nearest` open one. */
export function AddQuestion({ date, nearest, onAdd }) {
  const today = useSelector(selectToday);
  const [time, setTime] = useState(null);
  const [error, setError] = useState(null);
  const add = (standsFor) =>
    setError(
      time && !isTimeOfDay(time) ? 'Choose a time, or clear it.' : onAdd({ time, standsFor }),
    );

  return (
    <>
      {date < today && (
        <DateField
          mode="time"
          label="Time"
          hint="Leave it empty if you don't remember."
          optional
          value={time}
          error={error}
          onChange={setTime}
        />
      )}
      {nearest ? (
        <>
          <Text variant="heading" level={3} centered>
            Instead of {dayName(nearest.date, today)}&apos;s?
          </Text>
          <Hint centered>
            It is planned for {weekdayAndFullDate(nearest.date, today)}. If you say yes, it comes
            off that day, and your other days stay as they are.
          </Hint>
          <Button label="Yes, instead of that one" onPress={() => add(nearest)} />
          <Button label="No, this was extra" tone="outline" onPress={() => add()} />
        </>
      ) : (
        <Button label="Add it" onPress={() => add()} />
      )}
    </>
  );
}
