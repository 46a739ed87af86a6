import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { host } from '../../services/host';
import { closeAccount, startApp } from '../../store/session';
import { useServices } from '../useServices';

/** Starts the app once this is its one live tab, and lets go of the data when it no longer is. */
export function useLiveTab() {
  const dispatch = useDispatch();
  const { reminders } = useServices();
  const [blockedBy, setBlockedBy] = useState(null);
  const claim = useCallback(
    (steal) =>
      host.claim({
        steal,
        onHeld() {
          setBlockedBy(null);
          dispatch(startApp());
        },
        onBlocked(reason) {
          setBlockedBy(reason);
          dispatch(closeAccount('loading'));
          reminders.replace([]);
        },
      }),
    [dispatch, reminders],
  );
  useEffect(() => {
    claim(false);
    return host.onRestored(() => {
      // Another tab may have become the live one meanwhile, so nothing more may be written.
      dispatch(closeAccount('loading'));
      claim(false);
    });
  }, [claim, dispatch]);
  return { blockedBy, takeOver: () => claim(true) };
}
