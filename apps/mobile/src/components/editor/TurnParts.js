import { RANGES } from '@selfcare/records';
import { Fragment } from 'react';
import { moved } from '../../forms/routineForm';
import { Button, IconButton } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { NumberField } from '../common/NumberField';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { OrderButtons } from './OrderButtons';

/** The order of a turn, and the days that each step or rest gets. */
export function TurnParts({ parts, errors, titleOf, onChange }) {
  const replace = (index, ...replacement) =>
    onChange(parts.flatMap((part, i) => (i === index ? replacement : part)));
  return (
    <Card>
      {parts.map((part, index) => {
        const name = part.stepId ? titleOf(part.stepId) : 'Rest';
        return (
          <Fragment key={part.stepId ?? index}>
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
                <OrderButtons
                  name={name}
                  index={index}
                  isLast={index === parts.length - 1}
                  onMove={(from, to) => onChange(moved(parts, from, to))}
                />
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
            <Divider />
          </Fragment>
        );
      })}
      <Button
        label="Add rest days"
        icon="add"
        tone="plain"
        onPress={() => onChange([...parts, { stepId: null, days: 1 }])}
      />
    </Card>
  );
}
