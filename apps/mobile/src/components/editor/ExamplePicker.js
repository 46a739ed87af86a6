import { EXAMPLES } from '../../forms/routine/examples';
import { CATEGORY } from '../../text/labels';
import { Chip } from '../fields/Chips';
import { Row, Stack } from '../common/Stack';
import { Hint } from '../common/Text';

export function ExamplePicker({ onPick }) {
  return (
    <Stack gap="xs">
      <Hint>Start from an example, or write your own</Hint>
      <Row gap="sm" wrap>
        {EXAMPLES.map((example) => (
          <Chip
            key={example.routine.name}
            label={example.routine.name}
            icon={CATEGORY[example.routine.category].icon}
            onPress={() => onPick(example)}
          />
        ))}
      </Row>
    </Stack>
  );
}
