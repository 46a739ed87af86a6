import { addDays, startCorrectedByLog } from '@selfcare/planner';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { logPeriod } from '../../store/edits/cycle';
import { selectCycleSettings } from '../../store/selectors/plan';
import { relativeDate } from '../../text/dates';
import { capitalized } from '../../text/words';
import { Button } from '../common/Button';
import { Chip } from '../fields/Chips';
import { DateField } from '../fields/DateField';
import { Field } from '../fields/Field';
import { Row } from '../common/Stack';
import { Hint } from '../common/Text';
import { LatePeriod } from './LatePeriod';
import { PeriodSheet } from './PeriodSheet';

const DAYS_AGO = [1, 2, 3, 4, 5];
const fill = { flexGrow: 1 };

function StartChoices({ settings, entry: { errors, save, today } }) {
  const [other, setOther] = useState(undefined);
  const log = (start) => save({ start }, logPeriod(start), startCorrectedByLog(settings, start));
  return (
    <>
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
    </>
  );
}

export function LogPeriodSheet({ onClose, children }) {
  const settings = useSelector(selectCycleSettings);
  return (
    <PeriodSheet title="Log a period" onClose={onClose}>
      {(entry) => (
        <>
          {settings?.paused && <Hint centered>A period during the pause ends the pause.</Hint>}
          <StartChoices settings={settings} entry={entry} />
          <LatePeriod settings={settings} today={entry.today} onAnswered={onClose} />
          {children}
        </>
      )}
    </PeriodSheet>
  );
}
