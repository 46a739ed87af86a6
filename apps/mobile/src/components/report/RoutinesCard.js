import { byListOrder } from '@selfcare/planner';
import { useSelector } from 'react-redux';
import { isMedicine } from '../../forms/exceptions';
import { selectRoutines } from '../../store/selectors/records';
import { listed } from '../../text/words';
import { Button } from '../common/Button';
import { Choice } from '../fields/Chips';
import { Field } from '../fields/Field';
import { FoldedCard } from '../common/ListRow';
import { Row } from '../common/Stack';

const idsOf = (routines) => routines.map(({ id }) => id);

/** Chooses the routines of a report. A `value` of null is all of them, also those yet to arrive. */
export function RoutinesCard({ value, error, onChange }) {
  const routines = [...useSelector(selectRoutines)].sort(byListOrder);
  const chosen = routines.filter(({ id }) => !value || value.includes(id));
  const medicines = routines.filter(isMedicine);
  if (routines.length < 2 && chosen.length === routines.length && !error) return null;
  return (
    <FoldedCard
      icon="list-outline"
      title="Routines"
      summary={value ? listed(chosen.map(({ name }) => name)) || 'None' : 'All of them'}
      hasError={Boolean(error)}
    >
      <Row gap="sm" wrap>
        <Button label="All" tone="plain" onPress={() => onChange(null)} />
        <Button label="None" tone="plain" onPress={() => onChange([])} />
        {medicines.length > 0 && medicines.length < routines.length && (
          <Button
            label="Medicines and supplements"
            tone="plain"
            onPress={() => onChange(idsOf(medicines))}
          />
        )}
      </Row>
      <Field error={error}>
        <Choice
          label="Routines in the report"
          multiple
          layout="natural"
          options={routines.map(({ id, name }) => ({ value: id, label: name }))}
          value={idsOf(chosen)}
          onChange={onChange}
        />
      </Field>
    </FoldedCard>
  );
}
