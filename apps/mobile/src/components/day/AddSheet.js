import { effectiveSchedule, isDaily } from '@selfcare/planner';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useSheetAction } from '../../hooks/useEdit';
import { useLoaded, useTask } from '../../hooks/useTask';
import { readLastDone } from '../../store/device/lastDone';
import { addTime } from '../../store/edits/completions';
import { findNearestOpen } from '../../store/edits/moves';
import { selectClockSettings, selectToday } from '../../store/selectors/plan';
import { nearDay } from '../../text/dates';
import { describeLastDone } from '../../text/days';
import { folded, matcherOf } from '../../text/search';
import { titleWithTime } from '../../text/timers';
import { dotted } from '../../text/words';
import { Divider } from '../common/Card';
import { ErrorText } from '../fields/Field';
import { Sheet } from '../frame/Sheet';
import { Hint } from '../common/Text';
import { Input } from '../fields/TextField';
import { AddQuestion } from './AddQuestion';
import { MenuRow } from '../common/MenuRow';

const MOST_SHOWN = 6;

function StepList({ choices, onChoose }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const clockSettings = useSelector(selectClockSettings);
  const [query, setQuery] = useState('');
  const read = useCallback(
    () => dispatch(readLastDone(choices.flatMap(({ stageIds }) => stageIds))),
    [choices, dispatch],
  );
  const { data: lastDone, error } = useLoaded(read);
  if (error) return <ErrorText>{error.message}</ErrorText>;
  if (!lastDone) return null;

  const holdsQuery = matcherOf(query);
  const isMatch = ({ routine, step }) => holdsQuery(folded(`${step.title} ${routine.name}`));
  const lastTimeOf = ({ stageIds }) =>
    maxBy(
      stageIds.map((id) => lastDone[id]),
      'date',
    );
  const recency = (choice) => {
    const { date = '', completedAt = '' } = lastTimeOf(choice) ?? {};
    return date + completedAt;
  };
  const matches = orderBy(choices.filter(isMatch), ['hasEnded', recency], ['asc', 'desc']);
  return (
    <>
      {choices.length > MOST_SHOWN && (
        <Input
          label="Find a step"
          placeholder="Find a step"
          icon="search-outline"
          value={query}
          onChange={setQuery}
        />
      )}
      <View>
        {matches.slice(0, MOST_SHOWN).map(({ routine, step, stageIds }) => (
          <MenuRow
            key={step.id}
            category={routine.category}
            title={titleWithTime(step)}
            description={dotted(
              routine.name,
              describeLastDone(lastTimeOf({ stageIds }), today, clockSettings),
            )}
            onPress={() => onChoose({ routine, step })}
          />
        ))}
      </View>
      {matches.length === 0 && <Hint centered>No step has that name.</Hint>}
      {matches.length > MOST_SHOWN && <Hint centered>Type a name to find the others.</Hint>}
    </>
  );
}

/** Adds a step that was done on `date` although it wasn't planned. `stepsToAdd` gives the `choices`. */
export function AddSheet({ date, choices, onNewRoutine, onClose }) {
  const dispatch = useDispatch();
  const act = useSheetAction(onClose);
  const task = useTask();
  const today = useSelector(selectToday);
  const [question, setQuestion] = useState(null);
  const day = nearDay(date, today);
  const add = (choice, details) => act(addTime(choice, { date, ...details }), `Added to ${day}`);

  async function choose({ routine, step }) {
    // A schedule that counts from the last time moves by itself.
    const canStandIn = !isDaily(routine, step) && !effectiveSchedule(routine, step).fromLastDone;
    const nearest = canStandIn ? await dispatch(findNearestOpen(step, date)) : undefined;
    if (nearest || date < today) return setQuestion({ choice: { routine, step }, nearest });
    add({ routine, step });
  }

  return (
    <Sheet isOpen title={question?.choice.step.title ?? `Add to ${day}`} onClose={onClose}>
      {question ? (
        <AddQuestion
          date={date}
          nearest={question.nearest}
          onAdd={(details) => add(question.choice, details)}
        />
      ) : (
        <>
          <Hint centered>What else did you do? It is added as done.</Hint>
          <StepList choices={choices} onChoose={(choice) => task.run(() => choose(choice))} />
          {task.error && <ErrorText>{task.error.message}</ErrorText>}
          {onNewRoutine && (
            <>
              <Divider />
              <MenuRow icon="add" title="New routine" onPress={onNewRoutine} />
            </>
          )}
        </>
      )}
    </Sheet>
  );
}
