import { monthOf } from '@selfcare/planner';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../../styles';
import { usePreloadedMonths } from '../../hooks/usePreloadedMonths';
import { monthAndYear } from '../../text/dates';
import { Card } from '../common/Card';
import { Offstage } from '../common/Offstage';
import { PagerTitle, Swipe } from '../common/Pager';
import { MonthGrid } from './MonthGrid';

/** The month that starts on `from`. Its neighbours are drawn out of sight, so a turn is instant. */
export function MonthCard({ from, selected, onTurn, ...props }) {
  const months = [...new Set([...usePreloadedMonths(from), from])];
  const selectedMonth = monthOf(selected).from;
  return (
    <Card flush style={styles.card}>
      <PagerTitle title={monthAndYear(from)} unit="month" onTurn={onTurn} />
      <Swipe onTurn={onTurn}>
        {months.map((first) => (
          <Offstage key={first} isShown={first === from}>
            <MonthGrid
              from={first}
              selected={first === selectedMonth ? selected : null}
              {...props}
            />
          </Offstage>
        ))}
      </Swipe>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.hero, padding: space.sm } });
