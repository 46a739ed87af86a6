import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { TabStage } from './TabStage';

/** A tab is drawn when it is first shown or, sooner, in the idle time after the app has opened. */
export function TabScene({ drawsAhead, children }) {
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) setWasShown(true);

  return (
    <TabStage isFocused={isFocused}>
      {(wasShown || drawsAhead) && <CrashBoundary>{children}</CrashBoundary>}
    </TabStage>
  );
}
