import { useState } from 'react';
import { usePeriodEntry } from '../../hooks/usePeriodEntry';
import { changePeriods } from '../../store/edits/cycle';
import { Button } from '../common/Button';
import { DateField } from '../common/DateField';
import { Sheet } from '../common/Sheet';
import { LengthFields } from './LengthFields';
import { RemovePeriodButton } from './RemovePeriodButton';

export function EarlierPeriodSheet({ cycle, onClose }) {
  const { errors, save, today } = usePeriodEntry(onClose);
  const [edited, setEdited] = useState(cycle);
  return (
    <Sheet isOpen title="Earlier period" onClose={onClose}>
      <DateField
        label="Period start"
        value={edited.start}
        max={today}
        error={errors.start}
        onChange={(start) => setEdited({ ...edited, start })}
      />
      <LengthFields lengths={edited} errors={errors} onChange={setEdited} />
      <Button
        label="Save"
        onPress={() => save(edited, changePeriods({ remove: cycle.start, put: edited }))}
      />
      <RemovePeriodButton start={cycle.start} onRemoved={onClose} />
    </Sheet>
  );
}
