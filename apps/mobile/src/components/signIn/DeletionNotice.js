import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useLoaded, useTask } from '../../hooks/useTask';
import { dismissDeletionNotice, hasDeletionNotice } from '../../store/device/deletionNotice';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

export function DeletionNotice() {
  const dispatch = useDispatch();
  const task = useTask();
  const { data: isShown, reload } = useLoaded(
    useCallback(() => dispatch(hasDeletionNotice()), [dispatch]),
  );
  if (!isShown) return null;
  const dismiss = () => task.run(() => dispatch(dismissDeletionNotice()).then(reload));
  return (
    <Card role="status" gap="xs">
      <Text>
        The account that was signed in here has been deleted, so its data has been removed from this
        app too.
      </Text>
      <Button label="OK" tone="plain" onPress={dismiss} />
    </Card>
  );
}
