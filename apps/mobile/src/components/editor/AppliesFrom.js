import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { firstDayOf, firstDayOfDates } from '../../forms/routine/appliesFrom';
import { selectAlteredCheckedStep, selectAppliesFrom } from '../../store/selectors/draft';
import { selectToday } from '../../store/selectors/plan';
import { draftChanged } from '../../store/slices/draft';
import { describeAppliesFrom, describeReach } from '../../text/appliesFrom';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { AppliesFromSheet } from './AppliesFromSheet';

/** The line above Save that says from when a stored routine's changes apply. */
export function AppliesFrom({ draft }) {
  const dispatch = useDispatch();
  const [isChoosing, setIsChoosing] = useState(false);
  const today = useSelector(selectToday);
  const appliesFrom = useSelector((state) => selectAppliesFrom(state, draft));
  const checkedStep = useSelector((state) => selectAlteredCheckedStep(state, draft));

  function remark() {
    const firstDay = firstDayOf(appliesFrom, today);
    const [ofAll, ofDates] = [firstDay, firstDayOfDates(draft, firstDay)].map((day) =>
      describeReach(day, draft.routine, today),
    );
    if (ofDates !== ofAll) return `The new dates also change ${ofDates}`;
    if (ofAll) return `Also changes ${ofAll}`;
    return appliesFrom === 'tomorrow' && checkedStep && 'Today keeps the step as you checked it';
  }

  function choose(chosen) {
    dispatch(draftChanged({ appliesFrom: chosen, chosenOn: today }));
    setIsChoosing(false);
  }

  return (
    <>
      <Tappable onPress={() => setIsChoosing(true)}>
        <Row gap="xs" wrap style={styles.line}>
          <Text variant="label" tone="muted">
            Applies from{' '}
            <Text variant="label" tone="accentText">
              {describeAppliesFrom(appliesFrom, today)}
            </Text>
          </Text>
          <Icon name="chevron-down" scale="sm" />
        </Row>
        {remark() && (
          <Text variant="caption" tone="muted" centered>
            {remark()}
          </Text>
        )}
      </Tappable>
      {isChoosing && (
        <AppliesFromSheet
          routine={draft.routine}
          value={appliesFrom}
          onChoose={choose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
