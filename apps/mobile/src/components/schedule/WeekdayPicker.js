import { useContext } from 'react';
import { fitting, radius, stroke, themed } from '../../../styles';
import { FormContext } from '../../hooks/forms/useFormScroll';
import { firstWeekday } from '../../services/time/firstWeekday';
import { weekFrom } from '../../text/dates';
import { Field } from '../fields/Field';
import { Row } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

const FITTED = fitting('label', 3.6);

export function WeekdayPicker({ value, error, onChange }) {
  const styles = useStyles();
  // A sheet has no form around it, and shows its errors at once.
  const { hasSaveFailed } = useContext(FormContext) ?? { hasSaveFailed: true };
  const toggle = (weekday) =>
    onChange(
      value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday].sort(),
    );
  return (
    <Field hint={value.length === 0 && 'Choose one or more days.'} error={hasSaveFailed && error}>
      <Row role="group" aria-label="Days of the week" gap="hair">
        {weekFrom(firstWeekday()).map(({ weekday, short, long }) => {
          const isChosen = value.includes(weekday);
          return (
            <Tappable
              key={weekday}
              role="checkbox"
              label={long}
              checked={isChosen}
              onPress={() => toggle(weekday)}
              style={[styles.day, isChosen && styles.chosen]}
            >
              <Text variant="label" tone={isChosen ? 'onAccent' : 'text'} centered {...FITTED}>
                {short}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themed((colors) => ({
  day: {
    flex: 1,
    borderRadius: radius.card,
    borderWidth: stroke.thick,
    borderColor: colors.hairline,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accentText },
}));
