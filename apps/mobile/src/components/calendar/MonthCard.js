import { addMonths, monthOf } from '@selfcare/planner/months';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../styles';
import { monthAndYear } from '../../text/dates';
import { Card } from '../common/Card';
import { PagerTitle, Swipe } from '../common/Pager';
import { MonthGrid } from './MonthGrid';

/**
 * The month that starts on `from`. Once it is on show, its neighbours are drawn out of sight:
 * loading and planning a month takes too long to wait for after a tap.
 */
export function MonthCard({ from, selected, onPage, ...props }) {
  const painted = useDeferredValue(from, null);
  const around = painted ? [-1, 0, 1].map((by) => addMonths(painted, by)) : [];
  const months = around.includes(from) ? around : [from];
  const selectedMonth = monthOf(selected).from;
  return (
    <Card flush style={styles.card}>
      <PagerTitle title={monthAndYear(from)} unit="month" onPage={onPage} />
      <Swipe onPage={onPage}>
        {months.map((first) => (
          <View key={first} style={first !== from && styles.hidden}>
            <MonthGrid
              from={first}
              selected={first === selectedMonth ? selected : null}
              {...props}
            />
          </View>
        ))}
      </Swipe>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, padding: space.sm },
  hidden: { display: 'none' },
});
