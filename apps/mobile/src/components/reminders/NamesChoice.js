import { useSelector } from 'react-redux';
import { useEdit } from '../../hooks/useEdit';
import { setPreferences } from '../../store/edits/preferences';
import { selectPreference } from '../../store/selectors/plan';
import { reminderText } from '../../text/reminderText';
import { Callout } from '../common/Card';
import { Choice } from '../fields/Chips';
import { Field } from '../fields/Field';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

const LABEL = 'What the lock screen shows';

const OPTIONS = [
  { value: 'none', label: 'Nothing' },
  { value: 'routines', label: 'Routines' },
  { value: 'steps', label: 'Steps too' },
];

const HINTS = {
  none: 'A reminder names no routine and no step.',
  routines: 'Medicines, supplements and routines that follow your cycle are not named.',
  steps: 'Medicines are named too. Anything that follows your cycle is not.',
};

/** The choice of what notifications name, with one for these `entries` of a routine as a preview. */
export function NamesChoice({ entries, steps }) {
  const edit = useEdit();
  const names = useSelector((state) => selectPreference(state, 'reminderNames'));
  const { title, body } = reminderText({ entries }, { names, steps });
  return (
    <Field label={LABEL} hint={HINTS[names]}>
      <Choice
        label={LABEL}
        options={OPTIONS}
        value={names}
        onChange={(reminderNames) => edit(setPreferences({ reminderNames }))}
      />
      <Callout role="group" aria-label="Preview">
        <Row>
          <Icon name="notifications" />
          <Stack gap="none" grow>
            <Text variant="label">{title}</Text>
            <Hint>{body}</Hint>
          </Stack>
        </Row>
      </Callout>
    </Field>
  );
}
