import { useNavigation } from '@react-navigation/native';
import { datesFrom, weekOf } from '@selfcare/planner';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { fitting, radius, space, themed } from '../../../styles';
import { usePlannedDays } from '../../hooks/days/usePlannedDays';
import { firstWeekday } from '../../services/time/firstWeekday';
import { focus } from '../../services/input/focus';
import { selectIsSimplePlan } from '../../store/selectors/lookBack';
import { selectToday } from '../../store/selectors/plan';
import { dayOfMonth, fullDate, shortWeekday } from '../../text/dates';
import { Row } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { Unhurried } from '../frame/Unhurried';
import { DayDots, describeDots, dotsOf } from '../day/DayDots';

const [WEEKDAY, DAY] = [fitting('caption', 3.6), fitting('strong', 5)];

function Week() {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const { from, to } = weekOf(today, firstWeekday());
  const { days } = usePlannedDays(from, to);
  return (
    <Row role="group" aria-label="This week" gap="none" {...focus.arrowKeys({ columns: 7 })}>
      {datesFrom(from, 7).map((date, i) => {
        const dots = dotsOf(days?.[i]);
        return (
          <Tappable
            key={date}
            label={[`See ${fullDate(date, today)}`, describeDots(dots)].filter(Boolean).join(', ')}
            {...(date !== today && focus.notTabStop)}
            onPress={() =>
              navigation.navigate('Calendar', { date: date === today ? undefined : date })
            }
            style={[styles.day, date === today && styles.today]}
          >
            <Text variant="caption" tone="muted" {...WEEKDAY}>
              {shortWeekday(date)}
            </Text>
            <Text variant="strong" {...DAY}>
              {dayOfMonth(date)}
            </Text>
            <View style={styles.dots}>
              <DayDots dots={dots} />
            </View>
          </Tappable>
        );
      })}
    </Row>
  );
}

/** The days around today, each leading to the Calendar. With one daily routine, all are alike. */
export const WeekStrip = () =>
  useSelector(selectIsSimplePlan) ? null : (
    <Unhurried>
      <Week />
    </Unhurried>
  );

const useStyles = themed((colors) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.md },
  today: { backgroundColor: colors.card },
  dots: { height: space.sm, flexDirection: 'row', alignItems: 'center' },
}));
