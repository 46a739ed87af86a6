import { useDispatch } from 'react-redux';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { signIn } from '../../store/session';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorText } from '../fields/Field';
import { Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';
import { PasswordField } from '../fields/TextField';

/** After the first code for an unconfirmed email: the password shows that one person made both. */
export function FirstCodeForm({ signInFields, onBack }) {
  const dispatch = useDispatch();
  const form = useAccountForm();
  const goOn = ({ currentPassword: password }) =>
    dispatch(signIn('verifyCode', { ...signInFields, password }));
  const goOnWithPassword = () => form.submit(['currentPassword'], goOn);
  return (
    <Stack gap="lg">
      <Card>
        <Text>
          Your code is right. This account was made with a password: enter it this once, and
          everything stays as it is.
        </Text>
        <PasswordField
          label="Password"
          autoFocus
          onSubmitEditing={goOnWithPassword}
          {...form.field('currentPassword')}
        />
        {form.failure && <ErrorText>{form.failure}</ErrorText>}
        <Button label="Continue" busy={form.isBusy} onPress={goOnWithPassword} />
      </Card>
      <Card>
        <Hint>
          Forgot it, or never set one? Your routines stay. But in case someone else made the
          account, we clear the password, sign out the other devices and revoke the shared links.
        </Hint>
        <Button label="Go on without it" tone="outline" onPress={() => form.submit([], goOn)} />
      </Card>
      <Button label="Back" tone="plain" onPress={onBack} />
    </Stack>
  );
}
