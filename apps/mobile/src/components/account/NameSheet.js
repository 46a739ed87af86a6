import { useDispatch } from 'react-redux';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { changeAccount } from '../../store/account';
import { Button } from '../common/Button';
import { ErrorText } from '../fields/Field';
import { Sheet } from '../frame/Sheet';
import { TextField } from '../fields/TextField';

export function NameSheet({ displayName, onClose }) {
  const dispatch = useDispatch();
  const form = useAccountForm({ displayName });
  const save = () =>
    form.submit(['displayName'], (fields) =>
      dispatch(changeAccount('updateAccount', fields)).then(onClose),
    );
  return (
    <Sheet isOpen title="Your name" onClose={onClose}>
      <TextField
        label="Display name"
        hint="People who open your shared links see it."
        autoComplete="given-name"
        onSubmitEditing={save}
        {...form.field('displayName')}
      />
      {form.failure && <ErrorText>{form.failure}</ErrorText>}
      <Button label="Save" busy={form.isBusy} onPress={save} />
    </Sheet>
  );
}
