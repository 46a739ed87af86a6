import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { ErrorText } from '../../components/fields/Field';
import { Message } from '../../components/common/Message';
import { Screen } from '../../components/frame/Screen';
import { LinkList } from '../../components/sharing/LinkList';
import { useGate } from '../../hooks/account/useGate';
import { useTask } from '../../hooks/useTask';
import { shareRoutine } from '../../store/account';

export function ShareRoutineScreen({ route }) {
  const { routineId } = route.params;
  const dispatch = useDispatch();
  const gate = useGate();
  const task = useTask();
  return (
    <Screen title="Share routine">
      <LinkList routineId={routineId}>
        {(links, reload) => (
          <Message
            icon="link-outline"
            title="Share it as a link"
            text="Anyone with the link sees your display name and the routine as it is now: its steps, notes, schedules, times, waits, and any phases or cycle days. Products, reminders, check-offs and cycle dates stay private."
          >
            <Button
              label={links.length > 0 ? 'Create another link' : 'Create link'}
              tone={links.length > 0 ? 'outline' : 'primary'}
              once
              busy={task.isBusy}
              onPress={() =>
                gate(() => task.run(() => dispatch(shareRoutine(routineId)).then(reload)))
              }
            />
            {task.error && <ErrorText>{task.error.message}</ErrorText>}
          </Message>
        )}
      </LinkList>
    </Screen>
  );
}
