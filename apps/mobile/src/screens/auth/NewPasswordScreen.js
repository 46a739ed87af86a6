import { RANGES } from '@selfcare/records';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ProofFields } from '../../components/signIn/AccountFields';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorText } from '../../components/fields/Field';
import { Screen } from '../../components/frame/Screen';
import { PasswordField } from '../../components/fields/TextField';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useNotice } from '../../hooks/useNotice';
import { useProof } from '../../hooks/account/useProof';
import { changeAccount } from '../../store/account';
import { selectOffersPassword } from '../../store/selectors/account';
import { offerEnded } from '../../store/slices/session';

export function NewPasswordScreen({ navigation }) {
  const dispatch = useDispatch();
  const notify = useNotice();
  const form = useAccountForm();
  const proof = useProof(form);
  // For a while, the code with which the person has just signed in is proof enough.
  const [needsProof, setNeedsProof] = useState(!useSelector(selectOffersPassword));
  const canSave = !needsProof || Boolean(proof.field);

  const save = () =>
    form.submit(needsProof ? [proof.field, 'password'] : ['password'], async (fields) => {
      await dispatch(changeAccount('setPassword', fields)).catch((error) => {
        if (error.code === 'code_required') setNeedsProof(true);
        throw error;
      });
      dispatch(offerEnded());
      notify('Password saved');
      navigation.goBack();
    });

  return (
    <Screen
      title={proof.hasPassword ? 'Change password' : 'Set a password'}
      footer={canSave && <Button label="Save password" busy={form.isBusy} onPress={save} />}
    >
      <Card>
        {needsProof && <ProofFields proof={proof} />}
        {canSave && (
          <PasswordField
            label="New password"
            hint={`At least ${RANGES.passwordLength.minimum} characters. Your other devices will ask you to sign in again.`}
            isNew
            onSubmitEditing={save}
            {...form.field('password')}
          />
        )}
        {form.failure && <ErrorText>{form.failure}</ErrorText>}
      </Card>
    </Screen>
  );
}
