import { cycleOn, expectedPeriod } from '@selfcare/planner';
import { useRunsOn } from '../../hooks/cycle/useRunsOn';
import { dayAndMonth } from '../../text/dates';
import { Button } from '../common/Button';
import { Callout } from '../common/Card';
import { Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

function Remark({ title, hint, children }) {
  return (
    <Callout gap="sm">
      <Stack gap="hair">
        <Text variant="strong">{title}</Text>
        <Hint>{hint}</Hint>
      </Stack>
      {children}
    </Callout>
  );
}

/** The one answer for a period that has not come, and the way to take it back. */
export function LatePeriod({ settings, today, onAnswered }) {
  const setRunsOn = useRunsOn(onAnswered);
  const cycle = cycleOn(settings, today);
  if (!cycle || settings.paused || settings.irregular) return null;
  const named = (date) => dayAndMonth(date, today);

  if (cycle.runsOn) {
    return (
      <Remark
        title={`One long cycle from ${named(cycle.start)}`}
        hint="No period is estimated until you log the next one."
      >
        <Button label="Estimate it again" tone="outline" onPress={() => setRunsOn(cycle, false)} />
      </Remark>
    );
  }

  const expected = expectedPeriod(settings, today);
  if (!expected) return null;
  const { lastPeriodStart } = settings;
  return (
    <Remark
      title={`A period was expected on ${named(expected.start)}`}
      hint="If it hasn't come, the days from then on count as luteal until you log it. You can take that back."
    >
      <Button
        label="It hasn't started yet"
        tone="outline"
        onPress={() => setRunsOn(expected.before, true)}
      />
      {expected.before.estimated && (
        <Button
          label={`I've had none since ${named(lastPeriodStart)}`}
          tone="plain"
          onPress={() => setRunsOn(cycleOn(settings, lastPeriodStart), true)}
        />
      )}
    </Remark>
  );
}
