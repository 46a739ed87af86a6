import { useDispatch } from 'react-redux';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useNotice } from '../../hooks/useNotice';
import { useProof } from '../../hooks/account/useProof';
import { callApi } from '../../store/account';
import { deleteAccount } from '../../store/session';
import { Button } from '../common/Button';
import { ErrorText } from '../fields/Field';
import { Sheet } from '../frame/Sheet';
import { Text } from '../common/Text';
import { ProofFields } from '../signIn/AccountFields';

export function DeleteAccountSheet({ onClose }) {
  const dispatch = useDispatch();
  const notify = useNotice();
  const form = useAccountForm();
  const proof = useProof(form);
  const deleteEverything = () =>
    form.submit([proof.field], async (fields) => {
      await dispatch(callApi('prove', fields));
      await dispatch(deleteAccount());
      notify('Your account has been deleted.');
    });
  return (
    <Sheet isOpen title="Delete your account?" onClose={onClose}>
      <Text tone="muted" centered>
        Your routines, check-offs, shelf, cycle data and shared links are removed for good, from
        your other devices too. This can&apos;t be undone.
      </Text>
      <ProofFields proof={proof} />
      {form.failure && <ErrorText>{form.failure}</ErrorText>}
      {proof.field && (
        <Button
          label="Delete everything"
          tone="danger"
          busy={form.isBusy}
          onPress={deleteEverything}
        />
      )}
    </Sheet>
  );
}
