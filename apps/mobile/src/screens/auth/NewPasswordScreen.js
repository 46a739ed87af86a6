import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorText } from '../../components/common/Field';
import { Screen } from '../../components/common/Screen';
import { PasswordField } from '../../components/common/TextField';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useNotice } from '../../hooks/useNotice';
import { callApi } from '../../store/account';
import { passwordOfferEnded } from '../../store/slices/session';

export function NewPasswordScreen({ navigation }) {
  const dispatch = useDispatch();
  const notify = useNotice();
  const form = useAccountForm({ password: '' });
  const save = () =>
    form.submit(['password'], async (fields) => {
      await dispatch(callApi('setPassword', fields));
      dispatch(passwordOfferEnded());
      notify('Password saved');
      navigation.goBack();
    });
  return (
    <Screen
      title="Set a password"
      footer={<Button label="Save password" busy={form.isBusy} onPress={save} />}
    >
      <Card>
        <PasswordField
          label="New password"
          hint="Your other devices will ask you to sign in again."
          isNew
          onSubmitEditing={save}
          {...form.field('password')}
        />
        {form.failure && <ErrorText>{form.failure}</ErrorText>}
      </Card>
    </Screen>
  );
}
