import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { space } from '../../../styles';
import { useDialog } from '../../hooks/useDialog';
import { selectToday } from '../../store/selectors/plan';
import { selectSteps } from '../../store/selectors/records';
import { describeCycleTies } from '../../text/cycle';
import { describeBounds, describeDays, describeSlots } from '../../text/schedules';
import { dotted } from '../../text/words';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Switch } from '../fields/Switch';
import { Tappable } from '../common/Tappable';
import { Hint, Text } from '../common/Text';
import { RoutineStatus } from './RoutineStatus';

export const RoutineRow = memo(function RoutineRow({ routine, actions }) {
  const ask = useDialog();
  const { id, name, endDate } = routine;
  const today = useSelector(selectToday);
  const steps = useSelector((state) => selectSteps(state, id));
  const facts = dotted(
    describeSlots(routine, steps),
    describeDays(routine, steps),
    describeCycleTies(routine),
    endDate >= today && describeBounds({ endDate }, today),
  );

  async function offerActions() {
    const chosen = await ask({
      title: name,
      options: [
        { label: 'Edit', icon: 'create-outline', run: () => actions.edit(id) },
        { label: 'Pause', icon: 'pause-outline', run: () => actions.pause(id) },
        { label: 'Duplicate', icon: 'copy-outline', run: () => actions.duplicate(id) },
        { label: 'Share', icon: 'link-outline', run: () => actions.share(id) },
        {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          run: () => actions.remove(routine),
        },
      ],
    });
    chosen?.run();
  }

  return (
    <Card flush style={styles.card}>
      <Tappable onPress={() => actions.open(id)} style={styles.text}>
        <Text variant="strong">{name}</Text>
        <Hint>{facts}</Hint>
        <RoutineStatus routine={routine} steps={steps} />
      </Tappable>
      <Switch
        label={name}
        value={routine.isActive}
        onChange={(isOn) => actions.setActive({ routine, steps }, isOn)}
      />
      <IconButton icon="ellipsis-vertical" label={`Actions for ${name}`} onPress={offerActions} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.md },
});
