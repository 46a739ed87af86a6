import { byListOrder } from '@selfcare/planner';
import { CATEGORIES } from '@selfcare/records';
import groupBy from 'lodash/groupBy';
import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { OnceArrived } from '../../components/sync/OnceArrived';
import { AddButton, Button, IconButton } from '../../components/common/Button';
import { SectionTitle } from '../../components/common/Card';
import { CategoryFilter } from '../../components/fields/CategoryFilter';
import { Chip } from '../../components/fields/Chips';
import { Message } from '../../components/common/Message';
import { ListPage, TabTitle } from '../../components/frame/Page';
import { Row } from '../../components/common/Stack';
import { RoutineRow } from '../../components/routines/RoutineRow';
import { useCategoryFilter } from '../../hooks/lists/useCategoryFilter';
import { useRoutineActions } from '../../hooks/routines/useRoutineActions';
import { selectRoutines } from '../../store/selectors/records';
import { selectRoutinesToOrder } from '../../store/selectors/routineOrder';
import { CATEGORY, labelIn } from '../../text/labels';

function listItems(routines, only) {
  const groups = groupBy([...routines].sort(byListOrder), ({ category }) => category);
  const categories = [...new Set([...CATEGORIES, ...Object.keys(groups)])];
  return categories
    .filter((category) => groups[category] && (!only || category === only))
    .flatMap((category) => [
      { key: category, category },
      ...groups[category].map((routine) => ({ key: routine.id, routine })),
    ]);
}

export function RoutinesScreen() {
  const actions = useRoutineActions();
  const routines = useSelector(selectRoutines);
  const canOrder = useSelector((state) => selectRoutinesToOrder(state).length > 0);
  const [filter, setFilter] = useCategoryFilter(routines);
  const items = useMemo(() => listItems(routines, filter), [filter, routines]);
  const renderItem = useCallback(
    ({ item: { category, routine } }) =>
      category ? (
        <SectionTitle category={category} title={labelIn(CATEGORY, category).label} />
      ) : (
        <RoutineRow routine={routine} actions={actions} />
      ),
    [actions],
  );

  return (
    <ListPage
      header={
        <>
          <TabTitle title="Routines">
            <Row gap="xs">
              {routines.length > 0 && (
                <IconButton
                  icon="clipboard-outline"
                  tone="accentText"
                  scale="lg"
                  label="Paste a routine"
                  onPress={actions.paste}
                />
              )}
              {canOrder && (
                <IconButton
                  icon="swap-vertical"
                  tone="accentText"
                  scale="lg"
                  label="Change the order"
                  onPress={actions.order}
                />
              )}
              {routines.length > 1 && (
                <Chip
                  icon="pause"
                  label="Pause"
                  aria-label="Pause routines"
                  onPress={() => actions.pause()}
                />
              )}
            </Row>
          </TabTitle>
          <CategoryFilter records={routines} value={filter} onChange={setFilter} />
        </>
      }
      items={items}
      screensAhead={2}
      renderItem={renderItem}
      footer={
        routines.length === 0 && (
          <OnceArrived>
            <Message
              icon="list-outline"
              title="No routines yet"
              text="Write your own, or start from an example."
            >
              <Button label="Create routine" onPress={actions.create} />
              <Button label="Paste a routine" tone="outline" onPress={actions.paste} />
            </Message>
          </OnceArrived>
        )
      }
      floating={<AddButton label="New routine" onPress={actions.create} />}
    />
  );
}
