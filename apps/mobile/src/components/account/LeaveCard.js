import { useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { useConfirm } from '../../hooks/useDialog';
import { useNotice } from '../../hooks/useNotice';
import { useTask } from '../../hooks/useTask';
import { callApi } from '../../store/account';
import { selectHasUnsynced } from '../../store/selectors/account';
import { signOut } from '../../store/signOut';
import { syncNow } from '../../store/sync/syncNow';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';

const LAST_SYNC_MS = 3000;

// A browser may keep deleted data in its own files, so there we promise only "this app".
const HERE = Platform.OS === 'web' ? 'this app' : 'this device';

const UNSYNCED = {
  title: 'Some changes are not synced',
  message: `Signing out removes your data from ${HERE}, and those changes would be lost. Reconnect first, or export your data.`,
  action: 'Sign out and lose them',
};

const UNSAVED = {
  ...UNSYNCED,
  title: 'Some changes are not saved',
  message: 'Signing out would lose them. To finish them, tap Continue editing on Today.',
};

const OTHER_DEVICES = {
  title: 'Sign out your other devices?',
  message:
    'They stop syncing, and ask you to sign in again. What is already on them stays there. If someone else may know your password, change it too.',
  action: 'Sign them out',
};

export function LeaveCard() {
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();
  const notify = useNotice();
  const task = useTask();
  const hasUnsynced = () => selectHasUnsynced(store.getState());
  const [isDeleting, setIsDeleting] = useState(false);
  const attempt = (work) => task.run(() => work().catch((error) => notify(error.message)));

  async function signOutIfSafe() {
    if (hasUnsynced()) {
      await Promise.race([
        dispatch(syncNow()),
        new Promise((resolve) => setTimeout(resolve, LAST_SYNC_MS)),
      ]);
    }
    // That sync may have ended the session. Welcome then offers to remove the data, with a warning.
    const { session, leftDrafts } = store.getState();
    if (!session.userId) return;
    const warning = hasUnsynced() ? UNSYNCED : Object.keys(leftDrafts).length > 0 && UNSAVED;
    if (!warning || (await confirm(warning))) await dispatch(signOut());
  }

  async function signOutOthers() {
    if (!(await confirm(OTHER_DEVICES))) return;
    await dispatch(callApi('logoutOthers'));
    notify('Your other devices are signed out.');
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="phone-portrait-outline"
          title="Other devices"
          description="Sign them all out"
          endIcon={null}
          onPress={() => attempt(signOutOthers)}
        />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          description={`Removes your data from ${HERE}`}
          endIcon={null}
          onPress={() => attempt(signOutIfSafe)}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title="Delete account"
          description={`Removes it from the server and ${HERE}`}
          endIcon={null}
          onPress={() => setIsDeleting(true)}
        />
      </ListCard>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
