import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { useLoaded } from '../../hooks/useTask';
import { selectToday } from '../../store/selectors/plan';
import { relativeDate } from '../../text/dates';
import { ListRow } from '../common/ListRow';

const IN_A_BROWSER = 'A browser needs an open tab to ring, and can be a minute late.';
const NO_BUTTONS = ' This browser shows no Done or Snooze button on a reminder.';

const RENEWAL = {
  true: 'The phone sets more in the background when it is online, unless you have forced the app to quit.',
  false: 'This phone sets more only when you open the app or answer a reminder.',
};

/** How far this device can be relied on. `last` is the reminder after which others need setting. */
export function DeviceLimits({ last }) {
  const { reminders } = useServices();
  const today = useSelector(selectToday);
  const { data: canBeRenewed = false } = useLoaded(reminders.canBeRenewed);
  if (reminders.ringOnlyWhileOpen) {
    return (
      <ListRow
        icon="browsers-outline"
        title="Only while the app is open"
        description={IN_A_BROWSER + (reminders.hasButtons() ? '' : NO_BUTTONS)}
      />
    );
  }
  return (
    <ListRow
      icon="refresh-outline"
      title={
        last
          ? `Reminders are set until ${relativeDate(last.wallTime.slice(0, 10), today)}`
          : 'All reminders are set'
      }
      description={last && `${RENEWAL[canBeRenewed]} The last one asks you to open the app.`}
    />
  );
}
