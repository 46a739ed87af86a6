import { datesFrom, daysBetween, monthOf } from '@selfcare/planner';
import { PHASES } from '@selfcare/records';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
// Not the package's index, which brings its agenda, timeline and lists along.
import Calendar from 'react-native-calendars/src/calendar';
import { useSelector } from 'react-redux';
import { fitting, space } from '../../../styles';
import { usePlannedDays } from '../../hooks/usePlannedDays';
import { firstWeekday } from '../../services/firstWeekday';
import { focus } from '../../services/focus';
import { selectHasPhases } from '../../store/selectors/plan';
import { fullDate, weekFrom } from '../../text/dates';
import { PHASE } from '../../text/labels';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { PhaseMark } from '../cycle/PhaseMark';
import { describeDots, dotsOf } from '../day/DayDots';
import { DayCell } from './DayCell';

const FITTED = fitting('caption', 4);
const THEME = {
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {}, monthView: {} },
};

function markingFor(date, day, { from, selected, today }) {
  const phase = day?.position?.phase;
  const dots = dotsOf(day);
  const isToday = date === today;
  const accessibilityLabel = [
    fullDate(date, today),
    isToday && 'today',
    phase && `${PHASE[phase].label} phase`,
    describeDots(dots),
  ]
    .filter(Boolean)
    .join(', ');
  const isTabStop = date === (selected ?? from);
  return {
    accessibilityLabel,
    phase,
    dots,
    isToday,
    isTabStop,
    isSelected: date === selected,
  };
}

function WeekdayNames() {
  return (
    <Row aria-hidden gap="none" style={styles.weekdays}>
      {weekFrom(firstWeekday()).map(({ weekday, short }) => (
        <Text
          key={weekday}
          variant="caption"
          tone="muted"
          centered
          {...FITTED}
          style={[styles.weekday, FITTED.style]}
        >
          {short}
        </Text>
      ))}
    </Row>
  );
}

function PhaseLegend() {
  return (
    <Row gap="sm" wrap style={styles.legend}>
      {PHASES.map((phase) => (
        <Row key={phase} gap="xs">
          <PhaseMark phase={phase} />
          <Text variant="caption" tone="muted">
            {PHASE[phase].label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** The month that starts on `from`, with the steps of all routines or `only` one. */
export const MonthGrid = memo(function MonthGrid({ from, selected, today, only, onSelect }) {
  const { to } = monthOf(from);
  const { days } = usePlannedDays(
    from,
    to,
    useMemo(() => only && { routines: [only] }, [only]),
  );
  // While history loads, this keeps the legend's place, so that the list below does not jump.
  const hasPhases = useSelector(selectHasPhases);

  const markedDates = useMemo(() => {
    const dates = datesFrom(from, daysBetween(from, to) + 1);
    return Object.fromEntries(
      dates.map((date, i) => [date, markingFor(date, days?.[i], { from, selected, today })]),
    );
  }, [days, from, selected, to, today]);
  const select = useCallback(({ dateString }) => onSelect(dateString), [onSelect]);

  return (
    <View {...focus.arrowKeys({ columns: 7 })}>
      <Calendar
        current={from}
        firstDay={firstWeekday()}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={DayCell}
        markedDates={markedDates}
        onDayPress={select}
        theme={THEME}
      />

      {(days ? days.some(({ position }) => position) : hasPhases) && <PhaseLegend />}
    </View>
  );
});

const styles = StyleSheet.create({
  weekdays: { paddingVertical: space.xs },
  weekday: { flex: 1 },
  legend: { justifyContent: 'center', paddingVertical: space.sm },
});
