import { useDispatch } from 'react-redux';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useEmailedCode } from '../../hooks/account/useEmailedCode';
import { changeAccount } from '../../store/account';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorText } from '../fields/Field';
import { Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';
import { CodeField } from '../signIn/AccountFields';

function ConfirmForm({ email }) {
  const dispatch = useDispatch();
  const form = useAccountForm();
  const code = useEmailedCode(email);
  const sendCode = () => form.submit([], code.send);
  const finish = () =>
    form.submit(['currentCode'], (proof) => dispatch(changeAccount('prove', proof)));
  return (
    <>
      {code.isSent && (
        <CodeField sentTo={email} onSubmitEditing={finish} {...form.field('currentCode')} />
      )}
      {form.failure && <ErrorText>{form.failure}</ErrorText>}
      <Button
        label={code.isSent ? 'Confirm' : 'Confirm with a code'}
        busy={form.isBusy}
        onPress={code.isSent ? finish : sendCode}
      />
      {code.isSent && <Button label="Send a new code" tone="plain" onPress={sendCode} />}
    </>
  );
}

export function ConfirmEmailCard({ user: { email, emailConfirmed } }) {
  return (
    <Card>
      <Stack gap="hair" aria-live="polite">
        <Text variant="strong">{email}</Text>
        <Hint>
          {emailConfirmed
            ? 'Confirmed. If you forget your password, a code sent here signs you in.'
            : 'Not confirmed yet. Confirm it now, and if you ever forget your password, a code signs you in with nothing lost.'}
        </Hint>
      </Stack>
      {!emailConfirmed && <ConfirmForm email={email} />}
    </Card>
  );
}
