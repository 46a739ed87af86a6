import { datesFrom, daysBetween, hasEntries, monthOf } from '@selfcare/planner';
import { PHASES } from '@selfcare/records';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
// Not the package's index, which brings its agenda, timeline and lists along.
import Calendar from 'react-native-calendars/src/calendar';
import { fitting, radius, space } from '../../../styles';
import { usePlannedDays } from '../../hooks/usePlannedDays';
import { firstWeekday } from '../../services/firstWeekday';
import { fullDate, monthAndYear, weekFrom } from '../../text/dates';
import { PHASE } from '../../text/labels';
import { Card } from '../common/Card';
import { PagerTitle, Swipe } from '../common/Pager';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { PhaseMark } from '../cycle/PhaseMark';
import { DayCell } from './DayCell';

const FITTED = fitting('caption', 4);
const THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {} },
};

function markingFor(date, day, { selected, today }) {
  const phase = day?.position?.phase;
  const isPlanned = Boolean(day) && hasEntries(day);
  const isToday = date === today;
  const accessibilityLabel = [
    fullDate(date, today),
    isToday && 'today',
    phase && `${PHASE[phase].label} phase`,
    isPlanned && 'steps planned',
  ]
    .filter(Boolean)
    .join(', ');
  return { accessibilityLabel, phase, isPlanned, isToday, isSelected: date === selected };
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

/** The month that `month`, any date, lies in. */
export const MonthCard = memo(function MonthCard({ month, selected, today, onSelect, onTurn }) {
  const { from, to } = monthOf(month);
  const { days } = usePlannedDays(from, to);
  const markedDates = useMemo(() => {
    const dates = datesFrom(from, daysBetween(from, to) + 1);
    return Object.fromEntries(
      dates.map((date, i) => [date, markingFor(date, days?.[i], { selected, today })]),
    );
  }, [days, from, selected, to, today]);
  const select = useCallback(({ dateString }) => onSelect(dateString), [onSelect]);

  return (
    <Card flush style={styles.card}>
      <PagerTitle title={monthAndYear(from)} unit="month" onTurn={onTurn} />
      <Swipe onTurn={onTurn}>
        <Calendar
          key={from}
          current={from}
          firstDay={firstWeekday()}
          hideExtraDays
          customHeader={WeekdayNames}
          dayComponent={DayCell}
          markedDates={markedDates}
          onDayPress={select}
          theme={THEME}
        />
      </Swipe>
      {days?.some(({ position }) => position) && <PhaseLegend />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, padding: space.sm },
  weekdays: { paddingVertical: space.xs },
  weekday: { flex: 1 },
  legend: { justifyContent: 'center', paddingVertical: space.sm },
});
