import { Failure, Loading } from '../components/common/Message';
import { Page, pageStyles } from '../components/common/Page';
import { Stack } from '../components/common/Stack';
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

/** If this fails, a screen that needs the code tries again, and shows what went wrong. */
export const prefetchLateScreens = () => loadLateScreens().catch(() => {});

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
