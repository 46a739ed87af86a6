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
import { canBePlanned, firstDayFor, titleOf } from '../../forms/routine/routineForm';
import { isValidSchedule } from '../../forms/routine/scheduleForm';
import { turnErrors, withMembers, withParts } from '../../forms/routine/turnForm';
import { useDialog } from '../../hooks/useDialog';
import { useKeptState } from '../../hooks/forms/useKeptState';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { draftChanged } from '../../store/slices/draft';
import { relativeDate } from '../../text/dates';
import { describeSchedule } from '../../text/schedules';
import { capitalized, plural } from '../../text/words';
import { Button } from '../common/Button';
import { Callout, Card, SectionTitle } from '../common/Card';
import { Choice } from '../fields/Chips';
import { DateField } from '../fields/DateField';
import { Field } from '../fields/Field';
import { Screen } from '../frame/Screen';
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

function leavingQuestion(leaving) {
  const earlierDays = ({ scheduleBeforeTurn: before, ...step }) =>
    `${titleOf(step)}: ${before ? describeSchedule(before) : 'Same as routine'}`;
  return {
    title: 'Which days, without the turn?',
    message: ['Before the turn:', ...leaving.map(earlierDays)].join('\n'),
    options: [
      { label: 'Go back to those days', keepsDays: false },
      { label: 'Keep the days from the turn', keepsDays: true },
    ],
  };
}

export function TurnForm({ draft }) {
  const { routine, steps } = draft;
  const dispatch = useDispatch();
  const ask = useDialog();
  const today = useSelector(selectToday);
  const [opened] = useState(
    () => readTurn(steps) ?? { startDate: firstDayFor(draft, today), parts: [] },
  );
  const [turn, setTurn] = useKeptState('turn', opened);
  const [placed, setPlaced] = useKeptState('placedTurn', opened);
  const [failedSaves, setFailedSaves] = useState(0);
  const leave = useLeaveGuard(turn !== opened);

  const errors = turnErrors(turn);
  const memberIds = turn.parts.map(({ stepId }) => stepId).filter(Boolean);
  const members = steps.filter(({ id }) => memberIds.includes(id));
  const isRunning = draft.original.steps.some(isInTurn);
  const setParts = (parts) =>
    setTurn(isRunning ? withParts(placed, parts, today) : { ...turn, parts });

  function place(date) {
    const moved = { ...turn, startDate: date };
    setTurn(moved);
    setPlaced(moved);
  }

  const shift = (days) => place(addDays(turn.startDate, days));

  async function finish(chosen) {
    const staying = chosen?.parts.map(({ stepId }) => stepId) ?? [];
    const leaving = steps.filter((step) => isInTurn(step) && !staying.includes(step.id));
    const answer = leaving.length > 0 ? await ask(leavingQuestion(leaving)) : {};
    if (!answer) return;
    // A half-typed schedule is not one to go back to.
    const isUnfinished = ({ id, scheduleOverride: own }) =>
      staying.includes(id) && own && !isValidSchedule(own);
    const joining = steps.map((step) =>
      isUnfinished(step) ? { ...step, scheduleOverride: null } : step,
    );
    dispatch(draftChanged({ steps: applyTurn(joining, chosen, answer) }));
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
            options={steps
              .filter(({ rampId, times }) => !rampId && !times)
              .map((step) => ({ value: step.id, label: titleOf(step) }))}
            value={memberIds}
            onChange={(ids) => setParts(withMembers(turn, ids).parts)}
          />
        </Field>
        {routine.defaultSchedule.kind !== 'daily' && (
          <Callout>
            <Hint>
              A turn counts every day of the week, not only the routine&apos;s days. Add rest days
              to space it out.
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
            titleOf={(id) => titleOf(steps.find((step) => step.id === id))}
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
            {!hasErrors(errors) && members.every((step) => canBePlanned(routine, step)) && (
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
