import { StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { space } from '../../../styles';
import { useEdit } from '../../hooks/useEdit';
import { useSecondsLeft } from '../../hooks/days/useSecondsLeft';
import { lightTap } from '../../services/input/haptics';
import { toggleDone } from '../../store/edits/completions';
import { endTimer, startDuration } from '../../store/edits/timers';
import { selectIsDone } from '../../store/selectors/checks';
import { selectProductLine } from '../../store/selectors/productNames';
import { selectTimer } from '../../store/selectors/timers';
import { timeOfDay } from '../../text/dates';
import { describeSeconds, describeTimers } from '../../text/timers';
import { dotted } from '../../text/words';
import { Announcement } from '../common/Announcement';
import { Button } from '../common/Button';
import { Callout, Card } from '../common/Card';
import { CategoryDisc } from '../common/CategoryDisc';
import { Screen } from '../frame/Screen';
import { Row } from '../common/Stack';
import { Hint, Text } from '../common/Text';
import { RunningTimer } from './RunningTimer';

function Duration({ entry, date }) {
  const dispatch = useDispatch();
  const timer = useSelector((state) => selectTimer(state, entry, date), shallowEqual);
  const left = useSecondsLeft(timer?.endsAt);
  return left > 0 ? (
    <>
      <RunningTimer timer={timer} left={left} caption="to go" />
      <Button label="Stop the timer" tone="plain" onPress={() => dispatch(endTimer(timer))} />
    </>
  ) : (
    <>
      {timer && (
        <Text role="alert" variant="heading" centered>
          Time is up
        </Text>
      )}
      <Button
        icon="timer-outline"
        label={`Time ${describeSeconds(entry.step.durationSeconds)}${timer ? ' again' : ''}`}
        tone="outline"
        onPress={() => dispatch(startDuration(entry, date))}
      />
    </>
  );
}

/** One step, large. Without `onBack` it is the first. */
export function StepView({ entry, date, onNext, onBack }) {
  const { routine, step, stepId, routineId, productIds } = entry;
  const edit = useEdit();
  const isDone = useSelector((state) => selectIsDone(state, { stepId, date }));
  const products = useSelector((state) => selectProductLine(state, productIds));
  const toggle = () => edit(toggleDone({ stepId, routineId, date }));
  const facts = dotted(step.reminderTime && timeOfDay(step.reminderTime), describeTimers(step));

  function finish() {
    if (!isDone && !toggle()) return;
    lightTap();
    onNext();
  }

  return (
    <Screen
      title={routine.name}
      closes
      footer={
        <>
          <Button once label={isDone ? 'Next' : 'Done'} onPress={finish} />
          <Row>
            <Button label="Back" tone="plain" grow disabled={!onBack} onPress={onBack} />
            <Button
              once
              label={isDone ? 'Uncheck' : 'Not now'}
              tone="plain"
              grow
              onPress={isDone ? toggle : onNext}
            />
          </Row>
        </>
      }
    >
      <Announcement text={step.title} />
      <Card style={styles.card}>
        <CategoryDisc category={routine.category} />
        <Text variant="display" level={2} centered style={styles.line}>
          {step.title}
        </Text>
        {products ? (
          <Text variant="heading" tone="muted" centered style={styles.line}>
            {products}
          </Text>
        ) : null}
        {facts ? <Hint centered>{facts}</Hint> : null}
        {isDone && (
          <Text variant="strong" tone="done">
            Checked
          </Text>
        )}
        {step.note ? (
          <Row style={styles.line}>
            <Callout grow>
              <Text>{step.note}</Text>
            </Callout>
          </Row>
        ) : null}
      </Card>
      {Boolean(step.durationSeconds) && !isDone && <Duration entry={entry} date={date} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.xl, paddingVertical: space.xxl },
  line: { alignSelf: 'stretch' },
});
