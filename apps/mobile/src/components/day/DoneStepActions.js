import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isMedicine } from '../../forms/exceptions';
import { timeOf } from '../../forms/timesDone';
import { addTime, changeTime, removeTime } from '../../store/edits/completions';
import { selectClockSettings, selectTonight } from '../../store/selectors/plan';
import { timeOfDay } from '../../text/dates';
import { Button } from '../common/Button';
import { MenuRow } from '../common/MenuRow';
import { TimeEntry } from './TimeEntry';

const ANOTHER = 'another';

/** The times at which a step was done, and one more. `act(thunk, notice)` changes them. */
export function DoneStepActions({ entry, date, slot, timesDone, act }) {
  const clockSettings = useSelector(selectClockSettings);
  const isNow = useSelector(
    (state) => date === state.clock.date || (date === selectTonight(state) && slot === 'evening'),
  );
  const [editing, setEditing] = useState(null);
  const again = isMedicine(entry.routine) ? 'Took another' : 'Did it again';
  const add = (time) => act(addTime(entry, { date, time }), 'Added one more time');

  if (editing === ANOTHER) return <TimeEntry label="Time" action="Add this time" onSave={add} />;
  if (editing) {
    return (
      <TimeEntry
        label="Done at"
        time={timeOf(editing, clockSettings)}
        action="Save time"
        onSave={(time) => act(changeTime(editing, { time, slot }), `Done at ${timeOfDay(time)}`)}
      >
        {timesDone.length > 1 && (
          <Button
            label="Remove this time"
            tone="danger"
            onPress={() => act(removeTime(editing), 'Removed that time')}
          />
        )}
      </TimeEntry>
    );
  }
  return (
    <>
      {timesDone.map((done) => {
        const time = timeOf(done, clockSettings);
        return (
          <MenuRow
            key={done.completedAt ?? date}
            icon="time-outline"
            title={time ? `Done at ${timeOfDay(time)}` : 'Done'}
            description={time ? 'Change the time' : 'Say at what time'}
            onPress={() => setEditing(done)}
          />
        );
      })}
      <MenuRow
        icon="add"
        title={again}
        description={
          isNow ? 'Adds the time now, and keeps the earlier one' : 'Adds another time to this day'
        }
        onPress={() => (isNow ? add() : setEditing(ANOTHER))}
      />
    </>
  );
}
