import { addMonths, monthOf } from '@selfcare/planner';
import { Activity } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../../styles';
import { usePreloadedDays } from '../../hooks/usePlannedDays';
import { monthAndYear } from '../../text/dates';
import { Card } from '../common/Card';
import { PagerTitle, Swipe } from '../common/Pager';
import { MonthGrid } from './MonthGrid';

/** The month of the date `month`. Its neighbours are drawn out of sight, so a turn is instant. */
export function MonthCard({ month, onTurn, ...props }) {
  const { from } = monthOf(month);
  const [before, after] = [addMonths(from, -1), addMonths(from, 1)];
  const hasNeighbours = usePreloadedDays(before, monthOf(after).to);
  return (
    <Card flush style={styles.card}>
      <PagerTitle title={monthAndYear(from)} unit="month" onTurn={onTurn} />
      <Swipe onTurn={onTurn}>
        {(hasNeighbours ? [before, from, after] : [from]).map((first) => (
          <Activity key={first} mode={first === from ? 'visible' : 'hidden'}>
            <MonthGrid from={first} {...props} />
          </Activity>
        ))}
      </Swipe>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.hero, padding: space.sm } });
