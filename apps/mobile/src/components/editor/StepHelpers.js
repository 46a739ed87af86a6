import { useNavigation } from '@react-navigation/native';
import { isInTurn } from '@selfcare/planner';
import { stepsForRamps } from '../../forms/routine/rampForm';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** The rows "Take turns" and "Build up slowly", where the steps allow them. */
export function StepHelpers({ steps }) {
  const navigation = useNavigation();
  const hasTurn = steps.some(isInTurn);
  const canTurn = hasTurn || steps.filter(({ rampId, times }) => !rampId && !times).length > 1;
  const forRamps = stepsForRamps(steps);
  const only = forRamps.length === 1 ? forRamps[0] : undefined;
  if (!canTurn && forRamps.length === 0) return null;
  return (
    <Card flush>
      {canTurn && (
        <ListRow
          icon="sync-outline"
          title={hasTurn ? 'Change the turn' : 'Take turns'}
          description="Acid one night, retinol the next"
          onPress={() => navigation.navigate('Turns')}
        />
      )}
      {forRamps.length > 0 && (
        <ListRow
          icon="trending-up-outline"
          title={steps.some(({ rampId }) => rampId) ? 'Change the stages' : 'Build up slowly'}
          description="Twice a week at first, then more. Or taper a dose."
          onPress={() => navigation.navigate('Ramp', only && { stepId: only.id })}
        />
      )}
    </Card>
  );
}
