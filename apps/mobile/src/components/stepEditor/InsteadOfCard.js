import { canReplace, identityOf, whyNeverDue } from '@selfcare/planner';
import uniqBy from 'lodash/uniqBy';
import { useSelector } from 'react-redux';
import { canBePlanned, plannableSteps, titleOf } from '../../forms/routine/routineForm';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { Callout } from '../common/Card';
import { Choice } from '../fields/Chips';
import { Field } from '../fields/Field';
import { FoldedCard } from '../common/ListRow';
import { Hint } from '../common/Text';

const TITLE = 'Instead of another step';

function AlwaysReplaced({ routine, steps, step }) {
  const today = useSelector(selectToday);
  const cycleSettings = useSelector(selectCycleSettings);
  const subject = { routine, steps: plannableSteps(routine, steps), step, cycleSettings };
  if (!canBePlanned(routine, step) || whyNeverDue(subject, today) !== 'replaced') return null;
  return (
    <Callout aria-live="polite">
      <Hint>
        “{titleOf(step)}” would never be due: this step is due on all of its days. Give this one
        fewer days.
      </Hint>
    </Callout>
  );
}

/** Offers the steps whose place `step` can take: none that already take its own. */
export function InsteadOfCard({ routine, steps, step, onChange }) {
  const replaced = steps.find(({ id }) => id === step.insteadOf);
  const others = uniqBy(steps, identityOf)
    .map((other) => (replaced && identityOf(other) === identityOf(replaced) ? replaced : other))
    .filter((other) => other === replaced || (!other.times && canReplace(step, other, steps)));
  if (others.length === 0) return null;
  return (
    <FoldedCard
      title={TITLE}
      summary={replaced ? titleOf(replaced) : 'No, it comes with the others'}
    >
      <Field hint="On the days that this step is due, the other is left out. Skip this one, and the other is back.">
        <Choice
          label={TITLE}
          layout="natural"
          options={[
            { value: null, label: 'No' },
            ...others.map((other) => ({ value: other.id, label: titleOf(other) })),
          ]}
          value={replaced?.id ?? null}
          onChange={onChange}
        />
      </Field>
      {replaced && <AlwaysReplaced routine={routine} steps={steps} step={replaced} />}
    </FoldedCard>
  );
}
