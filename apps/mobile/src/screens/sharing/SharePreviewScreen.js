import { nextDates } from '@selfcare/planner';
import { withStepIds } from '@selfcare/records';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card, SectionTitle } from '../../components/common/Card';
import { CategoryDisc } from '../../components/common/CategoryDisc';
import { Failure, Loading, Message } from '../../components/common/Message';
import { Screen } from '../../components/frame/Screen';
import { Row, Stack } from '../../components/common/Stack';
import { Hint, Text } from '../../components/common/Text';
import { RoutineFacts } from '../../components/routines/RoutineFacts';
import { StepSummary } from '../../components/routines/StepDetails';
import { copyOf } from '../../forms/routine/copies';
import { useEdit } from '../../hooks/useEdit';
import { useNotice } from '../../hooks/useNotice';
import { useGate } from '../../hooks/account/useGate';
import { useLoaded } from '../../hooks/useTask';
import { host } from '../../services/host';
import { callOpenApi } from '../../store/account';
import { addSharedRoutine } from '../../store/edits/copies';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { selectRoutines } from '../../store/selectors/records';
import { describeDates } from '../../text/schedules';

const DATES_SHOWN = 3;

function SharedRoutine({ share }) {
  const today = useSelector(selectToday);
  const cycleSettings = useSelector(selectCycleSettings);
  const { routine, steps: unlinked } = copyOf(share.snapshot, today, share.sharedOn);
  const steps = withStepIds(unlinked, (index) => `step ${index}`);
  const datesOf = (step) =>
    describeDates(nextDates({ routine, step, steps, cycleSettings }, today, DATES_SHOWN), today);
  return (
    <>
      <Card>
        <Stack gap="none">
          <Hint>{share.senderName ? `Shared by ${share.senderName}` : 'Shared with you'}</Hint>
          <Text variant="title" level={2}>
            {routine.name}
          </Text>
        </Stack>
        <Row>
          <CategoryDisc category={routine.category} />
          <RoutineFacts routine={routine} steps={steps} />
        </Row>
      </Card>
      <SectionTitle icon="list-outline" title="Steps" />
      <Card gap="lg">
        {steps.length === 0 && <Hint>This routine has no steps.</Hint>}
        {steps.map((step) => (
          <StepSummary key={step.id} {...{ routine, step, steps }} dates={datesOf(step)} />
        ))}
      </Card>
    </>
  );
}

export function SharePreviewScreen({ navigation, route }) {
  const { shareId } = route.params;
  const dispatch = useDispatch();
  const edit = useEdit();
  const gate = useGate();
  const notify = useNotice();
  const isSignedIn = useSelector((state) => Boolean(state.session.userId));
  const isAdded = useSelector(selectRoutines).some((each) => each.sourceShareId === shareId);
  const {
    data: share,
    error,
    reload,
  } = useLoaded(useCallback(() => dispatch(callOpenApi('getShare', shareId)), [dispatch, shareId]));

  function add() {
    const copy = edit(addSharedRoutine(share));
    if (!copy) return;
    notify('Added. It is off until you switch it on.');
    navigation.replace('RoutineDetail', { routineId: copy.result });
  }

  return (
    <Screen
      title="Shared routine"
      footer={
        share && (
          <>
            {isAdded && <Hint centered>You already have a copy of this routine.</Hint>}
            <Button
              label="Add to my routines"
              onPress={() =>
                isSignedIn ? gate(add) : navigation.navigate('SignUpToAdd', { shareId })
              }
            />
          </>
        )
      }
    >
      {error?.status === 404 && (
        <Message
          icon="unlink-outline"
          title="This routine is no longer available."
          text="Ask the sender for a new link."
        />
      )}
      {error && error.status !== 404 && <Failure error={error} onRetry={reload} />}
      {share ? <SharedRoutine share={share} /> : !error && <Loading />}
      {share && host.openInPhoneApp && (
        <Button
          label="Open in the phone app"
          tone="plain"
          onPress={() => host.openInPhoneApp(`s/${share.id}`)}
        />
      )}
    </Screen>
  );
}
