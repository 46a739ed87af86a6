import { addDays, isPausedOn, byListOrder } from '@selfcare/planner';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Choice } from '../../components/fields/Chips';
import { DateField } from '../../components/fields/DateField';
import { Field } from '../../components/fields/Field';
import { Screen } from '../../components/frame/Screen';
import { Hint } from '../../components/common/Text';
import { hasErrors } from '../../forms/errors';
import { pauseErrors } from '../../forms/pauseForm';
import { useUndoableEdit } from '../../hooks/useEdit';
import { hasPause, setPauses } from '../../store/edits/pauses';
import { selectToday } from '../../store/selectors/plan';
import { selectRoutines } from '../../store/selectors/records';
import { dayAndMonth } from '../../text/dates';
import { describePause } from '../../text/days';

const isMedication = ({ category }) => category === 'medications';

/** What the form opens with: the pause that there is, or else a week for all but the medicines. */
function opening(routines, isOnlyOne, today) {
  const paused = routines.filter((routine) => hasPause(routine, today));
  const usual = routines.filter((routine) => isOnlyOne || !isMedication(routine));
  const pause = paused[0]?.pause ?? { from: today, to: addDays(today, 6) };
  // A routine with a pause of its own is left as it is, unless it is chosen.
  const sharing = paused.filter(
    (each) => each.pause.from === pause.from && each.pause.to === pause.to,
  );
  const ids = (paused.length > 0 ? sharing : usual).map(({ id }) => id);
  return {
    pause,
    ids,
    pausedIds: sharing.map(({ id }) => id),
    isRunning: isPausedOn(paused[0] ?? {}, today),
  };
}

/** Pauses the routine that the address names or, without one, several. */
export function PauseScreen({ navigation, route }) {
  const { routineId } = route.params ?? {};
  const editWithUndo = useUndoableEdit();
  const today = useSelector(selectToday);
  const routines = useSelector(selectRoutines)
    .filter(({ id, isActive }) => (routineId ? id === routineId : isActive))
    .sort(byListOrder);
  const [opened] = useState(() => opening(routines, routines.length === 1, today));
  const [{ pause, ids }, setForm] = useState(opened);
  const [failedSaves, setFailedSaves] = useState(0);
  const errors = pauseErrors({ pause, ids }, { today, keptFrom: opened.pause.from });
  const change = (dates) => setForm({ ids, pause: { ...pause, ...dates } });

  function finish(pausing, notice) {
    const pauses = Object.fromEntries([
      ...opened.pausedIds.map((id) => [id, null]),
      ...pausing.map((id) => [id, pause]),
    ]);
    if (editWithUndo(setPauses(pauses), notice, { isForNextScreen: true })) navigation.goBack();
  }

  const save = () =>
    hasErrors(errors) ? setFailedSaves(failedSaves + 1) : finish(ids, describePause(pause, today));

  return (
    <Screen
      title={routines.length === 1 ? `Pause ${routines[0].name}` : 'Pause routines'}
      failedSaves={failedSaves}
      footer={
        <Button label={opened.pausedIds.length > 0 ? 'Save pause' : 'Pause'} onPress={save} />
      }
    >
      <Card>
        <Hint>Nothing is due and nothing rings during a pause, such as a holiday.</Hint>
        <DateField
          label="First day"
          value={pause.from}
          error={errors.from}
          onChange={(from) => change({ from })}
        />
        <DateField
          label="Last day"
          optional
          hint={
            pause.to && !errors.to
              ? `Everything comes back by itself on ${dayAndMonth(addDays(pause.to, 1), today)}.`
              : 'With no last day, it lasts until you end it.'
          }
          value={pause.to}
          error={errors.to}
          onChange={(to) => change({ to })}
        />
      </Card>
      {routines.length !== 1 && (
        <Card>
          <Field
            label="Which routines?"
            hint={routines.some(isMedication) && 'Medicines stay on unless you choose them.'}
            error={failedSaves > 0 && errors.ids}
          >
            <Choice
              label="Routines to pause"
              multiple
              layout="natural"
              options={routines.map((routine) => ({
                value: routine.id,
                label: routine.name,
                detail:
                  hasPause(routine, today) && !opened.pausedIds.includes(routine.id)
                    ? describePause(routine.pause, today)
                    : undefined,
              }))}
              value={ids}
              onChange={(chosen) => setForm({ pause, ids: chosen })}
            />
          </Field>
        </Card>
      )}
      {opened.pausedIds.length > 0 && (
        <Button
          label={opened.isRunning ? 'End the pause today' : 'Remove this pause'}
          tone="outline"
          onPress={() => finish([], opened.isRunning ? 'The pause has ended' : 'Pause removed')}
        />
      )}
    </Screen>
  );
}
