import { useNavigation } from '@react-navigation/native';
import { canFitCycle, isTiedToCycle, phaseDays, whyNeverDue, whyNoPhase } from '@selfcare/planner';
import { PHASES, RANGES } from '@selfcare/records';
import { useSelector } from 'react-redux';
import { errorsWithin, hasErrors } from '../../forms/errors';
import { canBePlanned } from '../../forms/routine/routineForm';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { describeCycleTies, describeDayRange, describeLeftOut, NO_PHASE } from '../../text/cycle';
import { PHASE } from '../../text/labels';
import { NEVER_DUE } from '../../text/schedules';
import { listed, lowerFirst } from '../../text/words';
import { Button } from '../common/Button';
import { Callout } from '../common/Card';
import { Choice } from '../fields/Chips';
import { FoldedCard } from '../common/ListRow';
import { NumberField } from '../fields/NumberField';
import { SwitchRow } from '../fields/Switch';
import { Hint } from '../common/Text';

const FIRST_OFFER = { first: 1, last: 5 };

function CycleDaysFields({ days, errors, onChange }) {
  const field = (name, label) => (
    <NumberField
      label={label}
      range={RANGES.cycleDay}
      value={days[name]}
      error={errors[name]}
      onChange={(value) => onChange({ ...days, [name]: value })}
    />
  );
  const hasLast = days?.last != null;
  return (
    <>
      <SwitchRow
        label="Only on some cycle days"
        description="Day 1 is the first day of a period"
        value={Boolean(days)}
        onChange={(isOn) => onChange(isOn ? FIRST_OFFER : null)}
      />
      {days && (
        <>
          {field('first', 'First cycle day')}
          {hasLast && field('last', 'Last cycle day')}
          <SwitchRow
            label="Until my next period"
            value={!hasLast}
            onChange={(isOpen) =>
              onChange({ first: days.first, ...(!isOpen && { last: days.first }) })
            }
          />
        </>
      )}
    </>
  );
}

/** Why the choices of a routine, or of its `step`, would show nothing. */
function warningOf(subject, today) {
  const { routine, step, cycleSettings } = subject;
  const days = phaseDays(cycleSettings);
  const dayless = ((step ?? routine).cyclePhases ?? []).filter((phase) => !days[phase]);
  if (dayless.length > 0) return `Your cycle lengths have no ${listed(dayless)} day.`;
  if (!canFitCycle(cycleSettings, [routine, step ?? {}])) {
    return `No day of a ${cycleSettings.cycleLength}-day cycle fits all of this.`;
  }
  const reason = whyNoPhase(cycleSettings, today);
  if (reason) return `${NO_PHASE[reason].label}. ${describeLeftOut(reason)}`;
  return whyNeverDue(subject, today) === 'phases' && NEVER_DUE.phases;
}

/**
 * The phases and cycle days of a routine or, if one is given, of its `step`. `errors` are that
 * record's, and `onChange` gets its changed fields.
 */
export function CycleCard({ routine, step, errors, onChange }) {
  const navigation = useNavigation();
  const cycleSettings = useSelector(selectCycleSettings);
  const today = useSelector(selectToday);
  const record = step ?? routine;
  const dayErrors = errorsWithin(errors, 'cycleDays');
  const days = phaseDays(cycleSettings ?? {});
  const options = PHASES.map((phase) => ({
    value: phase,
    label: PHASE[phase].label,
    detail: describeDayRange(days[phase]),
  }));
  const ofRoutine = step && lowerFirst(describeCycleTies(routine));
  const isTracking = cycleSettings?.enabled;
  const warning =
    isTracking &&
    isTiedToCycle(record) &&
    canBePlanned(routine, step) &&
    warningOf({ routine, step, cycleSettings }, today);

  return (
    <FoldedCard
      title="Cycle"
      summary={
        describeCycleTies(hasErrors(dayErrors) ? { ...record, cycleDays: null } : record) ||
        (ofRoutine ? `Same as routine: ${ofRoutine}` : 'Any day')
      }
      hasError={hasErrors(dayErrors)}
    >
      {ofRoutine ? <Hint>The whole routine is already limited to: {ofRoutine}.</Hint> : null}
      <Choice
        label="Cycle phases"
        multiple
        layout="pairs"
        options={options}
        value={record.cyclePhases ?? []}
        onChange={(chosen) =>
          onChange({ cyclePhases: PHASES.filter((phase) => chosen.includes(phase)) })
        }
      />
      <CycleDaysFields
        days={record.cycleDays}
        errors={dayErrors}
        onChange={(cycleDays) => onChange({ cycleDays })}
      />
      {warning && (
        <Callout aria-live="polite">
          <Hint>{warning}</Hint>
        </Callout>
      )}
      {!isTracking && (
        <Callout>
          <Hint>Cycle tracking is off, so these choices change nothing yet.</Hint>
          <Button
            label="Set up cycle tracking"
            tone="plain"
            onPress={() => navigation.navigate('Cycle')}
          />
        </Callout>
      )}
    </FoldedCard>
  );
}
