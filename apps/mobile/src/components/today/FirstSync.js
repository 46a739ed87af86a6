import { useDispatch, useSelector } from 'react-redux';
import { syncNow } from '../../store/sync/syncNow';
import { Button } from '../common/Button';
import { Loading, Message } from '../common/Message';

/** Stands in for an empty day until a new device has the person's routines. */
export function FirstSync() {
  const dispatch = useDispatch();
  const hasFailed = useSelector((state) => Boolean(state.sync.failure));
  if (!hasFailed) return <Loading label="Fetching your routines" />;
  return (
    <Message
      icon="cloud-offline-outline"
      title="Your routines aren't here yet"
      text="They arrive as soon as there is a connection."
    >
      <Button label="Try again" tone="outline" onPress={() => dispatch(syncNow())} />
    </Message>
  );
}
