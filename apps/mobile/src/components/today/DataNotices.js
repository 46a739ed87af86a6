import { useDispatch, useSelector } from 'react-redux';
import { useEdit } from '../../hooks/useEdit';
import { restoreRoutine } from '../../store/edits/routines';
import { selectLostUser } from '../../store/selectors/account';
import { selectDeletedElsewhere } from '../../store/selectors/deleted';
import { selectNeedsUpdate } from '../../store/selectors/plan';
import { removeFromDevice } from '../../store/session';
import { forgetDeletedElsewhere } from '../../store/sync/deletedElsewhere';
import { NEEDS_UPDATE } from '../../text/labels';
import { CopyFirst } from '../sync/CopyFirst';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

function DeletedElsewhere() {
  const dispatch = useDispatch();
  const edit = useEdit();
  return useSelector(selectDeletedElsewhere).map(({ id, name }) => (
    <Card key={id}>
      <Text>
        “{name}” was deleted on another device. Restoring it brings back all that you did with it
        here.
      </Text>
      <Row gap="sm" wrap>
        <Button grow label="Restore" onPress={() => edit(restoreRoutine(id))} />
        <Button
          grow
          label="Leave it deleted"
          tone="plain"
          onPress={() => dispatch(forgetDeletedElsewhere(id))}
        />
      </Row>
    </Card>
  ));
}

function LostAccount() {
  const dispatch = useDispatch();
  const user = useSelector(selectLostUser);
  if (!user) return null;
  return (
    <Card>
      <Text>
        This device holds data from an earlier account with your email. The server no longer has
        that account, so this may be the only copy.
      </Text>
      <CopyFirst
        userId={user.id}
        label="Remove it from this device"
        action={() => dispatch(removeFromDevice(user.id))}
      />
    </Card>
  );
}

function NeedsUpdate() {
  if (!useSelector(selectNeedsUpdate)) return null;
  return (
    <Card flush>
      <ListRow
        icon="arrow-up-circle-outline"
        title={NEEDS_UPDATE}
        description="A newer version has added something to your plan. It is kept safe, but can't be shown here."
      />
    </Card>
  );
}

/** What the person must know about their data. Nearly always, that is nothing. */
export function DataNotices() {
  return (
    <>
      <NeedsUpdate />
      <DeletedElsewhere />
      <LostAccount />
    </>
  );
}
