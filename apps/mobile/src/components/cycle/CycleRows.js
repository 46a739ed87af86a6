import { averageCycle } from '@selfcare/planner';
import { THE_START } from '@selfcare/records';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { changeCycleSettings } from '../../store/edits/cycle';
import { selectCyclePauses } from '../../store/selectors/plan';
import { dateWithYear, dayAndMonth } from '../../text/dates';
import { dotted, plural } from '../../text/words';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { Chip } from '../fields/Chips';
import { FoldedCard, ListRow } from '../common/ListRow';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { EarlierPeriodSheet } from './EarlierPeriodSheet';
import { LastStartForm } from './LastStartForm';
import { LengthsSheet } from './LengthsSheet';
import { PauseSheet } from './PauseSheet';
import { PeriodSheet } from './PeriodSheet';
import { RemovePeriodButton } from './RemovePeriodButton';

function AverageOffer({ settings }) {
  const dispatch = useDispatch();
  const average = averageCycle(settings);
  if (!average || average.days === settings.cycleLength) return null;
  return (
    <Card>
      <Text>
        Your last {average.cycles} cycles lasted {average.days} days on average.
      </Text>
      <Button
        label={`Use ${average.days} days`}
        tone="outline"
        onPress={() => dispatch(changeCycleSettings({ cycleLength: average.days }))}
      />
    </Card>
  );
}

function PauseRow({ isPaused, today, onPress }) {
  const from = useSelector(selectCyclePauses).at(-1)?.from;
  const since = from > THE_START ? `Paused since ${dayAndMonth(from, today)}` : 'Paused';
  return (
    <ListRow
      title={isPaused ? 'End the pause' : 'Pause'}
      description={isPaused ? since : 'For a pregnancy, or a time without periods'}
      onPress={onPress}
    />
  );
}

/** The last start, the lengths, the pause and the earlier periods, each with the sheet that changes it. */
export function CycleRows({ settings, today }) {
  const [editing, setEditing] = useState(null);
  const close = () => setEditing(null);
  const { lastPeriodStart, cycleLength, periodLength, irregular, paused } = settings;
  const earlier = [...settings.earlierCycles].reverse();
  return (
    <>
      <Card flush>
        {lastPeriodStart && (
          <>
            <ListRow
              title="Last period start"
              description={dateWithYear(lastPeriodStart)}
              onPress={() => setEditing('start')}
            />
            <Divider />
          </>
        )}
        <ListRow
          title="Average cycle length"
          description={dotted(plural(cycleLength, 'day'), irregular && 'Irregular')}
          onPress={() => setEditing('lengths')}
        />
        <Divider />
        <ListRow
          title="Period length"
          description={plural(periodLength, 'day')}
          onPress={() => setEditing('lengths')}
        />
        <Divider />
        <PauseRow isPaused={paused} today={today} onPress={() => setEditing('pause')} />
      </Card>
      <AverageOffer settings={settings} />
      {earlier.length > 0 && (
        <FoldedCard
          title="Earlier periods"
          summary={`Latest: ${dayAndMonth(earlier[0].start, today)}`}
        >
          <Row gap="sm" wrap>
            {earlier.map((cycle) => (
              <Chip
                key={cycle.start}
                label={dateWithYear(cycle.start)}
                icon="create-outline"
                onPress={() => setEditing(cycle)}
              />
            ))}
          </Row>
        </FoldedCard>
      )}

      {editing === 'start' && (
        <PeriodSheet title="Your last period" onClose={close}>
          {(entry) => (
            <>
              <LastStartForm latest={lastPeriodStart} entry={entry} />
              <RemovePeriodButton start={lastPeriodStart} onRemoved={close} />
            </>
          )}
        </PeriodSheet>
      )}
      {editing === 'pause' && <PauseSheet isPaused={paused} today={today} onClose={close} />}
      {editing === 'lengths' && <LengthsSheet settings={settings} onClose={close} />}
      {editing?.start && <EarlierPeriodSheet cycle={editing} onClose={close} />}
    </>
  );
}
