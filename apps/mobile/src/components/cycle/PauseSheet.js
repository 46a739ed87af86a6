import { isCalendarDate } from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { attempt } from '../../hooks/useEdit';
import { useNotice } from '../../hooks/useNotice';
import { setCyclePaused } from '../../store/edits/cycle';
import { Button } from '../common/Button';
import { DateField } from '../fields/DateField';
import { Sheet } from '../frame/Sheet';
import { Text } from '../common/Text';

const PAUSING = {
  title: 'Pause your cycle',
  text: 'For a pregnancy, or any time without periods. There is no phase, and steps that follow your cycle are left out. Earlier days stay as they are.',
  label: 'Paused from',
  action: 'Pause',
  notice: 'Cycle paused',
};

const ENDING = {
  title: 'End the pause',
  text: 'Phases are estimated from your last period again. If a new one has started, log that instead: it ends the pause too.',
  label: 'Phases again from',
  action: 'End pause',
  notice: 'Pause ended',
};

/** Begins a pause or, if the cycle `isPaused`, ends it. */
export function PauseSheet({ isPaused, today, onClose }) {
  const dispatch = useDispatch();
  const notify = useNotice();
  const [firstDay, setFirstDay] = useState(today);
  const [error, setError] = useState(null);
  const words = isPaused ? ENDING : PAUSING;

  function save() {
    if (!isCalendarDate(firstDay ?? '')) return setError('Choose a day.');
    const { result: undo, reason } = attempt(dispatch, setCyclePaused(!isPaused, firstDay));
    if (reason) return setError(reason);
    notify(words.notice, undo);
    onClose();
  }

  return (
    <Sheet isOpen title={words.title} onClose={onClose}>
      <Text centered>{words.text}</Text>
      <DateField
        label={words.label}
        value={firstDay}
        max={today}
        error={error}
        onChange={setFirstDay}
      />
      <Button label={words.action} onPress={save} />
    </Sheet>
  );
}
