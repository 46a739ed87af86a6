import { useNavigation } from '@react-navigation/native';
import { awaitsPeriod, cyclePosition } from '@selfcare/planner';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { radius, space, themed } from '../../../styles';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { describePosition } from '../../text/cycle';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { LogPeriodSheet } from './LogPeriodSheet';
import { PhaseMark } from './PhaseMark';

/** Today's phase, and the way to log a period. Nothing for someone who doesn't track. */
export function PhaseChip() {
  const styles = useStyles();
  const navigation = useNavigation();
  const settings = useSelector(selectCycleSettings);
  const today = useSelector(selectToday);
  const [isLogging, setIsLogging] = useState(false);
  if (!settings?.enabled) return null;
  const position = cyclePosition(settings, today);
  const isPrediction = position && awaitsPeriod(settings, today);

  function openSettings() {
    setIsLogging(false);
    navigation.navigate('Cycle');
  }

  return (
    <>
      <Tappable onPress={() => setIsLogging(true)} style={styles.chip}>
        <Row gap="sm">
          {position && <PhaseMark phase={position.phase} />}
          <Text variant="label" style={styles.text}>
            {position && describePosition(position)}
            {isPrediction && ' (estimate) · '}
            {(isPrediction || !position) && (
              <Text variant="label" tone="accentText">
                Log period
              </Text>
            )}
          </Text>
        </Row>
      </Tappable>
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
    </>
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
