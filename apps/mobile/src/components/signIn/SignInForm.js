import { RANGES } from '@selfcare/records';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useEmailedCode } from '../../hooks/account/useEmailedCode';
import { signIn } from '../../store/session';
import { Button } from '../common/Button';
import { ErrorText } from '../fields/Field';
import { Stack } from '../common/Stack';
import { PasswordField, TextField } from '../fields/TextField';
import { CodeField, EmailField } from './AccountFields';
import { FirstCodeForm } from './FirstCodeForm';

export function SignInForm() {
  const dispatch = useDispatch();
  const form = useAccountForm();
  const code = useEmailedCode(form.valueOf('email'));
  const [{ isNew, usesCode }, setMode] = useState({ isNew: false, usesCode: false });
  // What was sent with a right code, while the server asks for the account's password.
  const [firstCode, setFirstCode] = useState(null);
  const who = isNew ? ['displayName', 'email'] : ['email'];

  function switchTo(mode) {
    form.clear();
    setMode(mode);
  }

  const sendCode = () =>
    form.submit(who, () => code.send().then(() => setMode({ isNew, usesCode: true })));

  const sendPassword = () =>
    form.submit([...who, 'password'], (fields) =>
      dispatch(signIn(isNew ? 'register' : 'login', fields)),
    );

  const verifyCode = () =>
    form.submit([...who, 'code'], (fields) =>
      dispatch(signIn('verifyCode', { ...fields, askFirst: true })).catch((error) => {
        if (error.code !== 'password_needed') throw error;
        setFirstCode(fields);
      }),
    );

  const withPassword = { label: isNew ? 'Create account' : 'Sign in', onPress: sendPassword };
  const withCode = code.isSent
    ? { label: 'Continue', onPress: verifyCode }
    : { label: 'Send a code', onPress: sendCode };
  const main = usesCode ? withCode : withPassword;

  if (firstCode)
    return <FirstCodeForm signInFields={firstCode} onBack={() => setFirstCode(null)} />;
  return (
    <Stack gap="lg">
      {isNew && (
        <TextField
          label="Name (optional)"
          icon="person-outline"
          autoComplete="given-name"
          {...form.field('displayName')}
        />
      )}
      <EmailField label="Email" onSubmitEditing={main.onPress} {...form.field('email')} />
      {usesCode && code.isSent && (
        <CodeField sentTo={code.address} onSubmitEditing={verifyCode} {...form.field('code')} />
      )}
      {!usesCode && (
        <PasswordField
          label="Password"
          isNew={isNew}
          hint={isNew && `At least ${RANGES.passwordLength.minimum} characters.`}
          onSubmitEditing={sendPassword}
          {...form.field('password')}
        />
      )}
      {form.failure && <ErrorText>{form.failure}</ErrorText>}
      <Stack gap="sm">
        <Button {...main} busy={form.isBusy} />
        {usesCode ? (
          <>
            {code.isSent && <Button label="Send a new code" tone="plain" onPress={sendCode} />}
            <Button label="Use a password" tone="plain" onPress={() => switchTo({ isNew })} />
          </>
        ) : (
          <>
            {!isNew && (
              <Button
                label="Create an account"
                tone="outline"
                onPress={() => switchTo({ isNew: true })}
              />
            )}
            <Button
              label={isNew ? 'Get a code by email instead' : 'Forgot it? Get a code by email'}
              tone="plain"
              onPress={sendCode}
            />
            {isNew && (
              <Button
                label="I have an account"
                tone="plain"
                onPress={() => switchTo({ isNew: false })}
              />
            )}
          </>
        )}
      </Stack>
    </Stack>
  );
}
