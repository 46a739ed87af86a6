import { useNavigation } from '@react-navigation/native';
import { phaseDays } from '@selfcare/planner';
import { PHASES } from '@selfcare/records';
import { useSelector } from 'react-redux';
import { selectCycleSettings, selectHasPhases } from '../../store/selectors/plan';
import { describePhaseDays } from '../../text/cycle';
import { PHASE } from '../../text/labels';
import { describePhases, NEVER_DUE } from '../../text/schedules';
import { listed } from '../../text/words';
import { Button } from '../common/Button';
import { Callout } from '../common/Card';
import { Choice } from '../common/Chips';
import { FoldedCard } from '../common/ListRow';
import { Hint } from '../common/Text';

/** `neverMeets` is whether the routine's schedule has no day in the chosen phases. */
export function PhasesCard({ value = [], neverMeets, onChange }) {
  const navigation = useNavigation();
  const settings = useSelector(selectCycleSettings);
  const isTracking = useSelector(selectHasPhases);
  const days = phaseDays(settings ?? {});
  const dayless = value.filter((phase) => !days[phase]);
  const options = PHASES.map((phase) => ({
    value: phase,
    label: PHASE[phase].label,
    detail: describePhaseDays(days[phase]),
  }));
  const warning =
    dayless.length > 0
      ? `Your cycle lengths have no ${listed(dayless)} day.`
      : neverMeets && NEVER_DUE.phases;

  return (
    <FoldedCard
      title="Cycle phases"
      summary={describePhases({ cyclePhases: value }) || 'Any phase'}
    >
      <Choice
        label="Cycle phases"
        multiple
        layout="pairs"
        options={options}
        value={value}
        onChange={(chosen) => onChange(PHASES.filter((phase) => chosen.includes(phase)))}
      />
      {isTracking && warning && (
        <Callout aria-live="polite">
          <Hint>{warning}</Hint>
        </Callout>
      )}
      {!isTracking && (
        <Callout>
          <Hint>
            {settings?.enabled ? 'No period is logged yet' : 'Cycle tracking is off'}, so this
            routine shows in every phase.
          </Hint>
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
