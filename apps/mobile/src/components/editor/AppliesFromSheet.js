import { addDays, isCalendarDate } from '@selfcare/planner';
import { THE_START } from '@selfcare/records';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectToday } from '../../store/selectors/plan';
import { describeReach } from '../../text/appliesFrom';
import { Button } from '../common/Button';
import { DateField } from '../fields/DateField';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../frame/Sheet';

function Option({ checked, ...props }) {
  const endIcon = checked ? 'radio-button-on' : 'radio-button-off';
  return <MenuRow role="radio" checked={checked} endIcon={endIcon} {...props} />;
}

function EarlierDay({ routine, date, today, onChange, onChoose }) {
  const isPast = isCalendarDate(date ?? '') && date < today;
  return (
    <>
      <DateField
        label="First day of the change"
        value={date}
        max={today}
        hint={isPast && `Also changes ${describeReach(date, routine, today)}.`}
        error={!isPast && 'Choose a day before today.'}
        onChange={onChange}
      />
      <Button label="Use this day" disabled={!isPast} onPress={() => onChoose(date)} />
    </>
  );
}

export function AppliesFromSheet({ routine, value, onChoose, onClose }) {
  const today = useSelector(selectToday);
  const [isPicking, setIsPicking] = useState(isCalendarDate(value));
  const [date, setDate] = useState(isPicking ? value : addDays(today, -1));
  const wholePast = describeReach(THE_START, routine, today);
  const choice = (name) => ({
    checked: !isPicking && value === name,
    onPress: () => onChoose(name),
  });

  return (
    <Sheet isOpen title="Apply the changes from" onClose={onClose}>
      <View role="radiogroup" aria-label="Applies from">
        <Option title="Today" description="Earlier days stay as they were." {...choice('today')} />
        <Option title="Tomorrow" description="Today stays as it is." {...choice('tomorrow')} />
        <Option
          title="The start"
          description={
            wholePast
              ? `To correct a mistake, such as a typo. Also changes ${wholePast}.`
              : 'This routine has no past days yet.'
          }
          {...choice('start')}
        />
        {wholePast && (
          <Option
            title="An earlier day"
            description="For a change that you began some days ago."
            checked={isPicking}
            onPress={() => setIsPicking(true)}
          />
        )}
      </View>
      {wholePast && isPicking && (
        <EarlierDay {...{ routine, date, today, onChoose }} onChange={setDate} />
      )}
    </Sheet>
  );
}
