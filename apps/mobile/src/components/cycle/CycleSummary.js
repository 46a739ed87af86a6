import { awaitsPeriod, cyclePosition, phaseDates, phaseOfDay } from '@selfcare/planner';
import { View } from 'react-native';
import { ownColors, radius, size, space, stroke, themed, useColors } from '../../../styles';
import { describePosition } from '../../text/cycle';
import { dateRange } from '../../text/dates';
import { PHASE } from '../../text/labels';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row, Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';
import { PhaseMark } from './PhaseMark';

function CyclePicture({ settings, currentDay }) {
  const styles = useStyles();
  const colors = useColors();
  const days = Array.from({ length: Math.max(settings.cycleLength, currentDay) }, (_, i) => i + 1);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Day ${currentDay} of a ${settings.cycleLength}-day cycle`}
      gap="hair"
    >
      {days.map((day) => (
        <View
          key={day}
          style={[
            styles.day,
            day === currentDay && styles.current,
            { backgroundColor: colors.phase[phaseOfDay(day, settings)] },
          ]}
        />
      ))}
    </Row>
  );
}

export function CycleSummary({ settings, today, onLog }) {
  const styles = useStyles();
  const position = cyclePosition(settings, today);
  return (
    <Card>
      <Stack gap="none">
        <Hint>Today, estimated</Hint>
        <Text variant="display" level={2}>
          {describePosition(position)}
        </Text>
      </Stack>
      <CyclePicture settings={settings} currentDay={position.day} />
      <Stack gap="sm">
        {Object.entries(phaseDates(settings, today)).map(([phase, dates]) => (
          <Row key={phase} gap="sm" wrap>
            <PhaseMark phase={phase} />
            <Text variant="small" style={styles.phase}>
              {PHASE[phase].label}
            </Text>
            <Hint style={styles.dates}>
              {dates ? dateRange(dates, today) : 'None at these lengths'}
            </Hint>
          </Row>
        ))}
      </Stack>
      {awaitsPeriod(settings, today) && position.day <= settings.cycleLength && (
        <Hint>
          These dates assume that your period came when expected. Log it when it starts, and they
          will follow.
        </Hint>
      )}
      <Button label="My period started" onPress={onLog} />
    </Card>
  );
}

const useStyles = themed((colors) => ({
  day: { ...ownColors, flex: 1, height: size.cycleBar, borderRadius: radius.round },
  current: {
    flex: 1.5,
    height: size.cycleBar + space.sm,
    borderWidth: stroke.thick,
    borderColor: colors.text,
  },
  phase: { flexGrow: 1 },
  dates: { flexShrink: 1 },
}));
