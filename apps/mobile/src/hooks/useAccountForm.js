import { useState } from 'react';
import { accountErrors } from '../forms/accountForm';
import { hasErrors } from '../forms/errors';
import { useTask } from './useTask';

/**
 * A form of account fields. `field(name)` gives an input its props. `submit(names, send)` checks
 * those fields and sends them; the server's refusal becomes `failure`.
 */
export function useAccountForm(initial) {
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});
  const { isBusy, error, run, clearError } = useTask();

  function clear() {
    setErrors({});
    clearError();
  }

  const field = (name) => ({
    value: values[name],
    error: errors[name],
    onChange: (text) => setValues((held) => ({ ...held, [name]: text })),
  });

  function submit(names, send) {
    const fields = Object.fromEntries(names.map((name) => [name, values[name]]));
    const found = accountErrors(fields);
    clearError();
    setErrors(found);
    if (!hasErrors(found)) run(() => send(fields));
  }

  return { values, field, submit, clear, isBusy, failure: error?.message };
}
