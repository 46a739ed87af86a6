import { cycleOn, cyclePosition, phaseDates, phaseOfDay, whyNoPhase } from '@selfcare/planner';
import { View } from 'react-native';
import { ownColors, radius, size, space, stroke, themed, useColors } from '../../../styles';
import { describeLeftOut, describePosition, NO_PHASE } from '../../text/cycle';
import { dateRange } from '../../text/dates';
import { PHASE } from '../../text/labels';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row, Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';
import { LatePeriod } from './LatePeriod';
import { PhaseMark } from './PhaseMark';

// Past this, bars with gaps between them would be too thin to see.
const MOST_SPACED_DAYS = 45;

function CyclePicture({ cycle, currentDay }) {
  const styles = useStyles();
  const colors = useColors();
  const days = Array.from({ length: Math.max(cycle.cycleLength, currentDay) }, (_, i) => i + 1);
  const isSpaced = days.length <= MOST_SPACED_DAYS;
  const fillOf = (phase) =>
    phase === 'menstrual' && cycle.estimated
      ? styles.estimated
      : { backgroundColor: colors.phase[phase] };
  return (
    <Row
      accessible
      role="img"
      aria-label={`Day ${currentDay} of a ${cycle.cycleLength}-day cycle`}
      gap={isSpaced ? 'hair' : 'none'}
    >
      {days.map((day) => (
        <View
          key={day}
          style={[
            styles.day,
            isSpaced && styles.spaced,
            fillOf(phaseOfDay(day, cycle)),
            day === currentDay && styles.current,
          ]}
        />
      ))}
    </Row>
  );
}

function Phases({ settings, position, today }) {
  const styles = useStyles();
  const cycle = cycleOn(settings, today);
  return (
    <>
      <Stack gap="none">
        <Hint>
          {cycle.estimated
            ? 'Today, if your period came as expected'
            : 'Today, counted from your last period'}
        </Hint>
        <Text variant="display" level={2}>
          {describePosition(position)}
        </Text>
      </Stack>
      <CyclePicture cycle={cycle} currentDay={position.day} />
      <Stack gap="sm">
        {Object.entries(phaseDates(settings, today)).map(([phase, dates]) => (
          <Row key={phase} gap="sm" wrap>
            <PhaseMark phase={phase} isEstimate={cycle.estimated} />
            <Text variant="small" style={styles.phase}>
              {PHASE[phase].label}
              {phase === 'menstrual' && (cycle.estimated ? ', estimated' : ', logged')}
            </Text>
            <Hint style={styles.dates}>
              {dates ? dateRange(dates, today) : 'No days in this cycle'}
            </Hint>
          </Row>
        ))}
      </Stack>
    </>
  );
}

export function CycleSummary({ settings, today, onLog }) {
  const position = cyclePosition(settings, today);
  const reason = whyNoPhase(settings, today);
  return (
    <Card>
      {position ? (
        <Phases settings={settings} position={position} today={today} />
      ) : (
        <Stack gap="xs">
          <Text variant="title" level={2}>
            {NO_PHASE[reason].label}
          </Text>
          <Hint>{describeLeftOut(reason)}</Hint>
        </Stack>
      )}
      <Button label="My period started" onPress={onLog} />
      <LatePeriod settings={settings} today={today} />
    </Card>
  );
}

const useStyles = themed((colors) => ({
  day: { ...ownColors, flex: 1, height: size.cycleBar },
  spaced: { borderRadius: radius.round },
  estimated: { borderWidth: stroke.thin, borderColor: colors.estimate },
  current: {
    flex: 1.5,
    minWidth: space.sm,
    height: size.cycleBar + space.sm,
    borderRadius: radius.round,
    borderWidth: stroke.thick,
    borderColor: colors.text,
  },
  phase: { flexGrow: 1 },
  dates: { flexShrink: 1 },
}));
