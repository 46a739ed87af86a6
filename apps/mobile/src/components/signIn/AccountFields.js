import { Button } from '../common/Button';
import { Hint } from '../common/Text';
import { PasswordField, TextField } from '../fields/TextField';

export function EmailField(props) {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField({ sentTo, ...props }) {
  return (
    <TextField
      label="Code"
      hint={`We sent six digits to ${sentTo}.`}
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}

/** The current password or an emailed code. `proof` comes from useProof. */
export function ProofFields({ proof, codeLabel = 'Code', onSubmit }) {
  const { form, field, code, hasPassword, sendCode, switchToPassword } = proof;
  if (!field) {
    return (
      <>
        <Hint>To check that it is you, we will send a code to {code.address}.</Hint>
        <Button label="Send me a code" tone="outline" busy={form.isBusy} onPress={sendCode} />
      </>
    );
  }
  const input = { onSubmitEditing: onSubmit, ...form.field(field) };
  if (field === 'currentPassword') {
    return (
      <>
        <PasswordField label="Current password" {...input} />
        <Button label="Forgot it? Get a code by email" tone="plain" onPress={sendCode} />
      </>
    );
  }
  return (
    <>
      <CodeField label={codeLabel} sentTo={code.address} {...input} />
      <Button label="Send me a new code" tone="plain" onPress={sendCode} />
      {hasPassword && <Button label="Use my password" tone="plain" onPress={switchToPassword} />}
    </>
  );
}
