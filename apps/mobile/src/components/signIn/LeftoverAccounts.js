import { useDispatch, useSelector } from 'react-redux';
import { useConfirm } from '../../hooks/useDialog';
import { useTask } from '../../hooks/useTask';
import { removeFromDevice } from '../../store/session';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorText } from '../fields/Field';
import { Hint } from '../common/Text';

// Whoever holds the phone now may be someone else.
const masked = (email) => email.replace(/^(.).*@/u, '$1•••@');

/** The people whose session ended while their data was on this device. */
export function LeftoverAccounts() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const task = useTask();
  const accounts = useSelector((state) => state.session.accounts);

  async function remove(userId) {
    const isSure = await confirm({
      title: 'Remove this data from the device?',
      message:
        'Changes that were not synced are lost. If the account still exists, it keeps the rest.',
      action: 'Remove data',
    });
    if (isSure) task.run(() => dispatch(removeFromDevice(userId)));
  }

  return Object.values(accounts).map(({ user }) => (
    <Card key={user.id} gap="xs">
      <Hint>
        This device still holds the data of {masked(user.email)}. Sign in to carry on where you left
        off. If your password no longer works, ask for a code.
      </Hint>
      <Button label="Remove it from this device" tone="plain" onPress={() => remove(user.id)} />
      {task.error && <ErrorText>{task.error.message}</ErrorText>}
    </Card>
  ));
}
