import { Button } from '../../components/common/Button';
import { MessagePage } from '../../components/common/Message';

const REASONS = {
  loadFailed: {
    icon: 'alert-circle-outline',
    title: "Your data couldn't be opened",
    text: 'Nothing has been changed or lost.',
    action: 'Try again',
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
  const { action, ...message } = REASONS[reason];
  return (
    <MessagePage {...message}>
      {action && <Button label={action} onPress={onContinue} />}
    </MessagePage>
  );
}
