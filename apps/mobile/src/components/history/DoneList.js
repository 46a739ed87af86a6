import groupBy from 'lodash/groupBy';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { size, textWidth } from '../../../styles';
import { selectClockSettings } from '../../store/selectors/plan';
import { monthAndYear, weekdayAndDay } from '../../text/dates';
import { describeTimes } from '../../text/days';
import { dotted } from '../../text/words';
import { Card } from '../common/Card';
import { Row, Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

/** The days on which a step was `done`, by month, each under the title and products of then. */
export function DoneList({ done, nameProducts }) {
  const settings = useSelector(selectClockSettings);
  const months = Object.entries(groupBy(done, ({ date }) => date.slice(0, 7)));
  return months.map(([month, days]) => (
    <Card key={month}>
      <Text variant="label" tone="accentText" level={3}>
        {monthAndYear(days[0].date)}
      </Text>
      {days.map(({ date, step, productIds, times }) => {
        const details = dotted(describeTimes(times, settings), nameProducts(productIds));
        return (
          <Row key={date + step.id} accessible wrap style={styles.row}>
            <Text variant="strong" style={styles.day}>
              {weekdayAndDay(date)}
            </Text>
            <Stack gap="none" style={styles.what}>
              <Text>{step.title}</Text>
              {details ? <Hint>{details}</Hint> : null}
            </Stack>
          </Row>
        );
      })}
    </Card>
  ));
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', rowGap: 0 },
  day: { minWidth: textWidth(size.numberInput) },
  what: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(size.word) },
});
