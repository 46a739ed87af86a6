import { startTransition, useState } from 'react';
import { Failure, Loading } from '../components/common/Message';
import { Page, pageStyles } from '../components/common/Page';
import { Stack } from '../components/common/Stack';
import { useAfterFirstPaint } from '../hooks/useAfterFirstPaint';
import { useLoaded } from '../hooks/useTask';
import { host } from '../services/host';

const OFFLINE = { code: 'offline', message: "You're offline" };

let bundle;

async function loadLateScreens() {
  bundle = await import('./screenBundle').catch((error) => {
    host.restartIfOutdated();
    throw error;
  });
  return bundle;
}

/** Loads the rest of the app once the first screen is painted. Turns true in a transition. */
export function useLateScreensLoaded() {
  const [isLoaded, setIsLoaded] = useState(false);
  useAfterFirstPaint(() => {
    loadLateScreens().then(
      () => startTransition(() => setIsLoaded(true)),
      // A screen that needs them tries again, and shows what went wrong.
      () => {},
    );
  });
  return isLoaded;
}

// Not React.lazy: that holds a screen back for 300 ms even when its code is already here.
const lateScreen = (name) =>
  function LateScreen(props) {
    const { data = bundle, error, reload } = useLoaded(bundle ? null : loadLateScreens);
    const Screen = data?.[name];
    if (Screen) return <Screen {...props} />;
    return (
      <Page>
        <Stack grow style={[pageStyles.column, pageStyles.centered]}>
          {error ? <Failure error={OFFLINE} onRetry={reload} /> : <Loading />}
        </Stack>
      </Page>
    );
  };

/** Components for these routes, whose code loads after Today has shown. */
export const lateScreens = (names) =>
  Object.fromEntries(names.map((name) => [name, lateScreen(name)]));
