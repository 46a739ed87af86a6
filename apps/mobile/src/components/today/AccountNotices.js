import { useNavigation } from '@react-navigation/native';
import { reminderTimeOf } from '@selfcare/planner';
import { DAY_MS } from '@selfcare/records';
import { useDispatch, useSelector } from 'react-redux';
import { selectAccess } from '../../store/selectors/account';
import { selectRoutines } from '../../store/selectors/records';
import { passwordOfferEnded } from '../../store/slices/session';
import { describeAccess } from '../../text/access';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Hint, Text } from '../common/Text';

const WARNING_DAYS = 3;

function selectAccessLine(state) {
  const access = selectAccess(state);
  if (access.status === 'expired') {
    const hasReminders = selectRoutines(state).some(
      (each) => each.isActive && reminderTimeOf(each),
    );
    return hasReminders && 'Your reminders have stopped, since they need Premium.';
  }
  const isEnding = access.status === 'trial' && access.endsAt - access.now <= WARNING_DAYS * DAY_MS;
  return (
    isEnding &&
    `${describeAccess(access, state.clock.timeZone)}. Then editing, sharing and reminders stop; Today and check-offs stay.`
  );
}

export function TrialLine() {
  const navigation = useNavigation();
  const line = useSelector(selectAccessLine);
  if (!line) return null;
  return (
    <Tappable onPress={() => navigation.navigate('Paywall')}>
      <Hint>
        {line}{' '}
        <Text variant="label" tone="accentText">
          See plans
        </Text>
      </Hint>
    </Tappable>
  );
}

/** After a sign-in by code, which is also the way back from a forgotten password. */
export function PasswordOffer() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const offer = useSelector((state) => state.session.offersPassword);
  if (!offer) return null;
  return (
    <Card>
      <Text>
        {offer.wasCleared
          ? 'Your email is confirmed. To keep your account yours alone, the password set before that no longer works.'
          : 'You signed in with a code. Would you like to set a new password?'}
      </Text>
      <Row gap="sm" wrap>
        <Button grow label="Set a password" onPress={() => navigation.navigate('NewPassword')} />
        <Button grow label="Not now" tone="plain" onPress={() => dispatch(passwordOfferEnded())} />
      </Row>
    </Card>
  );
}
