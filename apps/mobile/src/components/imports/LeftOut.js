import { Card, SectionTitle } from '../common/Card';
import { Hint, Text } from '../common/Text';

const MOST_LINES = 100;

/** The lines that gave nothing, so that none goes missing unseen. */
export function LeftOut({ lines, hint }) {
  if (lines.length === 0) return null;
  return (
    <>
      <SectionTitle icon="remove-circle-outline" title="Left out" />
      <Card gap="sm">
        {lines.slice(0, MOST_LINES).map((line, i) => (
          <Text key={i} tone="muted">
            {line}
          </Text>
        ))}
        {lines.length > MOST_LINES && <Hint>and {lines.length - MOST_LINES} more</Hint>}
      </Card>
      {hint && <Hint centered>{hint}</Hint>}
    </>
  );
}
