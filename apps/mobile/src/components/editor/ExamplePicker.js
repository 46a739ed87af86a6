import { EXAMPLES } from '../../forms/examples';
import { CATEGORY } from '../../text/labels';
import { Chip, ChipStrip } from '../common/Chips';
import { Row, Stack } from '../common/Stack';
import { Hint } from '../common/Text';

export function ExamplePicker({ onPick }) {
  return (
    <Stack gap="xs">
      <Hint>Start from an example, or write your own</Hint>
      <ChipStrip>
        <Row gap="sm">
          {EXAMPLES.map((example) => (
            <Chip
              key={example.routine.name}
              label={example.routine.name}
              icon={CATEGORY[example.routine.category].icon}
              onPress={() => onPick(example)}
            />
          ))}
        </Row>
      </ChipStrip>
    </Stack>
  );
}
