import { reminderTimeOf } from '@selfcare/planner';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card, ListCard, SectionTitle } from '../../components/common/Card';
import { FurtherDown } from '../../components/frame/FurtherDown';
import { ListRow } from '../../components/common/ListRow';
import { Missing } from '../../components/common/Missing';
import { Screen } from '../../components/frame/Screen';
import { Row } from '../../components/common/Stack';
import { Switch } from '../../components/fields/Switch';
import { ReportRow } from '../../components/report/ReportRow';
import { ReminderLine } from '../../components/routines/ReminderLine';
import { RoutineFacts } from '../../components/routines/RoutineFacts';
import { RoutineStatus } from '../../components/routines/RoutineStatus';
import { StepDetails } from '../../components/routines/StepDetails';
import { WeekGrid } from '../../components/routines/WeekGrid';
import { useRoutineActions } from '../../hooks/routines/useRoutineActions';
import { selectWholeRoutine } from '../../store/selectors/records';

export function RoutineDetailScreen({ navigation, route }) {
  const { routineId } = route.params;
  const actions = useRoutineActions();
  const whole = useSelector((state) => selectWholeRoutine(state, routineId));
  if (!whole) return <Missing what="routine" />;
  const { routine, steps } = whole;
  const reminderTime = reminderTimeOf(routine);
  const showCopy = (copyId) => navigation.replace('RoutineDetail', { routineId: copyId });

  return (
    <Screen
      title={routine.name}
      footer={<Button label="Edit" onPress={() => actions.edit(routineId)} />}
    >
      <Card>
        <Row>
          <RoutineFacts routine={routine} steps={steps}>
            {(reminderTime || steps.some(reminderTimeOf)) && <ReminderLine time={reminderTime} />}
            <RoutineStatus routine={routine} steps={steps} />
          </RoutineFacts>
          <Switch
            label="Active"
            value={routine.isActive}
            onChange={(isOn) => actions.setActive(whole, isOn)}
          />
        </Row>
      </Card>
      {steps.length > 0 && <WeekGrid routine={routine} steps={steps} />}
      <FurtherDown>
        {steps.length > 0 && (
          <>
            <SectionTitle icon="list-outline" title="Steps" />
            <StepDetails routine={routine} steps={steps} />
            <ListCard>
              <ListRow
                icon="flask-outline"
                title="Tag products"
                description="Say what you use, for all steps at once"
                onPress={() => actions.tag(routineId)}
              />
              <ReportRow routineId={routineId} />
            </ListCard>
          </>
        )}

        <Row gap="sm" wrap>
          <Button grow label="Pause" tone="outline" onPress={() => actions.pause(routineId)} />
          <Button
            grow
            once
            label="Duplicate"
            tone="outline"
            onPress={() => actions.duplicate(routineId, showCopy)}
          />
          <Button grow label="Share" tone="outline" onPress={() => actions.share(routineId)} />
        </Row>
        <Button
          label="Delete"
          tone="danger"
          onPress={() => actions.remove(routine, navigation.goBack)}
        />
      </FurtherDown>
    </Screen>
  );
}
