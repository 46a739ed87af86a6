import maxBy from 'lodash/maxBy';
import { useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { useSecondsLeft } from '../../hooks/days/useSecondsLeft';
import { selectOpenEntries } from '../../store/selectors/checks';
import { selectTimer } from '../../store/selectors/timers';
import { Button } from '../common/Button';
import { Message } from '../common/Message';
import { Screen } from '../frame/Screen';
import { StayAwake } from './StayAwake';
import { StepView } from './StepView';
import { WaitView } from './WaitView';

const selectLatestWait = (state, entries, date) =>
  maxBy(
    entries.map((entry) => selectTimer(state, entry, date)).filter((each) => each?.kind === 'wait'),
    'startedAt',
  );

/** Goes through a routine's `entries`, one at a time. */
export function Walkthrough({ entries, date, onClose }) {
  const store = useStore();
  const firstOpenFrom = (index) =>
    selectOpenEntries(store.getState(), entries.slice(index), date)[0]?.stepId;
  // By id, since a sync can change the list. With no step, the end has been reached.
  const [place, setPlace] = useState(() => {
    const doneLast = selectLatestWait(store.getState(), entries, date)?.entry;
    return { stepId: firstOpenFrom(entries.indexOf(doneLast) + 1) ?? firstOpenFrom(0) };
  });
  const wait = useSelector((state) => selectLatestWait(state, entries, date), shallowEqual);
  const left = useSecondsLeft(wait?.endsAt);
  const hasOpenSteps = useSelector((state) => selectOpenEntries(state, entries, date).length > 0);

  const index = entries.findIndex(({ stepId }) => stepId === place.stepId);
  if (place.stepId && index < 0) setPlace({ stepId: firstOpenFrom(0) });
  const backTo = ({ stepId }) => setPlace({ stepId, hasGoneBack: true });

  function view() {
    if (left > 0 && !place.hasGoneBack) {
      const next = entries[index];
      return <WaitView timer={wait} left={left} next={next} onBack={() => backTo(wait.entry)} />;
    }
    if (index >= 0) {
      return (
        <StepView
          entry={entries[index]}
          date={date}
          onNext={() => setPlace({ stepId: firstOpenFrom(index + 1) })}
          onBack={index > 0 ? () => backTo(entries[index - 1]) : undefined}
        />
      );
    }
    return (
      <Screen
        title={entries[0].routine.name}
        closes
        footer={
          <>
            <Button label="Back to Today" onPress={onClose} />
            <Button label="Back" tone="plain" onPress={() => backTo(entries.at(-1))} />
          </>
        }
      >
        <Message
          role="status"
          icon="leaf-outline"
          title="That was the last step"
          text={hasOpenSteps && 'What you left for later stays on Today.'}
        />
      </Screen>
    );
  }

  return (
    <>
      <StayAwake />
      {view()}
    </>
  );
}
