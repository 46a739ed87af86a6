import { useLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Page } from '../components/common/Page';
import { useAfterFirstPaint } from '../hooks/useAfterFirstPaint';
import { useLiveTab } from '../hooks/useLiveTab';
import { BlockedScreen } from '../screens/auth/BlockedScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { host } from '../services/host';
import { startApp } from '../store/session';
import { shareIdIn, stateAfterSignIn } from './linking';
import { SignedIn } from './SignedIn';

/** The share link that opened the app, until someone who was signed in has seen it and left. */
function usePendingShare(status) {
  const url = useLinkingURL();
  const [seen, setSeen] = useState({ status, url: null });
  if (status !== seen.status) setSeen({ status, url: seen.status === 'ready' ? url : seen.url });
  return url === seen.url ? undefined : shareIdIn(url);
}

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
  useAfterFirstPaint(host.cacheApp);
  const { blockedBy, takeOver } = useLiveTab();
  const status = useSelector((state) => state.session.status);
  const shareId = usePendingShare(status);
  const cameFromWelcome = useCameFromWelcome(status);

  if (blockedBy) return <BlockedScreen reason={blockedBy} onContinue={takeOver} />;
  if (status === 'loading') return <Page />;
  if (status === 'signedOut') return <WelcomeScreen hasSharedRoutine={Boolean(shareId)} />;
  if (status === 'ready')
    return <SignedIn initialState={cameFromWelcome ? stateAfterSignIn(shareId) : undefined} />;
  return <BlockedScreen reason={status} onContinue={() => dispatch(startApp())} />;
}
