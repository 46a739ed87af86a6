import { Platform } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { useConfirm } from '../../hooks/useDialog';
import { useNotice } from '../../hooks/useNotice';
import { useTask } from '../../hooks/useTask';
import { forgetExport } from '../../services/saveFile';
import { selectHasUnsynced } from '../../store/selectors/account';
import { deleteAccount, signOut } from '../../store/session';
import { syncNow } from '../../store/sync/syncNow';
import { Card, Divider } from '../common/Card';
import { ListRow } from '../common/ListRow';

const LAST_SYNC_MS = 3000;

// A browser may keep deleted data in its own files, so there the app speaks only for itself.
const HERE = Platform.OS === 'web' ? 'this app' : 'this device';

const UNSYNCED = {
  title: 'Some changes are not synced',
  message: `Signing out removes your data from ${HERE}, and those changes would be lost. Reconnect first, or export your data.`,
  action: 'Sign out and lose them',
};

const UNSAVED = {
  ...UNSYNCED,
  title: 'Some changes are not saved',
  message: 'Signing out would lose them. Today offers to continue them.',
};

const DELETION = {
  title: 'Delete your account?',
  message:
    "Your routines, check-offs, shelf, cycle data and share links are removed for good. This can't be undone.",
  action: 'Delete everything',
};

export function LeaveCard() {
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();
  const notify = useNotice();
  const task = useTask();
  const hasUnsynced = () => selectHasUnsynced(store.getState());

  async function leave(thunk) {
    await dispatch(thunk).then(forgetExport, (error) => notify(error.message));
  }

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
    if (!warning || (await confirm(warning))) await leave(signOut());
  }

  const deleteIfSure = async () => (await confirm(DELETION)) && leave(deleteAccount());

  return (
    <Card flush>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        description={`Removes your data from ${HERE}`}
        endIcon={null}
        onPress={() => task.run(signOutIfSafe)}
      />
      <Divider />
      <ListRow
        icon="trash-outline"
        tone="error"
        title="Delete account"
        description={`Removes it from the server and ${HERE}`}
        endIcon={null}
        onPress={() => task.run(deleteIfSure)}
      />
    </Card>
  );
}
