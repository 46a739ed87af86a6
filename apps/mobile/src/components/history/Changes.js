import { useState } from 'react';
import { Button } from '../common/Button';
import { Card, SectionTitle } from '../common/Card';
import { Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

const FIRST_SHOWN = 3;

/** Takes what describeChanges gives, and shows the newest first. */
export function Changes({ changes }) {
  const [showsAll, setShowsAll] = useState(false);
  if (changes.length === 0) return null;
  const shown = changes.slice(showsAll ? 0 : -FIRST_SHOWN).reverse();
  return (
    <>
      <SectionTitle icon="swap-horizontal-outline" title="Changes" />
      <Card>
        {shown.map(({ of, text, before }) => (
          <Stack key={of + text} accessible gap="none">
            <Text variant="strong">{text}</Text>
            {before && <Hint>Before: {before}</Hint>}
          </Stack>
        ))}
        {shown.length < changes.length && (
          <Button label="Show earlier changes" tone="plain" onPress={() => setShowsAll(true)} />
        )}
      </Card>
    </>
  );
}
