import { RANGES, tidyLine } from '@selfcare/records';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useNotice } from '../../hooks/useNotice';
import { requestCode, signIn } from '../../store/session';
import { Button } from '../common/Button';
import { ErrorText } from '../common/Field';
import { Stack } from '../common/Stack';
import { Hint } from '../common/Text';
import { PasswordField, TextField } from '../common/TextField';

/** Each mode's method in the API client, the fields that it sends, and its button. */
const MODES = {
  password: { method: 'login', fields: ['email', 'password'], action: 'Sign in' },
  register: {
    method: 'register',
    fields: ['displayName', 'email', 'password'],
    action: 'Create account',
  },
  code: { method: 'verifyCode', fields: ['email', 'code'], action: 'Continue' },
};

const FIRST_CODE =
  'If you already have an account, your first code signs out your other devices, ends your share links and clears your password.';

export function SignInForm() {
  const dispatch = useDispatch();
  const notify = useNotice();
  const form = useAccountForm({ displayName: '', email: '', password: '', code: '' });
  const [mode, setMode] = useState('password');
  const { method, fields, action } = MODES[mode];
  const submit = () => form.submit(fields, (entered) => dispatch(signIn(method, entered)));

  function switchTo(next) {
    form.clear();
    setMode(next);
  }

  const sendCode = () =>
    form.submit(['email'], async ({ email }) => {
      await dispatch(requestCode(email));
      if (mode === 'code') notify('A new code is on its way.');
      setMode('code');
    });

  return (
    <Stack gap="lg">
      {mode === 'register' && (
        <TextField
          label="Name (optional)"
          icon="person-outline"
          autoComplete="given-name"
          {...form.field('displayName')}
        />
      )}
      <TextField
        label="Email"
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
        {...form.field('email')}
      />
      {mode === 'code' ? (
        <TextField
          label="Code"
          hint={`We sent six digits to ${tidyLine(form.values.email)}.`}
          icon="keypad-outline"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={submit}
          {...form.field('code')}
        />
      ) : (
        <PasswordField
          label="Password"
          isNew={mode === 'register'}
          hint={mode === 'register' && `At least ${RANGES.passwordLength.minimum} characters.`}
          onSubmitEditing={submit}
          {...form.field('password')}
        />
      )}
      {form.failure && <ErrorText>{form.failure}</ErrorText>}
      {mode === 'code' && <Hint>{FIRST_CODE}</Hint>}
      <Stack gap="sm">
        <Button label={action} busy={form.isBusy} onPress={submit} />
        {mode === 'password' && (
          <Button label="Create an account" tone="outline" onPress={() => switchTo('register')} />
        )}
        <Button
          label={
            {
              password: 'Forgot it? Get a code by email',
              register: 'Get a code by email instead',
              code: 'Send a new code',
            }[mode]
          }
          tone="plain"
          onPress={sendCode}
        />
        {mode !== 'password' && (
          <Button
            label={mode === 'code' ? 'Use a password' : 'I have an account'}
            tone="plain"
            onPress={() => switchTo('password')}
          />
        )}
      </Stack>
    </Stack>
  );
}
