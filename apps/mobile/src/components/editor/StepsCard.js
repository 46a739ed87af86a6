import { useNavigation } from '@react-navigation/native';
import { isInTurn } from '@selfcare/planner';
import { useCallback, useMemo } from 'react';
import { useStore } from 'react-redux';
import { LINE_BREAK } from '../../forms/pastedSteps';
import { withStepMoved } from '../../forms/routineForm';
import { draftChanged } from '../../store/slices/draft';
import { Button, IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { Input } from '../common/TextField';
import { DraftStepRow } from './DraftStepRow';

/** `entry` is the field for new steps: its `text` and `error`, and `change(text)` and `add(text)`. */
export function StepsCard({ routine, steps, isTimingValid, entry }) {
  const navigation = useNavigation();
  const store = useStore();
  const { defaultSchedule, startDate, endDate, cyclePhases } = routine;
  const timing = useMemo(
    () => (isTimingValid ? { defaultSchedule, startDate, endDate, cyclePhases } : null),
    [cyclePhases, defaultSchedule, endDate, isTimingValid, startDate],
  );
  const open = useCallback((stepId) => navigation.navigate('StepEditor', { stepId }), [navigation]);
  const move = useCallback(
    (from, to) =>
      store.dispatch(
        draftChanged({ steps: withStepMoved(store.getState().draft.steps, from, to) }),
      ),
    [store],
  );

  return (
    <Card>
      {steps.map((step, index) => (
        <DraftStepRow
          key={step.id}
          routineId={routine.id}
          timing={timing}
          step={step}
          index={index}
          isLast={index === steps.length - 1}
          onOpen={open}
          onMove={move}
        />
      ))}
      <Field
        error={entry.error}
        hint={
          steps.length > 0
            ? 'Tap a step for its own schedule, note and products.'
            : 'Press return after each step, or paste a list.'
        }
      >
        {/* Multiline, because a single line would join a pasted list. Return adds the step. */}
        <Input
          label="Add a step"
          placeholder="Add a step"
          multiline
          rows={1}
          value={entry.text}
          error={entry.error}
          onChange={(text) => (LINE_BREAK.test(text) ? entry.add(text) : entry.change(text))}
          end={
            <IconButton
              icon="add-circle"
              scale="lg"
              tone="accentText"
              label="Add this step"
              onPress={() => entry.add(entry.text)}
            />
          }
        />
      </Field>
      {steps.length > 1 && (
        <Button
          label={steps.some(isInTurn) ? 'Change the turn' : 'Take turns'}
          icon="sync-outline"
          tone="outline"
          onPress={() => navigation.navigate('Turns')}
        />
      )}
    </Card>
  );
}
