import { addDays, cycleOn, hasEntries, isCalendarDate } from '@selfcare/planner';
import { addMonths, monthOf } from '@selfcare/planner/months';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { size, space } from '../../../styles';
import { OnceArrived } from '../../components/sync/OnceArrived';
import { MonthCard } from '../../components/calendar/MonthCard';
import { RoutineFilter } from '../../components/calendar/RoutineFilter';
import { IconButton } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Failure, Message } from '../../components/common/Message';
import { ListPage, TabTitle } from '../../components/frame/Page';
import { Row, Stack } from '../../components/common/Stack';
import { Hint, Text } from '../../components/common/Text';
import { AddToDay } from '../../components/day/AddToDay';
import { dayItems, renderDayItem } from '../../components/day/dayItems';
import { DayNote } from '../../components/notes/DayNote';
import { ReportRow } from '../../components/report/ReportRow';
import { usePlannedDays } from '../../hooks/days/usePlannedDays';
import { useRoutineLinks } from '../../hooks/routines/useRoutineLinks';
import { selectNotesOn } from '../../store/selectors/dayNotes';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { selectLive } from '../../store/selectors/records';
import { describePosition } from '../../text/cycle';
import { fullDate } from '../../text/dates';
import { dotted } from '../../text/words';

// On a shorter screen, the title starts out of view, or a month of six rows would hide the steps.
const HEIGHT_FOR_TITLE = 720;
const TITLE_HEIGHT = space.xl + size.touch + space.sm;

/** The month on show is the selected day's, until the person pages away or picks another day. */
function useBrowsedMonth(picked, today) {
  const [paged, setPaged] = useState({ picked, month: null });
  if (paged.picked !== picked) setPaged({ picked, month: null });
  const home = monthOf(picked ?? today).from;
  const page = useCallback(
    (by) =>
      setPaged((held) => {
        const next = addMonths(held.month ?? home, by);
        return { ...held, month: next === home ? null : next };
      }),
    [home],
  );
  return {
    month: paged.month ?? home,
    isAway: Boolean(picked || paged.month),
    page,
    goHome: () => setPaged({ picked, month: null }),
  };
}

function BrowsedMonth({ picked, today, only, onOnly, onSelect }) {
  const { month, isAway, page, goHome } = useBrowsedMonth(picked, today);

  function showToday() {
    goHome();
    onSelect(today);
  }

  return (
    <>
      <TabTitle title="Calendar">
        <Row gap="xs" style={styles.controls}>
          {isAway && (
            <IconButton
              icon="today-outline"
              tone="accentText"
              label="Back to today"
              onPress={showToday}
            />
          )}
          <RoutineFilter routine={only} onChange={onOnly} />
        </Row>
      </TabTitle>
      <MonthCard
        from={month}
        selected={picked ?? today}
        onPage={page}
        {...{ today, only, onSelect }}
      />
    </>
  );
}

export function CalendarScreen({ navigation, route }) {
  const { open } = useRoutineLinks();
  const today = useSelector(selectToday);
  const picked = isCalendarDate(route.params?.date ?? '') ? route.params.date : undefined;
  const selected = picked ?? today;
  // With no day picked, the Calendar follows today.
  const select = useCallback(
    (date) => navigation.setParams({ date: date === today ? undefined : date }),
    [navigation, today],
  );
  const [onlyId, setOnlyId] = useState(null);
  const only = useSelector((state) => selectLive(state, 'routine', { id: onlyId }));

  // What was chosen lasts until the day is over.
  const chosenOn = useRef(today);
  useEffect(() => {
    if (chosenOn.current === today) return;
    chosenOn.current = today;
    setOnlyId(null);
    select(today);
  }, [select, today]);

  const shown = useMemo(() => ({ keepsMoved: true, ...(only && { routines: [only] }) }), [only]);
  const { days, error, reload } = usePlannedDays(selected, selected, shown);
  const day = days?.[0];
  const items = useMemo(() => (day ? dayItems(day, open) : []), [day, open]);
  const isEstimate = useSelector(
    (state) => cycleOn(selectCycleSettings(state), selected)?.estimated,
  );
  const remark = dotted(
    selected === addDays(today, -1) && 'Yesterday',
    day?.position && describePosition(day.position, isEstimate),
    selected > today && 'A preview of what is planned',
  );
  const hasNote = useSelector((state) => selectNotesOn(state, selected).length > 0);
  const isShort = useWindowDimensions().height < HEIGHT_FOR_TITLE;

  return (
    <ListPage
      header={
        <>
          <BrowsedMonth {...{ picked, today, only }} onOnly={setOnlyId} onSelect={select} />
          <Row>
            <Stack gap="none" grow>
              <Text variant="title" level={2}>
                {fullDate(selected, today)}
              </Text>
              {remark ? <Hint>{remark}</Hint> : null}
            </Stack>
            {day && selected <= today && !hasNote && (
              <IconButton
                icon="chatbox-outline"
                tone="accentText"
                label="Add a note"
                onPress={() => navigation.navigate('Note', { date: selected })}
              />
            )}
            {selected <= today && <AddToDay day={day} only={only} />}
          </Row>
          {hasNote && <DayNote date={selected} />}
        </>
      }
      items={items}
      firstItems={2}
      startsAt={isShort ? TITLE_HEIGHT : 0}
      renderItem={renderDayItem}
      footer={
        <>
          {error && <Failure error={error} onRetry={reload} />}
          {day && !hasEntries(day) && (
            <OnceArrived>
              <Message icon="cafe-outline" title="Nothing planned on this day" />
            </OnceArrived>
          )}
          <ListCard>
            <ListRow
              icon="search-outline"
              title="Your notes"
              description="Read and search them"
              onPress={() => navigation.navigate('Notes')}
            />
            <ReportRow />
          </ListCard>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ controls: { flexShrink: 1 } });
