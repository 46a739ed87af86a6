import { useEffect, useEffectEvent } from 'react';
import { useLateCode } from '../../hooks/useLateCode';
import { useNotice } from '../../hooks/useNotice';

/** Stands for the sheet of this name in navigation/lateBundle.js, which Today opens without. */
export const lateSheet = (name) =>
  function LateSheet(props) {
    const { Component, error } = useLateCode(name);
    const notify = useNotice();
    const giveUp = useEffectEvent(() => {
      notify("You're offline, and this part of the app needs a connection the first time.");
      props.onClose();
    });
    useEffect(() => {
      if (error) giveUp();
    }, [error]);
    return Component ? <Component {...props} /> : null;
  };
