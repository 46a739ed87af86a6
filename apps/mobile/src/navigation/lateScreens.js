import { Loading, NotFetched } from '../components/common/Message';
import { Page, pageStyles } from '../components/frame/Page';
import { Stack } from '../components/common/Stack';
import { useLateCode } from '../hooks/useLateCode';

// Not React.lazy: that holds a screen back for 300 ms even when its code is already here.
const lateScreen = (name) =>
  function LateScreen(props) {
    const { Component, error, reload } = useLateCode(name);
    if (Component) return <Component {...props} />;
    return (
      <Page>
        <Stack grow style={[pageStyles.column, pageStyles.centered]}>
          {error ? <NotFetched onRetry={reload} /> : <Loading />}
        </Stack>
      </Page>
    );
  };

/** Components for these routes, whose code loads after Today has shown. */
export const lateScreens = (names) =>
  Object.fromEntries(names.map((name) => [name, lateScreen(name)]));
