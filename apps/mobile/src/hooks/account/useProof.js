import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectAccount } from '../../store/selectors/account';
import { useEmailedCode } from './useEmailedCode';

/**
 * How a person shows that the account is theirs, in an account form: ProofFields draws it. `field`
 * names the form's field to send, and is null while someone without a password has no code yet.
 */
export function useProof(form) {
  // Not known on a device that has not synced since release 1.0.0.
  const { email, hasPassword = true } = useSelector((state) => selectAccount(state).user);
  const code = useEmailedCode(email);
  const [usesCode, setUsesCode] = useState(false);
  const withoutCode = hasPassword ? 'currentPassword' : null;
  return {
    form,
    code,
    hasPassword,
    field: usesCode ? 'currentCode' : withoutCode,
    sendCode: () => form.submit([], () => code.send().then(() => setUsesCode(true))),
    switchToPassword: () => setUsesCode(false),
  };
}
