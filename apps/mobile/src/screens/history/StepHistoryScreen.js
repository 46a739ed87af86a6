import { addMonths } from '@selfcare/planner/months';
import { isLive } from '@selfcare/records';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card, SectionTitle } from '../../components/common/Card';
import { CategoryDisc } from '../../components/common/CategoryDisc';
import { FurtherDown } from '../../components/frame/FurtherDown';
import { Failure, Message } from '../../components/common/Message';
import { Missing } from '../../components/common/Missing';
import { Screen } from '../../components/frame/Screen';
import { Row, Stack } from '../../components/common/Stack';
import { Hint, Text } from '../../components/common/Text';
import { Changes } from '../../components/history/Changes';
import { DoneList } from '../../components/history/DoneList';
import { DoneMonth } from '../../components/history/DoneMonth';
import { Facts } from '../../components/history/Facts';
import { HistoryComing } from '../../components/history/HistoryComing';
import { usePast } from '../../hooks/days/usePast';
import { readStepHistory } from '../../store/history/stepHistory';
import { stretchOn } from '../../store/history/timeline';
import { selectToday } from '../../store/selectors/plan';
import { selectProductNamer } from '../../store/selectors/productNames';
import { selectLive, selectRecord } from '../../store/selectors/records';
import { describeChanges, describeDay } from '../../text/history';
import { dotted } from '../../text/words';
import { titleWithTime } from '../../text/timers';

const FIRST_DAYS = 7;
const MORE_DAYS = 30;

function History({ history, onPage, onEarlier }) {
  const today = useSelector(selectToday);
  const nameProducts = useSelector(selectProductNamer);
  const { firstDay, lastDay, timeline, month, daysOfMonth, done, hasEarlier } = history;
  const { routine, step } = stretchOn(timeline, today);
  return (
    <>
      <Card>
        <Row>
          <CategoryDisc category={routine.category} />
          <Stack grow gap="none">
            <Text variant="heading" level={2}>
              {titleWithTime(step)}
            </Text>
            <Hint>{dotted(routine.name, !isLive(timeline.at(-1).step) && 'Removed')}</Hint>
          </Stack>
        </Row>
        {lastDay && (
          <Facts
            facts={{
              'First done': describeDay(firstDay, today),
              'Last done': describeDay(lastDay, today),
            }}
          />
        )}
      </Card>
      {lastDay ? (
        <DoneMonth month={month} done={daysOfMonth} onPage={onPage} />
      ) : (
        <Message
          icon="time-outline"
          title="Nothing here yet"
          text="Each time that you check this step, its day and time appear here."
        />
      )}
      <FurtherDown>
        <Changes changes={describeChanges(timeline, { nameProducts, today })} />
        {done.length > 0 && <SectionTitle icon="time-outline" title="When you did it" />}
        <DoneList done={done} nameProducts={nameProducts} />
        {hasEarlier && <Button label="Show earlier days" tone="outline" onPress={onEarlier} />}
      </FurtherDown>
    </>
  );
}

function selectIsThere(state, id) {
  const step = selectRecord(state, 'step', { id });
  return Boolean(step && !step.purged && selectLive(state, 'routine', { id: step.routineId }));
}

export function StepHistoryScreen({ route }) {
  const { stepId } = route.params;
  const isThere = useSelector((state) => selectIsThere(state, stepId));
  const [view, setView] = useState({ count: FIRST_DAYS });
  const { data, error, reload } = usePast(
    useMemo(() => isThere && readStepHistory(stepId, view), [isThere, stepId, view]),
  );
  if (!isThere) return <Missing what="step" />;

  const page = (by) =>
    setView({ around: addMonths(view.around ?? data.month.from, by), count: FIRST_DAYS });
  const showEarlier = () => setView({ ...view, count: data.done.length + MORE_DAYS });
  return (
    <Screen title="History">
      <HistoryComing />
      {error && <Failure error={error} onRetry={reload} />}
      {data && <History history={data} onPage={page} onEarlier={showEarlier} />}
    </Screen>
  );
}
