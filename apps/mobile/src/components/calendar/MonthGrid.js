import { cycleOn, datesFrom, daysBetween } from '@selfcare/planner';
import { monthOf } from '@selfcare/planner/months';
import { PHASES } from '@selfcare/records';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
// Not the package's index, which brings its agenda, timeline and lists along.
import Calendar from 'react-native-calendars/src/calendar';
import { useSelector } from 'react-redux';
import { fitting, space } from '../../../styles';
import { usePlannedDays } from '../../hooks/days/usePlannedDays';
import { firstWeekday } from '../../services/time/firstWeekday';
import { focus } from '../../services/input/focus';
import { selectNotesByDate } from '../../store/selectors/dayNotes';
import { selectCycleSettings, selectHasPhases } from '../../store/selectors/plan';
import { fullDate, weekFrom } from '../../text/dates';
import { PHASE } from '../../text/labels';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { PhaseMark } from '../cycle/PhaseMark';
import { describeDots, dotsOf } from '../day/DayDots';
import { DayCell } from './DayCell';

const FITTED = fitting('caption', 4);
const ESTIMATE = 'Estimated period';
const LEGEND = PHASES.map((phase) => ({ phase, label: PHASE[phase].label }));
const LEGEND_WITH_ESTIMATE = [...LEGEND, { phase: 'menstrual', isEstimate: true, label: ESTIMATE }];
const THEME = {
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {}, monthView: {} },
};

function markingFor(date, day, { from, selected, today, cycleSettings, notes }) {
  const phase = day?.position?.phase;
  const isEstimate = phase === 'menstrual' && cycleOn(cycleSettings, date)?.estimated;
  const dots = dotsOf(day);
  const hasNote = date in notes;
  const isToday = date === today;
  const accessibilityLabel = [
    fullDate(date, today),
    isToday && 'today',
    isEstimate ? ESTIMATE : phase && `${PHASE[phase].label} phase`,
    describeDots(dots),
    hasNote && 'has a note',
  ]
    .filter(Boolean)
    .join(', ');
  const isTabStop = date === (selected ?? from);
  return {
    accessibilityLabel,
    phase,
    isEstimate,
    dots,
    hasNote,
    isToday,
    isTabStop,
    isSelected: date === selected,
  };
}

export function WeekdayNames() {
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

function PhaseLegend({ hasEstimate }) {
  return (
    <Row gap="sm" wrap style={styles.legend}>
      {(hasEstimate ? LEGEND_WITH_ESTIMATE : LEGEND).map(({ label, ...mark }) => (
        <Row key={label} gap="xs">
          <PhaseMark {...mark} />
          <Text variant="caption" tone="muted">
            {label}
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
  const cycleSettings = useSelector(selectCycleSettings);
  const notes = useSelector(selectNotesByDate);

  const markedDates = useMemo(() => {
    const dates = datesFrom(from, daysBetween(from, to) + 1);
    return Object.fromEntries(
      dates.map((date, i) => [
        date,
        markingFor(date, days?.[i], { from, selected, today, cycleSettings, notes }),
      ]),
    );
  }, [cycleSettings, days, from, notes, selected, to, today]);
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

      {(days ? days.some(({ position }) => position) : hasPhases) && (
        <PhaseLegend
          hasEstimate={Object.values(markedDates).some(({ isEstimate }) => isEstimate)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  weekdays: { paddingVertical: space.xs },
  weekday: { flex: 1 },
  legend: { justifyContent: 'center', paddingVertical: space.sm },
});
