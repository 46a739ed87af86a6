import { Loading, NotFetched } from '../common/Message';
import { Screen } from '../frame/Screen';

/** Stands in for a screen until `useLoaded(loadIntake)` has the readers' code. */
export function WithIntake({ title, intake, children }) {
  if (intake.data) return children;
  return (
    <Screen title={title}>
      {intake.error ? <NotFetched onRetry={intake.reload} /> : <Loading />}
    </Screen>
  );
}
