import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { host } from '../../services/host';
import { useConfirm } from '../useDialog';

/** Asks before unsaved changes are left behind. Once they are saved, `leave()` goes back unasked. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: "They haven't been saved.",
      action: 'Discard changes',
      cancelLabel: 'Keep editing',
    };
    if (mayLeave.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  useEffect(() => (hasChanges ? host.warnBeforeClosing() : undefined), [hasChanges]);

  return function leave(navigate = navigation.goBack) {
    mayLeave.current = true;
    navigate();
  };
}
