import { View } from 'react-native';
import { fitting, radius, size, space, stroke, themed } from '../../../styles';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { PhaseMark } from '../cycle/PhaseMark';

const FITTED = fitting('label', 4.6);

/** react-native-calendars gives it the day, and the `marking` that MonthCard made for it. */
export function DayCell({ date, marking = {}, onPress }) {
  const styles = useStyles();
  const { accessibilityLabel, isPlanned, isSelected, isToday, phase } = marking;
  return (
    <Tappable
      label={accessibilityLabel}
      aria-pressed={isSelected}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <Text variant="label" tone={isSelected ? 'onAccent' : 'text'} {...FITTED}>
          {date.day}
        </Text>
      </View>
      <View style={styles.marks}>
        {phase && <PhaseMark phase={phase} />}
        {isPlanned && <View style={styles.dot} />}
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  cell: { alignSelf: 'stretch', alignItems: 'center', paddingVertical: space.hair },
  number: {
    width: size.dayNumber,
    height: size.dayNumber,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: stroke.thick, borderColor: colors.accentText },
  selected: { backgroundColor: colors.accent },
  marks: {
    height: size.marker + space.hair,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
  },
  dot: {
    width: size.dot,
    height: size.dot,
    borderRadius: radius.round,
    backgroundColor: colors.accentText,
  },
}));
