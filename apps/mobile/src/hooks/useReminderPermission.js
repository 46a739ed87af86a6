import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { registerForPush } from '../store/account';
import { refreshReminders } from '../store/reminders';
import { useServices } from './useServices';
import { useLoaded } from './useTask';

/** The `permission` to notify, followed as the person changes it, and a way to `request` it. */
export function useReminderPermission() {
  const { reminders, appEvents } = useServices();
  const dispatch = useDispatch();
  const { data: permission, reload } = useLoaded(reminders.permission);
  useEffect(() => appEvents.onForeground(reload), [appEvents, reload]);

  const request = useCallback(async () => {
    await reminders.requestPermission();
    reload();
    // Both run again when the app is next opened.
    await Promise.allSettled([dispatch(refreshReminders()), dispatch(registerForPush())]);
  }, [dispatch, reload, reminders]);
  return { permission, request };
}
