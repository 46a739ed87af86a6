import { isCalendarDate } from '@selfcare/planner';
import { TIME_SLOTS } from '@selfcare/records';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Failure, Loading, Message } from '../../components/common/Message';
import { Screen } from '../../components/frame/Screen';
import { Walkthrough } from '../../components/start/Walkthrough';
import { usePlannedDays } from '../../hooks/days/usePlannedDays';
import { selectToday } from '../../store/selectors/plan';

const NOTHING = (
  <Message
    icon="leaf-outline"
    title="Nothing to go through"
    text="This routine has no steps just now. See Today for what is planned."
  />
);

function StartOfDay({ routineId, date, slot, onClose }) {
  // Past midnight, the evening's steps stay as they were.
  const asOfThen = useMemo(() => ({ today: date }), [date]);
  const { days, error, reload } = usePlannedDays(date, date, asOfThen);
  const entries = days?.[0][slot].filter((entry) => entry.routineId === routineId);
  if (entries?.length > 0) return <Walkthrough {...{ entries, date, onClose }} />;
  const notYet = error ? <Failure error={error} onRetry={reload} /> : <Loading />;
  return <Screen title="Start">{entries ? NOTHING : notYet}</Screen>;
}

export function StartScreen({ navigation, route }) {
  const { routineId, date, slot } = route.params;
  const today = useSelector(selectToday);
  const close = () => navigation.popTo('Tabs', { screen: 'Today' });
  return isCalendarDate(date) && date <= today && TIME_SLOTS.includes(slot) ? (
    <StartOfDay key={routineId + date + slot} {...{ routineId, date, slot }} onClose={close} />
  ) : (
    <Screen title="Start">{NOTHING}</Screen>
  );
}
