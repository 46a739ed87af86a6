import { useSelector } from 'react-redux';
import { ChangeEmailCard } from '../../components/account/ChangeEmailCard';
import { ConfirmEmailCard } from '../../components/account/ConfirmEmailCard';
import { SectionTitle } from '../../components/common/Card';
import { Screen } from '../../components/frame/Screen';
import { useNotice } from '../../hooks/useNotice';
import { selectAccount } from '../../store/selectors/account';

export function EmailScreen() {
  const notify = useNotice();
  const { user } = useSelector(selectAccount);
  return (
    <Screen title="Your email">
      <ConfirmEmailCard user={user} />
      <SectionTitle icon="create-outline" title="Change it" />
      <ChangeEmailCard key={user.email} onChanged={() => notify('Your email has been changed.')} />
    </Screen>
  );
}
