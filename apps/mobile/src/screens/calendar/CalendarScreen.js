import { addMonths, hasEntries } from '@selfcare/planner';
import { isCalendarDate } from '@selfcare/records/validate';
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { MonthCard } from '../../components/calendar/MonthCard';
import { Chip } from '../../components/common/Chips';
import { Failure, Message } from '../../components/common/Message';
import { ListPage, TabTitle } from '../../components/common/Page';
import { Stack } from '../../components/common/Stack';
import { Hint, Text } from '../../components/common/Text';
import { dayItems, renderDayItem } from '../../components/day/dayItems';
import { useIsVisited } from '../../hooks/useIsVisited';
import { usePlannedDays } from '../../hooks/usePlannedDays';
import { useRoutineActions } from '../../hooks/useRoutineActions';
import { selectToday } from '../../store/selectors/plan';
import { describePosition } from '../../text/cycle';
import { fullDate } from '../../text/dates';
import { dotted } from '../../text/words';

/** The month on show is the selected day's, until the person pages away from it. */
function BrowsedMonth({ selected, today, onSelect }) {
  const [paged, setPaged] = useState({ selected, months: 0 });
  if (paged.selected !== selected) setPaged({ selected, months: 0 });
  const turn = useCallback((by) => setPaged((held) => ({ ...held, months: held.months + by })), []);

  function showToday() {
    setPaged({ selected, months: 0 });
    onSelect(undefined);
  }

  return (
    <>
      <TabTitle title="Calendar">
        {(selected !== today || paged.months !== 0) && (
          <Chip label="Back to today" onPress={showToday} />
        )}
      </TabTitle>
      <MonthCard
        month={addMonths(selected, paged.months)}
        selected={selected}
        today={today}
        onSelect={onSelect}
        onTurn={turn}
      />
    </>
  );
}

export function CalendarScreen({ navigation, route }) {
  const { open } = useRoutineActions();
  const today = useSelector(selectToday);
  const selected = isCalendarDate(route.params?.date ?? '') ? route.params.date : today;
  const select = useCallback((date) => navigation.setParams({ date }), [navigation]);
  const { days, error, reload } = usePlannedDays(selected, selected);
  // Drawn ahead, its rows would be redrawn by each check on Today.
  const day = useIsVisited() ? days?.[0] : undefined;
  const items = useMemo(() => (day ? dayItems(day, open) : []), [day, open]);
  const remark = dotted(
    day?.position && describePosition(day.position),
    selected > today && 'A preview of what is planned',
  );

  return (
    <ListPage
      header={
        <>
          <BrowsedMonth selected={selected} today={today} onSelect={select} />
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
          !hasEntries(day) && <Message icon="cafe-outline" title="Nothing planned on this day" />
        )
      }
    />
  );
}
