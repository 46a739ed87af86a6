import { addDays, addMonths, hasEntries, isCalendarDate, monthOf } from '@selfcare/planner';
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { OnceArrived } from '../../components/account/OnceArrived';
import { MonthCard } from '../../components/calendar/MonthCard';
import { Chip } from '../../components/common/Chips';
import { Failure, Message } from '../../components/common/Message';
import { ListPage, TabTitle } from '../../components/common/Page';
import { Stack } from '../../components/common/Stack';
import { Hint, Text } from '../../components/common/Text';
import { dayItems, renderDayItem } from '../../components/day/dayItems';
import { usePlannedDays } from '../../hooks/usePlannedDays';
import { useRoutineActions } from '../../hooks/useRoutineActions';
import { selectToday } from '../../store/selectors/plan';
import { describePosition } from '../../text/cycle';
import { fullDate } from '../../text/dates';
import { dotted } from '../../text/words';

/** The month on show is the selected day's, until the person pages away or picks another day. */
function BrowsedMonth({ picked, today, onSelect }) {
  const selected = picked ?? today;
  const [paged, setPaged] = useState({ picked, month: null });
  if (paged.picked !== picked) setPaged({ picked, month: null });
  const home = monthOf(selected).from;
  const month = paged.month ?? home;
  const page = useCallback(
    (by) =>
      setPaged((held) => {
        const next = addMonths(held.month ?? home, by);
        return { ...held, month: next === home ? null : next };
      }),
    [home],
  );

  function showToday() {
    setPaged({ picked, month: null });
    onSelect(today);
  }

  return (
    <>
      <TabTitle title="Calendar">
        {(selected !== today || month !== home) && (
          <Chip label="Back to today" onPress={showToday} />
        )}
      </TabTitle>
      <MonthCard from={month} selected={selected} today={today} onSelect={onSelect} onPage={page} />
    </>
  );
}

export function CalendarScreen({ navigation, route }) {
  const { open } = useRoutineActions();
  const today = useSelector(selectToday);
  const picked = isCalendarDate(route.params?.date ?? '') ? route.params.date : undefined;
  const selected = picked ?? today;
  // Today is picked by picking nothing, so that the selection moves on at midnight.
  const select = useCallback(
    (date) => navigation.setParams({ date: date === today ? undefined : date }),
    [navigation, today],
  );
  const { days, error, reload } = usePlannedDays(selected, selected);
  const day = days?.[0];
  const items = useMemo(() => (day ? dayItems(day, open) : []), [day, open]);
  const remark = dotted(
    selected === addDays(today, -1) && 'Yesterday',
    day?.position && describePosition(day.position),
    selected > today && 'A preview of what is planned',
  );

  return (
    <ListPage
      header={
        <>
          <BrowsedMonth picked={picked} today={today} onSelect={select} />
          <Stack gap="none">
            <Text variant="title" level={2}>
              {fullDate(selected, today)}
            </Text>
            {remark ? <Hint>{remark}</Hint> : null}
          </Stack>
        </>
      }
      items={items}
      firstItems={3}
      renderItem={renderDayItem}
      footer={
        error ? (
          <Failure error={error} onRetry={reload} />
        ) : (
          day &&
          !hasEntries(day) && (
            <OnceArrived>
              <Message icon="cafe-outline" title="Nothing planned on this day" />
            </OnceArrived>
          )
        )
      }
    />
  );
}
