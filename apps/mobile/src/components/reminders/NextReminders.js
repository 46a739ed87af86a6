import uniq from 'lodash/uniq';
import { useSelector } from 'react-redux';
import { selectToday } from '../../store/selectors/plan';
import { relativeDate, timeOfDay } from '../../text/dates';
import { capitalized, listed } from '../../text/words';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

const SHOWN = 5;

const nameOf = ({ routine, step }) => (step.reminderTime ? step.title : routine.name);

export function NextReminders({ reminders }) {
  const today = useSelector(selectToday);
  return (
    <ListCard>
      {reminders.length === 0 && (
        <ListRow
          icon="notifications-off-outline"
          title="No reminders ahead"
          description="To get one, edit a routine and switch on Reminder."
        />
      )}
      {reminders.slice(0, SHOWN).map(({ wallTime, entries }) => {
        const [date, time] = wallTime.split('T');
        return (
          <ListRow
            key={wallTime}
            category={entries[0].routine.category}
            title={`${capitalized(relativeDate(date, today))}, ${timeOfDay(time)}`}
            description={listed(uniq(entries.map(nameOf)))}
          />
        );
      })}
    </ListCard>
  );
}
