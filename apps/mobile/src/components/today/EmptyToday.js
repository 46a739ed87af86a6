import { addDays, entriesOf, nextPlannedDate, planDays } from '@selfcare/planner';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectPlanInput } from '../../store/selectors/plan';
import { relativeDate } from '../../text/dates';
import { listed } from '../../text/words';
import { Button } from '../common/Button';
import { Message } from '../common/Message';

const MOST_NAMES = 3;

function whatComesNext(input) {
  const date = nextPlannedDate(input, addDays(input.today, 1));
  if (!date)
    return input.routines.length > 0
      ? null
      : 'Add a routine, and its steps appear here on the days they are due.';
  const entries = entriesOf(planDays(input, date, date)[0]);
  const names = [...new Set(entries.map(({ routine }) => routine.name))];
  const shown = names.length > MOST_NAMES ? [...names.slice(0, MOST_NAMES), 'more'] : names;
  return `Next, ${relativeDate(date, input.today)}: ${listed(shown)}`;
}

export function EmptyToday({ onCreate }) {
  const input = useSelector(selectPlanInput);
  const next = useMemo(() => whatComesNext(input), [input]);
  return (
    <Message icon="cafe-outline" title="Nothing planned today" text={next}>
      <Button label="Create routine" onPress={onCreate} />
    </Message>
  );
}
