import { View } from 'react-native';
import {
  backgrounds,
  fitting,
  ownColors,
  radius,
  size,
  space,
  stroke,
  themed,
} from '../../../styles';
import { focus } from '../../services/focus';
import { dayOfMonth } from '../../text/dates';
import { PHASE } from '../../text/labels';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

const FITTED = fitting('label', 4.6);

/** react-native-calendars gives it the day, and the `marking` that MonthGrid made for it. */
export function DayCell({ date, marking = {}, onPress }) {
  const styles = useStyles();
  const { accessibilityLabel, isPlanned, isSelected, isTabStop, isToday, phase } = marking;
  const tone = isSelected ? 'onAccent' : 'text';
  return (
    <Tappable
      label={accessibilityLabel}
      aria-pressed={isSelected}
      {...(!isTabStop && focus.notTabStop)}
      onPress={() => onPress(date)}
      style={[styles.cell, styles[phase], isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant="label" tone={tone} {...FITTED}>
        {dayOfMonth(date.dateString)}
      </Text>
      <View style={styles.marks}>
        {phase && <Icon name={PHASE[phase].icon} scale="tiny" tone={isSelected ? tone : 'muted'} />}
        {isPlanned && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    margin: stroke.thin,
    borderRadius: radius.md,
    borderWidth: stroke.thick,
    borderColor: colors.clear,
  },
  ...backgrounds(colors.phaseTint),
  today: { borderColor: colors.accentText },
  selected: { ...ownColors, backgroundColor: colors.accent, borderColor: colors.onAccent },
  marks: { height: space.md, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: {
    ...ownColors,
    width: size.dot,
    height: size.dot,
    borderRadius: radius.round,
    backgroundColor: colors.accentText,
  },
  selectedDot: { backgroundColor: colors.onAccent },
}));
