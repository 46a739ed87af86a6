import {
  addDays,
  applyTurn,
  entriesOf,
  isInTurn,
  planDays,
  readTurn,
  turnLength,
} from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { hasErrors } from '../../forms/errors';
import { firstDayFor, routineErrors } from '../../forms/routineForm';
import { turnErrors, withMembers, withParts } from '../../forms/turnForm';
import { useKeptState } from '../../hooks/useKeptState';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { draftChanged } from '../../store/slices/draft';
import { relativeDate } from '../../text/dates';
import { capitalized, plural } from '../../text/words';
import { Button } from '../common/Button';
import { Callout, Card, SectionTitle } from '../common/Card';
import { Choice } from '../common/Chips';
import { DateField } from '../common/DateField';
import { Field } from '../common/Field';
import { Screen } from '../common/Screen';
import { Row } from '../common/Stack';
import { Hint, Text } from '../common/Text';
import { TurnParts } from './TurnParts';

const DAYS_SHOWN = 7;

function TurnPreview({ routine, steps, turn }) {
  const today = useSelector(selectToday);
  const cycleSettings = useSelector(selectCycleSettings);
  const members = applyTurn(steps, turn)
    .filter(isInTurn)
    .map((step) => ({ ...step, routineId: routine.id }));
  const from = turn.startDate > today ? turn.startDate : today;
  const input = { routines: [{ ...routine, isActive: true }], steps: members, cycleSettings };
  return (
    <Callout>
      <Text variant="strong">Repeats every {plural(turnLength(turn), 'day')}</Text>
      {planDays(input, from, addDays(from, DAYS_SHOWN - 1)).map((day) => (
        <Hint key={day.date}>
          {capitalized(relativeDate(day.date, today))}: {entriesOf(day)[0]?.step.title ?? 'rest'}
        </Hint>
      ))}
    </Callout>
  );
}

export function TurnForm({ draft }) {
  const { routine, steps } = draft;
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const [opened] = useState(
    () => readTurn(steps) ?? { startDate: firstDayFor(draft, today), parts: [] },
  );
  const [turn, setTurn] = useKeptState('turn', opened);
  const [placed, setPlaced] = useKeptState('placedTurn', opened);
  const [failedSaves, setFailedSaves] = useState(0);
  const leave = useLeaveGuard(turn !== opened);

  const errors = turnErrors(turn);
  const { startDate, endDate } = routineErrors(routine);
  const memberIds = turn.parts.map(({ stepId }) => stepId).filter(Boolean);
  const isRunning = draft.original.steps.some(isInTurn);
  const setParts = (parts) =>
    setTurn(isRunning ? withParts(placed, parts, today) : { ...turn, parts });

  function place(date) {
    const moved = { ...turn, startDate: date };
    setTurn(moved);
    setPlaced(moved);
  }

  const shift = (days) => place(addDays(turn.startDate, days));

  function finish(chosen) {
    dispatch(draftChanged({ steps: applyTurn(steps, chosen) }));
    leave();
  }

  const save = () => (hasErrors(errors) ? setFailedSaves(failedSaves + 1) : finish(turn));

  return (
    <Screen
      title="Take turns"
      failedSaves={failedSaves}
      footer={<Button label="Save turn" onPress={save} />}
    >
      <Card>
        <Field
          label="Which steps take turns?"
          hint="Tap them in order. Each gets days of its own, and the other steps stay as they are."
          error={failedSaves > 0 && errors.parts}
        >
          <Choice
            label="Steps that take turns"
            multiple
            layout="natural"
            options={steps.map(({ id, title }) => ({ value: id, label: title }))}
            value={memberIds}
            onChange={(ids) => setParts(withMembers(turn, ids).parts)}
          />
        </Field>
        {routine.defaultSchedule.kind !== 'daily' && (
          <Callout>
            <Hint>
              A turn counts every day of the week, not only the routine’s days. Add rest days to
              space it out.
            </Hint>
          </Callout>
        )}
      </Card>
      {turn.parts.length > 0 && (
        <>
          <SectionTitle icon="swap-vertical-outline" title="Order and days" />
          <TurnParts
            parts={turn.parts}
            errors={errors}
            titleOf={(id) => steps.find((step) => step.id === id).title}
            onChange={setParts}
          />
          <Card>
            <DateField
              label="First day"
              value={turn.startDate}
              error={errors.startDate}
              onChange={place}
            />
            <Row gap="sm" wrap>
              <Button
                grow
                label="A day earlier"
                tone="outline"
                disabled={Boolean(errors.startDate)}
                onPress={() => shift(-1)}
              />
              <Button
                grow
                label="A day later"
                tone="outline"
                disabled={Boolean(errors.startDate)}
                onPress={() => shift(1)}
              />
            </Row>
            {!hasErrors(errors) && !startDate && !endDate && (
              <TurnPreview routine={routine} steps={steps} turn={turn} />
            )}
          </Card>
        </>
      )}
      {opened.parts.length > 0 && (
        <Button label="Stop taking turns" tone="danger" onPress={() => finish(null)} />
      )}
    </Screen>
  );
}
