import { Failure, Loading } from '../common/Message';
import { Screen } from '../frame/Screen';

const OFFLINE = { code: 'offline', message: "You're offline" };

/** Stands in for a screen until `useLoaded(loadIntake)` has the readers' code. */
export function WithIntake({ title, intake, children }) {
  if (intake.data) return children;
  return (
    <Screen title={title}>
      {intake.error ? <Failure error={OFFLINE} onRetry={intake.reload} /> : <Loading />}
    </Screen>
  );
}
