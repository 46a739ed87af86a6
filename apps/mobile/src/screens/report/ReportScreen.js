import { loggedCycles } from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorText } from '../../components/fields/Field';
import { Screen } from '../../components/frame/Screen';
import { Row } from '../../components/common/Stack';
import { SwitchRow } from '../../components/fields/Switch';
import { Hint } from '../../components/common/Text';
import { HistoryComing } from '../../components/history/HistoryComing';
import { RangeCard } from '../../components/report/RangeCard';
import { RoutinesCard } from '../../components/report/RoutinesCard';
import { hasErrors } from '../../forms/errors';
import { reportErrors, usualRanges } from '../../forms/reportForm';
import { usePrinter } from '../../hooks/usePrinter';
import { useTask } from '../../hooks/useTask';
import { saveExport } from '../../services/files/saveFile';
import { collectReport } from '../../store/history/report';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { reportCsv } from '../../text/print/reportCsv';
import { reportPage } from '../../text/print/reportPage';

export function ReportScreen({ route }) {
  const routineId = route.params?.routineId;
  const dispatch = useDispatch();
  const printer = usePrinter();
  const task = useTask();
  const today = useSelector(selectToday);
  const hasPeriods = useSelector((state) => loggedCycles(selectCycleSettings(state)).length > 0);
  const [choices, setChoices] = useState({
    from: usualRanges(today)[0].from,
    to: today,
    routineIds: routineId ? [routineId] : null,
    withNotes: false,
    withPeriods: false,
  });
  const [failedSaves, setFailedSaves] = useState(0);
  const [pressed, setPressed] = useState(null);
  const errors = reportErrors(choices, today);
  const change = (fields) => setChoices({ ...choices, ...fields });

  const action = (label, deliver) => ({
    label,
    busy: task.isBusy && pressed === label,
    onPress() {
      if (hasErrors(errors)) return setFailedSaves(failedSaves + 1);
      task.run(async () => {
        setPressed(label);
        await deliver(await dispatch(collectReport(choices)));
      });
    },
  });
  const print = action(printer.savePdf ? 'Print' : 'Print or save as PDF', (report) =>
    printer.print(reportPage(report)),
  );
  const savePdf = action('Save as PDF', (report) => printer.savePdf(reportPage(report)));
  const saveCsv = action('Save as CSV', (report) => saveExport(reportCsv(report), 'csv'));

  return (
    <Screen
      title="Report"
      failedSaves={failedSaves}
      footer={
        <>
          {task.error && <ErrorText>{`The report failed. ${task.error.message}`}</ErrorText>}
          <Button {...print} />
        </>
      }
    >
      <Hint centered>
        Your routines as they are now, then what you did on each day and when. It is made on this
        device.
      </Hint>
      <HistoryComing description="Some of your history has not reached this device yet. A report made now says that it is incomplete." />
      <RangeCard from={choices.from} to={choices.to} {...{ today, errors }} onChange={change} />
      <RoutinesCard
        value={choices.routineIds}
        error={failedSaves > 0 && errors.routineIds}
        onChange={(routineIds) => change({ routineIds })}
      />
      <Card>
        <SwitchRow
          label="Include my notes"
          description="Notes on those days, and on the steps"
          value={choices.withNotes}
          onChange={(withNotes) => change({ withNotes })}
        />
        {hasPeriods && (
          <SwitchRow
            label="Include period dates"
            description="The first days that you logged"
            value={choices.withPeriods}
            onChange={(withPeriods) => change({ withPeriods })}
          />
        )}
      </Card>
      <Row gap="sm" wrap>
        {printer.savePdf && <Button grow tone="outline" {...savePdf} />}
        <Button grow tone="outline" {...saveCsv} />
      </Row>
    </Screen>
  );
}
