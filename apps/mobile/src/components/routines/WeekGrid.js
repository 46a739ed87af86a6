import { addDays, datesFrom, entriesOf } from '@selfcare/planner';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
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
import { isWaitingCopy } from '../../forms/copies';
import { usePlannedDays } from '../../hooks/usePlannedDays';
import { selectToday } from '../../store/selectors/plan';
import { dateRange, dayOfMonth, shortWeekday, weekdayAndDate } from '../../text/dates';
import { listed } from '../../text/words';
import { Card } from '../common/Card';
import { Failure } from '../common/Message';
import { PagerTitle, Swipe } from '../common/Pager';
import { Row } from '../common/Stack';
import { Hint, Text } from '../common/Text';

const WEEK = 7;
const FITTED = fitting('caption', 3);

/** A row for each step of today, and for each removed one that these days had. */
function rowsOf(steps, days) {
  const rows = new Map(steps.map(({ id, title }) => [id, { id, title, dates: [] }]));
  for (const day of days ?? []) {
    for (const { stepId: id, step } of entriesOf(day)) {
      if (!rows.has(id)) rows.set(id, { id, title: step.title, dates: [] });
      rows.get(id).dates.push(day.date);
    }
  }
  return [...rows.values()];
}

/** Which step is planned on which day. It shows no misses. */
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
  const spoken = (row) =>
    `${row.title}: ${listed(row.dates.map((date) => weekdayAndDate(date, today))) || 'no day this week'}`;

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
        {rowsOf(steps, days).map((row) => (
          <Row
            key={row.id}
            accessible
            role="img"
            aria-label={spoken(row)}
            gap="none"
            style={styles.row}
          >
            <View style={styles.name}>
              <Text variant="label">{row.title}</Text>
            </View>
            <Row gap="none" style={styles.panel}>
              {dates.map((date) => (
                <View key={date} style={styles.cell}>
                  <View style={[styles.circle, row.dates.includes(date) && styles.planned]}>
                    {row.dates.includes(date) && <View style={styles.dot} />}
                  </View>
                </View>
              ))}
            </Row>
          </Row>
        ))}
      </Swipe>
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
  planned: { backgroundColor: colors.card, borderColor: colors.card },
  dot: {
    ...ownColors,
    width: size.swatch,
    height: size.swatch,
    borderRadius: radius.round,
    backgroundColor: colors.accentText,
  },
}));
