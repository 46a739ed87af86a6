import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { space } from '../../../styles';
import { selectNotesOn, textOf } from '../../store/selectors/dayNotes';
import { selectIsSimplePlan } from '../../store/selectors/lookBack';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

const MOST_LINES = 6;

/** A day's note, which a tap opens. Without one it offers to add one, unless the plan is simple. */
export function DayNote({ date }) {
  const navigation = useNavigation();
  const text = useSelector((state) => textOf(selectNotesOn(state, date)));
  const isSimple = useSelector(selectIsSimplePlan);
  const open = () => navigation.navigate('Note', { date });
  if (!text && isSimple) return null;
  if (!text)
    return <Button icon="chatbox-outline" label="Add a note" tone="plain" onPress={open} />;
  return (
    <Card flush>
      <Tappable label={`Your note: ${text}`} onPress={open} style={styles.note}>
        <Row style={styles.line}>
          <Icon name="chatbox-outline" />
          <Stack grow>
            <Text numberOfLines={MOST_LINES}>{text}</Text>
          </Stack>
        </Row>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.lg },
  line: { alignItems: 'flex-start' },
});
