import { useDispatch } from 'react-redux';
import { CopyFirst } from '../../components/sync/CopyFirst';
import { Button } from '../../components/common/Button';
import { MessagePage } from '../../components/common/Message';
import { clearDamage } from '../../store/device/rescue';

const REASONS = {
  loadFailed: {
    icon: 'alert-circle-outline',
    title: "Your data couldn't be opened",
    text: 'Nothing has been changed or lost. If the device is full, free some space first.',
    action: 'Try again',
  },
  damaged: {
    icon: 'alert-circle-outline',
    title: 'Some data on this device is damaged',
    text: 'First save a copy of all that is here. Then fetch your data from the server again. Changes that have not synced are kept, if they can be read.',
  },
  tooNew: {
    icon: 'arrow-up-circle-outline',
    title: 'Please update the app',
    text: 'The data on this device was saved by a newer version. It has been left as it is.',
  },
  elsewhere: {
    icon: 'browsers-outline',
    title: 'Open in another tab',
    text: 'The planner works in one tab at a time, so that nothing is overwritten.',
    action: 'Use here',
  },
  insecure: {
    icon: 'lock-closed-outline',
    title: 'This address is not secure',
    text: 'The planner holds health data, so in a browser it needs https, or localhost.',
  },
};

/** Why the app can't open the person's data, with the way on if there is one. */
export function BlockedScreen({ reason, onContinue }) {
  const dispatch = useDispatch();
  const { action, ...message } = REASONS[reason];
  return (
    <MessagePage {...message}>
      {action && <Button label={action} onPress={onContinue} />}
      {reason === 'damaged' && (
        <CopyFirst
          label="Fetch my data again"
          action={() => dispatch(clearDamage()).then(onContinue)}
        />
      )}
    </MessagePage>
  );
}
