import { useDispatch, useSelector } from 'react-redux';
import { syncNow } from '../../store/sync/syncNow';
import { Button } from '../common/Button';
import { Loading, Message } from '../common/Message';

/** An empty state is true only once a new device has the person's records. Until then it says so. */
export function OnceArrived({ what = 'routines', children }) {
  const dispatch = useDispatch();
  const hasFailed = useSelector((state) => Boolean(state.sync.failure));
  const hasArrived = useSelector((state) => state.sync.checkpoint.hasCurrent);
  if (hasArrived) return children;
  if (!hasFailed) return <Loading label={`Fetching your ${what}`} />;
  return (
    <Message
      icon="cloud-offline-outline"
      title={`Your ${what} aren't here yet`}
      text="They arrive as soon as there is a connection."
    >
      <Button label="Try again" tone="outline" onPress={() => dispatch(syncNow())} />
    </Message>
  );
}
