import { monthOf } from '@selfcare/planner';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../../styles';
import { monthAndYear } from '../../text/dates';
import { Card } from '../common/Card';
import { PagerTitle, Swipe } from '../common/Pager';
import { MonthGrid } from './MonthGrid';

/** The month that starts on `from`, with buttons and a swipe that lead to its neighbours. */
export function MonthCard({ from, selected, onPage, ...props }) {
  return (
    <Card flush style={styles.card}>
      <PagerTitle title={monthAndYear(from)} unit="month" onPage={onPage} />
      <Swipe onPage={onPage}>
        <MonthGrid
          key={from}
          from={from}
          selected={monthOf(selected).from === from ? selected : null}
          {...props}
        />
      </Swipe>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.hero, padding: space.sm } });
