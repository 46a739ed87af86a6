import { RANGES } from '@selfcare/records';
import { moved } from '../../forms/routine/routineForm';
import { Button, IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { NumberField } from '../fields/NumberField';
import { Sortable } from '../common/Sortable';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';

/** The order of a turn, and the days that each step or rest gets. */
export function TurnParts({ parts, errors, titleOf, onChange }) {
  const replace = (index, ...replacement) =>
    onChange(parts.flatMap((part, i) => (i === index ? replacement : part)));
  const restsBefore = (index) => parts.slice(0, index).filter(({ stepId }) => !stepId).length;
  const items = parts.map((part, index) => ({
    id: part.stepId ?? `rest ${restsBefore(index)}`,
    name: part.stepId ? titleOf(part.stepId) : 'Rest',
    part,
  }));

  const renderPart = ({ name, part }, index) => (
    <Stack gap="none">
      <Row gap="none">
        <Stack grow>
          <Text variant="heading">{`${index + 1}. ${name}`}</Text>
        </Stack>
        {!part.stepId && (
          <IconButton
            icon="trash-outline"
            label="Remove this rest"
            onPress={() => replace(index)}
          />
        )}
      </Row>
      <NumberField
        label="Days"
        name={`Days for ${name}`}
        range={RANGES.turnPartDays}
        value={part.days}
        error={errors[`parts.${index}.days`]}
        onChange={(days) => replace(index, { ...part, days })}
      />
    </Stack>
  );

  return (
    <Card>
      <Sortable
        items={items}
        nameOf={({ name }) => name}
        renderItem={renderPart}
        onMove={(from, to) => onChange(moved(parts, from, to))}
      />
      <Button
        label="Add rest days"
        icon="add"
        tone="plain"
        onPress={() => onChange([...parts, { stepId: null, days: 1 }])}
      />
    </Card>
  );
}
