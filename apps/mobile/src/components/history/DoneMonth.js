import { datesFrom, daysBetween, weekOf } from '@selfcare/planner';
import chunk from 'lodash/chunk';
import { View } from 'react-native';
import { fitting, ownColors, radius, size, space, stroke, themed } from '../../../styles';
import { firstWeekday } from '../../services/time/firstWeekday';
import { dayOfMonth, monthAndYear } from '../../text/dates';
import { describeDaysOfMonth } from '../../text/history';
import { WeekdayNames } from '../calendar/MonthGrid';
import { Card } from '../common/Card';
import { PagerTitle, Swipe } from '../common/Pager';
import { Text } from '../common/Text';

const FITTED = fitting('label', 4.6);

/** A month with the days on which a step was `done` marked. The others all look alike. */
export function DoneMonth({ month, done, onPage }) {
  const styles = useStyles();
  const { from } = weekOf(month.from, firstWeekday());
  const { to } = weekOf(month.to, firstWeekday());
  const isInMonth = (date) => date >= month.from && date <= month.to;

  function cellOf(date) {
    const isDone = isInMonth(date) && done.includes(date);
    return (
      <View key={date} style={[styles.cell, isDone && styles.done]}>
        <Text variant="label" tone={isDone ? 'onDone' : 'muted'} {...FITTED}>
          {isInMonth(date) ? dayOfMonth(date) : ''}
        </Text>
      </View>
    );
  }

  return (
    <Card flush style={styles.card}>
      <PagerTitle title={monthAndYear(month.from)} unit="month" onPage={onPage} />
      <Swipe onPage={onPage}>
        <WeekdayNames />
        <View accessible role="img" aria-label={describeDaysOfMonth('Done', month, done)}>
          {chunk(datesFrom(from, daysBetween(from, to) + 1), 7).map((week) => (
            <View key={week[0]} style={styles.week}>
              {week.map(cellOf)}
            </View>
          ))}
        </View>
      </Swipe>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { borderRadius: radius.hero, padding: space.sm, paddingBottom: space.lg },
  week: { flexDirection: 'row', justifyContent: 'space-around', marginTop: stroke.thick * 2 },
  cell: {
    width: size.dayCircle,
    height: size.dayCircle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  done: { ...ownColors, backgroundColor: colors.done },
}));
