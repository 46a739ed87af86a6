import { useNavigation } from '@react-navigation/native';
import { tidyLine } from '@selfcare/records';
import { useDispatch, useSelector } from 'react-redux';
import { useGate } from '../../hooks/account/useGate';
import { useNotice } from '../../hooks/useNotice';
import { discardLeftDraft } from '../../store/edits/openDraft';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

/** Offers the edits that were cut short. */
export function LeftDrafts() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const notify = useNotice();
  const gate = useGate();
  const drafts = useSelector((state) => state.leftDrafts);
  return Object.values(drafts).map(({ routine: { id, name } }) => (
    <Card key={id}>
      <Text>
        Your changes to {tidyLine(name) ? `“${tidyLine(name)}”` : 'a routine'} are not saved yet.
      </Text>
      <Row gap="sm" wrap>
        <Button
          grow
          label="Continue editing"
          onPress={() => gate(() => navigation.navigate('RoutineEditor', { routineId: id }))}
        />
        <Button
          grow
          label="Discard them"
          tone="plain"
          onPress={() => notify('Discarded your changes', dispatch(discardLeftDraft(id)))}
        />
      </Row>
    </Card>
  ));
}
