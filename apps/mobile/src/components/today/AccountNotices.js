import { useNavigation } from '@react-navigation/native';
import { wallClockAt } from '@selfcare/planner';
import { DAY_MS } from '@selfcare/records';
import { useDispatch, useSelector } from 'react-redux';
import { selectAccess, selectAccount } from '../../store/selectors/account';
import { selectHasReminders } from '../../store/selectors/plan';
import { offerEnded } from '../../store/slices/session';
import { describeAccess } from '../../text/access';
import { Button, IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { LineWithLink } from './LineWithLink';

const WARNING_DAYS = 3;

function selectAccessLine(state) {
  const access = selectAccess(state);
  if (access.status === 'expired') {
    return selectHasReminders(state) && 'Your reminders have stopped, since they need Premium.';
  }
  const isEnding = access.status === 'trial' && access.endsAt - access.now <= WARNING_DAYS * DAY_MS;
  return (
    isEnding &&
    `${describeAccess(access, state.clock.timeZone)}. Then editing, sharing and reminders stop; Today and check-offs stay.`
  );
}

export function TrialLine() {
  const line = useSelector(selectAccessLine);
  return line ? <LineWithLink text={line} link="See plans" to="Paywall" /> : null;
}

const PASSWORD_OFFERS = {
  setPassword: 'You signed in with a code. Would you like to set a new password?',
  replacePassword:
    'Your email is confirmed. To keep your account yours alone, the password set before that no longer works.',
};

/** A mistyped address is easiest to notice, and to correct, on the day of signing up. */
function EmailOffer({ onDismiss }) {
  const { email, emailConfirmed, createdAt } = useSelector((state) => selectAccount(state).user);
  const isDayOver = useSelector(
    ({ clock }) => wallClockAt(Date.parse(createdAt), clock.timeZone).date < clock.date,
  );
  if (emailConfirmed || isDayOver) return null;
  return (
    <Row gap="none">
      <Stack grow>
        <LineWithLink text={`You signed up as ${email}.`} link="Confirm or correct it" to="Email" />
      </Stack>
      <IconButton icon="close" label="Not now" onPress={onDismiss} />
    </Row>
  );
}

/** What follows from the way in which the person has just signed in. */
export function SignInOffer() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const offer = useSelector((state) => state.session.offer);
  const dismiss = () => dispatch(offerEnded());
  if (!offer) return null;
  if (offer === 'confirmEmail') return <EmailOffer onDismiss={dismiss} />;
  return (
    <Card>
      <Text>{PASSWORD_OFFERS[offer]}</Text>
      <Row gap="sm" wrap>
        <Button grow label="Set a password" onPress={() => navigation.navigate('NewPassword')} />
        <Button grow label="Not now" tone="plain" onPress={dismiss} />
      </Row>
    </Card>
  );
}
