import { useState } from 'react';
import { isTimeOfDay } from '../../forms/timesDone';
import { Button } from '../common/Button';
import { DateField } from '../fields/DateField';
import { Stack } from '../common/Stack';

/** A time of day with its own Save. `onSave(time)` returns why it was refused, if it was. */
export function TimeEntry({ time: initial = null, action, onSave, children, ...field }) {
  const [time, setTime] = useState(initial);
  const [error, setError] = useState(null);
  return (
    <Stack>
      <DateField mode="time" value={time} error={error} onChange={setTime} {...field} />
      <Button
        label={action}
        onPress={() => setError(isTimeOfDay(time) ? onSave(time) : 'Choose a time.')}
      />
      {children}
    </Stack>
  );
}
