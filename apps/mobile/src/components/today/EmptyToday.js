import { useNavigation } from '@react-navigation/native';
import { addDays, entriesOf, nextPlannedDate, planDays } from '@selfcare/planner';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useRoutineLinks } from '../../hooks/routines/useRoutineLinks';
import { selectPlanInput } from '../../store/selectors/plan';
import { relativeDate } from '../../text/dates';
import { listed } from '../../text/words';
import { Button } from '../common/Button';
import { Message } from '../common/Message';

const MOST_NAMES = 3;

function whatComesNext(input) {
  if (input.routines.length === 0) {
    return 'Add a routine, and its steps appear here on the days they are due.';
  }
  const date = nextPlannedDate(input, addDays(input.today, 1));
  if (!date) return null;
  const entries = entriesOf(planDays(input, date, date)[0]);
  const names = [...new Set(entries.map(({ routine }) => routine.name))];
  const shown = names.length > MOST_NAMES ? [...names.slice(0, MOST_NAMES), 'more'] : names;
  return `Next, ${relativeDate(date, input.today)}: ${listed(shown)}`;
}

export function EmptyToday() {
  const navigation = useNavigation();
  const { create, paste } = useRoutineLinks();
  const input = useSelector(selectPlanInput);
  const next = useMemo(() => whatComesNext(input), [input]);
  const areAllOff = input.routines.length > 0 && !input.routines.some(({ isActive }) => isActive);
  return (
    <Message
      icon="cafe-outline"
      title="Nothing planned today"
      text={areAllOff ? 'Your routines are switched off.' : next}
    >
      {areAllOff ? (
        <Button label="See my routines" onPress={() => navigation.navigate('Routines')} />
      ) : (
        <Button label="Create routine" onPress={create} />
      )}
      {input.routines.length === 0 && (
        <Button label="Paste a routine" tone="outline" onPress={paste} />
      )}
    </Message>
  );
}
