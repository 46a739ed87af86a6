import { useSelector } from 'react-redux';
import { useEdit } from '../../hooks/useEdit';
import { setPreferences } from '../../store/edits/preferences';
import { selectPreference } from '../../store/selectors/plan';
import { describeSeconds } from '../../text/timers';
import { Card } from '../common/Card';
import { Choice } from '../fields/Chips';
import { Field } from '../fields/Field';

function MinutesChoice({ name, label, hint, minutes }) {
  const edit = useEdit();
  const value = useSelector((state) => selectPreference(state, name) ?? null);
  const options = [...new Set([...minutes, value])].map((each) => ({
    value: each,
    label: each ? describeSeconds(each * 60) : 'No',
  }));
  return (
    <Field label={label} hint={hint}>
      <Choice
        {...{ label, options, value }}
        onChange={(chosen) => edit(setPreferences({ [name]: chosen }))}
      />
    </Field>
  );
}

export function RepeatsCard({ canSnooze }) {
  return (
    <Card gap="lg">
      <MinutesChoice
        name="askAgainMinutes"
        label="Ask once more"
        hint="It rings again this much later, unless you have checked or skipped its steps."
        minutes={[null, 10, 30, 60]}
      />
      {canSnooze && (
        <MinutesChoice name="snoozeMinutes" label="Snooze for" minutes={[5, 10, 30, 60]} />
      )}
    </Card>
  );
}
