import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { Card, SectionTitle } from '../../components/common/Card';
import { CategoryDisc } from '../../components/common/CategoryDisc';
import { Screen } from '../../components/frame/Screen';
import { Sortable } from '../../components/common/Sortable';
import { Row, Stack } from '../../components/common/Stack';
import { Hint, Text } from '../../components/common/Text';
import { useEdit } from '../../hooks/useEdit';
import { useGate } from '../../hooks/account/useGate';
import { moveRoutine } from '../../store/edits/routineOrder';
import { selectRoutinesToOrder } from '../../store/selectors/routineOrder';
import { SLOT } from '../../text/labels';

const renderRoutine = ({ name, category, isActive }) => (
  <Row>
    <CategoryDisc category={category} />
    <Stack grow gap="none">
      <Text variant="strong">{name}</Text>
      {!isActive && <Hint>Switched off</Hint>}
    </Stack>
  </Row>
);

export function RoutineOrderScreen() {
  const edit = useEdit();
  const gate = useGate();
  const groups = useSelector(selectRoutinesToOrder);

  return (
    <Screen title="Order of routines">
      <Hint centered>
        {groups.length > 0
          ? 'Drag a routine by its handle. Today and the Calendar follow this order.'
          : 'Once two routines share a time of day, you can put them in order here.'}
      </Hint>
      {groups.map(({ slot, items }) => (
        <Fragment key={slot}>
          <SectionTitle icon={SLOT[slot].icon} title={SLOT[slot].label} />
          <Card>
            <Sortable
              items={items}
              nameOf={({ name }) => name}
              renderItem={renderRoutine}
              onMove={(from, to) => gate(() => edit(moveRoutine(items[from].id, items[to].id)))}
            />
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
