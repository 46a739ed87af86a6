import { wallClockAt } from '@selfcare/planner';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { size, textWidth } from '../../../styles';
import { useEdit } from '../../hooks/useEdit';
import { useNotice } from '../../hooks/useNotice';
import { selectToday } from '../../store/selectors/plan';
import { relativeDate } from '../../text/dates';
import { Card, SectionTitle } from '../common/Card';
import { Chip } from '../fields/Chips';
import { Row, Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

/** Deleted routines or products. `restore(id)` makes the thunk that brings one back. */
export function DeletedList({ records, restore, ...heading }) {
  const edit = useEdit();
  const notify = useNotice();
  const today = useSelector(selectToday);
  const timeZone = useSelector((state) => state.clock.timeZone);
  if (records.length === 0) return null;
  const dayOf = (instant) => relativeDate(wallClockAt(Date.parse(instant), timeZone).date, today);

  return (
    <>
      <SectionTitle {...heading} />
      <Card gap="lg">
        {records.map(({ id, name, deletedAt }) => (
          <Row key={id} wrap>
            <Stack gap="hair" style={styles.words}>
              <Text variant="strong">{name}</Text>
              <Hint>Deleted {dayOf(deletedAt)}</Hint>
            </Stack>
            <Chip
              label="Restore"
              aria-label={`Restore ${name}`}
              onPress={() => edit(restore(id)) && notify(`“${name}” is back`)}
            />
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(size.word) },
});
