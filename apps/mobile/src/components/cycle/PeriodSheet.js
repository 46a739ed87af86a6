import { cycleOn } from '@selfcare/planner';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { usePeriodEntry } from '../../hooks/cycle/usePeriodEntry';
import { useRunsOn } from '../../hooks/cycle/useRunsOn';
import { logPeriod } from '../../store/edits/cycle';
import { selectCycleSettings } from '../../store/selectors/plan';
import { dayAndMonth } from '../../text/dates';
import { unbroken } from '../../text/words';
import { Button } from '../common/Button';
import { DateField } from '../fields/DateField';
import { Sheet } from '../frame/Sheet';
import { Text } from '../common/Text';

function GapQuestion({ entry: { gap, errors, save, today }, onClose }) {
  const settings = useSelector(selectCycleSettings);
  const setRunsOn = useRunsOn(onClose);
  const [start, setStart] = useState(undefined);
  const [from, to, estimate] = [gap.from, gap.to, gap.estimate].map((date) =>
    unbroken(dayAndMonth(date, today)),
  );
  return (
    <>
      <Text centered role="alert">
        Did you have a period between {from} and {to}? For now, one is estimated on {estimate}.
      </Text>
      <Button
        label="No, it was one long cycle"
        tone="outline"
        onPress={() => setRunsOn(cycleOn(settings, gap.from), true)}
      />
      {start === undefined ? (
        <Button label="Yes, enter its date" tone="outline" onPress={() => setStart(gap.estimate)} />
      ) : (
        <>
          <DateField
            label="Period start"
            value={start}
            max={gap.to}
            error={errors.start}
            onChange={setStart}
          />
          <Button label="Log this day" onPress={() => save({ start }, logPeriod(start))} />
        </>
      )}
    </>
  );
}

/**
 * A sheet for entering a period. `children` is given the result of `usePeriodEntry`. If the period
 * leaves room for an unlogged one, the sheet asks about that before it closes.
 */
export function PeriodSheet({ title, onClose, children }) {
  const entry = usePeriodEntry(onClose);
  return (
    <Sheet
      isOpen
      title={entry.gap ? 'Any period in between?' : title}
      cancelLabel={entry.gap ? 'Keep the estimate' : undefined}
      onClose={onClose}
    >
      {entry.gap ? <GapQuestion entry={entry} onClose={onClose} /> : children(entry)}
    </Sheet>
  );
}
