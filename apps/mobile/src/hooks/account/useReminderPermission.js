import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { registerForPush } from '../../store/account';
import { refreshReminders } from '../../store/reminders/refresh';
import { useNotice } from '../useNotice';
import { useServices } from '../useServices';
import { useLoaded } from '../useTask';

// Several parts of a screen can show the permission, and any of them can ask for it.
const reloads = new Set();

/** A system setting, read again whenever the person comes back to the app or has been asked. */
function useSystemSetting(read) {
  const { appEvents } = useServices();
  const { data, reload } = useLoaded(read);
  useEffect(() => appEvents.onForeground(reload), [appEvents, reload]);
  useEffect(() => {
    reloads.add(reload);
    return () => reloads.delete(reload);
  }, [reload]);
  return data;
}

/** The `permission` to notify, a way to `request` it, and whether reminders `mayBeDelayed`. */
export function useReminderPermission() {
  const { reminders } = useServices();
  const dispatch = useDispatch();
  const notify = useNotice();
  const permission = useSystemSetting(reminders.permission);
  const mayBeDelayed = useSystemSetting(reminders.mayBeDelayed);

  const request = useCallback(async () => {
    await reminders.requestPermission().catch((error) => notify(error.message));
    reloads.forEach((reload) => reload());
    // Both run again when the app is next opened.
    await Promise.allSettled([dispatch(refreshReminders()), dispatch(registerForPush())]);
  }, [dispatch, notify, reminders]);
  return { permission, request, mayBeDelayed: permission === 'granted' && mayBeDelayed };
}
