import { useState } from 'react';
import { accountErrors, FIELD_OF_REFUSAL } from '../../forms/accountForm';
import { hasErrors } from '../../forms/errors';
import { useTask } from '../useTask';

/**
 * A form of account fields. `field(name)` gives an input its props. `submit(names, send)` checks
 * those fields and sends them. The server's refusal goes beside its field, or becomes `failure`.
 */
export function useAccountForm(initial = {}) {
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});
  const { isBusy, error, run, clearError } = useTask();
  const valueOf = (name) => values[name] ?? '';

  function clear() {
    setErrors({});
    clearError();
  }

  const field = (name) => ({
    value: valueOf(name),
    error: errors[name],
    onChange: (text) => setValues((held) => ({ ...held, [name]: text })),
  });

  function submit(names, send) {
    const fields = Object.fromEntries(names.map((name) => [name, valueOf(name)]));
    const found = accountErrors(fields);
    clearError();
    setErrors(found);
    if (hasErrors(found)) return;
    run(() =>
      send(fields).catch((refusal) => {
        const name = FIELD_OF_REFUSAL[refusal.code];
        if (!names.includes(name)) throw refusal;
        setErrors({ [name]: refusal.message });
      }),
    );
  }

  return { valueOf, field, submit, clear, isBusy, failure: error?.message };
}
