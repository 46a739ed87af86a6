import { addDays, startCorrectedByLog, startsIfLate } from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { usePeriodEntry } from '../../hooks/usePeriodEntry';
import { logPeriod, setExpectedStarts } from '../../store/edits/cycle';
import { selectCycleSettings } from '../../store/selectors/plan';
import { relativeDate } from '../../text/dates';
import { capitalized } from '../../text/words';
import { Button } from '../common/Button';
import { Chip } from '../common/Chips';
import { DateField } from '../common/DateField';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { Row } from '../common/Stack';

const DAYS_AGO = [1, 2, 3, 4, 5];
const fill = { flexGrow: 1 };

export function LogPeriodSheet({ onClose, children }) {
  const dispatch = useDispatch();
  const notify = useNotice();
  const { errors, save, today } = usePeriodEntry(onClose);
  const [other, setOther] = useState(undefined);
  const settings = useSelector(selectCycleSettings);
  const postponed = settings && startsIfLate(settings, today);
  const log = (start) => save({ start }, logPeriod(start), startCorrectedByLog(settings, start));

  function postpone() {
    notify('Today stays in the luteal phase.', dispatch(setExpectedStarts(postponed)));
    onClose();
  }

  return (
    <Sheet isOpen title="Log a period" onClose={onClose}>
      <Button label="My period started today" onPress={() => log(today)} />
      {other === undefined ? (
        <Field label="Or it started on" error={errors.start}>
          <Row gap="sm" wrap>
            {DAYS_AGO.map((days) => addDays(today, -days)).map((date) => (
              <Chip
                key={date}
                label={capitalized(relativeDate(date, today))}
                style={fill}
                onPress={() => log(date)}
              />
            ))}
            <Chip label="Another day" style={fill} onPress={() => setOther(null)} />
          </Row>
        </Field>
      ) : (
        <>
          <DateField
            label="Period start"
            value={other}
            max={today}
            error={errors.start}
            onChange={setOther}
          />
          <Button label="Log this day" tone="outline" onPress={() => log(other)} />
        </>
      )}
      {postponed && <Button label="It hasn't started yet" tone="outline" onPress={postpone} />}
      {children}
    </Sheet>
  );
}
