import { datesFrom, daysBetween } from '@selfcare/planner';
import { addMonths, monthOf } from '@selfcare/planner/months';
import { View } from 'react-native';
import { ownColors, radius, size, space, textWidth, themed, useColors } from '../../../styles';
import { monthAndYear, shortMonth } from '../../text/dates';
import { describeDaysOfMonth } from '../../text/history';
import { Card } from '../common/Card';
import { PagerTitle } from '../common/Pager';
import { Row } from '../common/Stack';
import { Hint } from '../common/Text';

const LONGEST_MONTH = 31;

function monthsIn({ from, to }) {
  const months = [];
  for (let first = from; first <= to; first = addMonths(first, 1)) months.push(monthOf(first));
  return months;
}

/** A line a month and a mark a day, filled on the `days` of use. `onPage` gets -1 for earlier. */
export function UseStrips({ range, days, today, category, hasEarlier, hasLater, onPage }) {
  const styles = useStyles();
  const tints = useColors().category;
  const filled = { backgroundColor: (tints[category] ?? tints.other).ink };
  const used = new Set(days);
  const months = monthsIn(range);
  const title = [...new Set([range.from, range.to].map(monthAndYear))].join(' – ');

  function stripOf(month) {
    const length = daysBetween(month.from, month.to) + 1;
    const dates = datesFrom(month.from, length).filter((date) => date <= today || used.has(date));
    return (
      <Row
        key={month.from}
        accessible
        role="img"
        aria-label={describeDaysOfMonth('Used', month, days)}
        gap="sm"
      >
        <Hint style={styles.month}>{shortMonth(month.from)}</Hint>
        <View style={styles.strip}>
          {dates.map((date) => (
            <View key={date} style={[styles.mark, used.has(date) && filled]} />
          ))}
        </View>
      </Row>
    );
  }

  return (
    <Card gap="sm">
      {hasEarlier || hasLater ? (
        <PagerTitle
          title={title}
          variant="label"
          unit="months"
          isFirst={!hasEarlier}
          isLast={!hasLater}
          onPage={onPage}
        />
      ) : (
        <Hint>{title}</Hint>
      )}
      {months.map(stripOf)}
    </Card>
  );
}

const SHARE_OF_A_DAY = 100 / LONGEST_MONTH;

const useStyles = themed((colors) => ({
  month: { width: textWidth(size.disc) },
  strip: { flex: 1, flexDirection: 'row' },
  mark: {
    ...ownColors,
    width: `${SHARE_OF_A_DAY * 0.75}%`,
    marginRight: `${SHARE_OF_A_DAY * 0.25}%`,
    height: space.lg,
    borderRadius: radius.sm,
    backgroundColor: colors.hairline,
  },
}));
