import { View } from 'react-native';
import { backgrounds, fitting, ownColors, radius, space, stroke, themed } from '../../../styles';
import { focus } from '../../services/input/focus';
import { dayOfMonth } from '../../text/dates';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { phaseIcon } from '../cycle/PhaseMark';
import { DayDots } from '../day/DayDots';

const FITTED = fitting('label', 4.6);

/** react-native-calendars gives it the day, and the `marking` that MonthGrid made for it. */
export function DayCell({ date, marking = {}, onPress }) {
  const styles = useStyles();
  const { accessibilityLabel, dots = [], isSelected, isTabStop, isToday } = marking;
  const { phase, isEstimate, hasNote } = marking;
  const tone = isSelected ? 'onAccent' : 'text';
  return (
    <Tappable
      label={accessibilityLabel}
      aria-pressed={isSelected}
      {...(!isTabStop && focus.notTabStop)}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        isEstimate ? styles.estimate : styles[phase],
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text variant="label" tone={tone} {...FITTED}>
        {dayOfMonth(date.dateString)}
      </Text>
      <View style={styles.marks}>
        {phase && (
          <Icon
            name={phaseIcon(phase, isEstimate)}
            scale="tiny"
            tone={isSelected ? tone : 'muted'}
          />
        )}
        <DayDots dots={dots} isOnAccent={isSelected} />
      </View>
      {hasNote && (
        <View style={styles.note}>
          <Icon name="chatbox" scale="tiny" tone={isSelected ? tone : 'accentText'} />
        </View>
      )}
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
  estimate: { borderStyle: 'dashed', borderColor: colors.phase.menstrual },
  today: { borderColor: colors.accentText },
  selected: { ...ownColors, backgroundColor: colors.accent, borderColor: colors.onAccent },
  note: { position: 'absolute', top: -stroke.thin, right: 0 },
  marks: { height: space.md, flexDirection: 'row', alignItems: 'center' },
}));
