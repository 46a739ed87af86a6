import { useFonts } from 'expo-font';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { fontFiles } from '../../styles';
import { iconFont } from '../components/common/Icon';
import { Page } from '../components/frame/Page';
import { useAfterFirstPaint } from '../hooks/useAfterFirstPaint';
import { useLiveTab } from '../hooks/account/useLiveTab';
import { BlockedScreen } from '../screens/auth/BlockedScreen';
import { host } from '../services/host';
import { startApp } from '../store/session';
import { STATE_AFTER_SIGN_OUT, stateAfterSignIn } from './linking';
import { SignedIn } from './SignedIn';
import { SignedOut } from './SignedOut';

/** True from Welcome until the planner that it led to closes. Reopened, it follows the address. */
function useCameFromWelcome(status) {
  const [seen, setSeen] = useState({ status, cameFromWelcome: false });
  if (status !== seen.status) {
    const isOnItsWay = seen.cameFromWelcome && seen.status !== 'ready';
    setSeen({ status, cameFromWelcome: status === 'signedOut' || isOnItsWay });
  }
  return seen.cameFromWelcome;
}

/** Chooses between the planner, Welcome and the screens that say why neither can open. */
export function Root() {
  const dispatch = useDispatch();
  // The person's data is read while the fonts load.
  const [hasFonts, fontError] = useFonts({ ...fontFiles, ...iconFont });
  useAfterFirstPaint(host.cacheApp);
  const { blockedBy, takeOver } = useLiveTab();
  const status = useSelector((state) => state.session.status);
  const cameFromWelcome = useCameFromWelcome(status);
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (status === 'ready' && !wasSignedIn) setWasSignedIn(true);
  const [shareId, setShareId] = useState();

  if (!hasFonts && !fontError) return <Page />;
  if (blockedBy) return <BlockedScreen reason={blockedBy} onContinue={takeOver} />;
  if (status === 'loading') return <Page />;
  if (status === 'signedOut')
    return (
      <SignedOut
        initialState={wasSignedIn ? STATE_AFTER_SIGN_OUT : undefined}
        onShareChange={setShareId}
      />
    );
  if (status === 'ready')
    return <SignedIn initialState={cameFromWelcome ? stateAfterSignIn(shareId) : undefined} />;
  return <BlockedScreen reason={status} onContinue={() => dispatch(startApp())} />;
}
