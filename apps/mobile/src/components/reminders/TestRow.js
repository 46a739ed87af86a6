import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { ErrorText } from '../fields/Field';
import { ListRow } from '../common/ListRow';
import { Hint } from '../common/Text';

const TEST = {
  key: 'test',
  title: 'This is a test',
  body: 'Your reminders will arrive like this.',
};

export function TestRow() {
  const { reminders } = useServices();
  const task = useTask();
  const [isSent, setIsSent] = useState(false);
  const send = () =>
    task.run(async () => {
      setIsSent(false);
      await reminders.dismiss(TEST.key);
      await reminders.ringNow(TEST);
      setIsSent(true);
    });
  return (
    <ListRow icon="paper-plane-outline" title="Send a test" endIcon={null} onPress={send}>
      {isSent && (
        <Hint role="status">
          Sent. If you saw or heard nothing, check Do Not Disturb, Focus and the volume.
        </Hint>
      )}
      {task.error && <ErrorText>{task.error.message}</ErrorText>}
    </ListRow>
  );
}
