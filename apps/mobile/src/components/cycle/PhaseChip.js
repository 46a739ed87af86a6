import { useNavigation } from '@react-navigation/native';
import {
  cycleOn,
  cyclePosition,
  expectedPeriod,
  isTiedToCycle,
  whyNoPhase,
} from '@selfcare/planner';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { radius, space, themed } from '../../../styles';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { selectRoutines, selectSteps } from '../../store/selectors/records';
import { describeCycle, describeLeftOut } from '../../text/cycle';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { lateSheet } from '../frame/lateSheet';
import { Row, Stack } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Hint, Text } from '../common/Text';
import { PhaseMark } from './PhaseMark';

const LogPeriodSheet = lateSheet('LogPeriodSheet');

const selectHasTiedSteps = (state) =>
  selectRoutines(state).some(
    (routine) =>
      routine.isActive && [routine, ...selectSteps(state, routine.id)].some(isTiedToCycle),
  );

function LeftOut({ reason }) {
  return useSelector(selectHasTiedSteps) && <Hint>{describeLeftOut(reason)}</Hint>;
}

/** Today's phase or why there is none, and the way to log a period. Only for those who track. */
export function PhaseChip() {
  const styles = useStyles();
  const navigation = useNavigation();
  const settings = useSelector(selectCycleSettings);
  const today = useSelector(selectToday);
  const [isLogging, setIsLogging] = useState(false);
  if (!settings?.enabled) return null;
  const position = cyclePosition(settings, today);
  const reason = whyNoPhase(settings, today);
  const invitesLog = !settings.paused && (!position || expectedPeriod(settings, today));

  function openSettings() {
    setIsLogging(false);
    navigation.navigate('Cycle');
  }

  return (
    <Stack gap="xs">
      <Tappable onPress={() => setIsLogging(true)} style={styles.chip}>
        <Row gap="sm">
          {position && (
            <PhaseMark phase={position.phase} isEstimate={cycleOn(settings, today).estimated} />
          )}
          {settings.paused && <Icon name="pause-circle-outline" scale="sm" tone="muted" />}
          <Text variant="label" style={styles.text}>
            {describeCycle(settings, today)}
            {invitesLog && ' · '}
            {invitesLog && (
              <Text variant="label" tone="accentText">
                Log period
              </Text>
            )}
          </Text>
        </Row>
      </Tappable>
      {reason && <LeftOut reason={reason} />}
      {isLogging && (
        <LogPeriodSheet onClose={() => setIsLogging(false)}>
          <Button
            label="Cycle settings"
            tone="plain"
            icon="options-outline"
            onPress={openSettings}
          />
        </LogPeriodSheet>
      )}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
    boxShadow: colors.lowShadow,
  },
  text: { flexShrink: 1 },
}));
