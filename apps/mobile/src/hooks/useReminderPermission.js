import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { registerForPush } from '../store/account';
import { refreshReminders } from '../store/reminders';
import { useNotice } from './useNotice';
import { useServices } from './useServices';
import { useLoaded } from './useTask';

/** A system setting, read again whenever the person comes back to the app. */
function useSystemSetting(read) {
  const { appEvents } = useServices();
  const { data, reload } = useLoaded(read);
  useEffect(() => appEvents.onForeground(reload), [appEvents, reload]);
  return [data, reload];
}

/** The `permission` to notify, a way to `request` it, and whether reminders `mayBeDelayed`. */
export function useReminderPermission() {
  const { reminders } = useServices();
  const dispatch = useDispatch();
  const notify = useNotice();
  const [permission, reload] = useSystemSetting(reminders.permission);
  const [mayBeDelayed] = useSystemSetting(reminders.mayBeDelayed);

  const request = useCallback(async () => {
    await reminders.requestPermission().catch((error) => notify(error.message));
    reload();
    // Both run again when the app is next opened.
    await Promise.allSettled([dispatch(refreshReminders()), dispatch(registerForPush())]);
  }, [dispatch, notify, reload, reminders]);
  return { permission, request, mayBeDelayed: permission === 'granted' && mayBeDelayed };
}
