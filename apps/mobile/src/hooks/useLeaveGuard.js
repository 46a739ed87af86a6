import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { host } from '../services/host';
import { useConfirm } from './useDialog';

/** Asks before unsaved changes are left behind. Call the function it returns once they are saved. */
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

  return useCallback(() => {
    mayLeave.current = true;
  }, []);
}
