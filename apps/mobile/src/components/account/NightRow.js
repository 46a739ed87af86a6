import { useState } from 'react';
import { useSelector } from 'react-redux';
import { recordErrors } from '../../forms/recordErrors';
import { useSheetAction } from '../../hooks/useEdit';
import { setPreferences } from '../../store/edits/preferences';
import { selectNightEnds } from '../../store/selectors/plan';
import { timeOfDay } from '../../text/dates';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../frame/Sheet';
import { TimeEntry } from '../day/TimeEntry';

export function NightRow() {
  const nightEnds = useSelector(selectNightEnds);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const act = useSheetAction(close);
  const save = (time) =>
    recordErrors('preferences', { nightEnds: time }).nightEnds ??
    act(setPreferences({ nightEnds: time }), `Your night ends at ${timeOfDay(time)}`);

  return (
    <>
      <ListRow
        icon="bed-outline"
        title="End of the night"
        description={timeOfDay(nightEnds)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isOpen title="End of the night" onClose={close}>
          <TimeEntry
            label="The night ends at"
            hint="Until then, last evening's steps stay on Today. If you work nights, choose a time after you go to bed, up to noon."
            time={nightEnds}
            action="Save"
            onSave={save}
          />
        </Sheet>
      )}
    </>
  );
}
