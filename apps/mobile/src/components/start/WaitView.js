import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { space } from '../../../styles';
import { endTimer, extendTimer } from '../../store/edits/timers';
import { selectProductLine } from '../../store/selectors/productNames';
import { describeSeconds } from '../../text/timers';
import { dotted } from '../../text/words';
import { Announcement } from '../common/Announcement';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Screen } from '../frame/Screen';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { RunningTimer } from './RunningTimer';

const MINUTES_TO_ADD = 5;

/** The wait after a step, with the `next` entry if there is one. */
export function WaitView({ timer, left, next, onBack }) {
  const { routine, step } = timer.entry;
  const dispatch = useDispatch();
  const products = useSelector((state) => selectProductLine(state, next?.productIds ?? []));
  return (
    <Screen
      title={routine.name}
      closes
      footer={
        <>
          <Button label="Go on now" onPress={() => dispatch(endTimer(timer))} />
          <Row>
            <Button label="Back" tone="plain" grow onPress={onBack} />
            <Button
              label={`Add ${MINUTES_TO_ADD} minutes`}
              tone="plain"
              grow
              onPress={() => dispatch(extendTimer(timer, MINUTES_TO_ADD * 60))}
            />
          </Row>
        </>
      }
    >
      <Announcement text={`Wait ${describeSeconds(step.waitSeconds)} after ${step.title}`} />
      <Stack gap="xl" style={styles.timer}>
        <RunningTimer timer={timer} left={left} caption={`after ${step.title}`} />
      </Stack>
      {next && (
        <>
          <Text variant="heading" level={2}>
            Next
          </Text>
          <Card flush>
            <ListRow
              category={routine.category}
              title={next.step.title}
              description={dotted(products, next.step.note)}
            />
          </Card>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ timer: { paddingVertical: space.xl } });
