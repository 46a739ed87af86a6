import { useDispatch } from 'react-redux';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useEmailedCode } from '../../hooks/account/useEmailedCode';
import { useProof } from '../../hooks/account/useProof';
import { changeAccount } from '../../store/account';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorText } from '../fields/Field';
import { CodeField, EmailField, ProofFields } from '../signIn/AccountFields';

export function ChangeEmailCard({ onChanged }) {
  const dispatch = useDispatch();
  const form = useAccountForm();
  const code = useEmailedCode(form.valueOf('email'));
  const proof = useProof(form);
  const sendCode = () => form.submit(['email'], code.send);
  const change = () =>
    form.submit(['email', 'code', proof.field], (fields) =>
      dispatch(changeAccount('changeEmail', fields)).then(onChanged),
    );
  return (
    <Card>
      <EmailField
        label="New email"
        hint="We send a code to check it, and let your old address know."
        onSubmitEditing={sendCode}
        {...form.field('email')}
      />
      {code.isSent && (
        <>
          <CodeField
            label="Code from the new email"
            sentTo={code.address}
            {...form.field('code')}
          />
          <ProofFields proof={proof} codeLabel="Code from the old email" onSubmit={change} />
        </>
      )}
      {form.failure && <ErrorText>{form.failure}</ErrorText>}
      {code.isSent && proof.field && (
        <Button label="Change email" busy={form.isBusy} onPress={change} />
      )}
      <Button
        label={code.isSent ? 'Send the new email another code' : 'Send a code there'}
        tone={code.isSent ? 'plain' : 'outline'}
        busy={form.isBusy && !code.isSent}
        onPress={sendCode}
      />
    </Card>
  );
}
