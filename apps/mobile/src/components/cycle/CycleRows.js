import { averageCycle } from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { changeCycleSettings } from '../../store/edits/cycle';
import { dateWithYear, dayAndMonth } from '../../text/dates';
import { plural } from '../../text/words';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { Chip } from '../common/Chips';
import { FoldedCard, ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { EarlierPeriodSheet } from './EarlierPeriodSheet';
import { LastStartForm } from './LastStartForm';
import { LengthsSheet } from './LengthsSheet';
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

/** The last start, the lengths and the earlier periods, each with the sheet that changes it. */
export function CycleRows({ settings, today }) {
  const [editing, setEditing] = useState(null);
  const close = () => setEditing(null);
  const { lastPeriodStart, cycleLength, periodLength } = settings;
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
          description={plural(cycleLength, 'day')}
          onPress={() => setEditing('lengths')}
        />
        <Divider />
        <ListRow
          title="Period length"
          description={plural(periodLength, 'day')}
          onPress={() => setEditing('lengths')}
        />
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
        <Sheet isOpen title="Your last period" onClose={close}>
          <LastStartForm latest={lastPeriodStart} onSaved={close} />
          <RemovePeriodButton start={lastPeriodStart} onRemoved={close} />
        </Sheet>
      )}
      {editing === 'lengths' && <LengthsSheet settings={settings} onClose={close} />}
      {editing?.start && <EarlierPeriodSheet cycle={editing} onClose={close} />}
    </>
  );
}
