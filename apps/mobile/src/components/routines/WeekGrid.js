import { addDays, datesFrom, entriesOf } from '@selfcare/planner';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import {
  fitting,
  ownColors,
  radius,
  size,
  space,
  stroke,
  textWidth,
  themed,
} from '../../../styles';
import { isWaitingCopy } from '../../forms/routine/copies';
import { usePlannedDays } from '../../hooks/days/usePlannedDays';
import { selectIsDone } from '../../store/selectors/checks';
import { selectToday } from '../../store/selectors/plan';
import { dateRange, dayOfMonth, shortWeekday, weekdayAndDate } from '../../text/dates';
import { titleWithTime } from '../../text/timers';
import { listed } from '../../text/words';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Failure } from '../common/Message';
import { PagerTitle, Swipe } from '../common/Pager';
import { Row } from '../common/Stack';
import { Hint, Text } from '../common/Text';
import { PrintWeek } from '../report/PrintWeek';

const WEEK = 7;
const FITTED = fitting('caption', 3);

/** A row for each title that these days have, in the order of the steps. Those ahead also get their empty rows. */
function rowsOf(steps, days, isPast) {
  const rows = new Map();
  function rowOf(step, productIds) {
    const { id, position } = step;
    const title = titleWithTime(step);
    const key = `${id}/${title}`;
    if (!rows.has(key)) rows.set(key, { key, id, title, position, dates: [] });
    return Object.assign(rows.get(key), { step, productIds });
  }
  for (const day of days ?? [])
    for (const { step, productIds } of entriesOf(day)) rowOf(step, productIds).dates.push(day.date);
  const shown = new Set([...rows.values()].map(({ id }) => id));
  if (!isPast)
    steps.filter(({ id }) => !shown.has(id)).forEach((step) => rowOf(step, step.productIds));
  return [...rows.values()].sort((a, b) => a.position - b.position);
}

/** A day that is over shows only a check. */
function StepWeek({ row, dates, today }) {
  const styles = useStyles();
  const done = useSelector(
    (state) => row.dates.filter((date) => selectIsDone(state, { stepId: row.id, date })),
    shallowEqual,
  );
  const planned = row.dates.filter((date) => date >= today && !done.includes(date));
  const named = (some) => listed(some.map((date) => weekdayAndDate(date, today)));
  const spoken = [done.length > 0 && `done ${named(done)}`, named(planned)]
    .filter(Boolean)
    .join('; ');
  return (
    <Row
      accessible
      role="img"
      aria-label={`${row.title}: ${spoken || 'no day this week'}`}
      gap="none"
      style={styles.row}
    >
      <View style={styles.name}>
        <Text variant="label">{row.title}</Text>
      </View>
      <Row gap="none" style={styles.panel}>
        {dates.map((date) => (
          <View key={date} style={styles.cell}>
            <View
              style={[
                styles.circle,
                planned.includes(date) && styles.planned,
                done.includes(date) && styles.done,
              ]}
            >
              {planned.includes(date) && <View style={styles.dot} />}
              {done.includes(date) && <Icon name="checkmark" scale="sm" tone="onDone" />}
            </View>
          </View>
        ))}
      </Row>
    </Row>
  );
}

/** Which step is planned on which day, and which was done. It shows no misses. */
export function WeekGrid({ routine, steps }) {
  const styles = useStyles();
  const today = useSelector(selectToday);
  const [week, setWeek] = useState(0);
  const page = useCallback((by) => setWeek((shown) => shown + by), []);
  const dates = datesFrom(addDays(today, week * WEEK), WEEK);
  const [from, to] = [dates[0], dates.at(-1)];
  const isPreview = !routine.isActive && week >= 0;
  const planned = useMemo(
    () => ({
      routines: [isPreview ? { ...routine, isActive: true } : routine],
      // Its steps have been moved to the dates that they would have today.
      ...(isWaitingCopy(routine) && { steps }),
    }),
    [isPreview, routine, steps],
  );
  const { days, error, reload } = usePlannedDays(from, to, planned);
  if (error) return <Failure error={error} onRetry={reload} />;
  const rows = rowsOf(steps, days, week < 0);

  return (
    <Card flush style={styles.card}>
      <PagerTitle
        title={week === 0 ? 'Next 7 days' : dateRange({ from, to }, today)}
        unit="week"
        onPage={page}
      />
      {isPreview && (
        <Hint centered style={styles.remark}>
          As it would be if switched on
        </Hint>
      )}
      <Swipe onPage={page}>
        <Row aria-hidden gap="none" style={styles.row}>
          <View style={styles.name} />
          <Row gap="none" style={[styles.panel, styles.panelTop]}>
            {dates.map((date) => (
              <View key={date} style={[styles.cell, date === today && styles.today]}>
                <Text variant="caption" {...FITTED}>
                  {shortWeekday(date)}
                </Text>
                <Text variant="caption" {...FITTED}>
                  {dayOfMonth(date)}
                </Text>
              </View>
            ))}
          </Row>
        </Row>
        {rows.map((row) => (
          <StepWeek key={row.key} {...{ row, dates, today }} />
        ))}
        {days && rows.length === 0 && (
          <Hint centered style={styles.nothing}>
            Nothing in these days
          </Hint>
        )}
      </Swipe>
      {days && week >= 0 && <PrintWeek {...{ routine, dates, rows }} />}
    </Card>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };

const useStyles = themed((colors) => ({
  card: { overflow: 'hidden' },
  // At a large text size, a name goes above its days.
  row: { alignItems: 'stretch', flexWrap: 'wrap' },
  name: {
    flexGrow: 1,
    flexBasis: textWidth(size.word),
    justifyContent: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  panel: {
    flexGrow: 3,
    flexBasis: size.weekPanel,
    backgroundColor: colors.panel,
    padding: space.xs,
  },
  panelTop: { borderTopLeftRadius: radius.card },
  cell: { flex: 1, paddingVertical: space.xs, ...centered },
  today: { backgroundColor: colors.card, borderRadius: radius.md },
  circle: {
    width: size.gridCircle,
    height: size.gridCircle,
    borderRadius: radius.round,
    borderWidth: stroke.thick,
    borderColor: colors.gridRing,
    ...centered,
  },
  remark: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  nothing: { padding: space.lg },
  done: { ...ownColors, backgroundColor: colors.done, borderColor: colors.done },
  planned: { backgroundColor: colors.card, borderColor: colors.card },
  dot: {
    ...ownColors,
    width: size.swatch,
    height: size.swatch,
    borderRadius: radius.round,
    backgroundColor: colors.accentText,
  },
}));
