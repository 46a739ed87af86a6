import { hasEntries } from '@selfcare/planner';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { OnceArrived } from '../../components/sync/OnceArrived';
import { Chip } from '../../components/fields/Chips';
import { Failure } from '../../components/common/Message';
import { ListPage } from '../../components/frame/Page';
import { Row } from '../../components/common/Stack';
import { PhaseChip } from '../../components/cycle/PhaseChip';
import { AddToDay } from '../../components/day/AddToDay';
import { renderDayItem, todayItems } from '../../components/day/dayItems';
import { DayNote } from '../../components/notes/DayNote';
import { SignInOffer, TrialLine } from '../../components/today/AccountNotices';
import { DataNotices } from '../../components/today/DataNotices';
import { EmptyToday } from '../../components/today/EmptyToday';
import { Greeting } from '../../components/today/Greeting';
import { LeftDrafts } from '../../components/today/LeftDrafts';
import { PauseLine } from '../../components/today/PauseLine';
import { WeekStrip } from '../../components/today/WeekStrip';
import { useFitsOnScreen } from '../../hooks/days/useFitsOnScreen';
import { useFolds } from '../../hooks/days/useFolds';
import { useLastEvening } from '../../hooks/days/useLastEvening';
import { useLaterSlot } from '../../hooks/days/useLaterSlot';
import { usePlannedDays } from '../../hooks/days/usePlannedDays';
import { useRoutineLinks } from '../../hooks/routines/useRoutineLinks';
import { selectToday } from '../../store/selectors/plan';

const WITH_MOVED = { keepsMoved: true };

export function TodayScreen() {
  const { create, open } = useRoutineLinks();
  const today = useSelector(selectToday);
  const { days, error, reload } = usePlannedDays(today, today, WITH_MOVED);
  const day = days?.[0];
  const lastEvening = useLastEvening();
  const { shown, laterSlot, hasGoneThere, toggle } = useLaterSlot(day);

  const unfolded = useMemo(
    () => shown && todayItems(shown, lastEvening, open),
    [lastEvening, open, shown],
  );
  const folds = useFolds(unfolded);
  const items = useMemo(
    () => unfolded?.map((item) => (folds.includes(item.key) ? { ...item, isFolded: true } : item)),
    [folds, unfolded],
  );

  const fits = useFitsOnScreen();
  // Up to the first that runs off the screen.
  const firstItems = (items ?? []).findIndex((_, i) => !fits(items.slice(0, i + 1))) + 1;

  const whenEmpty = (
    <OnceArrived>
      <EmptyToday />
    </OnceArrived>
  );
  return (
    <ListPage
      // A new day starts at its top, and so does one whose folds have changed.
      key={`${today} ${Boolean(lastEvening)} ${folds}`}
      header={
        <>
          <Greeting>
            <AddToDay day={day} onNewRoutine={create} />
          </Greeting>
          <WeekStrip />
          <PhaseChip />
          <PauseLine />
          <TrialLine />
          <SignInOffer />
          <DataNotices />
          <LeftDrafts />
          {laterSlot && (
            <Row>
              <Chip
                icon={hasGoneThere ? 'arrow-up' : 'arrow-down'}
                label={hasGoneThere ? 'Show earlier steps' : `Go to this ${laterSlot}`}
                onPress={toggle}
              />
            </Row>
          )}
        </>
      }
      items={items}
      firstItems={firstItems || undefined}
      renderItem={renderDayItem}
      footer={
        error ? (
          <Failure error={error} onRetry={reload} />
        ) : (
          day && (
            <>
              {!hasEntries(day) && whenEmpty}
              <DayNote date={today} />
            </>
          )
        )
      }
    />
  );
}
